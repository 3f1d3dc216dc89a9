from sqlalchemy import Select, bindparam, select

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.models.accounts import User
from bobbin.models.shops import Shop

OWN_SHOP_QUERY = select(Shop).where(Shop.owner_id == bindparam("owner_id"))
LOCKED_OWN_SHOP_QUERY = OWN_SHOP_QUERY.with_for_update(key_share=True).execution_options(populate_existing=True)


def load_own_shop(seller: User) -> Shop:
    return _load_shop(OWN_SHOP_QUERY, seller)


def lock_own_shop(seller: User) -> Shop:
    """The lock serializes the seller's own changes to the shop and its products. Buyers never wait for it."""
    return _load_shop(LOCKED_OWN_SHOP_QUERY, seller)


def require_shop_currency(shop: Shop, currency: str) -> None:
    """Refuse a price that was typed before another device changed the currency, since its minor unit can differ."""
    if currency != shop.currency:
        raise ApiError(ErrorCode.CURRENCY_CHANGED, f"currency={currency} differs from the shop's {shop.currency}")


def _load_shop(query: Select[Shop], seller: User) -> Shop:
    shop = db.session.scalar(query, {"owner_id": seller.id})
    if shop is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The caller has no shop")
    return shop
