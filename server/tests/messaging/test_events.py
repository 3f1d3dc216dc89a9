from unittest.mock import Mock

import pytest

from bobbin.core.event_schemas import client_event_schemas
from bobbin.models.accounts import UserStatus
from bobbin.realtime.client_events import MAX_EVENT_BYTES
from tests.support.clients import connect_socket, create_device_client, list_event_payloads
from tests.support.database import update_row
from tests.support.messaging import build_message_draft, emit_event, list_messages, mark_read, send_message

PAYLOAD_BUILDERS = {
    "message:send": build_message_draft,
    "conversation:read": lambda conversation_id: {"conversationId": conversation_id, "sequence": 1},
    "typing": lambda conversation_id: {"conversationId": conversation_id},
}


@pytest.fixture(params=client_event_schemas)
def get_error_code(request, conversation_id):
    """Emits each event in turn with a valid payload, and returns the code of its error ack."""
    payload = PAYLOAD_BUILDERS[request.param](conversation_id)
    return lambda socket: socket.emit(request.param, payload, callback=True)["error"]["code"]


def test_event_of_a_non_member_is_refused(viewer, get_error_code):
    assert get_error_code(connect_socket(viewer)) == "not_found"


def test_event_after_sign_out_is_refused(sender, get_error_code):
    socket = connect_socket(sender)

    sender.delete("/auth/session")

    assert get_error_code(socket) == "unauthorized"


def test_event_after_suspension_is_refused(sender, get_error_code):
    socket = connect_socket(sender)

    update_row(sender.user, status=UserStatus.SUSPENDED)

    assert get_error_code(socket) == "account_suspended"


def test_events_share_a_rate_limit(sender, settings, conversation_id, get_error_code):
    settings.socket_event_rate_limit = "1/minute"
    socket = connect_socket(sender)
    socket.emit("typing", {"conversationId": conversation_id})

    assert get_error_code(socket) == "rate_limited"


def test_messages_have_their_own_rate_limit(sender, settings, conversation_id):
    settings.message_rate_limit = "1/minute"
    send_message(sender, conversation_id)

    assert send_message(sender, conversation_id)["error"]["code"] == "rate_limited"


def test_oversized_event_gets_an_error_ack(sender, conversation_id):
    assert send_message(sender, conversation_id, "a" * MAX_EVENT_BYTES)["error"]["code"] == "request_too_large"


def test_longest_message_of_emoji_is_accepted(sender, conversation_id):
    text = "👩🏽‍🎨" * 2000

    assert send_message(sender, conversation_id, text)["data"]["text"] == text


@pytest.mark.parametrize(
    "text", ["", " \n ", "a" * 2001, "\ud800", 7, None, b"bytes"], ids=lambda text: ascii(text)[:9]
)
def test_invalid_text_gets_an_error_ack(sender, conversation_id, text):
    assert send_message(sender, conversation_id, text)["error"]["code"] == "invalid_request"


@pytest.mark.parametrize("payload", [None, "text", [], {}, {"conversationId": "1"}])
def test_malformed_payload_gets_an_error_ack(sender, payload):
    assert emit_event(sender, "typing", payload)["error"]["code"] == "invalid_request"


@pytest.fixture
def failing_delivery(monkeypatch):
    monkeypatch.setattr("bobbin.messaging.sending.deliver_new_message", Mock(side_effect=RuntimeError))


@pytest.mark.usefixtures("failing_delivery")
def test_unexpected_exception_gets_an_error_ack(sender, conversation_id):
    assert send_message(sender, conversation_id)["error"]["code"] == "internal_error"


@pytest.mark.usefixtures("failing_delivery")
def test_unexpected_exception_rolls_the_transaction_back(sender, conversation_id):
    send_message(sender, conversation_id)

    assert list_messages(sender, conversation_id) == []


def test_typing_reaches_the_other_member_only(app, sender, recipient, conversation_id):
    sockets = [connect_socket(client) for client in (recipient, create_device_client(app, sender.user))]

    emit_event(sender, "typing", {"conversationId": conversation_id})

    expected_payload = {"conversationId": conversation_id, "userId": str(sender.user.id)}
    assert [list_event_payloads(socket, "typing") for socket in sockets] == [[expected_payload], []]


def test_typing_of_a_blocked_member_reaches_nobody(sender, recipient, viewer, conversation_id):
    recipient.put(f"/users/{sender.user.id}/block")
    sockets = [connect_socket(client) for client in (recipient, viewer)]

    emit_event(sender, "typing", {"conversationId": conversation_id})

    assert [socket.get_received() for socket in sockets] == [[], []]


def test_read_event_reaches_the_sender_and_the_readers_other_device(app, sender, recipient, conversation_id):
    send_message(sender, conversation_id)
    sockets = [connect_socket(client) for client in (sender, create_device_client(app, recipient.user))]

    mark_read(recipient, conversation_id, 1)

    expected_payload = {"conversationId": conversation_id, "userId": str(recipient.user.id), "sequence": 1}
    assert [list_event_payloads(socket, "conversation:read") for socket in sockets] == [[expected_payload]] * 2
