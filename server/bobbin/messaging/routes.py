"""The HTTP routes and socket event handlers of messaging."""

from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.messaging.conversations import get_or_create_direct_conversation, load_conversation
from bobbin.messaging.groups import add_members, insert_group, remove_member, set_group_name
from bobbin.messaging.history import load_message_page, load_visible_message
from bobbin.messaging.inbox import count_unread_messages, load_conversation_page
from bobbin.messaging.member_state import advance_read_sequence, emit_typing_event, set_muted
from bobbin.messaging.schemas import (
    AddMembersRequest,
    ConversationPageResponse,
    ConversationResponse,
    ConversationsQuery,
    CreateGroupRequest,
    MarkConversationReadRequest,
    MessagePageResponse,
    MessageResponse,
    MuteRequest,
    RenameGroupRequest,
    SendMessageRequest,
    TypingRequest,
)
from bobbin.messaging.sending import remove_message, submit_message
from bobbin.notifications.schemas import UnreadCountResponse
from bobbin.realtime.client_events import handle_client_event

blueprint = Blueprint("messaging", __name__)


@handle_client_event("message:send")
def send_message(payload: SendMessageRequest) -> MessageResponse:
    return submit_message(get_current_user(), payload)


@handle_client_event("conversation:read")
def mark_conversation_read(payload: MarkConversationReadRequest) -> None:
    advance_read_sequence(get_current_user(), payload.conversation_id, payload.sequence)


@handle_client_event("typing")
def report_typing(payload: TypingRequest) -> None:
    emit_typing_event(get_current_user(), payload.conversation_id)


@blueprint.get("/conversations")
@api_operation
def list_conversations(query: ConversationsQuery) -> ConversationPageResponse:
    """List the caller's conversations, by their latest message."""
    return load_conversation_page(get_current_user(), query)


@blueprint.get("/conversations/unread-count")
@api_operation
def get_unread_message_count() -> UnreadCountResponse:
    """Count the caller's unread messages, except in muted conversations."""
    return count_unread_messages(get_current_user())


@blueprint.put("/users/<uuid:user_id>/conversation")
@api_operation
def open_direct_conversation(user_id: UUID) -> ConversationResponse:
    """Return the caller's direct conversation with a member, which is created if necessary."""
    conversation_id = get_or_create_direct_conversation(get_current_user(), user_id)
    return load_conversation(get_current_user(), conversation_id)


@blueprint.post("/conversations")
@api_operation
def create_group(json: CreateGroupRequest) -> ConversationResponse:
    """Create a group that the caller owns."""
    conversation_id = insert_group(get_current_user(), json)
    return load_conversation(get_current_user(), conversation_id)


@blueprint.get("/conversations/<uuid:conversation_id>")
@api_operation
def get_conversation(conversation_id: UUID) -> ConversationResponse:
    """Return one of the caller's conversations with its members."""
    return load_conversation(get_current_user(), conversation_id)


@blueprint.put("/conversations/<uuid:conversation_id>/name")
@api_operation
def rename_group(conversation_id: UUID, json: RenameGroupRequest) -> ConversationResponse:
    """Rename a group."""
    set_group_name(get_current_user(), conversation_id, json.name)
    return load_conversation(get_current_user(), conversation_id)


@blueprint.put("/conversations/<uuid:conversation_id>/mute")
@api_operation
def mute_conversation(conversation_id: UUID, json: MuteRequest) -> ConversationResponse:
    """Turn the caller's notifications and badge for a conversation off or on."""
    set_muted(get_current_user(), conversation_id, is_muted=json.is_muted)
    return load_conversation(get_current_user(), conversation_id)


@blueprint.post("/conversations/<uuid:conversation_id>/members")
@api_operation
def add_group_members(conversation_id: UUID, json: AddMembersRequest) -> ConversationResponse:
    """Add members to a group. They see the messages from then on."""
    add_members(get_current_user(), conversation_id, json.member_ids)
    return load_conversation(get_current_user(), conversation_id)


@blueprint.delete("/conversations/<uuid:conversation_id>/members/<uuid:user_id>")
@api_operation
def remove_group_member(conversation_id: UUID, user_id: UUID) -> None:
    """Leave a group, or as its owner remove another member."""
    remove_member(get_current_user(), conversation_id, user_id)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@api_operation
def list_messages(conversation_id: UUID, query: PageQuery) -> MessagePageResponse:
    """List a conversation's messages, newest first. The socket event `message:send` adds one."""
    return load_message_page(get_current_user(), conversation_id, query)


@blueprint.get("/messages/<uuid:message_id>")
@api_operation
def get_message(message_id: UUID) -> MessageResponse:
    """Return one message, with newly signed image URLs."""
    return load_visible_message(get_current_user(), message_id)


@blueprint.delete("/messages/<uuid:message_id>")
@api_operation
def delete_message(message_id: UUID) -> MessageResponse:
    """Delete one of the caller's messages for everyone, and return its placeholder."""
    return remove_message(get_current_user(), message_id)
