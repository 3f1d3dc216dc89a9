from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, Double, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.database import CreationTime, Model, UuidPrimaryKey
from bobbin.models.media import Attachment
from bobbin.models.moderation import ModeratedContent
from bobbin.models.search_columns import create_search_column, create_search_index

# User IDs by lowercase handle.
Mentions = Annotated[dict[str, str], mapped_column(JSONB, server_default="{}")]


class PostStatus(StrEnum):
    """The status of a post or thread."""

    # Waits for the media pipeline.
    PROCESSING = auto()
    PUBLISHED = auto()
    # By moderation, or because of held media.
    HIDDEN = auto()
    # Has media that could not be processed.
    FAILED = auto()
    REMOVED = auto()


class PostAttachment(Attachment):
    __tablename__ = "post_attachments"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)


class Post(ModeratedContent):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        CheckConstraint("like_count >= 0 AND comment_count >= 0", name="non_negative_counts"),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    hobby_id: Mapped[int] = mapped_column(ForeignKey("hobbies.id"))
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="SET NULL"))
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"))
    caption: Mapped[str]
    # Normalized and case-folded, without "#".
    hashtags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    mentions: Mapped[Mentions]
    is_edited: Mapped[bool] = mapped_column(server_default="false")
    like_count: Mapped[int] = mapped_column(default=0)
    comment_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[PostStatus]
    idempotency_key: Mapped[str]
    created_at: Mapped[CreationTime]
    # The part of the feed score that depends on neither the viewer nor the current time. See feed/ranking.py.
    base_score: Mapped[float] = mapped_column(
        Double,
        Computed(
            "ln(1 + like_count + 2 * comment_count) + date_part('epoch', timezone('UTC', created_at)) / 3600 / 12",
            persisted=True,
        ),
    )

    attachments: Mapped[list[PostAttachment]] = relationship(
        order_by=PostAttachment.sort_order, cascade="all, delete-orphan"
    )


Index(
    "ix_posts_hobby_ranking",
    Post.hobby_id,
    Post.base_score.desc(),
    Post.id.desc(),
    postgresql_where=Post.status == PostStatus.PUBLISHED,
)
Index(
    "ix_posts_author_ranking",
    Post.author_id,
    Post.base_score.desc(),
    Post.id.desc(),
    postgresql_where=Post.status != PostStatus.REMOVED,
)
Index("ix_posts_author_time", Post.author_id, Post.created_at, Post.id, postgresql_include=["status"])
Index("ix_posts_project", Post.project_id, Post.created_at, Post.id, postgresql_where=Post.project_id.is_not(None))
Index("ix_posts_product", Post.product_id, Post.created_at, Post.id, postgresql_where=Post.product_id.is_not(None))
Index("ix_posts_created_at", Post.created_at)


class Like(Model):
    __tablename__ = "likes"
    __table_args__ = (Index(None, "post_id", "created_at", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    created_at: Mapped[CreationTime]


class Bookmark(Model):
    __tablename__ = "bookmarks"
    __table_args__ = (Index(None, "user_id", "created_at", "post_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    created_at: Mapped[CreationTime]


class Hashtag(Model):
    __tablename__ = "hashtags"
    __table_args__ = (create_search_index(),)

    name: Mapped[str] = mapped_column(primary_key=True)
    post_count: Mapped[int]
    search_text: Mapped[str] = create_search_column("name")


class PostHashtag(Model):
    """The hashtags of published posts. Unlike an index on `Post.hashtags`, this can be read in time order."""

    __tablename__ = "post_hashtags"
    __table_args__ = (Index(None, "hashtag", "posted_at", "post_id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    hashtag: Mapped[str] = mapped_column(primary_key=True)
    posted_at: Mapped[datetime]
