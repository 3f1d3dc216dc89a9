from uuid import uuid4

import pytest

from bobbin.orders.refunds import requeue_overdue_refunds
from dev.sandbox_gateway import sign_notification
from tests.support.clients import get_error
from tests.support.clock import advance_clock, advance_order_deadlines
from tests.support.commerce import (
    build_payment,
    get_order,
    pay_order,
    perform_action,
    post_notification,
    send_notification,
    sign_with_app_secret,
    submit_order,
)


def test_signed_payment_pays_the_order(paid_order):
    assert paid_order["status"] == "paid"


def test_unsigned_notification_is_refused(anonymous, unpaid_order):
    assert anonymous.post("/payments/notify", json=build_payment(unpaid_order)).status_code == 403


def test_signature_with_another_secret_is_refused(anonymous, unpaid_order):
    assert post_notification(anonymous, *sign_notification("A" * 32, build_payment(unpaid_order))).status_code == 403


def test_changed_body_is_refused(app, anonymous, unpaid_order):
    body, headers = sign_with_app_secret(app, build_payment(unpaid_order, amountMinor=1))

    assert post_notification(anonymous, body.replace(": 1,", ": 12900,"), headers).status_code == 403


def test_old_timestamp_is_refused(app, anonymous, unpaid_order, time_machine):
    body, headers = sign_with_app_secret(app, build_payment(unpaid_order))

    advance_clock(time_machine, minutes=6)

    assert post_notification(anonymous, body, headers).status_code == 403


def test_every_notification_is_refused_without_a_secret(app, anonymous, settings, unpaid_order):
    body, headers = sign_with_app_secret(app, build_payment(unpaid_order))

    settings.payment_webhook_secret = None

    assert post_notification(anonymous, body, headers).status_code == 403


@pytest.mark.parametrize(
    "fields", [{"type": "other"}, {"amountMinor": 0}, {"amountMinor": 2**63}, {"paymentRef": "\0"}]
)
def test_malformed_notification_is_refused(app, unpaid_order, fields):
    assert get_error(pay_order(app, unpaid_order, **fields)) == (422, "invalid_request")


def test_same_payment_in_two_events_is_not_refunded(app, gateway, unpaid_order):
    responses = [pay_order(app, unpaid_order, paymentRef="same") for _ in range(2)]

    assert (responses[1].status_code, gateway.list_refunded_amounts()) == (200, [])


def test_second_payment_is_refunded(app, buyer, gateway, paid_order):
    pay_order(app, paid_order)

    assert (get_order(buyer, paid_order)["status"], gateway.list_refunded_amounts()) == ("paid", [12900])


@pytest.mark.parametrize(("amount_minor", "currency"), [(12899, "EUR"), (12901, "EUR"), (12900, "JPY")])
def test_wrong_amount_is_refunded(app, buyer, gateway, unpaid_order, amount_minor, currency):
    pay_order(app, unpaid_order, amountMinor=amount_minor, currency=currency)

    status = get_order(buyer, unpaid_order)["status"]
    assert (status, gateway.list_refunded_amounts()) == ("pending_payment", [amount_minor])


def test_payment_for_an_unknown_order_is_refunded(app, gateway, unpaid_order):
    pay_order(app, unpaid_order, orderId=str(uuid4()))

    assert gateway.list_refunded_amounts() == [12900]


def test_payment_after_expiry_and_resale_is_refunded(
    app, buyer, create_buyer, seller, gateway, product_id, unpaid_order, time_machine
):
    advance_order_deadlines(time_machine, hours=24)
    submit_order(create_buyer(), seller, product_id)
    advance_clock(time_machine, hours=1)

    pay_order(app, unpaid_order)

    assert (get_order(buyer, unpaid_order)["status"], gateway.list_refunded_amounts()) == ("cancelled", [12900])


def test_both_parties_are_notified_of_a_returned_payment(app, buyer, seller, inbox, unpaid_order):
    pay_order(app, unpaid_order, amountMinor=1)

    recipients = {email.recipient for email in inbox.emails if "We’re returning" in email.text}
    assert recipients == {buyer.user.auth_subject, seller.user.auth_subject}


def test_refund_is_requested_again_with_the_same_id_after_a_failure(seller, gateway, paid_order, worker, time_machine):
    worker.stop()
    perform_action(seller, paid_order, "refund")
    worker.start()
    advance_clock(time_machine, minutes=6)
    gateway.error = TimeoutError()
    with pytest.raises(TimeoutError):
        requeue_overdue_refunds()
    gateway.error = None

    for _ in range(2):
        requeue_overdue_refunds()

    failed_transfer, accepted_transfer = gateway.refund_requests
    assert failed_transfer == accepted_transfer


def test_pending_refund_is_sent_once_the_gateway_confirms_it(app, seller, gateway, paid_order):
    gateway.refund_result = "pending"
    perform_action(seller, paid_order, "refund")
    was_sent = get_order(seller, paid_order)["isRefundSent"]

    send_notification(app, {"type": "transfer.sent", "transferId": str(gateway.refund_requests[0].id)})

    assert (was_sent, get_order(seller, paid_order)["isRefundSent"]) == (False, True)
