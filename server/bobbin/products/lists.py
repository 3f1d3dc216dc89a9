from functools import cache
from uuid import UUID

from sqlalchemy import CompoundSelect, NotNullable, any_, bindparam, func, select, union, union_all

from bobbin.core.database import db, inline_enum
from bobbin.core.pagination import MAX_PAGE_SIZE, PageQuery, RankOrderedQuery, TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.hobbies import UserHobby
from bobbin.models.library import ProductContent
from bobbin.models.media import Media
from bobbin.models.orders import Order, OrderItem
from bobbin.models.products import Product, ProductAttachment, ProductBookmark, ProductType
from bobbin.models.shops import Shop
from bobbin.products.queries import PRODUCT_CARDS_QUERY, build_product_card, build_product_list, build_product_page
from bobbin.products.schemas import (
    MarketplaceQuery,
    ProductListResponse,
    ProductPageResponse,
    ProductSort,
    SellerProductPageResponse,
    SellerProductResponse,
)
from bobbin.shops.access import load_own_shop
from bobbin.visibility import VIEWER_ID, is_product_for_sale, is_product_listed_to_viewer, is_product_processed

RANK_BY_SORT = {
    ProductSort.TOP_RATED: Product.rating_rank,
    ProductSort.LOWEST_PRICE: Product.low_price_rank,
    ProductSort.HIGHEST_PRICE: Product.high_price_rank,
}

_shop_product_keys = select(Product.created_at, Product.id).where(Product.shop_id == bindparam("shop_id"))
_media_keys: CompoundSelect[str | None] = union_all(
    select(ProductAttachment.media_key).where(ProductAttachment.product_id == Product.id).correlate(Product),
    select(ProductContent.pending_media_key).where(ProductContent.product_id == Product.id).correlate(Product),
)
_media_statuses = select(func.json_agg(Media.status.distinct())).where(Media.key.in_(_media_keys)).correlate(Product)

OWN_PRODUCTS_QUERY = TimeOrderedQuery(
    _shop_product_keys,
    PRODUCT_CARDS_QUERY.add_columns(
        _media_statuses.label("media_statuses"),
        is_product_processed().label("is_processed"),
        is_product_for_sale().label("is_for_sale"),
    ),
    Product.id,
)
SHOP_PRODUCTS_QUERY = TimeOrderedQuery(
    _shop_product_keys.join(Shop).where(is_product_listed_to_viewer()), PRODUCT_CARDS_QUERY, Product.id
)
BOOKMARKED_PRODUCTS_QUERY = TimeOrderedQuery(
    select(ProductBookmark.created_at, ProductBookmark.product_id)
    .join(Product)
    .join(Shop)
    .where(ProductBookmark.user_id == VIEWER_ID, is_product_listed_to_viewer()),
    PRODUCT_CARDS_QUERY,
    Product.id,
)
_linkable_ids = union(
    select(OrderItem.product_id).join(Order).where(Order.buyer_id == VIEWER_ID, Order.paid_at.is_not(None)),
    select(Product.id).join(Shop).where(Shop.owner_id == VIEWER_ID).correlate(None),
)
LINKABLE_PRODUCTS_QUERY = (
    PRODUCT_CARDS_QUERY.where(Product.id.in_(_linkable_ids), is_product_listed_to_viewer())
    .order_by(Product.created_at.desc())
    .limit(MAX_PAGE_SIZE)
)


def load_linkable_products(viewer: User) -> ProductListResponse:
    return build_product_list(db.session.execute(LINKABLE_PRODUCTS_QUERY, {"viewer_id": viewer.id}))


def load_marketplace_page(viewer: User, query: MarketplaceQuery) -> ProductPageResponse:
    page_query = _build_marketplace_query(
        query.sort, query.type, has_hobby_id=query.hobby_id is not None, own_hobbies=query.own_hobbies
    )
    return build_product_page(page_query.fetch_page(query, viewer_id=viewer.id, hobby_id=query.hobby_id))


def load_shop_products(viewer: User, shop_id: UUID, page: PageQuery) -> ProductPageResponse:
    return build_product_page(SHOP_PRODUCTS_QUERY.fetch_page(page, viewer_id=viewer.id, shop_id=shop_id))


def load_own_products(seller: User, page: PageQuery) -> SellerProductPageResponse:
    rows, next_cursor = OWN_PRODUCTS_QUERY.fetch_page(page, viewer_id=seller.id, shop_id=load_own_shop(seller).id)
    items = [
        SellerProductResponse(
            **dict(build_product_card(row)),
            is_processed=row.is_processed,
            is_for_sale=row.is_for_sale,
            media_statuses=row.media_statuses or [],
        )
        for row in rows
    ]
    return SellerProductPageResponse(items=items, next_cursor=next_cursor)


def load_bookmarked_products(viewer: User, page: PageQuery) -> ProductPageResponse:
    return build_product_page(BOOKMARKED_PRODUCTS_QUERY.fetch_page(page, viewer_id=viewer.id))


@cache
def _build_marketplace_query(
    sort: ProductSort, product_type: ProductType | None, *, has_hobby_id: bool, own_hobbies: bool
) -> TimeOrderedQuery | RankOrderedQuery:
    """Each combination of filters is a statement of its own, so that PostgreSQL can choose an index for it."""
    conditions = [is_product_for_sale()]
    if product_type:
        conditions.append(Product.type == inline_enum(product_type))
    if has_hobby_id:
        conditions.append(Product.hobby_id == bindparam("hobby_id"))
    if own_hobbies:
        # As a join, this would be applied only after the costlier checks of each product's shop.
        hobby_ids = select(UserHobby.hobby_id).where(UserHobby.user_id == VIEWER_ID).scalar_subquery()
        conditions.append(Product.hobby_id == any_(func.array(hobby_ids)))

    if sort is ProductSort.NEWEST:
        time_keys = select(NotNullable(Product.first_listed_at), Product.id).where(*conditions)
        return TimeOrderedQuery(time_keys, PRODUCT_CARDS_QUERY, Product.id)
    return RankOrderedQuery(select(RANK_BY_SORT[sort], Product.id).where(*conditions), PRODUCT_CARDS_QUERY, Product.id)
