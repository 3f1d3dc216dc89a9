"""Buying with tokens, which creates a delivered order and its library entries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam

from bobbin.accounts.locking import lock_user
from bobbin.cart.editing import remove_cart_items
from bobbin.core.clock import get_current_time
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.money import TOKEN_CURRENCY
from bobbin.core.order_numbers import generate_order_number
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.library.schemas import UnlockRequest
from bobbin.models.accounts import User
from bobbin.models.library import LibraryEntry
from bobbin.models.orders import Order, OrderAction, OrderItem, OrderStatus
from bobbin.models.products import Product
from bobbin.models.tokens import TokenRefType
from bobbin.orders.checkout import find_placed_order_id
from bobbin.orders.events import record_order_event
from bobbin.products.access import LISTINGS_QUERY, require_purchasable
from bobbin.products.referrals import is_referred_by_post
from bobbin.products.stock import lock_products
from bobbin.tokens.ledger import LedgerRef, pay_creator
from bobbin.tokens.pricing import calculate_creator_share

OFFERS_QUERY = (
    LISTINGS_QUERY.add_columns(Product.shop_id, Product.title, Product.token_price)
    .where(Product.id.in_(bindparam("product_ids")))
    .order_by(Product.title)
)


def unlock_with_tokens(buyer: User, confirmation: UnlockRequest) -> UUID:
    """Return the ID of the order. A repeated idempotency key returns the ID of the first order."""
    lock_user(buyer)
    if first_id := find_placed_order_id(buyer, confirmation.idempotency_key):
        return first_id
    enforce_rate_limit(get_settings().order_rate_limit, f"unlock:{buyer.id}")

    offers = _lock_confirmed_offers(buyer, confirmation)
    order = _build_order(buyer, offers, confirmation.idempotency_key)
    order.is_from_post = is_referred_by_post(order)
    db.session.add(order)
    db.session.flush()
    pay_creator(
        LedgerRef(TokenRefType.ORDER, order.id),
        payer_id=buyer.id,
        creator_id=offers[0].owner_id,
        token_count=order.total_minor,
        earned_count=order.total_minor - order.fee_minor,
    )
    db.session.add_all(LibraryEntry(user_id=buyer.id, product_id=offer.id, order_id=order.id) for offer in offers)
    remove_cart_items(buyer, [offer.id for offer in offers])
    record_order_event(order, OrderAction.UNLOCK)
    return order.id


def _lock_confirmed_offers(buyer: User, confirmation: UnlockRequest) -> Sequence[AnyRow]:
    confirmed_prices = {item.product_id: item.token_price for item in confirmation.items}
    lock_products(confirmed_prices)
    offers = db.session.execute(OFFERS_QUERY, {"viewer_id": buyer.id, "product_ids": list(confirmed_prices)}).all()
    for offer in offers:
        require_purchasable(buyer, offer)
    if {offer.id: offer.token_price for offer in offers} != confirmed_prices:
        raise ApiError(ErrorCode.CHECKOUT_CHANGED, "The listed products or their token prices differ from items")
    if len({offer.shop_id for offer in offers}) > 1:
        raise ApiError(ErrorCode.INVALID_REQUEST, "items must be products of one shop")
    return offers


def _build_order(buyer: User, offers: Sequence[AnyRow], idempotency_key: str) -> Order:
    total = sum(offer.token_price for offer in offers)
    return Order(
        number=generate_order_number(),
        buyer_id=buyer.id,
        shop_id=offers[0].shop_id,
        status=OrderStatus.DELIVERED,
        currency=TOKEN_CURRENCY,
        subtotal_minor=total,
        shipping_minor=0,
        total_minor=total,
        fee_minor=total - sum(calculate_creator_share(offer.token_price) for offer in offers),
        processing_days=0,
        paid_at=get_current_time(),
        delivered_at=get_current_time(),
        idempotency_key=idempotency_key,
        items=[
            OrderItem(product_id=offer.id, sort_order=index, title=offer.title, unit_minor=offer.token_price, qty=1)
            for index, offer in enumerate(offers)
        ],
    )
