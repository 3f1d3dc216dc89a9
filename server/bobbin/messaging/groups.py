"""Group conversations. Any member renames a group and adds to it; only its owner removes another member."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.encryption import encrypt_text
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.media.attachments import delete_media
from bobbin.messaging.access import lock_participation
from bobbin.messaging.conversations import INSERT_CONVERSATION, enforce_conversation_rate_limit
from bobbin.messaging.delivery import CONVERSATION_UPDATED
from bobbin.messaging.schemas import MAX_GROUP_MEMBER_COUNT, ConversationUpdatedEvent, CreateGroupRequest
from bobbin.messaging.sending import append_message
from bobbin.models.accounts import User
from bobbin.models.messaging import Conversation, ConversationMember, Message, MessageType
from bobbin.visibility import is_user_visible


def insert_group(owner: User, draft: CreateGroupRequest) -> UUID:
    """Create a group and return its ID. A repeated idempotency key returns the ID of the first group."""
    enforce_conversation_rate_limit(owner)
    external_id = f"group:{owner.id}:{draft.idempotency_key}"
    group = db.session.scalar(
        INSERT_CONVERSATION, {"external_id": external_id, "is_group": True, "name": draft.name, "owner_id": owner.id}
    )
    if group is None:
        return db.session.scalars(select(Conversation.id).filter_by(external_id=external_id)).one()

    _insert_members(owner, group, [owner.id, *draft.member_ids])
    append_message(group, Message(type=MessageType.GROUP_CREATED, sender_id=owner.id))
    return group.id


def set_group_name(user: User, group_id: UUID, name: str) -> None:
    enforce_conversation_rate_limit(user)
    group = _lock_group(user, group_id)
    if name != group.name:
        group.name = name
        _record_change(
            group, Message(type=MessageType.GROUP_RENAMED, sender_id=user.id, encrypted_text=encrypt_text(name))
        )


def add_members(user: User, group_id: UUID, user_ids: list[UUID]) -> None:
    enforce_conversation_rate_limit(user)
    group = _lock_group(user, group_id)
    for added_id in _insert_members(user, group, user_ids):
        _record_change(group, Message(type=MessageType.MEMBER_ADDED, sender_id=user.id, target_user_id=added_id))


def remove_member(user: User, group_id: UUID, removed_id: UUID) -> None:
    """Remove `removed_id`, which may be `user`'s own ID. The last member to leave deletes the group."""
    group = _lock_group(user, group_id)
    if user.id not in (removed_id, group.owner_id):
        raise ApiError(ErrorCode.FORBIDDEN, f"Only the owner can remove members of conversation_id={group_id}")
    membership = db.session.get(ConversationMember, {"conversation_id": group_id, "user_id": removed_id})
    if membership is None:
        raise NotFoundError("member", removed_id)
    db.session.delete(membership)
    CONVERSATION_UPDATED.emit_to_users([removed_id], ConversationUpdatedEvent(conversation_id=group_id))

    remaining_ids = _list_member_ids(group)
    if not remaining_ids:
        _delete_group(group)
        return
    if removed_id == group.owner_id:
        group.owner_id = remaining_ids[0]
    message_type = MessageType.MEMBER_LEFT if removed_id == user.id else MessageType.MEMBER_REMOVED
    _record_change(group, Message(type=message_type, sender_id=user.id, target_user_id=removed_id))


def _record_change(group: Conversation, message: Message) -> None:
    append_message(group, message)
    # Unlike the message, this also reaches the members who are in a block with its sender.
    CONVERSATION_UPDATED.emit_to_users(_list_member_ids(group), ConversationUpdatedEvent(conversation_id=group.id))


def _lock_group(user: User, group_id: UUID) -> Conversation:
    conversation = lock_participation(user, group_id).conversation
    if not conversation.is_group:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"conversation_id={group_id} is not a group")
    return conversation


def _list_member_ids(group: Conversation) -> list[UUID]:
    """Earliest member first."""
    query = select(ConversationMember.user_id).filter_by(conversation_id=group.id)
    return list(db.session.scalars(query.order_by(ConversationMember.created_at, ConversationMember.user_id)))


def _insert_members(actor: User, group: Conversation, user_ids: list[UUID]) -> list[UUID]:
    """Add those of `user_ids` who are not members yet, and return their IDs."""
    member_ids = _list_member_ids(group)
    added_ids = [user_id for user_id in dict.fromkeys(user_ids) if user_id not in member_ids]
    if len(member_ids) + len(added_ids) > MAX_GROUP_MEMBER_COUNT:
        raise ApiError(ErrorCode.GROUP_FULL, f"A group has at most {MAX_GROUP_MEMBER_COUNT} members")

    visible_ids_query = select(User.id).where(User.id.in_(added_ids), is_user_visible(User.id))
    visible_ids = set(db.session.scalars(visible_ids_query, {"viewer_id": actor.id}))
    now = get_current_time()
    for index, user_id in enumerate(added_ids):
        if user_id not in visible_ids:
            raise NotFoundError("user", user_id)
        db.session.add(
            ConversationMember(
                conversation_id=group.id,
                user_id=user_id,
                joined_sequence=group.last_sequence,
                read_sequence=group.last_sequence,
                # Distinct times keep the members in the order of `user_ids`.
                created_at=now + timedelta(microseconds=index),
            )
        )
    return added_ids


def _delete_group(group: Conversation) -> None:
    media_keys = db.session.scalars(select(Message.media_key).filter_by(conversation_id=group.id).distinct())
    delete_media([media_key for media_key in media_keys if media_key])
    db.session.delete(group)
