from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, Model


class MediaType(StrEnum):
    IMAGE = auto()
    VIDEO = auto()
    # A video of a course, which has higher limits.
    LESSON = auto()
    # A download of any format. It is stored unchanged.
    FILE = auto()


class MediaStatus(StrEnum):
    UNATTACHED = auto()
    PROCESSING = auto()
    READY = auto()
    # Flagged by the classifier, or not classified. Its renditions are private.
    HELD = auto()
    FAILED = auto()
    DELETED = auto()


class MediaFailureCode(StrEnum):
    INTERNAL_ERROR = auto()
    MEDIA_TOO_LARGE = auto()
    NOT_APPROVED = auto()
    UNSUPPORTED_MEDIA = auto()
    UPLOAD_NOT_FOUND = auto()
    VIDEO_TOO_LONG = auto()


class Media(Model):
    __tablename__ = "media"

    key: Mapped[str] = mapped_column(primary_key=True)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[MediaType]
    status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.UNATTACHED)
    # The renditions of private media are served through signed URLs only.
    is_private: Mapped[bool] = mapped_column(server_default="false")
    # Of the upload. Null for media that was uploaded before version 0.2.0.
    byte_size: Mapped[int | None]
    failure_code: Mapped[MediaFailureCode | None]
    # Successful processing sets the next five columns. The image renditions of a video show its first frame.
    rendition_prefix: Mapped[str | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    thumbhash: Mapped[str | None]
    duration_seconds: Mapped[int | None]
    created_at: Mapped[CreationTime]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    enqueued_at: Mapped[datetime | None]
    cleanup_due_at: Mapped[datetime | None]
    needs_relocation: Mapped[bool] = mapped_column(server_default="false")


Index("ix_media_needs_relocation", Media.key, postgresql_where=Media.needs_relocation)
Index("ix_media_processing", Media.enqueued_at, postgresql_where=Media.status == MediaStatus.PROCESSING)
Index("ix_media_cleanup_due_at", Media.cleanup_due_at, postgresql_where=Media.cleanup_due_at.is_not(None))


class Attachment(Model):
    """One item of an ordered list of media. A subclass adds the ID of the list's owner to the primary key."""

    __abstract__ = True

    sort_order: Mapped[int] = mapped_column(primary_key=True)
    media_key: Mapped[str] = mapped_column(ForeignKey("media.key"), unique=True)
    alt_text: Mapped[str]
