from uuid import UUID

import pytest

from bobbin.models.products import Product
from tests.support.clients import get_error
from tests.support.commerce import (
    add_to_cart,
    build_confirmation,
    create_listed_product,
    get_checkout,
    get_order,
    get_product,
    submit_address,
    submit_order,
    submit_shipping_option,
)
from tests.support.database import session, update_row


@pytest.fixture
def confirmation(buyer, seller, product_id):
    add_to_cart(buyer, product_id)
    return build_confirmation(buyer, seller)


def test_total_adds_shipping_for_the_first_and_each_additional_item(buyer, seller, product_id):
    add_to_cart(buyer, product_id)

    order = submit_order(buyer, seller, create_listed_product(seller, price_minor=2800, stock=2), qty=2).json

    assert (order["subtotalMinor"], order["shippingMinor"], order["totalMinor"]) == (17600, 1300, 18900)


def test_quotes_are_those_of_the_addresses_zone(buyer, seller):
    submit_shipping_option(seller, name="Within Spain", zone="domestic")
    submit_shipping_option(seller, name="Economy", firstItemMinor=400)

    assert [quote["name"] for quote in get_checkout(buyer, seller)["shippingQuotes"]] == ["Economy", "Tracked"]


def test_shop_has_no_quote_for_a_zone_without_an_option(buyer, create_seller):
    seller = create_seller(countryCode="US", timeZone="America/Chicago")

    assert get_checkout(buyer, seller)["shippingQuotes"] == []


def test_checkout_uses_the_chosen_address(buyer, seller):
    chosen_id = submit_address(buyer, name="Chosen").json["id"]
    submit_address(buyer, name="Latest")

    assert get_checkout(buyer, seller, addressId=chosen_id)["address"]["name"] == "Chosen"


def test_ordering_the_last_unit_shows_it_as_sold_out(viewer, product_id, unpaid_order):
    assert get_product(viewer, product_id)["status"] == "sold_out"


def test_order_takes_only_its_shops_items_out_of_the_cart(buyer, seller, create_seller, product_id):
    other_seller = create_seller()
    add_to_cart(buyer, create_listed_product(other_seller))

    submit_order(buyer, seller, product_id)

    assert [group["shop"]["id"] for group in buyer.get("/cart").json["groups"]] == [other_seller.shop_id]


def test_order_keeps_the_title_and_price_of_the_purchase(buyer, product_id, unpaid_order):
    update_row(session.get(Product, UUID(product_id)), title="Renamed", price_minor=1)

    [item] = get_order(buyer, unpaid_order)["items"]
    assert (item["title"], item["unitMinor"]) == ("Moon jar", 12000)


def test_order_keeps_a_deleted_address(buyer, confirmation):
    order = buyer.post("/orders", json=confirmation).json

    buyer.delete(f"/me/addresses/{confirmation['addressId']}")

    assert "18 Alder Street" in get_order(buyer, order)["shippingAddress"]


def test_retry_returns_the_first_order(buyer, confirmation):
    assert len({buyer.post("/orders", json=confirmation).json["id"] for _ in range(2)}) == 1


def test_shortage_names_the_product(buyer, create_buyer, seller, product_id, confirmation):
    submit_order(create_buyer(), seller, product_id)

    error = buyer.post("/orders", json=confirmation).json

    assert (error["code"], list(error["fields"])) == ("sold_out", [product_id])


def test_changed_price_needs_a_new_confirmation(buyer, product_id, confirmation):
    update_row(session.get(Product, UUID(product_id)), price_minor=13000)

    assert get_error(buyer.post("/orders", json=confirmation)) == (409, "checkout_changed")


def test_item_added_on_another_device_needs_a_new_confirmation(buyer, seller, confirmation):
    add_to_cart(buyer, create_listed_product(seller))

    assert get_error(buyer.post("/orders", json=confirmation)) == (409, "checkout_changed")


@pytest.mark.parametrize("changes", [{"totalMinor": 1}, {"currency": "JPY"}, {"shippingOptionId": str(UUID(int=1))}])
def test_confirmation_must_match_a_current_quote(buyer, confirmation, changes):
    assert get_error(buyer.post("/orders", json={**confirmation, **changes})) == (409, "checkout_changed")


def test_another_members_address_is_refused(buyer, viewer, confirmation):
    address_id = submit_address(viewer).json["id"]

    assert buyer.post("/orders", json={**confirmation, "addressId": address_id}).status_code == 404


def test_paused_shop_refuses_the_order(buyer, seller, confirmation):
    seller.put("/seller/shop/pause", json={"isPaused": True})

    assert get_error(buyer.post("/orders", json=confirmation)) == (409, "shop_closed")


def test_blocked_buyer_cannot_order(buyer, seller, confirmation):
    seller.put(f"/users/{buyer.user.id}/block")

    assert buyer.post("/orders", json=confirmation).status_code == 404


def test_second_unpaid_order_from_a_shop_is_refused(buyer, seller, unpaid_order):
    assert get_error(submit_order(buyer, seller, create_listed_product(seller))) == (409, "unpaid_order_exists")


def test_unpaid_order_beyond_the_limit_is_refused(buyer, create_seller, confirmation, settings):
    settings.max_unpaid_order_count = 1
    other_seller = create_seller()
    submit_order(buyer, other_seller, create_listed_product(other_seller))

    assert get_error(buyer.post("/orders", json=confirmation)) == (409, "too_many_unpaid_orders")
