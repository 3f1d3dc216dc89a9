"""Opening a direct conversation, and reading one conversation with its members."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.messaging.access import load_participation
from bobbin.messaging.schemas import ConversationMemberResponse, ConversationResponse
from bobbin.models.accounts import User
from bobbin.models.messaging import Conversation, ConversationMember
from bobbin.relationships.queries import require_visible_user
from bobbin.visibility import is_user_visible

PREVIEW_MEMBER_COUNT = 2

INSERT_CONVERSATION = insert(Conversation).on_conflict_do_nothing().returning(Conversation)
MEMBERS_QUERY = (
    select(*USER_SUMMARY_COLUMNS, ConversationMember.read_sequence, is_user_visible(User.id).label("receives_messages"))
    .join_from(ConversationMember, User)
    .where(ConversationMember.conversation_id == bindparam("conversation_id"))
    .order_by(ConversationMember.created_at, User.id)
)


def get_or_create_direct_conversation(user: User, other_user_id: UUID) -> UUID:
    if other_user_id == user.id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "userId must not be the caller's own")
    member_ids = sorted([user.id, other_user_id])
    external_id = f"direct:{member_ids[0]}:{member_ids[1]}"
    id_query = select(Conversation.id).filter_by(external_id=external_id)
    if existing_id := db.session.scalar(id_query):
        return existing_id

    require_visible_user(user, other_user_id)
    enforce_conversation_rate_limit(user)
    conversation = db.session.scalar(INSERT_CONVERSATION, {"external_id": external_id, "is_group": False})
    if conversation is None:
        return db.session.scalars(id_query).one()
    db.session.add_all(ConversationMember(conversation_id=conversation.id, user_id=user_id) for user_id in member_ids)
    return conversation.id


def enforce_conversation_rate_limit(user: User) -> None:
    enforce_rate_limit(get_settings().conversation_rate_limit, f"conversation:{user.id}")


def load_conversation(viewer: User, conversation_id: UUID) -> ConversationResponse:
    conversation, membership, can_send = load_participation(viewer, conversation_id)
    # Without a message, the other member never knew of the conversation, so a block hides it like the profile.
    if conversation.last_sequence == 0 and not can_send:
        raise NotFoundError("conversation", conversation_id)
    rows = db.session.execute(MEMBERS_QUERY, {"viewer_id": viewer.id, "conversation_id": conversation_id}).all()
    preview_members = [build_user_summary(row) for row in rows if row.user_id != viewer.id][:PREVIEW_MEMBER_COUNT]
    return ConversationResponse(
        id=conversation.id,
        is_group=conversation.is_group,
        title=build_conversation_title(conversation.name, preview_members),
        preview_members=preview_members,
        is_muted=membership.is_muted,
        owner_id=conversation.owner_id,
        members=[
            ConversationMemberResponse(
                **dict(build_user_summary(row)), read_sequence=row.read_sequence if row.receives_messages else None
            )
            for row in rows
        ],
        can_send=can_send,
    )


def build_conversation_title(group_name: str | None, other_members: list[UserSummaryResponse]) -> str:
    return group_name or other_members[0].display_name
