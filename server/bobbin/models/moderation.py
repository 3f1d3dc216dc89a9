from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.clock import get_current_time
from bobbin.core.database import CreationTime, Model, UuidPrimaryKey


class ModerationState(StrEnum):
    VISIBLE = auto()
    # Hidden by a filter or by reports, until a moderator decides.
    HELD = auto()
    # Hidden by a moderator.
    HIDDEN = auto()


class ModeratedContent(Model):
    """Content that moderation can hide. The state is a copy of its case's, so that no read has to join that."""

    __abstract__ = True

    moderation_state: Mapped[ModerationState] = mapped_column(server_default=ModerationState.VISIBLE.value)


class TargetType(StrEnum):
    POST = auto()
    COMMENT = auto()
    THREAD = auto()
    USER = auto()
    PRODUCT = auto()
    REVIEW = auto()
    MESSAGE = auto()
    PROJECT = auto()
    # A photo or video that the classifier has held.
    MEDIA = auto()
    # An order with a dispute.
    ORDER = auto()


class CaseQueue(StrEnum):
    REPORTS = auto()
    APPEALS = auto()
    DISPUTES = auto()


class ReportSource(StrEnum):
    MEMBER = auto()
    TEXT_FILTER = auto()
    IMAGE_CLASSIFIER = auto()
    # A store refunded tokens that had been spent.
    STORE_REFUND = auto()
    # The member edited their hidden profile.
    PROFILE_EDIT = auto()


class ReportReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    NSFW = auto()
    FRAUD = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    DISMISSED = auto()
    ACTIONED = auto()


class ModerationActionType(StrEnum):
    DISMISS = auto()
    REOPEN = auto()
    HIDE = auto()
    RESTORE = auto()
    SUSPEND = auto()
    UNSUSPEND = auto()
    REJECT_APPEAL = auto()
    REFUND = auto()


class AppealStatus(StrEnum):
    OPEN = auto()
    GRANTED = auto()
    REJECTED = auto()


# The actions that count against a member, and that they can appeal.
PENALTY_TYPES = (ModerationActionType.HIDE, ModerationActionType.SUSPEND)


class ModerationAction(Model):
    """One entry of the action log, with the appeal against it."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_cases.id"), index=True)
    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[ModerationActionType]
    reason: Mapped[ReportReason | None]
    # Written for the case's owner.
    note: Mapped[str]
    is_reversed: Mapped[bool] = mapped_column(default=False)
    appeal_status: Mapped[AppealStatus | None]
    appeal_text: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]


class Report(Model):
    __tablename__ = "reports"

    id: Mapped[UuidPrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_cases.id"), index=True)
    source: Mapped[ReportSource]
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    # For the text filter, the blocked phrases. For a store refund, the resulting balance.
    note: Mapped[str]
    status: Mapped[ReportStatus]
    # The moderator's action that closed it.
    action_id: Mapped[UUID | None] = mapped_column(ForeignKey("moderation_actions.id"))
    created_at: Mapped[CreationTime]


class ModerationCase(Model):
    """Every report and action that concerns one item. Its row lock serializes them."""

    __tablename__ = "moderation_cases"
    __table_args__ = (UniqueConstraint("target_type", "target_id"), Index(None, "queue", "queued_at", "id"))

    id: Mapped[UuidPrimaryKey]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    # The item's author, or an order's seller.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    state: Mapped[ModerationState] = mapped_column(default=ModerationState.VISIBLE)
    # Null while nothing awaits a decision.
    queue: Mapped[CaseQueue | None]
    queued_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The item at the time of the first open report. It can be a private message.
    encrypted_snapshot: Mapped[bytes | None]

    reports: Mapped[list[Report]] = relationship(
        order_by=Report.created_at, cascade="all, delete-orphan", lazy="selectin"
    )
    actions: Mapped[list[ModerationAction]] = relationship(order_by=ModerationAction.created_at, lazy="selectin")

    @property
    def open_reports(self) -> list[Report]:
        return [report for report in self.reports if report.status is ReportStatus.OPEN]

    @property
    def appealed_actions(self) -> list[ModerationAction]:
        return [action for action in self.actions if action.appeal_status is AppealStatus.OPEN]
