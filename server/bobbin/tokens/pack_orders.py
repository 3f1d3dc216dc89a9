"""Token packs that are bought on the payment page, as the web app does."""

from datetime import timedelta

from sqlalchemy import select

from bobbin.accounts.mail import enqueue_notice_email, use_member_language
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.languages import translate_text
from bobbin.core.money import TOKEN_CURRENCY, format_money
from bobbin.core.order_numbers import generate_order_number, generate_payment_token
from bobbin.core.settings import get_settings
from bobbin.integrations.registry import get_integrations
from bobbin.integrations.stores import VerifiedPurchase
from bobbin.models.accounts import User, UserStatus
from bobbin.models.tokens import PackOrder, Store
from bobbin.tokens.pricing import TOKEN_COUNT_BY_PACK_ID
from bobbin.tokens.purchases import credit_purchase

# Long enough for a bank transfer, and short enough that an old link does not keep an old price.
PACK_ORDER_LIFETIME = timedelta(days=30)


def find_pack_currency(user: User) -> str | None:
    """Return the member's own currency if packs are sold in it, or else the first one that the gateway takes."""
    gateway = get_integrations().payment_gateway
    currencies = [currency for currency in get_settings().token_pack_prices if gateway.supports_currency(currency)]
    return user.currency if user.currency in currencies else next(iter(currencies), None)


def get_pack_price(pack_id: str, currency: str) -> int:
    return dict(zip(TOKEN_COUNT_BY_PACK_ID, get_settings().token_pack_prices[currency], strict=True))[pack_id]


def place_pack_order(user: User, pack_id: str) -> PackOrder:
    """An unpaid order of the same pack is used again, so that its bank transfer reference stays the same."""
    if pack_id not in TOKEN_COUNT_BY_PACK_ID:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"packId must be one of {list(TOKEN_COUNT_BY_PACK_ID)}")
    currency = find_pack_currency(user)
    if currency is None:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The payment gateway takes no currency of TOKEN_PACK_PRICES")
    values = {
        "user_id": user.id,
        "pack_id": pack_id,
        "currency": currency,
        "total_minor": get_pack_price(pack_id, currency),
    }
    order = db.session.scalar(select(PackOrder).filter_by(**values, payment_ref=None).limit(1))
    if order is None:
        order = PackOrder(**values, number=generate_order_number(), payment_token=generate_payment_token())
        db.session.add(order)
    order.created_at = get_current_time()
    return order


def is_pack_order_payable(order: PackOrder) -> bool:
    return (
        order.payment_ref is None
        and order.created_at > get_current_time() - PACK_ORDER_LIFETIME
        and db.session.get_one(User, order.user_id).status is not UserStatus.DELETED
    )


def credit_pack_order(order: PackOrder) -> None:
    """The caller holds the row lock of `order`, and has set its `payment_ref`."""
    verified = VerifiedPurchase(
        transaction_id=str(order.id),
        pack_id=order.pack_id,
        quantity=1,
        account_id=str(order.user_id),
        state="purchased",
        is_test=False,
    )
    purchase = credit_purchase(order.user_id, Store.PAYMENT_PAGE, verified)
    with use_member_language(order.user_id):
        message = translate_text(
            "We’ve added {tokens} to your wallet for your payment of {total}.",
            tokens=format_money(purchase.token_count, TOKEN_CURRENCY),
            total=format_money(order.total_minor, order.currency),
        )
        enqueue_notice_email(order.user_id, translate_text("Payment received"), message)
