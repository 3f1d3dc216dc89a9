from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.clock import get_current_time
from bobbin.core.database import CreationTime, Model, UuidPrimaryKey
from bobbin.models.media import Attachment
from bobbin.models.moderation import ModeratedContent
from bobbin.models.posts import Mentions, PostStatus
from bobbin.models.search_columns import create_search_column, create_search_index


class Channel(Model):
    __tablename__ = "channels"
    __table_args__ = (
        CheckConstraint("member_count >= 0", name="non_negative_member_count"),
        Index(None, "hobby_id", "member_count"),
        create_search_index(),
    )

    id: Mapped[UuidPrimaryKey]
    hobby_id: Mapped[int] = mapped_column(ForeignKey("hobbies.id"))
    name: Mapped[str]
    description: Mapped[str]
    # True for the one channel of each hobby that a migration creates.
    is_official: Mapped[bool] = mapped_column(default=False)
    # Null for an official channel, and for one without members.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    member_count: Mapped[int] = mapped_column(default=0)
    last_thread_at: Mapped[datetime] = mapped_column(default=get_current_time)
    search_text: Mapped[str] = create_search_column("name || ' ' || description")
    created_at: Mapped[CreationTime]


Index("uq_channels_name", func.lower(Channel.name), Channel.hobby_id, unique=True)


class ChannelMember(Model):
    __tablename__ = "channel_members"
    __table_args__ = (Index(None, "channel_id", "created_at", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"), primary_key=True)
    # Threads that were created later count as new.
    read_until: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[CreationTime]


class ThreadAttachment(Attachment):
    __tablename__ = "thread_attachments"

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True)


class Thread(ModeratedContent):
    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        CheckConstraint("reply_count >= 0", name="non_negative_reply_count"),
        Index(None, "channel_id", "pinned", "last_activity_at", "id"),
        Index(None, "channel_id", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    body: Mapped[str]
    mentions: Mapped[Mentions]
    is_edited: Mapped[bool] = mapped_column(default=False)
    pinned: Mapped[bool] = mapped_column(default=False)
    locked: Mapped[bool] = mapped_column(default=False)
    reply_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[PostStatus]
    idempotency_key: Mapped[str]
    # The time of the latest reply, or of the thread itself.
    last_activity_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[CreationTime]

    attachments: Mapped[list[ThreadAttachment]] = relationship(cascade="all, delete-orphan")
