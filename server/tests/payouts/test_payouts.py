import csv

import pytest
from sqlalchemy import update

from bobbin.models.accounts import UserStatus
from bobbin.models.payouts import Payout
from bobbin.models.tokens import Wallet
from bobbin.payouts.scheduling import create_due_payout, enqueue_due_payouts
from bobbin.payouts.sending import requeue_overdue_payouts
from tests.support.clients import list_values
from tests.support.clock import advance_clock
from tests.support.commands import run_command
from tests.support.commerce import IBAN, deliver_order, perform_action, send_notification, submit_payout_account
from tests.support.database import count_rows, session, update_row
from tests.support.locks import run_in_lock_order
from tests.support.tokens import (
    buy_and_unlock,
    buy_tokens,
    create_token_product,
    get_balance,
    run_reconciliation,
)

# EUR 129 less 5% of EUR 120.
SALE_MINOR = 12300
# 960 US cents at 1.09 dollars per euro.
TOKENS_MINOR = 881


def get_next_payout(seller):
    return seller.get("/seller/payouts/next").json


def test_payout_combines_sales_and_converted_tokens(gateway, delivered_order, earned_tokens, run_weekly_task):
    run_weekly_task()

    assert gateway.list_payout_amounts() == [SALE_MINOR + TOKENS_MINOR]


def test_purchased_tokens_are_not_paid_out(seller, delivered_order, earned_tokens, run_weekly_task):
    buy_tokens(seller)

    run_weekly_task()

    assert get_balance(seller) == 100


def test_nothing_is_paid_before_the_due_date(gateway, delivered_order):
    enqueue_due_payouts()

    assert gateway.list_payout_amounts() == []


def test_earnings_are_paid_once(gateway, delivered_order, run_weekly_task):
    run_weekly_task()
    enqueue_due_payouts()
    run_weekly_task()

    assert gateway.list_payout_amounts() == [SALE_MINOR]


def test_concurrent_tasks_create_one_payout(seller, delivered_order, time_machine):
    advance_clock(time_machine, days=7)

    run_in_lock_order("shops", [lambda: create_due_payout(seller.shop_id)] * 2)

    assert count_rows(Payout) == 1


def test_gateway_timeout_is_retried_under_the_same_id(seller, gateway, delivered_order, run_weekly_task, time_machine):
    gateway.error = TimeoutError()
    with pytest.raises(TimeoutError):
        run_weekly_task()
    gateway.error = None
    advance_clock(time_machine, minutes=6)

    requeue_overdue_payouts()

    first_request, second_request = gateway.payout_requests
    assert (second_request, list_values(seller, "/seller/payouts", "status")) == (first_request, ["sent"])


def test_repeated_failure_notification_restores_the_amounts_once(app, seller, pending_payout_id):
    for _ in range(2):
        send_notification(app, {"type": "payout.failed", "transferId": pending_payout_id})

    assert get_next_payout(seller)["amountMinor"] == SALE_MINOR + TOKENS_MINOR


def test_seller_gets_an_email_once_the_payout_is_sent(app, inbox, pending_payout_id):
    send_notification(app, {"type": "transfer.sent", "transferId": pending_payout_id})

    assert "€131.81 to your account ending in 1332" in inbox.emails[0].text


def test_export_has_the_account_at_the_time_of_the_payout(app, seller, pending_payout_id):
    submit_payout_account(seller, accountNumber="DE89370400440532013000")

    [row] = csv.DictReader(run_command(app, "bank", "export-transfers").stdout.splitlines())

    assert (row["amount"], row["account_number"]) == ("131.81", IBAN)


@pytest.mark.parametrize(("command", "expected_status"), [("confirm-transfer", "sent"), ("fail-payout", "failed")])
def test_operator_records_the_result(app, seller, pending_payout_id, command, expected_status):
    run_command(app, "bank", command, pending_payout_id)

    assert list_values(seller, "/seller/payouts", "status") == [expected_status]


def test_amount_below_ten_dollars_is_skipped(seller, earned_tokens, run_weekly_task):
    run_weekly_task()

    assert get_next_payout(seller)["lastSkipReason"] == "below_minimum"


def test_tokens_without_an_exchange_rate_are_postponed(seller, earned_tokens, run_weekly_task):
    run_weekly_task(has_rates=False)

    assert get_next_payout(seller)["lastSkipReason"] == "no_exchange_rate"


def test_sales_are_paid_without_an_exchange_rate(seller, gateway, delivered_order, earned_tokens, run_weekly_task):
    run_weekly_task(has_rates=False)

    assert (gateway.list_payout_amounts(), get_balance(seller)) == ([SALE_MINOR], 960)


def test_unverified_account_is_skipped(seller, delivered_order, run_weekly_task):
    submit_payout_account(seller, holderName="Pending")

    run_weekly_task()

    assert get_next_payout(seller)["lastSkipReason"] == "account_not_verified"


def test_negative_balance_is_skipped(seller, delivered_order, earned_tokens, run_weekly_task):
    session.execute(update(Wallet).values(purchased_balance=-1000))

    run_weekly_task()

    assert get_next_payout(seller)["lastSkipReason"] == "negative_balance"


def test_refund_after_a_payout_reduces_the_next_one(seller, delivered_order, run_weekly_task):
    run_weekly_task()

    perform_action(seller, delivered_order, "refund")

    assert get_next_payout(seller)["salesMinor"] == -SALE_MINOR


def test_unlock_refunded_after_its_payout_is_deducted_from_the_next(
    buyer, seller, gateway, settings, unpaid_order, run_weekly_task
):
    settings.min_payout_dollars = 0
    unlock = buy_and_unlock(buyer, create_token_product(seller))
    run_weekly_task()
    perform_action(seller, unlock, "refund")
    deliver_order(buyer, seller, unpaid_order)

    run_weekly_task()

    assert (gateway.list_payout_amounts(), get_balance(seller), get_balance(buyer)) == ([73, SALE_MINOR - 73], 0, 100)


def test_suspended_seller_is_not_paid(seller, gateway, delivered_order, run_weekly_task):
    update_row(seller.user, status=UserStatus.SUSPENDED)

    run_weekly_task()

    assert gateway.list_payout_amounts() == []


@pytest.fixture
def conflicting_payout_id(app, pending_payout_id):
    for notification_type in ("payout.failed", "transfer.sent"):
        send_notification(app, {"type": notification_type, "transferId": pending_payout_id})
    return pending_payout_id


def test_success_after_a_failure_holds_the_next_payout(seller, conflicting_payout_id):
    assert get_next_payout(seller)["skipReason"] == "on_hold"


@pytest.mark.parametrize(("status", "expected_count"), [("sent", 1), ("failed", 2)])
def test_resolved_payout_is_repeated_only_if_it_failed(
    app, gateway, conflicting_payout_id, run_weekly_task, status, expected_count
):
    run_command(app, "resolve-payout", conflicting_payout_id, status)

    run_weekly_task()

    assert (len(gateway.payout_requests), run_reconciliation(app).exit_code) == (expected_count, 0)


def test_undelivered_order_is_not_payable(seller, paid_order):
    next_payout = get_next_payout(seller)

    assert (next_payout["amountMinor"], next_payout["undeliveredMinor"]) == (0, SALE_MINOR)
