from uuid import UUID

from sqlalchemy import Select, bindparam, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from bobbin.accounts.mentions import resolve_edited_mentions, resolve_mentions
from bobbin.comments.schemas import CreateCommentRequest
from bobbin.content_filter.screening import screen_text
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, Thread
from bobbin.models.comments import Comment, CommentStatus
from bobbin.models.moderation import ModerationState
from bobbin.models.notifications import NotificationType
from bobbin.models.posts import Post
from bobbin.notifications.recording import record_notification
from bobbin.visibility import VIEWER_ID, is_comment_visible

INSERT_COMMENT = insert(Comment).on_conflict_do_nothing().returning(Comment)

_comment_by_id = select(Comment).where(Comment.id == bindparam("comment_id"), Comment.status != CommentStatus.REMOVED)
REPLY_TARGET_QUERY = _comment_by_id.where(
    func.coalesce(Comment.post_id, Comment.thread_id) == bindparam("subject_id"), is_comment_visible()
)
EDITABLE_COMMENT_QUERY = _comment_by_id.where(Comment.author_id == VIEWER_ID).with_for_update(key_share=True)
REMOVABLE_COMMENT_QUERY = _comment_by_id.where(
    or_(
        Comment.author_id == VIEWER_ID,
        exists().where(Post.id == Comment.post_id, Post.author_id == VIEWER_ID),
        exists().where(Thread.id == Comment.thread_id, Channel.id == Thread.channel_id, Channel.owner_id == VIEWER_ID),
    )
).with_for_update(key_share=True)


def submit_comment(author: User, subject: Post | Thread, draft: CreateCommentRequest) -> UUID:
    """Comment on `subject` and return the ID. A repeated idempotency key returns the ID of the first comment."""
    _enforce_comment_rate_limit(author)
    if isinstance(subject, Thread):
        require_unlocked_thread(subject)
        subject_column, notification_type = "thread_id", NotificationType.THREAD_REPLY
    else:
        subject_column, notification_type = "post_id", NotificationType.COMMENT
    target = (
        _load_comment(REPLY_TARGET_QUERY, author, draft.parent_id, subject_id=subject.id) if draft.parent_id else None
    )

    comment = db.session.scalar(
        INSERT_COMMENT,
        {
            subject_column: subject.id,
            "parent_id": (target.parent_id or target.id) if target else None,
            "author_id": author.id,
            "body": draft.body,
            "mentions": resolve_mentions(author, draft.body),
            "idempotency_key": draft.idempotency_key,
        },
    )
    if comment is None:
        first_comment_query = select(Comment.id).filter_by(author_id=author.id, idempotency_key=draft.idempotency_key)
        return db.session.scalars(first_comment_query).one()

    # A member who qualifies in several ways gets the most specific type, which is assigned last.
    types_by_recipient_id = _map_mentioned_recipients(comment)
    types_by_recipient_id[subject.author_id] = notification_type
    if target:
        types_by_recipient_id[target.author_id] = NotificationType.REPLY
    _notify_recipients(comment, types_by_recipient_id)
    _adjust_comment_count(comment, 1)
    screen_text(comment, draft.body)
    return comment.id


def edit_comment(author: User, comment_id: UUID, body: str) -> None:
    _enforce_comment_rate_limit(author)
    comment = _load_comment(EDITABLE_COMMENT_QUERY, author, comment_id)
    if comment.thread_id:
        require_unlocked_thread(db.session.get_one(Thread, comment.thread_id))
    if body != comment.body:
        comment.mentions = resolve_edited_mentions(author, body, comment.mentions)
        comment.body = body
        comment.is_edited = True
        _notify_recipients(comment, _map_mentioned_recipients(comment))
        screen_text(comment, body)


def remove_comment(user: User, comment_id: UUID) -> None:
    comment = _load_comment(REMOVABLE_COMMENT_QUERY, user, comment_id)
    comment.body = ""
    comment.mentions = {}
    _set_status(comment, CommentStatus.REMOVED)


def sync_comment_status(comment: Comment) -> None:
    if comment.status is not CommentStatus.REMOVED:
        is_visible = comment.moderation_state is ModerationState.VISIBLE
        _set_status(comment, CommentStatus.PUBLISHED if is_visible else CommentStatus.HIDDEN)


def require_unlocked_thread(thread: Thread) -> None:
    if thread.locked:
        raise ApiError(ErrorCode.THREAD_LOCKED, f"thread_id={thread.id} is locked")


def _enforce_comment_rate_limit(author: User) -> None:
    enforce_rate_limit(get_settings().comment_rate_limit, f"comment:{author.id}")


def _load_comment(query: Select[Comment], viewer: User, comment_id: UUID, **parameters: UUID) -> Comment:
    comment = db.session.scalar(query, {"viewer_id": viewer.id, "comment_id": comment_id, **parameters})
    if comment is None:
        raise NotFoundError("comment", comment_id)
    return comment


def _map_mentioned_recipients(comment: Comment) -> dict[UUID, NotificationType]:
    return {UUID(user_id): NotificationType.MENTION for user_id in comment.mentions.values()}


def _notify_recipients(comment: Comment, types_by_recipient_id: dict[UUID, NotificationType]) -> None:
    for recipient_id, notification_type in types_by_recipient_id.items():
        record_notification(
            notification_type,
            recipient_id,
            actor_id=comment.author_id,
            post_id=comment.post_id,
            thread_id=comment.thread_id,
            comment_id=comment.id,
        )


def _set_status(comment: Comment, status: CommentStatus) -> None:
    _adjust_comment_count(
        comment, int(status is CommentStatus.PUBLISHED) - int(comment.status is CommentStatus.PUBLISHED)
    )
    comment.status = status


def _adjust_comment_count(comment: Comment, delta: int) -> None:
    if comment.thread_id:
        statement = (
            update(Thread)
            .filter_by(id=comment.thread_id)
            .values(
                reply_count=Thread.reply_count + delta,
                last_activity_at=func.greatest(Thread.last_activity_at, comment.created_at),
            )
        )
    else:
        statement = update(Post).filter_by(id=comment.post_id).values(comment_count=Post.comment_count + delta)
    db.session.execute(statement, execution_options={"synchronize_session": False})
