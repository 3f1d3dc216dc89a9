from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user, require_moderator
from bobbin.core.api import allow_suspended, api_operation
from bobbin.core.pagination import PageQuery
from bobbin.moderation.decisions import decide_case
from bobbin.moderation.details import load_case_details
from bobbin.moderation.log import load_log
from bobbin.moderation.notices import load_notices, submit_appeal
from bobbin.moderation.queues import count_queued_cases, load_queue
from bobbin.moderation.reports import submit_report
from bobbin.moderation.schemas import (
    AppealRequest,
    CaseDetailsResponse,
    CasePageResponse,
    CaseQueueQuery,
    CreateReportRequest,
    LogPageResponse,
    LogQuery,
    ModerationActionRequest,
    NoticePageResponse,
    NoticeResponse,
    QueueCountsResponse,
)

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/reports")
@api_operation
def create_report(json: CreateReportRequest) -> None:
    """Report an item that the caller can see."""
    submit_report(get_current_user(), json)


@blueprint.get("/me/moderation-notices")
@api_operation
@allow_suspended
def list_moderation_notices(query: PageQuery) -> NoticePageResponse:
    """List what moderators have done to the caller's content and account."""
    return load_notices(get_current_user(), query)


@blueprint.put("/me/moderation-notices/<uuid:notice_id>/appeal")
@api_operation
@allow_suspended
def create_appeal(notice_id: UUID, json: AppealRequest) -> NoticeResponse:
    """Appeal against a hidden item or a suspension, once."""
    return submit_appeal(get_current_user(), notice_id, json.text)


@blueprint.get("/moderation/cases")
@api_operation
def list_cases(query: CaseQueueQuery) -> CasePageResponse:
    """List one queue. For moderators."""
    require_moderator()
    return load_queue(get_current_user(), query)


@blueprint.get("/moderation/counts")
@api_operation
def get_queue_counts() -> QueueCountsResponse:
    """Count the cases in each queue. For moderators."""
    require_moderator()
    return count_queued_cases(get_current_user())


@blueprint.get("/moderation/cases/<uuid:case_id>")
@api_operation
def get_case(case_id: UUID) -> CaseDetailsResponse:
    """Return a case. For moderators."""
    require_moderator()
    return load_case_details(get_current_user(), case_id)


@blueprint.post("/moderation/cases/<uuid:case_id>/actions")
@api_operation
def perform_case_action(case_id: UUID, json: ModerationActionRequest) -> None:
    """Perform one of a case's `availableActions`. For moderators."""
    require_moderator()
    decide_case(get_current_user(), case_id, json)


@blueprint.get("/moderation/log")
@api_operation
def list_moderation_log(query: LogQuery) -> LogPageResponse:
    """List moderators' actions. For moderators."""
    require_moderator()
    return load_log(get_current_user(), query)
