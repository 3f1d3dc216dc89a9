import pytest

from bobbin.models.accounts import UserRole
from tests.support.clients import get_error
from tests.support.clock import advance_clock, advance_order_deadlines
from tests.support.commerce import get_order, perform_action
from tests.support.database import update_row
from tests.support.moderation import decide_case, get_case, list_cases, submit_dispute
from tests.support.tokens import buy_and_unlock, create_token_product, get_balance, run_reconciliation, send_tokens


@pytest.fixture
def dispute_case(buyer, moderator, shipped_order):
    submit_dispute(buyer, shipped_order)
    return list_cases(moderator, "disputes")[0]


def test_dispute_pauses_automatic_delivery(buyer, shipped_order, dispute_case, time_machine):
    advance_order_deadlines(time_machine, days=15)

    assert get_order(buyer, shipped_order)["status"] == "shipped"


def test_withdrawal_resumes_automatic_delivery(buyer, moderator, shipped_order, dispute_case, time_machine):
    buyer.delete(f"/orders/{shipped_order['id']}/dispute")
    advance_order_deadlines(time_machine, days=15)

    assert get_order(buyer, shipped_order)["status"] == "delivered"


def test_withdrawal_closes_the_case(buyer, moderator, shipped_order, dispute_case):
    buyer.delete(f"/orders/{shipped_order['id']}/dispute")

    assert list_cases(moderator, "disputes") == []


def test_dispute_withholds_the_earnings_of_its_order(buyer, seller, delivered_order):
    submit_dispute(buyer, delivered_order)

    payout = seller.get("/seller/payouts/next").json
    assert (payout["amountMinor"], payout["withheldMinor"]) == (0, 12300)


def test_refund_by_the_seller_closes_the_dispute(seller, moderator, shipped_order, dispute_case):
    assert perform_action(seller, shipped_order, "refund").json["disputeStatus"] == "refunded"
    assert list_cases(moderator, "disputes") == []


def test_moderator_reads_the_statements_of_both_parties(seller, moderator, shipped_order, dispute_case):
    seller.put(f"/orders/{shipped_order['id']}/dispute/answer", json={"sellerAnswer": "It was whole"})

    order = get_case(moderator, dispute_case)["order"]

    assert order["dispute"] == {"reason": "damaged", "description": "Cracked rim", "sellerAnswer": "It was whole"}


def test_case_omits_the_shipping_address(moderator, dispute_case):
    assert get_case(moderator, dispute_case)["order"]["shippingAddress"] is None


def test_moderator_refunds_the_buyer(moderator, dispute_case, gateway):
    decide_case(moderator, dispute_case, "refund")

    assert gateway.list_refunded_amounts() == [12900]


def test_refund_by_a_moderator_closes_the_case(moderator, dispute_case):
    decide_case(moderator, dispute_case, "refund")

    assert list_cases(moderator, "disputes") == []


def test_rejected_dispute_cannot_be_opened_again(buyer, moderator, shipped_order, dispute_case):
    decide_case(moderator, dispute_case, "dismiss")

    assert get_error(submit_dispute(buyer, shipped_order)) == (409, "invalid_order_status")


def test_moderator_reopens_a_rejected_dispute(buyer, moderator, shipped_order, dispute_case):
    decide_case(moderator, dispute_case, "dismiss")

    decide_case(moderator, dispute_case, "reopen")

    assert get_order(buyer, shipped_order)["disputeStatus"] == "open"


def test_moderator_gets_no_case_about_their_own_purchase(buyer, dispute_case):
    update_row(buyer.user, role=UserRole.MODERATOR)

    assert decide_case(buyer, dispute_case, "refund").status_code == 404


def test_unpaid_order_cannot_be_disputed(buyer, unpaid_order):
    assert get_error(submit_dispute(buyer, unpaid_order)) == (409, "invalid_order_status")


def test_dispute_is_refused_after_the_window(buyer, delivered_order, time_machine):
    advance_clock(time_machine, days=30)

    assert get_error(submit_dispute(buyer, delivered_order)) == (409, "invalid_order_status")


def test_moderator_refunds_tokens_that_the_seller_has_spent(app, buyer, seller, moderator):
    order = buy_and_unlock(buyer, create_token_product(seller))
    send_tokens(seller, moderator, 80)
    submit_dispute(buyer, order)

    decide_case(moderator, list_cases(moderator, "disputes")[0], "refund")

    assert (get_balance(buyer), get_balance(seller)) == (100, -80)
    assert run_reconciliation(app).exit_code == 0


def test_delivery_allows_a_new_dispute_after_a_rejected_one(buyer, moderator, shipped_order, dispute_case):
    decide_case(moderator, dispute_case, "dismiss")
    perform_action(buyer, shipped_order, "confirm_delivery")

    assert submit_dispute(buyer, shipped_order).json["disputeStatus"] == "open"
