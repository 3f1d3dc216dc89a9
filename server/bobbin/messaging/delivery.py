"""Sending a conversation's events to the devices of its members."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, or_, select

from bobbin.core.database import AnyRow, db
from bobbin.messaging.history import load_message
from bobbin.messaging.schemas import ConversationReadEvent, ConversationUpdatedEvent, MessageResponse, TypingEvent
from bobbin.models.accounts import Device, User
from bobbin.models.messaging import Conversation, ConversationMember, Message, MessageType
from bobbin.models.notifications import NotificationCategory
from bobbin.notifications.push import push_after_commit
from bobbin.notifications.schemas import PushPayload
from bobbin.realtime.server_events import ServerEvent
from bobbin.visibility import is_user_visible

MESSAGE_NEW = ServerEvent("message:new", MessageResponse)
MESSAGE_UPDATED = ServerEvent("message:updated", MessageResponse)
CONVERSATION_READ = ServerEvent("conversation:read", ConversationReadEvent)
CONVERSATION_UPDATED = ServerEvent("conversation:updated", ConversationUpdatedEvent)
TYPING = ServerEvent("typing", TypingEvent)

_has_muted_messages = (
    select(any_(User.muted_notifications) == NotificationCategory.MESSAGES.value)
    .where(User.id == Device.user_id)
    .scalar_subquery()
)
_receives_push = and_(Device.push_token.is_not(None), ~ConversationMember.is_muted, ~_has_muted_messages)
_member_devices = (
    select(Device.id, Device.user_id, Device.push_token, _receives_push.label("receives_push"))
    .join(ConversationMember, ConversationMember.user_id == Device.user_id)
    .where(ConversationMember.conversation_id == bindparam("conversation_id"))
)

# Here the viewer is the member who acts. Blocks apply in both directions, so these members may see that member.
RECIPIENT_DEVICES_QUERY = _member_devices.where(is_user_visible(ConversationMember.user_id))
# A change of a message also reaches the other member of a direct conversation after a block.
READER_DEVICES_QUERY = _member_devices.join(Conversation).where(
    ConversationMember.joined_sequence < bindparam("sequence"),
    or_(~Conversation.is_group, is_user_visible(ConversationMember.user_id)),
)


def list_recipient_devices(conversation_id: UUID, actor_id: UUID) -> Sequence[AnyRow]:
    """The result includes the actor's own devices."""
    parameters = {"conversation_id": conversation_id, "viewer_id": actor_id}
    return db.session.execute(RECIPIENT_DEVICES_QUERY, parameters).all()


def deliver_new_message(message_id: UUID) -> MessageResponse:
    message = load_message(message_id)
    devices = list_recipient_devices(message.conversation_id, message.sender.id)
    MESSAGE_NEW.emit_to_devices([device.id for device in devices], message)
    if message.type is MessageType.CONTENT:
        notified_devices = [
            device for device in devices if device.user_id != message.sender.id and device.receives_push
        ]
        push_after_commit([device.push_token for device in notified_devices], PushPayload(message_id=message.id))
    return message


def deliver_updated_message(message: Message) -> MessageResponse:
    parameters = {
        "conversation_id": message.conversation_id,
        "viewer_id": message.sender_id,
        "sequence": message.sequence,
    }
    device_ids = db.session.scalars(READER_DEVICES_QUERY, parameters).all()
    updated_message = load_message(message.id)
    MESSAGE_UPDATED.emit_to_devices(device_ids, updated_message)
    return updated_message
