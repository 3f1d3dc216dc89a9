from uuid import UUID

from bobbin.core.database import assign_columns
from bobbin.core.errors import LimitReachedError, NotFoundError
from bobbin.models.accounts import User
from bobbin.models.shops import ShippingOption, Shop
from bobbin.shops.access import lock_own_shop
from bobbin.shops.schemas import ShippingOptionRequest

MAX_SHIPPING_OPTION_COUNT = 10


def add_shipping_option(seller: User, details: ShippingOptionRequest) -> None:
    shop = lock_own_shop(seller)
    if len(shop.shipping_options) >= MAX_SHIPPING_OPTION_COUNT:
        raise LimitReachedError("shipping options", MAX_SHIPPING_OPTION_COUNT)
    shop.shipping_options.append(ShippingOption(**dict(details)))


def edit_shipping_option(seller: User, option_id: UUID, details: ShippingOptionRequest) -> None:
    assign_columns(_get_option(lock_own_shop(seller), option_id), dict(details))


def remove_shipping_option(seller: User, option_id: UUID) -> None:
    shop = lock_own_shop(seller)
    shop.shipping_options.remove(_get_option(shop, option_id))


def _get_option(shop: Shop, option_id: UUID) -> ShippingOption:
    for option in shop.shipping_options:
        if option.id == option_id:
            return option
    raise NotFoundError("shipping option", option_id)
