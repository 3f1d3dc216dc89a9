from uuid import UUID

from sqlalchemy import bindparam, case, func, select

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.core.database import AnyRow, db
from bobbin.core.pagination import PageQuery, RowPage, TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.orders import OrderItem
from bobbin.models.products import RATINGS, Product
from bobbin.models.reviews import Review
from bobbin.models.shops import Shop
from bobbin.reviews.schemas import RatingSummaryResponse, ReviewPageResponse, ReviewResponse
from bobbin.visibility import is_review_visible, is_unmoderated, is_user_visible

_is_seller_unmoderated = (
    select(is_unmoderated(User))
    .join_from(Shop, User)
    .where(Shop.id == Review.shop_id, Review.seller_reply.is_not(None))
    .correlate(Review)
    .scalar_subquery()
)
REVIEW_ROWS_QUERY = (
    select(
        Review.id,
        Review.product_id,
        OrderItem.title.label("product_title"),
        Review.rating,
        Review.body,
        Review.verified,
        case((_is_seller_unmoderated, Review.seller_reply)).label("seller_reply"),
        Review.moderation_state,
        Review.created_at,
        *USER_SUMMARY_COLUMNS,
    )
    .join_from(Review, OrderItem)
    .join(User, User.id == Review.author_id)
)

_visible_keys = select(Review.created_at, Review.id).join(Shop).where(is_review_visible())
PRODUCT_REVIEWS_QUERY = TimeOrderedQuery(
    _visible_keys.where(Review.product_id == bindparam("product_id")), REVIEW_ROWS_QUERY, Review.id
)
SHOP_REVIEWS_QUERY = TimeOrderedQuery(
    _visible_keys.where(Review.shop_id == bindparam("shop_id")), REVIEW_ROWS_QUERY, Review.id
)
SHOP_RATING_QUERY = (
    select(*(func.coalesce(func.sum(Product.rating_counts[rating]), 0) for rating in RATINGS))
    .join_from(Product, Shop)
    .where(Shop.id == bindparam("shop_id"), is_user_visible(Shop.owner_id))
)


def load_review(review_id: UUID) -> ReviewResponse:
    """The caller checks who may see the review."""
    return _build_review(db.session.execute(REVIEW_ROWS_QUERY.where(Review.id == review_id)).one())


def load_product_reviews(viewer: User, product_id: UUID, page: PageQuery) -> ReviewPageResponse:
    return _build_page(PRODUCT_REVIEWS_QUERY.fetch_page(page, viewer_id=viewer.id, product_id=product_id))


def load_shop_reviews(viewer: User, shop_id: UUID, page: PageQuery) -> ReviewPageResponse:
    return _build_page(SHOP_REVIEWS_QUERY.fetch_page(page, viewer_id=viewer.id, shop_id=shop_id))


def load_shop_rating(viewer: User, shop_id: UUID) -> RatingSummaryResponse:
    counts = db.session.execute(SHOP_RATING_QUERY, {"viewer_id": viewer.id, "shop_id": shop_id}).one()
    return RatingSummaryResponse(rating_counts=list(counts))


def _build_page(page: RowPage) -> ReviewPageResponse:
    return ReviewPageResponse(items=[_build_review(row) for row in page.rows], next_cursor=page.next_cursor)


def _build_review(row: AnyRow) -> ReviewResponse:
    return ReviewResponse(**row._asdict(), author=build_user_summary(row))
