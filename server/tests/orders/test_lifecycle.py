from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from bobbin.models.payments import ShopLedgerEntry
from tests.support.clients import get_error, list_values
from tests.support.clock import advance_clock, advance_order_deadlines
from tests.support.commerce import (
    create_listed_product,
    get_order,
    get_product,
    pay_order,
    perform_action,
    set_product_status,
    ship_order,
    submit_order,
)
from tests.support.database import session


def list_ledger_amounts():
    return session.scalars(select(ShopLedgerEntry.delta_minor).order_by(ShopLedgerEntry.created_at)).all()


@pytest.mark.parametrize(
    ("order_fixture", "expected_buyer_actions", "expected_seller_actions"),
    [
        ("unpaid_order", ["cancel"], []),
        ("paid_order", ["open_dispute"], ["ship", "refund"]),
        ("shipped_order", ["confirm_delivery", "open_dispute"], ["refund"]),
        ("delivered_order", ["open_dispute"], ["refund"]),
    ],
)
def test_actions_of_each_status(request, buyer, seller, order_fixture, expected_buyer_actions, expected_seller_actions):
    order = request.getfixturevalue(order_fixture)

    actions = [get_order(client, order)["availableActions"] for client in (buyer, seller)]

    assert actions == [expected_buyer_actions, expected_seller_actions]


def test_timeline_records_each_step(delivered_order):
    assert [event["action"] for event in delivered_order["events"]] == ["place", "pay", "ship", "confirm_delivery"]


def test_third_party_can_neither_read_nor_change_an_order(viewer, unpaid_order):
    responses = [viewer.get(f"/orders/{unpaid_order['id']}"), perform_action(viewer, unpaid_order, "cancel")]

    assert [response.status_code for response in responses] == [404, 404]


@pytest.mark.parametrize(("role", "action"), [("buyer", "refund"), ("seller", "confirm_delivery")])
def test_action_of_the_other_role_is_forbidden(request, shipped_order, role, action):
    assert get_error(perform_action(request.getfixturevalue(role), shipped_order, action)) == (403, "forbidden")


def test_unpaid_order_cannot_be_shipped(seller, unpaid_order):
    assert get_error(ship_order(seller, unpaid_order)) == (409, "invalid_order_status")


def test_seller_gets_neither_address_nor_payment_link_of_an_unpaid_order(seller, unpaid_order):
    order = get_order(seller, unpaid_order)

    assert (order["shippingAddress"], order["paymentUrl"]) == (None, None)


def test_seller_gets_the_address_of_a_paid_order(seller, paid_order):
    assert "18 Alder Street" in get_order(seller, paid_order)["shippingAddress"]


def test_seller_filters_orders_by_status(buyer, seller, paid_order):
    submit_order(buyer, seller, create_listed_product(seller))

    assert list_values(seller, "/seller/orders", "id", status="paid") == [paid_order["id"]]


def test_buyers_list_has_only_their_purchases(buyer, seller, unpaid_order):
    assert [list_values(client, "/orders", "id") for client in (buyer, seller)] == [[unpaid_order["id"]], []]


def test_repeated_cancellation_releases_the_stock_once(buyer, product_id, unpaid_order):
    for _ in range(2):
        perform_action(buyer, unpaid_order, "cancel")

    product = get_product(buyer, product_id)
    assert (product["stock"], product["status"]) == (1, "active")


def test_released_stock_does_not_relist_an_archived_product(buyer, seller, product_id, unpaid_order):
    set_product_status(seller, product_id, "archived")

    perform_action(buyer, unpaid_order, "cancel")

    assert get_product(seller, product_id)["status"] == "archived"


@pytest.mark.parametrize(("hours", "expected_state"), [(23.9, ("pending_payment", 0)), (24, ("cancelled", 1))])
def test_unpaid_order_expires_and_returns_its_stock_after_24_hours(
    buyer, product_id, unpaid_order, time_machine, hours, expected_state
):
    advance_order_deadlines(time_machine, hours=hours)

    assert (get_order(buyer, unpaid_order)["status"], get_product(buyer, product_id)["stock"]) == expected_state


@pytest.mark.parametrize(("days", "expected_status"), [(13.9, "shipped"), (14, "delivered")])
def test_shipped_order_is_delivered_after_14_days(buyer, shipped_order, time_machine, days, expected_status):
    advance_order_deadlines(time_machine, days=days)

    assert get_order(buyer, shipped_order)["status"] == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(16.9, "paid"), (18.1, "refunded")])
def test_unshipped_order_is_refunded_14_days_after_its_ship_by_date(
    buyer, paid_order, time_machine, days, expected_status
):
    advance_order_deadlines(time_machine, days=days)

    assert get_order(buyer, paid_order)["status"] == expected_status


def test_ship_by_date_uses_the_shops_time_zone(app, create_buyer, create_seller, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 23, 30, tzinfo=UTC))
    buyer, seller = create_buyer(), create_seller()
    order = submit_order(buyer, seller, create_listed_product(seller)).json

    pay_order(app, order)

    assert get_order(buyer, order)["shipByDate"] == "2027-01-13"


@pytest.mark.parametrize(("days", "expected_status"), [(2.9, 409), (4.1, 200)])
def test_buyer_cancels_a_paid_order_only_after_its_ship_by_date(buyer, paid_order, time_machine, days, expected_status):
    advance_clock(time_machine, days=days)

    assert perform_action(buyer, paid_order, "cancel_late").status_code == expected_status


def test_corrected_tracking_keeps_the_delivery_deadline(seller, shipped_order):
    order = ship_order(seller, shipped_order, tracking_no="PK 9999").json

    assert (order["trackingNo"], order["dueAt"]) == ("PK 9999", shipped_order["dueAt"])


@pytest.mark.parametrize(("order_fixture", "expected_stock"), [("paid_order", 1), ("shipped_order", 0)])
def test_refund_restores_stock_only_before_shipping(request, seller, product_id, order_fixture, expected_stock):
    perform_action(seller, request.getfixturevalue(order_fixture), "refund")

    assert get_product(seller, product_id)["stock"] == expected_stock


def test_nothing_is_credited_before_delivery(shipped_order):
    assert list_ledger_amounts() == []


def test_delivery_credits_the_total_less_five_percent_of_the_items(delivered_order):
    assert list_ledger_amounts() == [12900 - 600]


def test_refund_after_delivery_debits_the_credit(seller, delivered_order):
    perform_action(seller, delivered_order, "refund")

    assert list_ledger_amounts() == [12300, -12300]


def test_order_continues_after_a_block(buyer, seller, paid_order):
    buyer.put(f"/users/{seller.user.id}/block")

    ship_order(seller, paid_order)

    assert perform_action(buyer, paid_order, "confirm_delivery").json["status"] == "delivered"
