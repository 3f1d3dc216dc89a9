"""Creating and deleting messages."""

from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.encryption import encrypt_text
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.media.attachments import attach_media, delete_media
from bobbin.media.results import media_processed
from bobbin.messaging.access import lock_participation
from bobbin.messaging.delivery import deliver_new_message, deliver_updated_message
from bobbin.messaging.history import load_visible_message
from bobbin.messaging.schemas import MessageResponse, SendMessageRequest
from bobbin.models.accounts import User
from bobbin.models.media import Media
from bobbin.models.messaging import Conversation, Message, MessageType
from bobbin.posts.access import load_published_post
from bobbin.products.access import load_listing

SENT_MESSAGE_ID_QUERY = select(Message.id).where(
    Message.sender_id == bindparam("sender_id"), Message.idempotency_key == bindparam("idempotency_key")
)


def submit_message(sender: User, draft: SendMessageRequest) -> MessageResponse:
    """Store and deliver a message. A repeated idempotency key returns the first message."""
    enforce_rate_limit(get_settings().message_rate_limit, f"message:{sender.id}")
    conversation, _, can_send = lock_participation(sender, draft.conversation_id)
    key_parameters = {"sender_id": sender.id, "idempotency_key": draft.idempotency_key}
    if first_message_id := db.session.scalar(SENT_MESSAGE_ID_QUERY, key_parameters):
        return load_visible_message(sender, first_message_id)
    if not can_send:
        raise ApiError(ErrorCode.BLOCKED, f"The other member of conversation_id={conversation.id} is unreachable")

    if draft.post_id:
        load_published_post(sender, draft.post_id)
    if draft.product_id:
        load_listing(sender, draft.product_id)
    if draft.image_key:
        attach_media(sender, [draft.image_key], is_private=True)
    message = Message(
        type=MessageType.CONTENT,
        sender_id=sender.id,
        idempotency_key=draft.idempotency_key,
        encrypted_text=encrypt_text(draft.text),
        media_key=draft.image_key,
        post_id=draft.post_id,
        product_id=draft.product_id,
    )
    return append_message(conversation, message)


def append_message(conversation: Conversation, message: Message) -> MessageResponse:
    """Number, store and deliver the new `message`. The caller holds the row lock of `conversation`."""
    conversation.last_sequence += 1
    conversation.last_message_at = get_current_time()
    message.conversation_id = conversation.id
    message.sequence = conversation.last_sequence
    message.created_at = conversation.last_message_at
    db.session.add(message)
    db.session.flush()
    return deliver_new_message(message.id)


def remove_message(sender: User, message_id: UUID) -> MessageResponse:
    """Erase the content of one of `sender`'s messages. A placeholder stays in the conversation."""
    message = db.session.scalar(select(Message).filter_by(id=message_id, sender_id=sender.id, type=MessageType.CONTENT))
    if message is None:
        raise NotFoundError("message", message_id)
    if message.media_key:
        delete_media([message.media_key])
    message.type = MessageType.DELETED
    message.encrypted_text = None
    message.media_key = None
    message.post_id = None
    message.product_id = None
    return deliver_updated_message(message)


@media_processed.connect
def deliver_processed_image(media: Media) -> None:
    message = db.session.scalar(select(Message).filter_by(media_key=media.key))
    if message is not None:
        deliver_updated_message(message)
