from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, Model, UuidPrimaryKey


class ProductContent(Model):
    """One file of a digital product, or one lesson of a course."""

    __tablename__ = "product_contents"

    id: Mapped[UuidPrimaryKey]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"), index=True)
    sort_order: Mapped[int]
    # For a file, its name.
    title: Mapped[str]
    is_preview: Mapped[bool]
    # The version that buyers get. Null until a first one has passed the media pipeline.
    media_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), unique=True)
    # A newer version that is processing, held or failed.
    pending_media_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), unique=True)


class LibraryEntry(Model):
    """A member's entitlement to the contents of a product."""

    __tablename__ = "library_entries"
    __table_args__ = (Index(None, "user_id", "created_at", "product_id"),)

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    created_at: Mapped[CreationTime]


class LessonProgress(Model):
    __tablename__ = "lesson_progress"

    content_id: Mapped[UUID] = mapped_column(ForeignKey("product_contents.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    position_seconds: Mapped[int]
    is_completed: Mapped[bool]
    updated_at: Mapped[datetime]
