from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, select, true

from bobbin.channels.schemas import ChannelListResponse, ChannelPageResponse, ChannelResponse, LatestThreadResponse
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.languages import mark_translatable, translate_text
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.hobbies.catalog import HOBBY_COLUMNS, build_hobby_response
from bobbin.hobbies.names import translate_hobby_name
from bobbin.media.covers import THREAD_COVER_PREFIX
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, ChannelMember, Thread
from bobbin.models.hobbies import Hobby, UserHobby
from bobbin.notifications.schemas import MAX_UNREAD_COUNT
from bobbin.visibility import VIEWER_ID, is_channel_visible, is_thread_published_to_viewer

MAX_SUGGESTION_COUNT = 12
MAX_HOBBY_CHANNEL_COUNT = 20
COVER_CANDIDATE_COUNT = 10
OFFICIAL_DESCRIPTION = mark_translatable("Ask questions, swap tips and show what you are working on.")

_published_threads = (
    select(Thread.title, Thread.created_at)
    .where(Thread.channel_id == Channel.id, is_thread_published_to_viewer())
    .order_by(Thread.created_at.desc())
    .correlate_except(Thread)
)
_latest_thread = _published_threads.limit(1).lateral()
_new_threads = (
    _published_threads.where(Thread.created_at > ChannelMember.read_until, Thread.author_id != VIEWER_ID)
    .limit(MAX_UNREAD_COUNT)
    .subquery()
)
_cover_candidates = (
    _published_threads.add_columns(THREAD_COVER_PREFIX.label("prefix")).limit(COVER_CANDIDATE_COUNT).subquery()
)

# The caller adds the visibility condition.
CHANNEL_ROWS_QUERY = (
    select(
        Channel.id,
        Channel.name,
        Channel.description,
        Channel.is_official,
        Channel.owner_id,
        Channel.member_count,
        *HOBBY_COLUMNS,
        ChannelMember.user_id.is_not(None).label("is_joined"),
        select(func.count()).select_from(_new_threads).label("new_thread_count"),
        select(_cover_candidates.c.prefix)
        .where(_cover_candidates.c.prefix.is_not(None))
        .limit(1)
        .label("cover_prefix"),
        _latest_thread.c.title.label("thread_title"),
        _latest_thread.c.created_at.label("thread_created_at"),
    )
    .join_from(Channel, Hobby)
    .outerjoin(ChannelMember, and_(ChannelMember.channel_id == Channel.id, ChannelMember.user_id == VIEWER_ID))
    .outerjoin(_latest_thread, true())
)

CHANNEL_QUERY = CHANNEL_ROWS_QUERY.where(Channel.id == bindparam("channel_id"), is_channel_visible())
JOINED_CHANNELS_QUERY = TimeOrderedQuery(
    # A channel that the member has just joined comes first, like one that has a new thread.
    select(func.greatest(Channel.last_thread_at, ChannelMember.created_at), Channel.id)
    .join_from(Channel, ChannelMember)
    .where(ChannelMember.user_id == VIEWER_ID, is_channel_visible()),
    CHANNEL_ROWS_QUERY,
    Channel.id,
)

_largest_first = (Channel.member_count.desc(), Channel.id)
_ranked_ids = select(Channel.id).where(is_channel_visible()).order_by(*_largest_first).correlate(None)
_hobby_channel_ids = _ranked_ids.where(Channel.hobby_id == bindparam("hobby_id")).limit(MAX_HOBBY_CHANNEL_COUNT)
_suggested_ids = _ranked_ids.where(
    Channel.hobby_id.in_(select(UserHobby.hobby_id).where(UserHobby.user_id == VIEWER_ID)),
    ~exists().where(ChannelMember.channel_id == Channel.id, ChannelMember.user_id == VIEWER_ID),
).limit(MAX_SUGGESTION_COUNT)

HOBBY_CHANNELS_QUERY = CHANNEL_ROWS_QUERY.where(Channel.id.in_(_hobby_channel_ids)).order_by(*_largest_first)
SUGGESTED_CHANNELS_QUERY = CHANNEL_ROWS_QUERY.where(Channel.id.in_(_suggested_ids)).order_by(*_largest_first)


def load_channel(viewer: User, channel_id: UUID) -> ChannelResponse:
    row = db.session.execute(CHANNEL_QUERY, {"viewer_id": viewer.id, "channel_id": channel_id}).one_or_none()
    if row is None:
        raise NotFoundError("channel", channel_id)
    return _build_channel(row)


def load_joined_channels(viewer: User, page: PageQuery) -> ChannelPageResponse:
    rows, next_cursor = JOINED_CHANNELS_QUERY.fetch_page(page, viewer_id=viewer.id)
    return ChannelPageResponse(items=[_build_channel(row) for row in rows], next_cursor=next_cursor)


def load_suggested_channels(viewer: User) -> ChannelListResponse:
    return build_channel_list(db.session.execute(SUGGESTED_CHANNELS_QUERY, {"viewer_id": viewer.id}))


def load_hobby_channels(viewer: User, hobby_id: int) -> ChannelListResponse:
    return build_channel_list(db.session.execute(HOBBY_CHANNELS_QUERY, {"viewer_id": viewer.id, "hobby_id": hobby_id}))


def build_channel_list(rows: Iterable[AnyRow]) -> ChannelListResponse:
    return ChannelListResponse(items=[_build_channel(row) for row in rows])


def format_channel_name(name: str, *, is_official: bool) -> str:
    """An official channel has the name of its hobby."""
    return translate_hobby_name(name) if is_official else name


def _build_channel(row: AnyRow) -> ChannelResponse:
    has_thread = row.thread_title is not None
    return ChannelResponse(
        id=row.id,
        name=format_channel_name(row.name, is_official=row.is_official),
        description=translate_text(OFFICIAL_DESCRIPTION) if row.is_official else row.description,
        hobby=build_hobby_response(row),
        owner_id=row.owner_id,
        member_count=row.member_count,
        cover_url=build_thumbnail_url(row.cover_prefix),
        is_joined=row.is_joined,
        new_thread_count=row.new_thread_count,
        latest_thread=(
            LatestThreadResponse(title=row.thread_title, created_at=row.thread_created_at) if has_thread else None
        ),
    )
