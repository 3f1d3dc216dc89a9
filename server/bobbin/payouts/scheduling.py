"""The weekly payout. One transaction creates it, debits both ledgers and advances `Shop.next_payout_on`."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.models.payouts import Payout, TransferStatus
from bobbin.models.shops import Shop, get_next_payout_date
from bobbin.payouts.entries import debit_ledgers
from bobbin.payouts.quotes import PayoutQuote, quote_payout
from bobbin.payouts.sending import submit_payout
from bobbin.shops.events import emit_shop_updated
from bobbin.tokens.ledger import lock_wallets


@shared_task
def enqueue_due_payouts() -> None:
    for shop_id in db.session.scalars(select(Shop.id).where(Shop.next_payout_on <= get_current_time().date())):
        enqueue_after_commit(create_due_payout, shop_id)


@shared_task
def create_due_payout(shop_id: UUID) -> None:
    shop = db.session.get_one(Shop, shop_id, with_for_update={"key_share": True})
    if shop.next_payout_on > get_current_time().date():
        return

    [wallet] = lock_wallets(shop.owner_id)
    quote = quote_payout(shop, wallet)
    has_earnings = quote.sales_minor > 0 or wallet.earned_balance > 0
    shop.last_payout_skip_reason = quote.skip_reason if has_earnings else None
    if quote.skip_reason is None:
        _start_payout(quote)
    shop.next_payout_on = get_next_payout_date()
    emit_shop_updated(shop.owner_id)


def create_final_payout(shop: Shop) -> None:
    """Bring the next payout of a deleted member's locked `shop` forward to now, unless the last one has failed."""
    last_status_query = select(Payout.status).filter_by(shop_id=shop.id).order_by(Payout.due_on.desc()).limit(1)
    if db.session.scalar(last_status_query) is TransferStatus.FAILED:
        return
    [wallet] = lock_wallets(shop.owner_id)
    quote = quote_payout(shop, wallet)
    if quote.skip_reason is None:
        _start_payout(quote)
        shop.next_payout_on += timedelta(weeks=1)


def _start_payout(quote: PayoutQuote) -> None:
    shop = quote.shop
    payout = Payout(
        shop_id=shop.id,
        due_on=shop.next_payout_on,
        currency=shop.currency,
        amount_minor=quote.amount_minor,
        sales_minor=quote.sales_minor,
        token_count=quote.token_count,
        cents_per_token=quote.cents_per_token,
        units_per_dollar=quote.units_per_dollar,
        encrypted_account_ref=shop.encrypted_account_ref,
        account_last_digits=shop.payout_account_last_digits,
    )
    db.session.add(payout)
    db.session.flush()
    debit_ledgers(payout, quote.wallet)
    enqueue_after_commit(submit_payout, payout.id)
