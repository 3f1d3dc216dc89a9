"""No sequence of operations creates or loses a token."""

from datetime import UTC, date, datetime

from hypothesis import settings as hypothesis_settings
from hypothesis import strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select, update

from bobbin.core.database import commit_transaction
from bobbin.integrations.stores import FULL_MILLIPERCENT, RefundEvent
from bobbin.models.shops import Shop
from bobbin.models.tokens import Store, TokenLedgerEntry
from bobbin.payouts.scheduling import enqueue_due_payouts
from bobbin.tokens.purchases import record_store_refund
from tests.support.commerce import perform_action
from tests.support.database import session
from tests.support.tokens import (
    buy_tokens,
    create_token_product,
    get_balance,
    run_reconciliation,
    send_tokens,
    submit_unlock,
)

MEMBER_COUNT = 3

member_indexes = strategies.integers(0, MEMBER_COUNT - 1)
member_pairs = strategies.lists(member_indexes, min_size=2, max_size=2, unique=True)
token_counts = strategies.sampled_from([7, 99, 450, 1200])


def calculate_fee(token_count):
    return token_count - token_count * 80 // 100


class TokenEconomy(RuleBasedStateMachine):
    """Expects each member's balance from the operations' results, and payouts from what the gateway was asked."""

    purchases = Bundle("purchases")
    unlocks = Bundle("unlocks")

    def __init__(self, app, members, gateway):
        super().__init__()
        self.app, self.members, self.gateway = app, members, gateway
        self.expected_balances = [0] * MEMBER_COUNT
        self.refunded_ids = set()
        self.week_count = 0

    @initialize(target=purchases)
    def purchase_first_pack(self):
        return self.purchase_pack(0, 1200)

    @rule(target=purchases, index=member_indexes, token_count=strategies.sampled_from([100, 1200]))
    def purchase_pack(self, index, token_count):
        receipt = buy_tokens(self.members[index], f"tokens_{token_count}")
        self.expected_balances[index] += token_count
        return receipt["transactionId"], index, token_count

    @rule(purchase=purchases)
    def refund_pack(self, purchase):
        transaction_id, index, token_count = purchase
        event = RefundEvent(
            transaction_id=transaction_id,
            event_id="1",
            occurred_at=datetime.now(UTC),
            total_millipercent=FULL_MILLIPERCENT,
        )
        with self.app.app_context():
            record_store_refund(Store.GOOGLE_PLAY, event)
            commit_transaction()
        if transaction_id not in self.refunded_ids:
            self.refunded_ids.add(transaction_id)
            self.expected_balances[index] -= token_count

    @rule(pair=member_pairs, token_count=token_counts)
    def transfer_tokens(self, pair, token_count):
        response = send_tokens(self.members[pair[0]], self.members[pair[1]], token_count)
        self.expect_payment(response, pair, token_count)

    @rule(target=unlocks, pair=member_pairs, token_count=token_counts)
    def unlock_product(self, pair, token_count):
        product_id = create_token_product(self.members[pair[1]], token_count)
        response = submit_unlock(self.members[pair[0]], product_id, token_price=token_count)
        return (response.json, pair) if self.expect_payment(response, pair, token_count) else multiple()

    @rule(unlock=unlocks)
    def refund_unlock(self, unlock):
        order, (buyer_index, seller_index) = unlock
        earned_count = order["totalMinor"] - calculate_fee(order["totalMinor"])
        perform_action(self.members[seller_index], order, "refund")
        if order["id"] not in self.refunded_ids and self.expected_balances[seller_index] >= earned_count:
            self.refunded_ids.add(order["id"])
            self.expected_balances[buyer_index] += order["totalMinor"]
            self.expected_balances[seller_index] -= earned_count

    @rule(status=strategies.sampled_from(["sent", "pending", "failed"]))
    def run_weekly_payouts(self, status):
        self.week_count += 1
        session.execute(update(Shop).values(next_payout_on=date.fromordinal(self.week_count)))
        self.gateway.payout_status, self.gateway.payout_requests = status, []
        enqueue_due_payouts()
        for index, member in enumerate(self.members):
            payout_ids = [payout["id"] for payout in member.get("/seller/payouts").json["items"]]
            for transfer in self.gateway.payout_requests:
                if status != "failed" and str(transfer.id) in payout_ids:
                    # A token pays one cent.
                    self.expected_balances[index] -= transfer.amount_minor
                    assert self.expected_balances[index] >= 0

    def expect_payment(self, response, pair, token_count):
        is_affordable = self.expected_balances[pair[0]] >= token_count
        assert (response.status_code < 300) == is_affordable
        if is_affordable:
            self.expected_balances[pair[0]] -= token_count
            self.expected_balances[pair[1]] += token_count - calculate_fee(token_count)
        return is_affordable

    @invariant()
    def check_balances(self):
        assert [get_balance(member) for member in self.members] == self.expected_balances
        assert (session.scalar(select(func.sum(TokenLedgerEntry.delta))) or 0) == sum(self.expected_balances)

    def teardown(self):
        assert run_reconciliation(self.app).output == "No differences\n"


def test_no_token_is_created_or_lost(app, settings, gateway, create_seller, delete_all_rows):
    settings.min_payout_dollars = 0

    def create_economy():
        delete_all_rows()
        return TokenEconomy(app, [create_seller(currency="USD") for _ in range(MEMBER_COUNT)], gateway)

    run_state_machine_as_test(create_economy, settings=hypothesis_settings(max_examples=6, stateful_step_count=25))
