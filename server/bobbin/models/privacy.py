from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.clock import get_current_time
from bobbin.core.database import Model


class ExportStatus(StrEnum):
    PREPARING = auto()
    READY = auto()
    FAILED = auto()


class DataExport(Model):
    """A member's latest export."""

    __tablename__ = "data_exports"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    status: Mapped[ExportStatus]
    byte_size: Mapped[int | None] = mapped_column(BigInteger)
    attempt_count: Mapped[int]
    # While it is being prepared, when that is attempted again. Afterwards, when it is deleted.
    due_at: Mapped[datetime]
    requested_at: Mapped[datetime]


class AccountDeletion(Model):
    """A deletion that has work left. The row goes once everything is erased."""

    __tablename__ = "account_deletions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    should_delete_posts: Mapped[bool]
    # Deleting a suspended account does not release its payouts.
    was_suspended: Mapped[bool]
    is_closed: Mapped[bool] = mapped_column(default=False)
    due_at: Mapped[datetime] = mapped_column(default=get_current_time)
