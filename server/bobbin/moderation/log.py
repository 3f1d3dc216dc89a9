"""The action log, newest first."""

from sqlalchemy import bindparam, select

from bobbin.accounts.summaries import load_user_summaries
from bobbin.core.pagination import TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.moderation import ModerationAction, ModerationCase
from bobbin.moderation.access import IS_CASE_ASSIGNABLE
from bobbin.moderation.schemas import ActionResponse, LogEntryResponse, LogPageResponse, LogQuery

_keys = select(ModerationAction.created_at, ModerationAction.id).join(ModerationCase).where(IS_CASE_ASSIGNABLE)
_rows = select(ModerationAction, ModerationCase.target_type, ModerationCase.owner_id).join_from(
    ModerationAction, ModerationCase
)
LOG_QUERY = TimeOrderedQuery(_keys, _rows, ModerationAction.id)
OWNER_LOG_QUERY = TimeOrderedQuery(
    _keys.where(ModerationCase.owner_id == bindparam("owner_id")), _rows, ModerationAction.id
)


def load_log(moderator: User, query: LogQuery) -> LogPageResponse:
    page_query = OWNER_LOG_QUERY if query.owner_id else LOG_QUERY
    rows, next_cursor = page_query.fetch_page(query, viewer_id=moderator.id, owner_id=query.owner_id)
    users_by_id = load_user_summaries(
        [row.owner_id for row in rows] + [row.ModerationAction.moderator_id for row in rows]
    )
    entries = [
        LogEntryResponse(
            **dict(ActionResponse.model_validate(row.ModerationAction)),
            case_id=row.ModerationAction.case_id,
            target_type=row.target_type,
            owner=users_by_id[row.owner_id],
            moderator=users_by_id[row.ModerationAction.moderator_id],
        )
        for row in rows
    ]
    return LogPageResponse(items=entries, next_cursor=next_cursor)
