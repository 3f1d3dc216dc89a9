from uuid import UUID

from sqlalchemy import Boolean, and_, bindparam, exists, false, func, or_, select
from sqlalchemy.orm import aliased

from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.library.access import HAS_ACCESS, IS_KEPT_IN_LIBRARIES
from bobbin.library.schemas import ContentResponse, LibraryItemResponse, LibraryPageResponse, ProductContentsResponse
from bobbin.models.accounts import User
from bobbin.models.library import LessonProgress, LibraryEntry, ProductContent
from bobbin.models.media import Media
from bobbin.models.orders import Order, OrderItem
from bobbin.models.products import Product
from bobbin.models.reviews import Review
from bobbin.models.shops import Shop
from bobbin.products.queries import PRODUCT_CARDS_QUERY, build_product_card
from bobbin.products.schemas import ProductCardResponse
from bobbin.visibility import VIEWER_ID, is_product_listed_to_viewer, is_unmoderated

_is_seller = Shop.owner_id == VIEWER_ID
_is_own_progress = and_(LessonProgress.content_id == ProductContent.id, LessonProgress.user_id == VIEWER_ID)
_has_buyers = exists().where(LibraryEntry.product_id == Product.id).correlate(Product)
_is_reviewed = exists().where(Review.author_id == VIEWER_ID, Review.product_id == Product.id)

# The current title of a held product may be what the filter flagged.
_purchased_title = (
    select(OrderItem.title)
    .join(Order)
    .where(~is_unmoderated(Product), OrderItem.product_id == Product.id, Order.buyer_id == VIEWER_ID)
    .limit(1)
    .correlate(Product)
    .label("purchased_title")
)

PRODUCT_ACCESS_QUERY = (
    PRODUCT_CARDS_QUERY.add_columns(
        _is_seller.label("is_seller"),
        HAS_ACCESS.label("has_access"),
        and_(_is_seller, _has_buyers).label("has_buyers"),
        _is_reviewed.label("is_reviewed"),
        LibraryEntry.order_id,
        _purchased_title,
    )
    .outerjoin(LibraryEntry, and_(LibraryEntry.product_id == Product.id, LibraryEntry.user_id == VIEWER_ID))
    .where(Product.id == bindparam("product_id"), or_(HAS_ACCESS, is_product_listed_to_viewer()))
)

_pending_media = aliased(Media)
_includes_pending = bindparam("includes_pending", type_=Boolean())
CONTENTS_QUERY = (
    select(
        ProductContent.id,
        ProductContent.title,
        ProductContent.is_preview,
        Media.byte_size,
        Media.duration_seconds.label("duration_sec"),
        func.coalesce(LessonProgress.position_seconds, 0).label("position_sec"),
        func.coalesce(LessonProgress.is_completed, false()).label("is_completed"),
        LessonProgress.updated_at.label("played_at"),
        _pending_media.status.label("pending_status"),
        _pending_media.failure_code.label("pending_failure_code"),
    )
    .outerjoin_from(ProductContent, Media, Media.key == ProductContent.media_key)
    .outerjoin(_pending_media, and_(_includes_pending, _pending_media.key == ProductContent.pending_media_key))
    .outerjoin(LessonProgress, _is_own_progress)
    .where(ProductContent.product_id == bindparam("product_id"), or_(_includes_pending, Media.key.is_not(None)))
    .order_by(ProductContent.sort_order)
)

_completed_count = (
    select(func.count())
    .join_from(ProductContent, LessonProgress, _is_own_progress)
    .where(ProductContent.product_id == Product.id, LessonProgress.is_completed)
)
LIBRARY_QUERY = TimeOrderedQuery(
    select(LibraryEntry.created_at, LibraryEntry.product_id)
    .join(Product)
    .where(LibraryEntry.user_id == VIEWER_ID, IS_KEPT_IN_LIBRARIES),
    PRODUCT_CARDS_QUERY.add_columns(_completed_count.label("completed_count"), _purchased_title),
    Product.id,
)


def load_product_contents(viewer: User, product_id: UUID) -> ProductContentsResponse:
    parameters = {"viewer_id": viewer.id, "product_id": product_id}
    product_row = db.session.execute(PRODUCT_ACCESS_QUERY, parameters).one_or_none()
    if product_row is None:
        raise NotFoundError("product", product_id)

    rows = db.session.execute(CONTENTS_QUERY, {**parameters, "includes_pending": product_row.is_seller}).all()
    last_played_row = max((row for row in rows if row.played_at), key=lambda row: row.played_at, default=None)
    return ProductContentsResponse(
        **product_row._asdict(),
        product=_build_card(product_row),
        contents=[ContentResponse(**row._asdict()) for row in rows],
        last_played_id=last_played_row.id if last_played_row else None,
    )


def load_library(user: User, page: PageQuery) -> LibraryPageResponse:
    rows, next_cursor = LIBRARY_QUERY.fetch_page(page, viewer_id=user.id)
    items = [LibraryItemResponse(**dict(_build_card(row)), completed_count=row.completed_count) for row in rows]
    return LibraryPageResponse(items=items, next_cursor=next_cursor)


def _build_card(row: AnyRow) -> ProductCardResponse:
    return build_product_card(row).model_copy(update={"title": row.purchased_title or row.title})
