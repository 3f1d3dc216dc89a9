from bobbin.core.database import db
from bobbin.models.payments import ShopLedgerEntry, ShopLedgerReason
from bobbin.models.payouts import Payout
from bobbin.models.tokens import BalanceType, TokenReason, TokenRefType, Wallet
from bobbin.tokens.ledger import LedgerRef, append_entry


def debit_ledgers(payout: Payout, wallet: Wallet) -> None:
    _append_token_entry(payout, wallet, -payout.token_count, TokenReason.PAYOUT)
    _append_shop_entry(payout, -payout.sales_minor, ShopLedgerReason.PAYOUT)


def restore_ledgers(payout: Payout, wallet: Wallet) -> None:
    _append_token_entry(payout, wallet, payout.token_count, TokenReason.REFUND)
    _append_shop_entry(payout, payout.sales_minor, ShopLedgerReason.FAILED_PAYOUT)


def _append_token_entry(payout: Payout, wallet: Wallet, delta: int, reason: TokenReason) -> None:
    append_entry(wallet, delta, BalanceType.EARNED, reason, LedgerRef(TokenRefType.PAYOUT, payout.id))


def _append_shop_entry(payout: Payout, delta_minor: int, reason: ShopLedgerReason) -> None:
    if delta_minor:
        db.session.add(
            ShopLedgerEntry(shop_id=payout.shop_id, payout_id=payout.id, reason=reason, delta_minor=delta_minor)
        )
