from functools import partial
from uuid import uuid4

import pytest

from bobbin.core.database import commit_transaction
from bobbin.messaging.schemas import SendMessageRequest
from bobbin.messaging.sending import submit_message
from bobbin.models.products import ProductStatus
from tests.support.clients import connect_socket, create_device_client, list_event_payloads, run_concurrently
from tests.support.commerce import create_listed_product
from tests.support.factories import BlockFactory
from tests.support.messaging import (
    build_message_draft,
    list_message_texts,
    list_messages,
    open_conversation,
    send_message,
)


def test_both_members_open_the_same_conversation_concurrently(sender, recipient):
    openers = [partial(open_conversation, sender, recipient), partial(open_conversation, recipient, sender)]

    assert len(set(run_concurrently(openers * 3))) == 1


def test_conversation_with_oneself_is_refused(sender):
    assert sender.put(f"/users/{sender.user.id}/conversation").status_code == 422


def test_message_reaches_every_device_of_the_members_only(app, sender, recipient, viewer, conversation_id):
    sockets = [connect_socket(client) for client in (recipient, create_device_client(app, sender.user), viewer)]

    message = send_message(sender, conversation_id)["data"]

    assert [list_event_payloads(socket, "message:new") for socket in sockets] == [[message], [message], []]


def test_history_pages_keep_the_sending_order(sender, recipient, conversation_id):
    texts = [f"Message {index}" for index in range(5)]

    for text in texts:
        send_message(sender, conversation_id, text)

    assert list_message_texts(recipient, conversation_id, limit=2) == texts


def test_repeated_idempotency_key_returns_the_first_message(sender, conversation_id):
    idempotency_key = uuid4().hex

    first, second = (send_message(sender, conversation_id, idempotencyKey=idempotency_key) for _ in range(2))

    assert list_messages(sender, conversation_id) == [first["data"]] == [second["data"]]


def test_concurrent_messages_get_consecutive_sequence_numbers(app, sender, conversation_id):
    def store_message():
        with app.app_context():
            submit_message(sender.user, SendMessageRequest.model_validate(build_message_draft(conversation_id)))
            commit_transaction()

    run_concurrently([store_message] * 8)

    assert [message["sequence"] for message in list_messages(sender, conversation_id)] == list(range(1, 9))


def test_blocked_sender_gets_an_error_ack(sender, recipient, conversation_id):
    recipient.put(f"/users/{sender.user.id}/block")

    assert send_message(sender, conversation_id)["error"]["code"] == "blocked"


def test_blocker_cannot_send_either(sender, recipient, conversation_id):
    sender.put(f"/users/{recipient.user.id}/block")

    assert send_message(sender, conversation_id)["error"]["code"] == "blocked"


def test_conversation_stays_readable_after_a_block(sender, recipient, conversation_id):
    send_message(sender, conversation_id, "Before the block")

    BlockFactory(blocker_id=recipient.user.id, blocked_id=sender.user.id)

    assert list_message_texts(recipient, conversation_id) == ["Before the block"]


def test_block_hides_a_conversation_without_messages(sender, recipient, conversation_id):
    recipient.put(f"/users/{sender.user.id}/block")

    assert sender.get(f"/conversations/{conversation_id}").status_code == 404


def test_non_member_cannot_read_a_conversation(sender, viewer, conversation_id):
    message_id = send_message(sender, conversation_id)["data"]["id"]
    paths = [
        f"/conversations/{conversation_id}",
        f"/conversations/{conversation_id}/messages",
        f"/messages/{message_id}",
    ]

    assert {viewer.get(path).status_code for path in paths} == {404}


def test_post_card_carries_the_posts_id(sender, conversation_id, post_id):
    assert send_message(sender, conversation_id, "", postId=post_id)["data"]["postId"] == post_id


def test_sender_cannot_share_a_post_that_is_hidden_from_them(sender, author, conversation_id, post_id):
    author.put(f"/users/{sender.user.id}/block")

    assert send_message(sender, conversation_id, postId=post_id)["error"]["code"] == "not_found"


def test_product_can_be_shared_in_a_chat(sender, conversation_id, product_id):
    assert send_message(sender, conversation_id, "", productId=product_id)["data"]["productId"] == product_id


def test_draft_cannot_be_shared_in_a_chat(seller, sender, conversation_id):
    draft_id = create_listed_product(seller, status=ProductStatus.DRAFT)

    assert send_message(sender, conversation_id, productId=draft_id)["error"]["code"] == "not_found"


def test_deleted_message_becomes_an_empty_placeholder(sender, recipient, conversation_id, post_id):
    message_id = send_message(sender, conversation_id, postId=post_id)["data"]["id"]

    sender.delete(f"/messages/{message_id}")

    [message] = list_messages(recipient, conversation_id)
    assert (message["type"], message["text"], message["postId"]) == ("deleted", "", None)


@pytest.mark.parametrize("is_blocked", [False, True])
def test_deletion_reaches_the_recipients_socket(sender, recipient, conversation_id, is_blocked):
    message_id = send_message(sender, conversation_id)["data"]["id"]
    if is_blocked:
        recipient.put(f"/users/{sender.user.id}/block")
    socket = connect_socket(recipient)

    sender.delete(f"/messages/{message_id}")

    assert [message["type"] for message in list_event_payloads(socket, "message:updated")] == ["deleted"]


def test_recipient_cannot_delete_a_message(sender, recipient, conversation_id):
    message_id = send_message(sender, conversation_id)["data"]["id"]

    assert recipient.delete(f"/messages/{message_id}").status_code == 404
