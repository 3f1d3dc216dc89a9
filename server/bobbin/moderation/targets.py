"""The items that a case can concern: finding one, describing it, and hiding it."""

from typing import cast
from uuid import UUID

from sqlalchemy import Select, or_, select

from bobbin.accounts.events import emit_account_updated
from bobbin.comments.queries import IS_SUBJECT_VISIBLE
from bobbin.comments.writing import sync_comment_status
from bobbin.core.database import db
from bobbin.core.errors import NotFoundError
from bobbin.media.relocation import set_review_result
from bobbin.messaging.delivery import deliver_updated_message
from bobbin.messaging.history import VISIBLE_MESSAGE_IDS
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, Thread
from bobbin.models.comments import Comment
from bobbin.models.media import Media, MediaStatus
from bobbin.models.messaging import Message, MessageType
from bobbin.models.moderation import ModeratedContent, ModerationState, TargetType
from bobbin.models.orders import Order
from bobbin.models.posts import Post
from bobbin.models.products import Product
from bobbin.models.projects import Project
from bobbin.models.reviews import Review
from bobbin.models.shops import Shop
from bobbin.posts.publishing import sync_post_status
from bobbin.reviews.writing import adjust_rating_count
from bobbin.shops.events import emit_shop_updated
from bobbin.threads.publishing import sync_thread_status
from bobbin.visibility import (
    is_comment_visible,
    is_post_published_to_viewer,
    is_product_listed_to_viewer,
    is_product_unlocked,
    is_project_visible,
    is_review_visible,
    is_thread_published_to_viewer,
    is_unmoderated,
    is_user_visible,
)

Target = Post | Comment | Thread | User | Product | Review | Message | Project | Media | Order

MODEL_BY_TARGET_TYPE: dict[TargetType, type[Target]] = {
    TargetType.POST: Post,
    TargetType.COMMENT: Comment,
    TargetType.THREAD: Thread,
    TargetType.USER: User,
    TargetType.PRODUCT: Product,
    TargetType.REVIEW: Review,
    TargetType.MESSAGE: Message,
    TargetType.PROJECT: Project,
    TargetType.MEDIA: Media,
    TargetType.ORDER: Order,
}
TARGET_TYPE_BY_MODEL = {model: target_type for target_type, model in MODEL_BY_TARGET_TYPE.items()}

# What the viewer may see, and so may report.
REPORTABLE_IDS_BY_TYPE: dict[TargetType, Select[UUID]] = {
    TargetType.POST: select(Post.id).where(is_post_published_to_viewer()),
    TargetType.COMMENT: select(Comment.id).where(is_comment_visible(), IS_SUBJECT_VISIBLE),
    TargetType.THREAD: select(Thread.id).join(Channel).where(is_thread_published_to_viewer()),
    TargetType.USER: select(User.id).where(is_user_visible(User.id)),
    TargetType.PRODUCT: select(Product.id).join(Shop).where(or_(is_product_listed_to_viewer(), is_product_unlocked())),
    TargetType.REVIEW: select(Review.id).join(Shop).where(is_review_visible()),
    TargetType.PROJECT: select(Project.id).where(is_project_visible()),
    TargetType.MESSAGE: VISIBLE_MESSAGE_IDS.where(Message.type == MessageType.CONTENT, is_unmoderated(Message)),
}
MEDIA_STATUS_BY_STATE = {
    ModerationState.VISIBLE: MediaStatus.READY,
    ModerationState.HELD: MediaStatus.HELD,
    ModerationState.HIDDEN: MediaStatus.FAILED,
}


def get_target_id(target: Target) -> UUID:
    return UUID(target.key) if isinstance(target, Media) else target.id


def find_target(target_type: TargetType, target_id: UUID, *, should_lock: bool = False) -> Target | None:
    """Return None for deleted media, projects and draft products, and the messages of a deleted group."""
    model = MODEL_BY_TARGET_TYPE[target_type]
    primary_key = target_id.hex if target_type is TargetType.MEDIA else target_id
    lock = {"key_share": True, "of": model} if should_lock else None
    return cast(Target | None, db.session.get(model, primary_key, with_for_update=lock, populate_existing=should_lock))


def lock_reportable_target(viewer: User, target_type: TargetType, target_id: UUID) -> Target:
    ids_query = REPORTABLE_IDS_BY_TYPE[target_type]
    is_visible = db.session.scalar(
        ids_query.where(ids_query.selected_columns.id == target_id), {"viewer_id": viewer.id}
    )
    target = find_target(target_type, target_id, should_lock=True) if is_visible else None
    if target is None:
        raise NotFoundError(target_type, target_id)
    return target


def find_owner_id(target: Target) -> UUID:
    match target:
        case Post() | Comment() | Thread() | Review():
            return target.author_id
        case Product() | Order():
            return db.session.get_one(Shop, target.shop_id).owner_id
        case Message():
            return target.sender_id
        case Project():
            return target.owner_id
        case Media():
            return target.uploader_id
        case User():
            return target.id


def apply_state(target: Target | None, state: ModerationState) -> None:
    """Copy `state` to the locked `target`, and update what depends on it."""
    if isinstance(target, ModeratedContent):
        was_visible = target.moderation_state is ModerationState.VISIBLE
        target.moderation_state = state
    match target:
        case Post():
            sync_post_status(target)
        case Thread():
            sync_thread_status(target)
        case Comment():
            sync_comment_status(target)
        case Review():
            adjust_rating_count(target, int(state is ModerationState.VISIBLE) - int(was_visible))
        case Message():
            deliver_updated_message(target)
        case Product():
            emit_shop_updated(find_owner_id(target))
        case User():
            emit_account_updated(target.id)
        case Media():
            set_review_result(target, MEDIA_STATUS_BY_STATE[state])
