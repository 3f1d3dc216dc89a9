from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, or_, select

from bobbin.content_links import PRICE_COLUMNS
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import RowPage
from bobbin.hobbies.catalog import HOBBY_COLUMNS, build_hobby_response
from bobbin.media.items import build_media_items, select_media_items
from bobbin.media.urls import build_image_response
from bobbin.models.accounts import User
from bobbin.models.hobbies import Hobby
from bobbin.models.media import Media, MediaStatus
from bobbin.models.products import Product, ProductAttachment, ProductBookmark
from bobbin.models.projects import Project
from bobbin.models.shops import Shop
from bobbin.products.schemas import ProductCardResponse, ProductListResponse, ProductPageResponse, ProductResponse
from bobbin.shops.queries import load_shop
from bobbin.visibility import (
    VIEWER_ID,
    is_product_for_sale,
    is_product_listed_to_viewer,
    is_product_unlocked,
    is_unmoderated,
)

# The caller adds the visibility condition.
PRODUCT_CARDS_QUERY = (
    select(
        Product.id,
        Product.shop_id,
        Shop.name.label("shop_name"),
        Product.type,
        Product.title,
        *PRICE_COLUMNS,
        Product.stock,
        Product.content_count,
        Product.status,
        Product.moderation_state,
        Product.first_listed_at.is_not(None).label("was_listed"),
        Product.rating_counts,
        Media.rendition_prefix,
        Media.width,
        Media.height,
        Media.thumbhash,
    )
    .join_from(Product, Shop)
    .outerjoin(Media, Media.key == Product.cover_key)
)

_is_own = Shop.owner_id == VIEWER_ID
_is_photo_shown = and_(ProductAttachment.product_id == Product.id, or_(_is_own, Media.status == MediaStatus.READY))

PRODUCT_QUERY = (
    PRODUCT_CARDS_QUERY.add_columns(
        Product.description,
        select(Project.id)
        .where(Project.id == Product.project_id, or_(_is_own, is_unmoderated(Project)))
        .label("project_id"),
        is_product_for_sale().label("is_for_sale"),
        is_product_unlocked().label("is_unlocked"),
        *HOBBY_COLUMNS,
        select_media_items(ProductAttachment, _is_photo_shown).label("media_items"),
        exists()
        .where(ProductBookmark.product_id == Product.id, ProductBookmark.user_id == VIEWER_ID)
        .label("is_bookmarked"),
    )
    .join(Hobby, Hobby.id == Product.hobby_id)
    .where(Product.id == bindparam("product_id"), or_(_is_own, is_product_listed_to_viewer()))
)


def load_product(viewer: User, product_id: UUID) -> ProductResponse:
    row = db.session.execute(PRODUCT_QUERY, {"viewer_id": viewer.id, "product_id": product_id}).one_or_none()
    if row is None:
        raise NotFoundError("product", product_id)
    return ProductResponse(
        **dict(build_product_card(row)),
        description=row.description,
        project_id=row.project_id,
        hobby=build_hobby_response(row),
        shop=load_shop(viewer, row.shop_id),
        media=build_media_items(row.media_items),
        is_bookmarked=row.is_bookmarked,
        is_for_sale=row.is_for_sale,
        is_unlocked=row.is_unlocked,
    )


def build_product_card(row: AnyRow) -> ProductCardResponse:
    prefix = row.rendition_prefix
    cover = build_image_response(prefix, row.width, row.height, row.thumbhash) if prefix else None
    return ProductCardResponse(**row._asdict(), cover=cover)


def build_product_list(rows: Iterable[AnyRow]) -> ProductListResponse:
    return ProductListResponse(items=[build_product_card(row) for row in rows])


def build_product_page(page: RowPage) -> ProductPageResponse:
    return ProductPageResponse(items=[build_product_card(row) for row in page.rows], next_cursor=page.next_cursor)
