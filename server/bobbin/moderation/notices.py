"""What a member is told about moderators' actions, and their appeals. Neither names a reporter or a moderator."""

from uuid import UUID

from sqlalchemy import select

from bobbin.accounts.mail import enqueue_notice_email, use_member_language
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.core.languages import mark_translatable, translate_text
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.moderation import (
    PENALTY_TYPES,
    AppealStatus,
    ModerationAction,
    ModerationActionType,
    ModerationCase,
    ReportReason,
)
from bobbin.moderation.cases import update_queue
from bobbin.moderation.schemas import ActionResponse, NoticePageResponse, NoticeResponse
from bobbin.moderation.snapshots import load_snapshot
from bobbin.notifications.recording import record_moderation_notification
from bobbin.visibility import VIEWER_ID

EXCERPT_LENGTH = 200
HEADING_BY_TYPE = {
    ModerationActionType.HIDE: mark_translatable("A moderator has hidden something of yours"),
    ModerationActionType.RESTORE: mark_translatable("A moderator has restored something of yours"),
    ModerationActionType.SUSPEND: mark_translatable("Your Bobbin account has been suspended"),
    ModerationActionType.UNSUSPEND: mark_translatable("Your Bobbin account is active again"),
    ModerationActionType.REJECT_APPEAL: mark_translatable("We’ve read your appeal, and the decision stands"),
}
EXPLANATION_BY_REASON = {
    ReportReason.SPAM: mark_translatable("The reason is our rule against spam."),
    ReportReason.HARASSMENT: mark_translatable("The reason is our rule against harassment and hate."),
    ReportReason.NSFW: mark_translatable("The reason is our rule against sexual and graphic content."),
    ReportReason.FRAUD: mark_translatable("The reason is our rule against scams and stolen work."),
    ReportReason.OTHER: mark_translatable("The reason is a breach of our Community Rules."),
}

_own_actions = (
    select(ModerationAction, ModerationCase)
    .join_from(ModerationAction, ModerationCase)
    .where(ModerationCase.owner_id == VIEWER_ID)
)
NOTICES_QUERY = TimeOrderedQuery(
    _own_actions.with_only_columns(ModerationAction.created_at, ModerationAction.id).where(
        ModerationAction.type.in_(HEADING_BY_TYPE)
    ),
    _own_actions,
    ModerationAction.id,
)


def notify_owner(case: ModerationCase, action: ModerationAction) -> None:
    if action.type not in HEADING_BY_TYPE:
        return
    record_moderation_notification(case.owner_id, action.id)
    with use_member_language(case.owner_id):
        enqueue_notice_email(
            case.owner_id,
            translate_text(HEADING_BY_TYPE[action.type]),
            translate_text(EXPLANATION_BY_REASON[action.reason]) if action.reason else "",
            action.note,
            translate_text("You can see the details and appeal once under Account status in Bobbin.")
            if action.type in PENALTY_TYPES
            else translate_text("You can see the details under Account status in Bobbin."),
        )


def load_notices(member: User, page: PageQuery) -> NoticePageResponse:
    rows, next_cursor = NOTICES_QUERY.fetch_page(page, viewer_id=member.id)
    notices = [_build_notice(row.ModerationCase, row.ModerationAction) for row in rows]
    return NoticePageResponse(items=notices, next_cursor=next_cursor)


def submit_appeal(member: User, action_id: UUID, text: str) -> NoticeResponse:
    """Repeating the request changes nothing."""
    query = _own_actions.where(ModerationAction.id == action_id, ModerationAction.type.in_(PENALTY_TYPES))
    row = db.session.execute(
        query.with_for_update(key_share=True, of=ModerationCase), {"viewer_id": member.id}
    ).one_or_none()
    if row is None:
        raise NotFoundError("notice", action_id)
    action, case = row
    db.session.refresh(action)
    if _can_appeal(action):
        action.appeal_status, action.appeal_text = AppealStatus.OPEN, text
        update_queue(case)
    elif action.appeal_text != text:
        raise ApiError(ErrorCode.CASE_CHANGED, f"action_id={action_id} has been appealed or reversed")
    return _build_notice(case, action)


def _can_appeal(action: ModerationAction) -> bool:
    return action.type in PENALTY_TYPES and not action.is_reversed and action.appeal_status is None


def _build_notice(case: ModerationCase, action: ModerationAction) -> NoticeResponse:
    snapshot = load_snapshot(case)
    return NoticeResponse(
        **dict(ActionResponse.model_validate(action)),
        target_type=case.target_type,
        excerpt=f"{snapshot.title}\n{snapshot.text}".strip()[:EXCERPT_LENGTH],
        can_appeal=_can_appeal(action),
    )
