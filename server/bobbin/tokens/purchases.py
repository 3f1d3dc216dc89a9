"""The ledger entries of store purchases and their refunds. Both can arrive repeatedly, and in any order."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID, uuid4

from blinker import Signal
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import acquire_advisory_lock, db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.integrations.stores import FULL_MILLIPERCENT, RefundEvent, VerifiedPurchase
from bobbin.models.tokens import BalanceType, Store, StorePurchase, StoreRefund, TokenReason, TokenRefType, Wallet
from bobbin.tokens.ledger import LedgerRef, append_entry, lock_wallets
from bobbin.tokens.pricing import TOKEN_COUNT_BY_PACK_ID

INSERT_REFUND = insert(StoreRefund).on_conflict_do_nothing().returning(StoreRefund.event_id)

# Sent with the Wallet when a store refunds tokens that have been spent.
balance_overdrawn = Signal()


def credit_purchase(user_id: UUID, store: Store, verified: VerifiedPurchase) -> StorePurchase:
    if credited_purchase := _lock_transaction(store, verified.transaction_id):
        return credited_purchase

    purchase = StorePurchase(
        id=uuid4(),
        user_id=user_id,
        store=store,
        transaction_id=verified.transaction_id,
        pack_id=verified.pack_id,
        quantity=verified.quantity,
        token_count=TOKEN_COUNT_BY_PACK_ID[verified.pack_id] * verified.quantity,
        is_test=verified.is_test,
        needs_consumption=store is Store.GOOGLE_PLAY,
    )
    purchase.refunded_token_count = _count_refunded_tokens(purchase)
    credited_count = purchase.token_count - purchase.refunded_token_count
    if credited_count == 0:
        raise ApiError(ErrorCode.PURCHASE_REFUNDED, "The store has refunded this purchase")
    db.session.add(purchase)
    _change_purchased_balance(purchase, credited_count, TokenReason.PURCHASE)
    return purchase


def record_store_refund(store: Store, event: RefundEvent) -> None:
    purchase = _lock_transaction(store, event.transaction_id)
    is_new_event = db.session.scalar(INSERT_REFUND, {**asdict(event), "store": store}) is not None
    if not is_new_event or purchase is None:
        return

    previous_count = purchase.refunded_token_count
    purchase.refunded_token_count = _count_refunded_tokens(purchase)
    wallet = _change_purchased_balance(purchase, previous_count - purchase.refunded_token_count, TokenReason.REFUND)
    if wallet.balance < 0:
        balance_overdrawn.send(wallet)


def _lock_transaction(store: Store, transaction_id: str) -> StorePurchase | None:
    """Return the purchase if it has been credited. The lock is advisory, because its row may not exist yet."""
    acquire_advisory_lock(transaction_id)
    return db.session.scalar(select(StorePurchase).filter_by(store=store, transaction_id=transaction_id))


def _count_refunded_tokens(purchase: StorePurchase) -> int:
    refunded_count = 0
    for refund in _load_refunds(purchase):
        if refund.total_millipercent is None:
            refunded_count += purchase.token_count * refund.additional_quantity // purchase.quantity
        else:
            refunded_count = purchase.token_count * refund.total_millipercent // FULL_MILLIPERCENT
    return min(refunded_count, purchase.token_count)


def _load_refunds(purchase: StorePurchase) -> Sequence[StoreRefund]:
    query = select(StoreRefund).filter_by(store=purchase.store, transaction_id=purchase.transaction_id)
    return db.session.scalars(query.order_by(StoreRefund.occurred_at)).all()


def _change_purchased_balance(purchase: StorePurchase, delta: int, reason: TokenReason) -> Wallet:
    [wallet] = lock_wallets(purchase.user_id)
    append_entry(wallet, delta, BalanceType.PURCHASED, reason, LedgerRef(TokenRefType.STORE_PURCHASE, purchase.id))
    return wallet
