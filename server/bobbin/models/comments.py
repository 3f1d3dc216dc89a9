from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, UuidPrimaryKey
from bobbin.models.moderation import ModeratedContent
from bobbin.models.posts import Mentions


class CommentStatus(StrEnum):
    PUBLISHED = auto()
    HIDDEN = auto()
    REMOVED = auto()


class Comment(ModeratedContent):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        CheckConstraint("num_nonnulls(post_id, thread_id) = 1", name="one_subject"),
    )

    id: Mapped[UuidPrimaryKey]
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"))
    thread_id: Mapped[UUID | None] = mapped_column(ForeignKey("threads.id"))
    # Always a top-level comment, so comments are two levels deep.
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    mentions: Mapped[Mentions]
    is_edited: Mapped[bool] = mapped_column(default=False)
    status: Mapped[CommentStatus] = mapped_column(default=CommentStatus.PUBLISHED)
    idempotency_key: Mapped[str]
    created_at: Mapped[CreationTime]


Index(
    "ix_comments_top_level",
    Comment.post_id,
    Comment.created_at,
    Comment.id,
    postgresql_where=Comment.parent_id.is_(None),
)
Index(
    "ix_comments_thread_top_level",
    Comment.thread_id,
    Comment.created_at,
    Comment.id,
    postgresql_where=Comment.parent_id.is_(None) & Comment.thread_id.is_not(None),
)
Index(
    "ix_comments_replies",
    Comment.parent_id,
    Comment.created_at,
    Comment.id,
    postgresql_where=Comment.parent_id.is_not(None),
)
