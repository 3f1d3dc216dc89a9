"""What each member has or does in a conversation: the read position, muting and typing."""

from uuid import UUID

from sqlalchemy import update

from bobbin.core.database import db
from bobbin.messaging.access import load_participation, lock_participation
from bobbin.messaging.delivery import CONVERSATION_READ, CONVERSATION_UPDATED, TYPING, list_recipient_devices
from bobbin.messaging.schemas import ConversationReadEvent, ConversationUpdatedEvent, TypingEvent
from bobbin.models.accounts import User
from bobbin.models.messaging import ConversationMember


def advance_read_sequence(user: User, conversation_id: UUID, sequence: int) -> None:
    """The position never moves back, nor past the last message."""
    read_sequence = min(sequence, load_participation(user, conversation_id).conversation.last_sequence)
    updated_user_id = db.session.scalar(
        update(ConversationMember)
        .filter_by(conversation_id=conversation_id, user_id=user.id)
        .where(ConversationMember.read_sequence < read_sequence)
        .values(read_sequence=read_sequence)
        .returning(ConversationMember.user_id)
    )
    if updated_user_id:
        CONVERSATION_READ.emit_to_devices(
            [device.id for device in list_recipient_devices(conversation_id, user.id)],
            ConversationReadEvent(conversation_id=conversation_id, user_id=user.id, sequence=read_sequence),
        )


def set_muted(user: User, conversation_id: UUID, *, is_muted: bool) -> None:
    lock_participation(user, conversation_id).membership.is_muted = is_muted
    CONVERSATION_UPDATED.emit_to_users([user.id], ConversationUpdatedEvent(conversation_id=conversation_id))


def emit_typing_event(user: User, conversation_id: UUID) -> None:
    load_participation(user, conversation_id)
    TYPING.emit_to_devices(
        [device.id for device in list_recipient_devices(conversation_id, user.id) if device.user_id != user.id],
        TypingEvent(conversation_id=conversation_id, user_id=user.id),
    )
