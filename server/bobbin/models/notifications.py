from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, Model, UuidPrimaryKey


class NotificationType(StrEnum):
    LIKE = auto()
    COMMENT = auto()
    REPLY = auto()
    THREAD_REPLY = auto()
    MENTION = auto()
    FOLLOW = auto()
    ORDER = auto()
    REVIEW = auto()
    REVIEW_REPLY = auto()
    TRANSFER = auto()
    CONTENT_UPDATE = auto()
    MODERATION = auto()
    PROJECT_UPDATE = auto()
    PROJECT_LISTING = auto()


class NotificationCategory(StrEnum):
    """What a member can mute."""

    MESSAGES = auto()
    COMMENTS = auto()
    MENTIONS = auto()
    LIKES = auto()
    FOLLOWS = auto()
    PROJECTS = auto()
    ORDERS = auto()
    REVIEWS = auto()
    TOKENS = auto()
    LIBRARY = auto()


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (UniqueConstraint("recipient_id", "subject_id"),)

    id: Mapped[UuidPrimaryKey]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # For an order, the other party, whoever caused the event. For moderation, the recipient.
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"))
    thread_id: Mapped[UUID | None] = mapped_column(ForeignKey("threads.id"))
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id"))
    order_event_id: Mapped[UUID | None] = mapped_column(ForeignKey("order_events.id"))
    review_id: Mapped[UUID | None] = mapped_column(ForeignKey("reviews.id"))
    transfer_id: Mapped[UUID | None] = mapped_column(ForeignKey("token_transfers.id"))
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"))
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    # The most specific of the IDs above, or a moderator's action. A member has one notification for each subject.
    subject_id: Mapped[UUID]
    created_at: Mapped[CreationTime]


Index("ix_notifications_recipient", Notification.recipient_id, Notification.created_at, Notification.id)
Index("ix_notifications_project_id", Notification.project_id, postgresql_where=Notification.project_id.is_not(None))
