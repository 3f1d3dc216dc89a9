from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.database import CreationTime, Model, UuidPrimaryKey
from bobbin.models.media import Media
from bobbin.models.moderation import ModeratedContent
from bobbin.models.search_columns import create_search_column, create_search_index

DELETED_DISPLAY_NAME = ""
DEFAULT_CURRENCY = "USD"


class UserRole(StrEnum):
    MEMBER = auto()
    MODERATOR = auto()


class UserStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    DELETED = auto()
    # The author of what a deleted member has left behind. Nothing links it to their account.
    ANONYMOUS = auto()


class User(ModeratedContent):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("char_length(handle) BETWEEN 3 AND 24", name="handle_length"),
        create_search_index(),
    )

    id: Mapped[UuidPrimaryKey]
    # The email address, in lowercase. Null once a deleted account has been erased.
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    handle: Mapped[str]
    display_name: Mapped[str]
    bio: Mapped[str] = mapped_column(default="")
    avatar_key: Mapped[str | None] = mapped_column(
        ForeignKey("media.key", ondelete="SET NULL", use_alter=True), index=True
    )
    # Replaces `avatar_key` once it has passed the media pipeline.
    pending_avatar_key: Mapped[str | None] = mapped_column(
        ForeignKey("media.key", ondelete="SET NULL", use_alter=True), index=True
    )
    has_edited_profile: Mapped[bool] = mapped_column(default=False)
    has_public_pages: Mapped[bool] = mapped_column(server_default="false")
    role: Mapped[UserRole] = mapped_column(default=UserRole.MEMBER)
    locale: Mapped[str] = mapped_column(default="en")
    currency: Mapped[str] = mapped_column(default=DEFAULT_CURRENCY)
    # Values of NotificationCategory.
    muted_notifications: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    follower_count: Mapped[int] = mapped_column(server_default="0")
    following_count: Mapped[int] = mapped_column(server_default="0")
    activity_read_until: Mapped[datetime] = mapped_column(server_default="epoch")
    search_text: Mapped[str] = create_search_column("handle || ' ' || display_name")
    created_at: Mapped[CreationTime]

    avatar: Mapped[Media | None] = relationship(foreign_keys=avatar_key)
    pending_avatar: Mapped[Media | None] = relationship(foreign_keys=pending_avatar_key)


Index("uq_users_handle", func.lower(User.handle), unique=True)
Index("ix_users_inactive", User.id, postgresql_where=User.status != UserStatus.ACTIVE)


class Device(Model):
    """One signed-in installation. Deleting the row revokes its token."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    push_token: Mapped[str | None]
    created_at: Mapped[CreationTime]


class ChallengePurpose(StrEnum):
    SIGN_IN = auto()
    EMAIL_CHANGE = auto()
    DELETION = auto()


class Challenge(Model):
    """One emailed code. Only the requester knows `id`, so nobody else can use up its attempts."""

    __tablename__ = "sign_in_challenges"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str]
    purpose: Mapped[ChallengePurpose] = mapped_column(server_default=ChallengePurpose.SIGN_IN.value)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
