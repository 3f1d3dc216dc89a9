"""Each function of `run_concurrently` has its own thread and database connection."""

from collections import Counter
from functools import partial

from bobbin.models.payments import Payment, ShopLedgerEntry
from bobbin.orders.deadlines import enqueue_due_orders
from tests.support.clients import run_concurrently
from tests.support.clock import advance_clock
from tests.support.commerce import (
    add_to_cart,
    build_confirmation,
    build_payment,
    create_listed_product,
    get_order,
    get_product,
    pay_order,
    perform_action,
    post_notification,
    sign_with_app_secret,
    submit_review,
)
from tests.support.database import count_rows
from tests.support.locks import run_in_lock_order


def prepare_checkout(buyer, seller, *product_ids):
    for product_id in product_ids:
        add_to_cart(buyer, product_id)
    return partial(buyer.post, "/orders", json=build_confirmation(buyer, seller))


def count_error_codes(responses):
    return Counter(response.json.get("code") for response in responses)


def test_twenty_buyers_of_one_unit_make_one_order(create_buyer, seller, product_id):
    checkouts = [prepare_checkout(create_buyer(), seller, product_id) for _ in range(20)]

    assert count_error_codes(run_concurrently(checkouts)) == {None: 1, "sold_out": 19}


def test_carts_in_opposite_order_do_not_deadlock(create_buyer, seller):
    product_ids = [create_listed_product(seller, stock=6) for _ in range(2)]
    carts = [product_ids, product_ids[::-1]] * 3
    checkouts = [prepare_checkout(create_buyer(), seller, *cart) for cart in carts]

    run_concurrently(checkouts)

    assert [get_product(seller, product_id)["stock"] for product_id in product_ids] == [0, 0]


def test_concurrent_retries_return_one_order(buyer, seller, product_id):
    responses = run_concurrently([prepare_checkout(buyer, seller, product_id)] * 4)

    assert len({response.json["id"] for response in responses}) == 1


def test_identical_concurrent_notifications_pay_once(app, anonymous, buyer, unpaid_order):
    body, headers = sign_with_app_secret(app, build_payment(unpaid_order))

    responses = run_concurrently([partial(post_notification, anonymous, body, headers)] * 2)

    assert [response.status_code for response in responses] == [200, 200]
    assert [event["action"] for event in get_order(buyer, unpaid_order)["events"]] == ["place", "pay"]
    assert count_rows(Payment) == 1


def test_payment_just_before_the_expiry_keeps_the_order(app, buyer, product_id, unpaid_order, time_machine):
    advance_clock(time_machine, hours=24)

    run_in_lock_order("orders", [partial(pay_order, app, unpaid_order), enqueue_due_orders])

    assert (get_order(buyer, unpaid_order)["status"], get_product(buyer, product_id)["stock"]) == ("paid", 0)


def test_payment_just_after_the_expiry_is_refunded(app, buyer, gateway, unpaid_order, time_machine):
    advance_clock(time_machine, hours=24)

    run_in_lock_order("orders", [enqueue_due_orders, partial(pay_order, app, unpaid_order)])

    assert (get_order(buyer, unpaid_order)["status"], gateway.list_refunded_amounts()) == ("cancelled", [12900])


def test_sellers_refund_and_buyers_cancellation_refund_once(buyer, seller, gateway, paid_order, time_machine):
    advance_clock(time_machine, days=5)
    actions = [
        partial(perform_action, seller, paid_order, "refund"),
        partial(perform_action, buyer, paid_order, "cancel_late"),
    ]

    run_in_lock_order("orders", actions)

    assert gateway.list_refunded_amounts() == [12900]


def test_confirmation_and_automatic_delivery_credit_once(buyer, shipped_order, time_machine):
    advance_clock(time_machine, days=14)

    run_in_lock_order("orders", [partial(perform_action, buyer, shipped_order, "confirm_delivery"), enqueue_due_orders])

    assert count_rows(ShopLedgerEntry) == 1


def test_stock_edit_that_waits_for_a_sale_is_refused(buyer, seller, product_id):
    edit_stock = partial(seller.put, f"/seller/products/{product_id}/stock", json={"expectedStock": 1, "stock": 2})

    responses = run_in_lock_order("products", [prepare_checkout(buyer, seller, product_id), edit_stock])

    assert [response.json.get("code") for response in responses] == [None, "stock_changed"]


def test_concurrent_reviews_of_one_item_count_once(buyer, delivered_order):
    responses = run_concurrently([partial(submit_review, buyer, delivered_order)] * 3)

    assert count_error_codes(responses) == {None: 1, "already_reviewed": 2}


def test_concurrent_refunds_return_the_payment_once(gateway, seller, paid_order):
    run_in_lock_order("orders", [lambda: perform_action(seller, paid_order, "refund")] * 3)

    assert gateway.list_refunded_amounts() == [paid_order["totalMinor"]]
