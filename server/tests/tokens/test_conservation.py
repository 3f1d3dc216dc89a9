"""A stateful property test: seeded random sequences of operations never create or lose a token."""

from collections import Counter
from datetime import UTC, date, datetime
from random import Random
from typing import NamedTuple

import pytest
from sqlalchemy import update

from bobbin.core.database import commit_transaction
from bobbin.integrations.stores import FULL_MILLIPERCENT, RefundEvent
from bobbin.models.payouts import Payout
from bobbin.models.shops import Shop
from bobbin.models.tokens import Store
from bobbin.payouts.scheduling import enqueue_due_payouts
from bobbin.tokens.purchases import record_store_refund
from tests.support.commerce import perform_action, send_notification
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
REPETITIONS_PER_OPERATION = 7
TOKEN_COUNTS = (7, 99, 450)


class BalanceChange(NamedTuple):
    subject_id: str
    delta_by_member: dict


class TokenEconomy:
    """Each operation calls the server, and applies the change that it expects to `expected_balances`."""

    def __init__(self, app, members, gateway, random):
        self.app, self.members, self.gateway, self.random = app, members, gateway, random
        self.expected_balances = Counter(dict.fromkeys(members, 0))
        self.changes_by_type = {"purchase": [], "transfer": [], "unlock": [], "payout": []}
        self.reversed_types_by_id = {}
        self.week_count = 0

    def list_operations(self):
        return [
            self.purchase_pack,
            self.purchase_pack,
            self.refund_pack,
            self.transfer_tokens,
            self.unlock_product,
            self.refund_unlock,
            self.run_weekly_payouts,
            self.fail_payout,
        ]

    def purchase_pack(self):
        member, token_count = self.random.choice(self.members), self.random.choice([100, 500])
        receipt = buy_tokens(member, f"tokens_{token_count}")
        self.expect_change("purchase", receipt["transactionId"], {member: token_count})

    def refund_pack(self):
        if purchase := self.pick_change("purchase"):
            event = RefundEvent(
                transaction_id=purchase.subject_id,
                event_id="1",
                occurred_at=datetime.now(UTC),
                total_millipercent=FULL_MILLIPERCENT,
            )
            with self.app.app_context():
                record_store_refund(Store.GOOGLE_PLAY, event)
                commit_transaction()
            self.expect_reversal("purchase", purchase)

    def transfer_tokens(self):
        (sender, recipient), token_count = self.random.sample(self.members, 2), self.random.choice(TOKEN_COUNTS)
        response = send_tokens(sender, recipient, token_count)
        self.expect_payment("transfer", response, sender, recipient, token_count)

    def unlock_product(self):
        (buyer, seller), price = self.random.sample(self.members, 2), self.random.choice(TOKEN_COUNTS)
        response = submit_unlock(buyer, create_token_product(seller, price), token_price=price)
        self.expect_payment("unlock", response, buyer, seller, price)

    def refund_unlock(self):
        if unlock := self.pick_change("unlock"):
            _, seller = unlock.delta_by_member
            if perform_action(seller, {"id": unlock.subject_id}, "refund").status_code == 200:
                self.expect_reversal("unlock", unlock)

    def run_weekly_payouts(self):
        self.week_count += 1
        session.execute(update(Shop).values(next_payout_on=date.fromordinal(self.week_count)))
        self.gateway.payout_requests = []
        enqueue_due_payouts()
        transfers_by_shop_id = {
            str(session.get(Payout, transfer.id).shop_id): transfer for transfer in self.gateway.payout_requests
        }
        for member in self.members:
            if transfer := transfers_by_shop_id.get(member.shop_id):
                # A token pays one cent.
                self.expect_change("payout", str(transfer.id), {member: -transfer.amount_minor})
                assert self.expected_balances[member] >= 0

    def fail_payout(self):
        if payout := self.pick_change("payout"):
            send_notification(self.app, {"type": "payout.failed", "transferId": payout.subject_id})
            self.expect_reversal("payout", payout)

    def pick_change(self, change_type):
        changes = self.changes_by_type[change_type]
        return self.random.choice(changes) if changes else None

    def expect_payment(self, change_type, response, payer, creator, token_count):
        is_affordable = self.expected_balances[payer] >= token_count
        assert (response.status_code < 300) == is_affordable
        if is_affordable:
            subject_id = response.json["id"] if response.data else ""
            self.expect_change(change_type, subject_id, {payer: -token_count, creator: token_count * 80 // 100})

    def expect_change(self, change_type, subject_id, delta_by_member):
        self.changes_by_type[change_type].append(BalanceChange(subject_id, delta_by_member))
        self.expected_balances.update(delta_by_member)

    def expect_reversal(self, change_type, change):
        if change.subject_id not in self.reversed_types_by_id:
            self.reversed_types_by_id[change.subject_id] = change_type
            self.expected_balances.subtract(change.delta_by_member)


@pytest.mark.parametrize("seed", [1, 2, 3])
def test_no_token_is_created_or_lost(app, settings, gateway, create_seller, seed):
    settings.min_payout_dollars = 0
    random = Random(seed)  # noqa: S311
    economy = TokenEconomy(app, [create_seller(currency="USD") for _ in range(MEMBER_COUNT)], gateway, random)
    operations = economy.list_operations() * REPETITIONS_PER_OPERATION

    for run_operation in random.sample(operations, len(operations)):
        run_operation()
        assert {member: get_balance(member) for member in economy.members} == economy.expected_balances

    assert run_reconciliation(app).output == "No differences\n"
    assert all(economy.changes_by_type.values()), "Each operation must succeed at least once"
    assert set(economy.reversed_types_by_id.values()) == {"purchase", "unlock", "payout"}
