import pytest

from tests.support.commerce import (
    create_listed_product,
    deliver_order,
    get_order,
    open_shop,
    pay_order,
    ship_order,
    submit_address,
    submit_order,
)
from tests.support.fakes import RecordingGateway


@pytest.fixture
def gateway(app, monkeypatch):
    gateway = RecordingGateway()
    monkeypatch.setattr(app.extensions["integrations"], "payment_gateway", gateway)
    return gateway


@pytest.fixture
def create_seller(create_member):
    return lambda **shop_fields: open_shop(create_member(), **shop_fields)


@pytest.fixture
def create_buyer(create_member):
    def create_member_with_address():
        buyer = create_member()
        submit_address(buyer)
        return buyer

    return create_member_with_address


@pytest.fixture
def seller(create_seller):
    return create_seller()


@pytest.fixture
def buyer(create_buyer):
    return create_buyer()


@pytest.fixture
def product_id(seller):
    """One unit at EUR 120. With shipping, an order of it costs EUR 129."""
    return create_listed_product(seller)


@pytest.fixture
def unpaid_order(buyer, seller, product_id):
    return submit_order(buyer, seller, product_id).json


@pytest.fixture
def paid_order(app, buyer, unpaid_order):
    pay_order(app, unpaid_order)
    return get_order(buyer, unpaid_order)


@pytest.fixture
def shipped_order(seller, paid_order):
    return ship_order(seller, paid_order).json


@pytest.fixture
def delivered_order(buyer, seller, unpaid_order):
    return deliver_order(buyer, seller, unpaid_order)
