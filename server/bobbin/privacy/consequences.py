"""What deleting an account does, in the member's language. The app and the web page show the same sentences."""

from dataclasses import replace

from sqlalchemy import func, select

from bobbin.core.database import db
from bobbin.core.languages import mark_translatable, translate_text
from bobbin.models.accounts import User
from bobbin.models.library import LibraryEntry
from bobbin.models.orders import Order, OrderStatus
from bobbin.payouts.quotes import quote_payout
from bobbin.privacy.ownership import IS_OWN_ORDER
from bobbin.privacy.schemas import DeletionPreviewResponse, FinalEarningsResponse
from bobbin.shops.access import OWN_SHOP_QUERY
from bobbin.tokens.ledger import load_wallet

GENERAL_CONSEQUENCES = (
    mark_translatable(
        "You’re signed out everywhere, and your profile, posts and shop disappear straight away. This can’t be undone."
    ),
    mark_translatable("Unpaid orders are cancelled, and orders that haven’t been shipped are refunded."),
    mark_translatable("You lose your library and the tokens that you bought."),
    mark_translatable(
        "If you have a verified payout account and aren’t suspended, we pay out all your earnings, however small."
    ),
    mark_translatable(
        "Within 30 days we erase your personal data, messages, photos, videos and files. Buyers keep the downloads and "
        "courses that they unlocked."
    ),
    mark_translatable("We keep orders for our accounts, without your name or street address."),
)


def list_general_consequences() -> list[str]:
    return [translate_text(text) for text in GENERAL_CONSEQUENCES]


def load_deletion_preview(user: User) -> DeletionPreviewResponse:
    unshipped_count_query = select(func.count()).where(IS_OWN_ORDER, Order.status == OrderStatus.PAID)
    wallet = load_wallet(user.id)
    shop = db.session.scalar(OWN_SHOP_QUERY, {"owner_id": user.id})
    quote = replace(quote_payout(shop, wallet), has_minimum=False) if shop else None
    payout = quote if quote and quote.skip_reason is None else None
    return DeletionPreviewResponse(
        consequences=list_general_consequences(),
        unshipped_order_count=db.session.scalars(unshipped_count_query, {"viewer_id": user.id}).one(),
        library_item_count=db.session.scalars(select(func.count()).where(LibraryEntry.user_id == user.id)).one(),
        lost_token_count=max(wallet.balance - (payout.token_count if payout else 0), 0),
        earnings=FinalEarningsResponse(
            amount_minor=quote.amount_minor, currency=quote.shop.currency, is_payable=payout is not None
        )
        if quote and quote.amount_minor > 0
        else None,
    )
