"""Reading notifications. One whose actor or subject the recipient may no longer see is left out."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, or_, select, true, union_all, update

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.core.clock import get_current_time
from bobbin.core.database import AnyRow, db
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.media.covers import POST_COVER_PREFIX, THREAD_COVER_PREFIX, select_product_cover_prefix
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, Thread
from bobbin.models.comments import Comment
from bobbin.models.notifications import Notification, NotificationCategory, NotificationType
from bobbin.models.orders import Order, OrderEvent, OrderItem
from bobbin.models.posts import Like, Post
from bobbin.models.products import Product
from bobbin.models.reviews import Review
from bobbin.models.tokens import TokenTransfer
from bobbin.notifications.schemas import (
    MAX_UNREAD_COUNT,
    ActivityItemResponse,
    ActivityPageResponse,
    OrderActivityResponse,
    UnreadCountResponse,
)
from bobbin.visibility import (
    BLOCKED_USER_IDS,
    VIEWER_ID,
    has_listed_status,
    is_comment_visible,
    is_post_published_to_viewer,
    is_thread_published_to_viewer,
    is_unmoderated,
    is_user_visible,
)

EXCERPT_LENGTH = 200
CATEGORY_BY_TYPE = {
    NotificationType.LIKE: NotificationCategory.LIKES,
    NotificationType.COMMENT: NotificationCategory.COMMENTS,
    NotificationType.REPLY: NotificationCategory.COMMENTS,
    NotificationType.THREAD_REPLY: NotificationCategory.COMMENTS,
    NotificationType.MENTION: NotificationCategory.MENTIONS,
    NotificationType.FOLLOW: NotificationCategory.FOLLOWS,
    NotificationType.PROJECT_UPDATE: NotificationCategory.PROJECTS,
    NotificationType.PROJECT_LISTING: NotificationCategory.PROJECTS,
    NotificationType.ORDER: NotificationCategory.ORDERS,
    NotificationType.REVIEW: NotificationCategory.REVIEWS,
    NotificationType.REVIEW_REPLY: NotificationCategory.REVIEWS,
    NotificationType.TRANSFER: NotificationCategory.TOKENS,
    NotificationType.CONTENT_UPDATE: NotificationCategory.LIBRARY,
}

_is_like = Notification.type == NotificationType.LIKE
# An order continues after a block, and so do its notifications.
_is_order = Notification.type == NotificationType.ORDER
# The stored actor of a like may since have withdrawn it or been blocked.
_latest_liker_id = (
    select(Like.user_id)
    .where(Like.post_id == Notification.post_id, Like.user_id != VIEWER_ID, is_user_visible(Like.user_id))
    .order_by(Like.created_at.desc())
    .limit(1)
    .correlate(Notification)
    .scalar_subquery()
)
_is_unread = (
    Notification.created_at
    > select(User.activity_read_until).where(User.id == VIEWER_ID).correlate(None).scalar_subquery()
)
_uncounted_like_count = (
    select(func.count())
    .where(Like.post_id == Post.id, Like.user_id.in_(union_all(select(VIEWER_ID), BLOCKED_USER_IDS)))
    .scalar_subquery()
)
_is_post_visible = select(is_post_published_to_viewer()).where(Post.id == Notification.post_id).correlate(Notification)
_is_thread_visible = (
    select(is_thread_published_to_viewer())
    .join_from(Thread, Channel)
    .where(Thread.id == Notification.thread_id)
    .correlate(Notification)
)
_is_comment_visible = select(is_comment_visible()).where(Comment.id == Notification.comment_id).correlate(Notification)

_is_review_visible = select(is_unmoderated(Review)).where(Review.id == Notification.review_id).correlate(Notification)
_is_product_visible = (
    select(
        and_(
            is_unmoderated(Product),
            or_(
                Notification.project_id.is_(None),
                has_listed_status(),
            ),
        )
    )
    .where(Product.id == Notification.product_id)
    .correlate(Notification)
)
IS_NOTIFICATION_VISIBLE = and_(
    Notification.recipient_id == VIEWER_ID,
    case((_is_like, _latest_liker_id.is_not(None)), (_is_order, true()), else_=is_user_visible(Notification.actor_id)),
    or_(Notification.post_id.is_(None), _is_post_visible.scalar_subquery()),
    or_(Notification.thread_id.is_(None), _is_thread_visible.scalar_subquery()),
    or_(Notification.comment_id.is_(None), _is_comment_visible.scalar_subquery()),
    or_(Notification.review_id.is_(None), _is_review_visible.scalar_subquery()),
    or_(Notification.product_id.is_(None), _is_product_visible.scalar_subquery()),
)

_first_item = (
    select(OrderItem)
    .where(OrderItem.order_id == OrderEvent.order_id)
    .order_by(OrderItem.sort_order)
    .limit(1)
    .correlate(OrderEvent)
)
_ordered_product_id = _first_item.with_only_columns(OrderItem.product_id).scalar_subquery()
_ordered_title = _first_item.with_only_columns(OrderItem.title).scalar_subquery()
_product_id = func.coalesce(Review.product_id, Notification.product_id)
_product_title = select(Product.title).where(Product.id == Notification.product_id).scalar_subquery()
_product_cover_prefix = select_product_cover_prefix(func.coalesce(_product_id, _ordered_product_id))
_review_text = case((Notification.type == NotificationType.REVIEW_REPLY, Review.seller_reply), else_=Review.body)
_subject_text = func.coalesce(
    Comment.body, Post.caption, Thread.title, _review_text, TokenTransfer.note, _ordered_title, _product_title, ""
)

ACTIVITY_ROWS_QUERY = (
    select(
        Notification.id,
        Notification.type,
        Notification.post_id,
        Notification.thread_id,
        (~_is_unread).label("is_read"),
        Notification.created_at,
        *USER_SUMMARY_COLUMNS,
        case((_is_like, Post.like_count - _uncounted_like_count - 1), else_=0).label("other_actor_count"),
        func.coalesce(POST_COVER_PREFIX, THREAD_COVER_PREFIX, _product_cover_prefix).label("cover_prefix"),
        Notification.comment_id,
        _product_id.label("product_id"),
        TokenTransfer.earned_count,
        OrderEvent.order_id,
        OrderEvent.action.label("order_action"),
        select(Order.number).where(Order.id == OrderEvent.order_id).label("order_number"),
        func.left(_subject_text, EXCERPT_LENGTH).label("excerpt"),
    )
    .join_from(Notification, User, User.id == case((_is_like, _latest_liker_id), else_=Notification.actor_id))
    .outerjoin(Post, Post.id == Notification.post_id)
    .outerjoin(Thread, Thread.id == Notification.thread_id)
    .outerjoin(Comment, Comment.id == Notification.comment_id)
    .outerjoin(Review, Review.id == Notification.review_id)
    .outerjoin(OrderEvent, OrderEvent.id == Notification.order_event_id)
    .outerjoin(TokenTransfer, TokenTransfer.id == Notification.transfer_id)
)

ACTIVITY_ITEM_QUERY = ACTIVITY_ROWS_QUERY.where(
    Notification.id == bindparam("notification_id"), IS_NOTIFICATION_VISIBLE
)
ACTIVITY_PAGE_QUERY = TimeOrderedQuery(
    select(Notification.created_at, Notification.id).where(IS_NOTIFICATION_VISIBLE),
    ACTIVITY_ROWS_QUERY,
    Notification.id,
)
UNREAD_COUNT_QUERY = select(func.count()).select_from(
    select(Notification.id).where(IS_NOTIFICATION_VISIBLE, _is_unread).limit(MAX_UNREAD_COUNT).subquery()
)


def load_activity_page(recipient_id: UUID, page: PageQuery) -> ActivityPageResponse:
    rows, next_cursor = ACTIVITY_PAGE_QUERY.fetch_page(page, viewer_id=recipient_id)
    return ActivityPageResponse(items=[_build_activity_item(row) for row in rows], next_cursor=next_cursor)


def find_activity_item(recipient_id: UUID, notification_id: UUID) -> ActivityItemResponse | None:
    parameters = {"viewer_id": recipient_id, "notification_id": notification_id}
    row = db.session.execute(ACTIVITY_ITEM_QUERY, parameters).one_or_none()
    return _build_activity_item(row) if row else None


def load_unread_count(recipient_id: UUID) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=db.session.scalars(UNREAD_COUNT_QUERY, {"viewer_id": recipient_id}).one())


def mark_notifications_read(recipient_id: UUID, until: datetime) -> None:
    read_until = func.greatest(User.activity_read_until, min(until, get_current_time()))
    db.session.execute(update(User).where(User.id == recipient_id).values(activity_read_until=read_until))


def _build_activity_item(row: AnyRow) -> ActivityItemResponse:
    return ActivityItemResponse(
        id=row.id,
        type=row.type,
        category=CATEGORY_BY_TYPE.get(row.type),
        actor=build_user_summary(row),
        other_actor_count=row.other_actor_count,
        post_id=row.post_id,
        thread_id=row.thread_id,
        comment_id=row.comment_id,
        product_id=row.product_id,
        token_count=row.earned_count,
        order=OrderActivityResponse(id=row.order_id, number=row.order_number, action=row.order_action)
        if row.order_id
        else None,
        excerpt=row.excerpt,
        thumbnail_url=build_thumbnail_url(row.cover_prefix),
        is_read=row.is_read,
        created_at=row.created_at,
    )
