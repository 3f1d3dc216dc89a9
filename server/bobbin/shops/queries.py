from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, select
from sqlalchemy.orm import joinedload

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.languages import get_locale
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.orders import Order, OrderStatus
from bobbin.models.products import Product, ProductType
from bobbin.models.shops import Shop
from bobbin.shops.schemas import SellerShopResponse, ShippingOptionResponse, ShopResponse, ShopSummaryResponse
from bobbin.visibility import VIEWER_ID, is_shop_open, is_user_visible

# For a query that joins a shop and its owner.
SHOP_SUMMARY_COLUMNS = (
    Shop.id.label("shop_id"),
    Shop.name.label("shop_name"),
    Shop.currency.label("shop_currency"),
    is_shop_open().label("is_shop_open"),
    *USER_SUMMARY_COLUMNS,
)
HAS_ORDERS = exists().where(Order.shop_id == Shop.id)

_products = select(Product.id).where(Product.shop_id == Shop.id)
_sells_for_tokens_only = and_(_products.exists(), ~_products.filter_by(type=ProductType.PHYSICAL).exists())
_shop_rows = select(Shop, *SHOP_SUMMARY_COLUMNS).join_from(Shop, User).options(joinedload(Shop.shipping_options))

SHOP_QUERY = _shop_rows.where(Shop.id == bindparam("shop_id"), is_user_visible(Shop.owner_id))
SELLER_SHOP_QUERY = _shop_rows.add_columns(
    HAS_ORDERS.label("has_orders"),
    _sells_for_tokens_only.label("sells_for_tokens_only"),
    select(func.count()).where(Order.shop_id == Shop.id, Order.status == OrderStatus.PAID).label("unshipped_count"),
).where(Shop.owner_id == VIEWER_ID)


def load_shop(viewer: User, shop_id: UUID) -> ShopResponse:
    return build_shop(load_shop_row(viewer, shop_id))


def load_shop_row(viewer: User, shop_id: UUID) -> AnyRow:
    row = db.session.execute(SHOP_QUERY, {"viewer_id": viewer.id, "shop_id": shop_id}).unique().one_or_none()
    if row is None:
        raise NotFoundError("shop", shop_id)
    return row


def find_seller_shop(seller: User) -> SellerShopResponse | None:
    row = db.session.execute(SELLER_SHOP_QUERY, {"viewer_id": seller.id}).unique().one_or_none()
    return _build_seller_shop(row) if row else None


def load_seller_shop(seller: User) -> SellerShopResponse:
    return _build_seller_shop(db.session.execute(SELLER_SHOP_QUERY, {"viewer_id": seller.id}).unique().one())


def build_shop_summary(row: AnyRow) -> ShopSummaryResponse:
    return ShopSummaryResponse(
        id=row.shop_id,
        name=row.shop_name,
        owner=build_user_summary(row),
        currency=row.shop_currency,
        is_open=row.is_shop_open,
    )


def build_shop(row: AnyRow) -> ShopResponse:
    shop: Shop = row.Shop
    return ShopResponse(
        **dict(build_shop_summary(row)),
        description=shop.description,
        country_code=shop.country_code,
        country_name=get_locale().territories[shop.country_code],
        processing_days=shop.processing_days,
        return_policy=shop.return_policy,
        shipping_options=[ShippingOptionResponse.model_validate(option) for option in shop.shipping_options],
        created_at=shop.created_at,
    )


def _build_seller_shop(row: AnyRow) -> SellerShopResponse:
    shop: Shop = row.Shop
    return SellerShopResponse(
        **dict(build_shop(row)),
        time_zone=shop.time_zone,
        is_paused=shop.is_paused,
        is_currency_fixed=row.has_orders,
        needs_shipping_option=not shop.shipping_options and not row.sells_for_tokens_only,
        payout_status=shop.payout_status,
        payout_account_last_digits=shop.payout_account_last_digits,
        unshipped_order_count=row.unshipped_count,
        sale_fee_percent=get_settings().sale_fee_percent,
    )
