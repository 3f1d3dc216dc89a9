"""A member's list of conversations, with their unread counts."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import Text, and_, bindparam, case, func, select, true

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.core.database import db
from bobbin.core.pagination import TimeOrderedQuery
from bobbin.messaging.access import IS_MESSAGE_VISIBLE, IS_OTHER_MEMBERSHIP, IS_VIEWER_MEMBERSHIP, OtherMember
from bobbin.messaging.conversations import PREVIEW_MEMBER_COUNT, build_conversation_title
from bobbin.messaging.history import load_messages_by_id
from bobbin.messaging.schemas import ConversationPageResponse, ConversationsQuery, ConversationSummaryResponse
from bobbin.models.accounts import User
from bobbin.models.messaging import Conversation, ConversationMember, Message, MessageType
from bobbin.notifications.schemas import MAX_UNREAD_COUNT, UnreadCountResponse
from bobbin.visibility import BLOCKED_USER_IDS, VIEWER_ID, is_unmoderated

_is_unread = and_(
    IS_MESSAGE_VISIBLE,
    Message.sequence > ConversationMember.read_sequence,
    Message.sender_id != VIEWER_ID,
    Message.type == MessageType.CONTENT,
    is_unmoderated(Message),
)
_unread_messages = select(Message.id).where(_is_unread).limit(MAX_UNREAD_COUNT).correlate_except(Message)
_last_message_id = (
    select(Message.id).where(IS_MESSAGE_VISIBLE).order_by(Message.sequence.desc()).limit(1).correlate_except(Message)
)
_rows = select(
    Conversation.id,
    Conversation.is_group,
    Conversation.name,
    ConversationMember.is_muted,
    select(func.count()).select_from(_unread_messages.subquery()).label("unread_count"),
    _last_message_id.label("last_message_id"),
).join(ConversationMember, IS_VIEWER_MEMBERSHIP)

# In a group, a message of a blocked member must not move the conversation up.
_last_visible_time = _last_message_id.with_only_columns(Message.created_at).scalar_subquery()
_last_activity_at = case(
    (
        and_(Conversation.is_group, BLOCKED_USER_IDS.exists()),
        func.coalesce(_last_visible_time, ConversationMember.created_at),
    ),
    else_=Conversation.last_message_at,
)
# A direct conversation is listed from its first message on.
_keys = (
    select(_last_activity_at, Conversation.id)
    .select_from(Conversation)
    .join(ConversationMember, IS_VIEWER_MEMBERSHIP)
    .where(Conversation.last_sequence > 0)
)
_title_search_text = func.coalesce(
    func.normalize_search_text(Conversation.name, type_=Text),
    select(User.search_text).join(OtherMember).where(IS_OTHER_MEMBERSHIP).limit(1).scalar_subquery(),
)
_has_matching_title = _title_search_text.contains(func.normalize_search_text(bindparam("text", type_=Text)))

CONVERSATIONS_QUERY = TimeOrderedQuery(_keys, _rows, Conversation.id)
MATCHING_CONVERSATIONS_QUERY = TimeOrderedQuery(_keys.where(_has_matching_title), _rows, Conversation.id)

_first_members = (
    select(OtherMember.user_id, OtherMember.created_at)
    .where(IS_OTHER_MEMBERSHIP)
    .order_by(OtherMember.created_at, OtherMember.user_id)
    .limit(PREVIEW_MEMBER_COUNT)
    .lateral()
)
PREVIEW_MEMBERS_QUERY = (
    select(Conversation.id, *USER_SUMMARY_COLUMNS)
    .join_from(Conversation, _first_members, true())
    .join(User, User.id == _first_members.c.user_id)
    .where(Conversation.id.in_(bindparam("conversation_ids")))
    .order_by(_first_members.c.created_at, User.id)
)

UNREAD_COUNT_QUERY = select(func.count()).select_from(
    select(Conversation.id)
    .join(ConversationMember, IS_VIEWER_MEMBERSHIP)
    .join(_unread_messages.lateral(), true())
    .where(~ConversationMember.is_muted, Conversation.last_sequence > ConversationMember.read_sequence)
    .limit(MAX_UNREAD_COUNT)
    .subquery()
)


def load_conversation_page(viewer: User, query: ConversationsQuery) -> ConversationPageResponse:
    page_query = MATCHING_CONVERSATIONS_QUERY if query.text else CONVERSATIONS_QUERY
    rows, next_cursor = page_query.fetch_page(query, viewer_id=viewer.id, text=query.text)
    messages_by_id = load_messages_by_id([row.last_message_id for row in rows if row.last_message_id])
    members_by_conversation_id = _load_preview_members(viewer, [row.id for row in rows])
    items = [
        ConversationSummaryResponse(
            id=row.id,
            is_group=row.is_group,
            title=build_conversation_title(row.name, members_by_conversation_id[row.id]),
            preview_members=members_by_conversation_id[row.id],
            is_muted=row.is_muted,
            unread_count=row.unread_count,
            last_message=messages_by_id.get(row.last_message_id),
        )
        for row in rows
    ]
    return ConversationPageResponse(items=items, next_cursor=next_cursor)


def count_unread_messages(viewer: User) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=db.session.scalars(UNREAD_COUNT_QUERY, {"viewer_id": viewer.id}).one())


def _load_preview_members(viewer: User, conversation_ids: list[UUID]) -> dict[UUID, list[UserSummaryResponse]]:
    members_by_conversation_id = defaultdict(list)
    for row in db.session.execute(
        PREVIEW_MEMBERS_QUERY, {"viewer_id": viewer.id, "conversation_ids": conversation_ids}
    ):
        members_by_conversation_id[row.id].append(build_user_summary(row))
    return members_by_conversation_id
