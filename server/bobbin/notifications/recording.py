"""Creating notifications. A member is notified once for each subject, and never about their own action."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.models.notifications import Notification, NotificationType
from bobbin.models.posts import Like, Post
from bobbin.notifications.tasks import deliver_notifications

MIN_UPDATE_INTERVAL = timedelta(hours=1)

_insert = insert(Notification)
# A project's notification about a post or product is replaced by a more specific one.
_replaced_columns = {name: _insert.excluded[name] for name in ("type", "project_id", "created_at")}

INSERT_NOTIFICATION = _insert.on_conflict_do_nothing().returning(Notification.id)
# All likes of a post share one notification, which a like from another member makes new again.
RENEW_LIKE_NOTIFICATION = _insert.on_conflict_do_update(
    index_elements=[Notification.recipient_id, Notification.subject_id],
    set_={"actor_id": _insert.excluded.actor_id, "created_at": _insert.excluded.created_at},
    where=Notification.actor_id != _insert.excluded.actor_id,
).returning(Notification.id)
# Several files or lessons of one edit finish processing one after another.
RENEW_UPDATE_NOTIFICATION = _insert.on_conflict_do_update(
    index_elements=[Notification.recipient_id, Notification.subject_id],
    set_=_replaced_columns,
    where=or_(
        Notification.type == NotificationType.PROJECT_LISTING,
        Notification.created_at < _insert.excluded.created_at - MIN_UPDATE_INTERVAL,
    ),
).returning(Notification.id)
INSERT_MENTION_NOTIFICATION = _insert.on_conflict_do_update(
    index_elements=[Notification.recipient_id, Notification.subject_id],
    set_=_replaced_columns,
    where=Notification.type == NotificationType.PROJECT_UPDATE,
).returning(Notification.id)

STATEMENT_BY_TYPE = {
    NotificationType.MENTION: INSERT_MENTION_NOTIFICATION,
    NotificationType.LIKE: RENEW_LIKE_NOTIFICATION,
    NotificationType.CONTENT_UPDATE: RENEW_UPDATE_NOTIFICATION,
}


def record_notification(
    notification_type: NotificationType,
    recipient_id: UUID,
    *,
    actor_id: UUID,
    post_id: UUID | None = None,
    thread_id: UUID | None = None,
    comment_id: UUID | None = None,
    review_id: UUID | None = None,
    transfer_id: UUID | None = None,
    product_id: UUID | None = None,
    project_id: UUID | None = None,
) -> None:
    if recipient_id == actor_id:
        return
    subject_id = review_id or transfer_id or product_id or comment_id or post_id or thread_id
    notification_id = db.session.scalar(
        STATEMENT_BY_TYPE.get(notification_type, INSERT_NOTIFICATION),
        {
            "type": notification_type,
            "recipient_id": recipient_id,
            "actor_id": actor_id,
            "post_id": post_id,
            "thread_id": thread_id,
            "comment_id": comment_id,
            "review_id": review_id,
            "transfer_id": transfer_id,
            "product_id": product_id,
            "project_id": project_id,
            "subject_id": subject_id or actor_id,
        },
    )
    if notification_id is not None:
        enqueue_after_commit(deliver_notifications, [notification_id])


def record_moderation_notification(recipient_id: UUID, action_id: UUID) -> None:
    """The recipient is stored as the actor too, so that the moderator stays anonymous."""
    add_notifications(
        Notification(
            type=NotificationType.MODERATION, recipient_id=recipient_id, actor_id=recipient_id, subject_id=action_id
        )
    )


def add_notifications(*notifications: Notification) -> None:
    """For a subject that the caller has just created, so that no notification of it can exist."""
    for notification in notifications:
        notification.id = uuid4()
    db.session.add_all(notifications)
    enqueue_after_commit(deliver_notifications, [notification.id for notification in notifications])


def reset_like_notification_time(post: Post) -> None:
    """After a withdrawn like, date the post's notification by its latest remaining like, which may be read."""
    latest_time = select(func.max(Like.created_at)).where(Like.post_id == post.id, Like.user_id != post.author_id)
    db.session.execute(
        update(Notification)
        .filter_by(recipient_id=post.author_id, subject_id=post.id)
        .values(created_at=func.least(Notification.created_at, latest_time.scalar_subquery()))
    )
