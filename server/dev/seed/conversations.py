from uuid import UUID, uuid4

from bobbin.messaging.conversations import get_or_create_direct_conversation
from bobbin.messaging.groups import insert_group
from bobbin.messaging.member_state import advance_read_sequence
from bobbin.messaging.schemas import CreateGroupRequest, MessageResponse, SendMessageRequest
from bobbin.messaging.sending import submit_message
from dev.seed.data_files import CONVERSATIONS, SeedConversation, SeedMessage
from dev.seed.media import upload_seed_file
from dev.seed.support import backdate_events, get_user, load_product_by_title


def create_conversations(post_ids_by_cover: dict[str, UUID]) -> None:
    for conversation in CONVERSATIONS:
        conversation_id = _create_conversation(conversation)
        messages = [_send_message(conversation_id, message, post_ids_by_cover) for message in conversation.messages]
        for index, handle in enumerate(conversation.members):
            unread_count = conversation.unread_count if index == 0 else 0
            advance_read_sequence(get_user(handle), conversation_id, messages[-1].sequence - unread_count)


def _create_conversation(conversation: SeedConversation) -> UUID:
    creator, *others = [get_user(handle) for handle in conversation.members]
    if conversation.group_name is None:
        return get_or_create_direct_conversation(creator, others[0].id)
    draft = CreateGroupRequest(
        idempotency_key=uuid4().hex, name=conversation.group_name, member_ids=[user.id for user in others]
    )
    with backdate_events(conversation.messages[0].age_hours):
        return insert_group(creator, draft)


def _send_message(conversation_id: UUID, message: SeedMessage, post_ids_by_cover: dict[str, UUID]) -> MessageResponse:
    sender = get_user(message.sender)
    draft = SendMessageRequest(
        conversation_id=conversation_id,
        idempotency_key=uuid4().hex,
        text=message.text,
        image_key=upload_seed_file(sender, message.image) if message.image else None,
        post_id=post_ids_by_cover[message.post] if message.post else None,
        product_id=load_product_by_title(message.product).id if message.product else None,
    )
    with backdate_events(message.age_hours):
        return submit_message(sender, draft)
