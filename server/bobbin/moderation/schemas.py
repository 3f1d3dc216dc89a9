from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.core.pagination import PageQuery
from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.media.schemas import MediaItemResponse
from bobbin.messaging.schemas import MessageResponse
from bobbin.models.accounts import UserStatus
from bobbin.models.moderation import (
    PENALTY_TYPES,
    AppealStatus,
    CaseQueue,
    ModerationActionType,
    ModerationState,
    ReportReason,
    ReportSource,
    ReportStatus,
    TargetType,
)
from bobbin.orders.schemas import DisputeResponse, OrderResponse

MAX_SHOWN_REPORT_COUNT = 20

Note = Annotated[str, UserText(max_graphemes=500, is_multiline=True)]


class CreateReportRequest(RequestSchema):
    target_type: Literal["post", "comment", "thread", "user", "product", "review", "message", "project"]
    target_id: UUID
    reason: ReportReason
    note: Note = ""


class ModerationActionRequest(RequestSchema):
    type: ModerationActionType
    reason: ReportReason | None = None
    note: Note = Field(default="", description="Shown to the item's owner.")

    @model_validator(mode="after")
    def require_reason_for_penalty(self) -> Self:
        if (self.type in PENALTY_TYPES) != (self.reason is not None):
            raise ValueError("reason is required for hide and suspend, and for no other type")
        return self


class AppealRequest(RequestSchema):
    text: Annotated[str, UserText(max_graphemes=1000, is_multiline=True, is_required=True)]


class CaseQueueQuery(PageQuery):
    queue: CaseQueue


class LogQuery(PageQuery):
    owner_id: UUID | None = Field(default=None, description="Restricts the log to one member's history.")


class ActionResponse(ResponseSchema):
    id: UUID
    type: ModerationActionType
    reason: ReportReason | None
    note: str
    is_reversed: bool
    appeal_status: AppealStatus | None
    appeal_text: str
    created_at: datetime


class NoticeResponse(ActionResponse):
    target_type: TargetType
    excerpt: str
    can_appeal: bool


class NoticePageResponse(ResponseSchema):
    items: list[NoticeResponse]
    next_cursor: str | None


class LogEntryResponse(ActionResponse):
    case_id: UUID
    target_type: TargetType
    owner: UserSummaryResponse
    moderator: UserSummaryResponse


class LogPageResponse(ResponseSchema):
    items: list[LogEntryResponse]
    next_cursor: str | None


class SnapshotResponse(ResponseSchema):
    title: str
    text: str
    media: list[MediaItemResponse]


class ReportResponse(ResponseSchema):
    id: UUID
    source: ReportSource
    reporter: UserSummaryResponse | None
    reason: ReportReason
    note: str = Field(description="For `text_filter`, the phrases. For `store_refund`, the resulting balance.")
    status: ReportStatus
    created_at: datetime


class CaseDisputeResponse(DisputeResponse):
    total_minor: int
    currency: str
    is_refunded: bool


class CaseResponse(ResponseSchema):
    id: UUID
    target_type: TargetType
    state: ModerationState
    queue: CaseQueue | None
    queued_at: datetime
    owner: UserSummaryResponse
    owner_status: UserStatus
    owner_joined_at: datetime
    penalty_count: int = Field(description="The owner's hidden items and suspensions that have not been reversed.")
    snapshot: SnapshotResponse
    open_report_count: int
    reports: list[ReportResponse] = Field(description=f"The newest {MAX_SHOWN_REPORT_COUNT}, newest first.")
    appealed_actions: list[ActionResponse]
    dispute: CaseDisputeResponse | None
    available_actions: list[ModerationActionType]


class CasePageResponse(ResponseSchema):
    items: list[CaseResponse]
    next_cursor: str | None


class CaseDetailsResponse(CaseResponse):
    current_content: SnapshotResponse | None = Field(description="Null unless it differs from `snapshot`.")
    previous_messages: list[MessageResponse]
    order: OrderResponse | None


class QueueCountsResponse(ResponseSchema):
    reports: int
    appeals: int
    disputes: int
