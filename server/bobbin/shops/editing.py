from math import ceil

from sqlalchemy import select

from bobbin.accounts.locking import lock_user
from bobbin.content_filter.screening import reject_blocked_text
from bobbin.core.database import assign_columns, db, flush_unless_duplicate
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.money import MAX_PRICE_MINOR, convert_to_major_units, convert_to_minor_units
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import User
from bobbin.models.products import LISTED_STATUSES, Product, ProductStatus
from bobbin.models.shops import Shop
from bobbin.shops.access import LOCKED_OWN_SHOP_QUERY, lock_own_shop
from bobbin.shops.queries import HAS_ORDERS
from bobbin.shops.schemas import ShopRequest


def save_shop_details(seller: User, details: ShopRequest) -> None:
    """Create the seller's shop, or change it."""
    reject_blocked_text(details, "name", "description", "return_policy")
    # The user's row lock stops two concurrent requests from both creating the shop.
    lock_user(seller)
    shop = db.session.scalar(LOCKED_OWN_SHOP_QUERY, {"owner_id": seller.id})
    if shop is None:
        _require_chargeable_currency(details.currency)
        shop = Shop(owner_id=seller.id)
    elif details.currency != shop.currency:
        _require_chargeable_currency(details.currency)
        _change_currency(shop, details.currency)

    assign_columns(shop, dict(details))
    db.session.add(shop)
    flush_unless_duplicate(ApiError(ErrorCode.NAME_TAKEN, "Another shop has this name"))


def set_shop_paused(seller: User, *, is_paused: bool) -> None:
    lock_own_shop(seller).is_paused = is_paused


def _require_chargeable_currency(currency: str) -> None:
    if not get_integrations().payment_gateway.supports_currency(currency):
        message = f"The payment gateway does not support currency={currency}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message, {"currency": message})


def _change_currency(shop: Shop, currency: str) -> None:
    """Keep the face value of each price, and make listed products drafts until the seller has checked them."""

    def rescale_price(price_minor: int) -> int:
        rescaled_price = convert_to_minor_units(convert_to_major_units(price_minor, shop.currency), currency)
        return min(ceil(rescaled_price), MAX_PRICE_MINOR)

    # Checkout locks the products too, so no order can commit after the check below.
    products_query = select(Product).filter_by(shop_id=shop.id).order_by(Product.id).with_for_update(key_share=True)
    products = db.session.scalars(products_query).all()
    if db.session.scalar(select(HAS_ORDERS).where(Shop.id == shop.id)):
        raise ApiError(ErrorCode.CURRENCY_FIXED, f"shop_id={shop.id} has orders in {shop.currency}")

    for product in products:
        if product.price_minor is None:
            continue
        product.price_minor = rescale_price(product.price_minor)
        if product.status in LISTED_STATUSES:
            product.status = ProductStatus.DRAFT
    for option in shop.shipping_options:
        option.first_item_minor = rescale_price(option.first_item_minor)
        option.additional_item_minor = rescale_price(option.additional_item_minor)
