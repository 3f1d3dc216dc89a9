from uuid import UUID

from sqlalchemy import select

from bobbin.content_filter.screening import reject_blocked_text
from bobbin.core.database import assign_columns, db
from bobbin.core.errors import LimitReachedError, NotFoundError
from bobbin.models.accounts import User
from bobbin.models.shops import ShippingOption, Shop
from bobbin.shops.access import lock_own_shop, require_shop_currency
from bobbin.shops.schemas import ShippingOptionRequest

MAX_SHIPPING_OPTION_COUNT = 10


def add_shipping_option(seller: User, details: ShippingOptionRequest) -> None:
    """Adding the same option twice, as a retry does, keeps one row."""
    shop = lock_own_shop(seller)
    require_shop_currency(shop, details.currency)
    values = details.model_dump(exclude={"currency"}, by_alias=False)
    if db.session.scalar(select(ShippingOption.id).filter_by(shop_id=shop.id, **values)):
        return
    if len(shop.shipping_options) >= MAX_SHIPPING_OPTION_COUNT:
        raise LimitReachedError("shipping options", MAX_SHIPPING_OPTION_COUNT)
    option = ShippingOption()
    _assign_details(shop, option, details)
    shop.shipping_options.append(option)


def edit_shipping_option(seller: User, option_id: UUID, details: ShippingOptionRequest) -> None:
    shop = lock_own_shop(seller)
    _assign_details(shop, _get_option(shop, option_id), details)


def remove_shipping_option(seller: User, option_id: UUID) -> None:
    shop = lock_own_shop(seller)
    shop.shipping_options.remove(_get_option(shop, option_id))


def _assign_details(shop: Shop, option: ShippingOption, details: ShippingOptionRequest) -> None:
    reject_blocked_text(details, "name")
    require_shop_currency(shop, details.currency)
    assign_columns(option, details.model_dump(exclude={"currency"}, by_alias=False))


def _get_option(shop: Shop, option_id: UUID) -> ShippingOption:
    for option in shop.shipping_options:
        if option.id == option_id:
            return option
    raise NotFoundError("shipping option", option_id)
