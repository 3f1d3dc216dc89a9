import pytest
from sqlalchemy import delete, update

from bobbin.models.library import LibraryEntry
from bobbin.models.orders import Order
from bobbin.models.payouts import Payout
from bobbin.models.tokens import TokenTransfer, Wallet
from tests.support.commerce import perform_action
from tests.support.database import session
from tests.support.tokens import buy_and_unlock, create_token_product, run_reconciliation


def test_reconciliation_accepts_a_refund_after_a_payout(app, seller, delivered_order, pending_payout_id):
    perform_action(seller, delivered_order, "refund")

    assert run_reconciliation(app).exit_code == 0


@pytest.mark.parametrize(
    ("statement", "expected_check"),
    [
        (update(Wallet).values(earned_balance=1), "Wallet"),
        (update(TokenTransfer).values(earned_count=1), "Token ledger"),
        (update(Payout).values(sales_minor=1), "Shop ledger"),
        (update(Payout).values(amount_minor=1), "Payout amount"),
        (update(Payout).values(has_conflicting_results=True), "Conflicting payout results"),
        (delete(LibraryEntry), "Library"),
        (update(Order).values(payment_ref=None), "Payment"),
    ],
)
def test_reconciliation_fails_on_a_difference(app, buyer, seller, pending_payout_id, statement, expected_check):
    buy_and_unlock(buyer, create_token_product(seller))
    session.execute(statement)

    result = run_reconciliation(app)

    assert (result.exit_code, result.output.partition(":")[0]) == (1, expected_check)
