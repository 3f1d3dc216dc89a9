"""Every change of a token balance goes through `append_entry`, with the wallet's row locked."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.schemas import EmptyResponse
from bobbin.models.tokens import BalanceType, TokenLedgerEntry, TokenReason, TokenRefType, Wallet
from bobbin.realtime.server_events import ServerEvent

WALLET_UPDATED = ServerEvent("wallet:updated", EmptyResponse)

INSERT_WALLET = insert(Wallet).on_conflict_do_nothing()
LOCKED_WALLETS_QUERY = (
    select(Wallet)
    .where(Wallet.user_id.in_(bindparam("user_ids")))
    .order_by(Wallet.user_id)
    .with_for_update()
    .execution_options(populate_existing=True)
)


class LedgerRef(NamedTuple):
    type: TokenRefType
    id: UUID


def load_wallet(user_id: UUID) -> Wallet:
    return db.session.get(Wallet, user_id) or Wallet(user_id=user_id, purchased_balance=0, earned_balance=0)


def lock_wallets(*user_ids: UUID) -> list[Wallet]:
    """Return the wallets in the order of `user_ids`. They are created and locked in ID order, to prevent deadlocks."""
    db.session.execute(INSERT_WALLET, [{"user_id": user_id} for user_id in sorted(user_ids)])
    wallets = db.session.scalars(LOCKED_WALLETS_QUERY, {"user_ids": user_ids})
    return sorted(wallets, key=lambda wallet: user_ids.index(wallet.user_id))


def append_entry(wallet: Wallet, delta: int, balance_type: BalanceType, reason: TokenReason, ref: LedgerRef) -> None:
    if delta == 0:
        return
    WALLET_UPDATED.emit_to_users([wallet.user_id], EmptyResponse())
    if balance_type is BalanceType.PURCHASED:
        wallet.purchased_balance += delta
    else:
        wallet.earned_balance += delta
    db.session.add(
        TokenLedgerEntry(
            user_id=wallet.user_id,
            delta=delta,
            balance_type=balance_type,
            reason=reason,
            ref_type=ref.type,
            ref_id=ref.id,
        )
    )


def pay_creator(ref: LedgerRef, *, payer_id: UUID, creator_id: UUID, token_count: int, earned_count: int) -> None:
    """Debit the payer `token_count`, purchased tokens first, and credit the creator `earned_count`."""
    payer_wallet, creator_wallet = lock_wallets(payer_id, creator_id)
    _require_balance(payer_wallet, token_count)
    purchased_count = min(token_count, max(payer_wallet.purchased_balance, 0))
    append_entry(payer_wallet, -purchased_count, BalanceType.PURCHASED, TokenReason.SPEND, ref)
    append_entry(payer_wallet, purchased_count - token_count, BalanceType.EARNED, TokenReason.SPEND, ref)
    append_entry(creator_wallet, earned_count, BalanceType.EARNED, TokenReason.EARN, ref)


def reverse_payment(ref: LedgerRef, *, payer_id: UUID, creator_id: UUID, allows_debt: bool) -> None:
    """Reverse the entries of `pay_creator`.

    Unless `allows_debt`, the creator's balance and their payouts since then must cover it. Otherwise two accounts could
    repeat a sale and its refund, and move the earnings to a third each time.
    """
    payer_wallet, creator_wallet = lock_wallets(payer_id, creator_id)
    for entry in db.session.scalars(select(TokenLedgerEntry).filter_by(ref_id=ref.id)).all():
        wallet = payer_wallet if entry.user_id == payer_id else creator_wallet
        if wallet is creator_wallet and not allows_debt:
            _require_balance(wallet, entry.delta, overdraft_limit=_count_tokens_paid_out_since(entry))
        append_entry(wallet, -entry.delta, entry.balance_type, TokenReason.REFUND, ref)


def _count_tokens_paid_out_since(entry: TokenLedgerEntry) -> int:
    query = select(func.sum(-TokenLedgerEntry.delta)).filter_by(user_id=entry.user_id, ref_type=TokenRefType.PAYOUT)
    return max(0, int(db.session.scalar(query.where(TokenLedgerEntry.created_at >= entry.created_at)) or 0))


def _require_balance(wallet: Wallet, debit_count: int, overdraft_limit: int = 0) -> None:
    if debit_count > 0 and wallet.balance + overdraft_limit < debit_count:
        raise ApiError(
            ErrorCode.INSUFFICIENT_TOKENS, f"Expected a balance of at least {debit_count}, got {wallet.balance}"
        )
