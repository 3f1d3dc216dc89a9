from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.channels.access import load_visible_channel
from bobbin.channels.queries import format_channel_name
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.media.items import build_media_items, select_media_items
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, Thread, ThreadAttachment
from bobbin.threads.schemas import ThreadPageResponse, ThreadResponse
from bobbin.visibility import VIEWER_ID, can_moderate_channel, is_thread_visible

THREAD_ROWS_QUERY = (
    select(
        Thread.id,
        Thread.channel_id,
        Channel.name,
        Channel.is_official,
        Thread.title,
        Thread.body,
        Thread.mentions,
        Thread.pinned,
        Thread.locked,
        Thread.reply_count,
        Thread.is_edited,
        Thread.status,
        Thread.moderation_state,
        Thread.last_activity_at,
        Thread.created_at,
        *USER_SUMMARY_COLUMNS,
        can_moderate_channel().label("can_moderate"),
        Channel.owner_id.is_not_distinct_from(VIEWER_ID).label("can_remove"),
        select_media_items(ThreadAttachment, ThreadAttachment.thread_id == Thread.id).label("media_items"),
    )
    .join_from(Thread, Channel)
    .join(User, User.id == Thread.author_id)
)

_is_listed = (Thread.channel_id == bindparam("channel_id"), is_thread_visible())

THREAD_QUERY = THREAD_ROWS_QUERY.where(Thread.id == bindparam("thread_id"), is_thread_visible())
PINNED_THREADS_QUERY = THREAD_ROWS_QUERY.where(*_is_listed, Thread.pinned).order_by(Thread.last_activity_at.desc())
UNPINNED_THREADS_QUERY = TimeOrderedQuery(
    select(Thread.last_activity_at, Thread.id).join(Channel).where(*_is_listed, ~Thread.pinned),
    THREAD_ROWS_QUERY,
    Thread.id,
)


def load_thread(viewer: User, thread_id: UUID) -> ThreadResponse:
    row = db.session.execute(THREAD_QUERY, {"viewer_id": viewer.id, "thread_id": thread_id}).one_or_none()
    if row is None:
        raise NotFoundError("thread", thread_id)
    return _build_thread(row)


def load_channel_threads(viewer: User, channel_id: UUID, page: PageQuery) -> ThreadPageResponse:
    parameters = {"viewer_id": viewer.id, "channel_id": load_visible_channel(viewer, channel_id).id}
    pinned_rows = [] if page.cursor else db.session.execute(PINNED_THREADS_QUERY, parameters).all()
    rows, next_cursor = UNPINNED_THREADS_QUERY.fetch_page(page, **parameters)
    return ThreadPageResponse(items=[_build_thread(row) for row in (*pinned_rows, *rows)], next_cursor=next_cursor)


def _build_thread(row: AnyRow) -> ThreadResponse:
    return ThreadResponse(
        **row._asdict(),
        channel_name=format_channel_name(row.name, is_official=row.is_official),
        author=build_user_summary(row),
        media=build_media_items(row.media_items),
    )
