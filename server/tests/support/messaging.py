from uuid import uuid4

from tests.support.clients import connect_socket, list_all_items


def open_conversation(client, other_client):
    return client.put(f"/users/{other_client.user.id}/conversation").json["id"]


def list_user_ids(*clients):
    return [str(client.user.id) for client in clients]


def submit_group(owner, *members, **fields):
    body = {"idempotencyKey": uuid4().hex, "name": "Sock club", "memberIds": list_user_ids(*members), **fields}
    return owner.post("/conversations", json=body)


def create_group(owner, *members, **fields):
    return submit_group(owner, *members, **fields).json["id"]


def emit_event(client, event_name, payload):
    """Emit one event on a new socket and return its acknowledgement."""
    socket = connect_socket(client)
    acknowledgement = socket.emit(event_name, payload, callback=True)
    socket.disconnect()
    return acknowledgement


def build_message_draft(conversation_id, text="Hello", **fields):
    return {"conversationId": conversation_id, "idempotencyKey": uuid4().hex, "text": text, **fields}


def send_message(client, conversation_id, text="Hello", **fields):
    return emit_event(client, "message:send", build_message_draft(conversation_id, text, **fields))


def mark_read(client, conversation_id, sequence):
    return emit_event(client, "conversation:read", {"conversationId": conversation_id, "sequence": sequence})


def list_messages(client, conversation_id, **query):
    """Oldest first."""
    return list_all_items(client, f"/conversations/{conversation_id}/messages", **query)[::-1]


def list_message_texts(client, conversation_id, **query):
    return [item["text"] for item in list_messages(client, conversation_id, **query) if item["type"] == "content"]
