"""A conversation is authorized by membership, so a direct one stays readable after a block."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, or_, select
from sqlalchemy.orm import aliased

from bobbin.core.database import AnySelect, db
from bobbin.core.errors import NotFoundError
from bobbin.models.accounts import User
from bobbin.models.messaging import Conversation, ConversationMember, Message
from bobbin.visibility import VIEWER_ID, is_user_visible

# Joins the viewer's own ConversationMember row to a Conversation.
IS_VIEWER_MEMBERSHIP = and_(
    ConversationMember.conversation_id == Conversation.id, ConversationMember.user_id == VIEWER_ID
)

OtherMember = aliased(ConversationMember)
IS_OTHER_MEMBERSHIP = and_(OtherMember.conversation_id == Conversation.id, OtherMember.user_id != VIEWER_ID)

# For a query that joins Conversation and the viewer's ConversationMember row.
IS_MESSAGE_VISIBLE = and_(
    Message.conversation_id == Conversation.id,
    Message.sequence > ConversationMember.joined_sequence,
    or_(~Conversation.is_group, is_user_visible(Message.sender_id)),
)

_can_send = or_(Conversation.is_group, exists().where(IS_OTHER_MEMBERSHIP, is_user_visible(OtherMember.user_id)))

PARTICIPATION_QUERY = (
    select(Conversation, ConversationMember, _can_send)
    .join(ConversationMember, IS_VIEWER_MEMBERSHIP)
    .where(Conversation.id == bindparam("conversation_id"))
)
# Locking the membership too makes the statement notice a removal that committed while it waited.
LOCKED_PARTICIPATION_QUERY = PARTICIPATION_QUERY.with_for_update(
    key_share=True, of=[Conversation, ConversationMember]
).execution_options(populate_existing=True)


class Participation(NamedTuple):
    conversation: Conversation
    membership: ConversationMember
    can_send: bool


def load_participation(user: User, conversation_id: UUID) -> Participation:
    return _load_participation(PARTICIPATION_QUERY, user, conversation_id)


def lock_participation(user: User, conversation_id: UUID) -> Participation:
    return _load_participation(LOCKED_PARTICIPATION_QUERY, user, conversation_id)


def _load_participation(query: AnySelect, user: User, conversation_id: UUID) -> Participation:
    row = db.session.execute(query, {"viewer_id": user.id, "conversation_id": conversation_id}).one_or_none()
    if row is None:
        raise NotFoundError("conversation", conversation_id)
    return Participation(*row)
