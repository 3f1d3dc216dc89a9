import pytest

from tests.support.clients import list_all_items, list_values
from tests.support.messaging import create_group, mark_read, open_conversation, send_message
from tests.support.push import collect_pushes, register_push_token


@pytest.fixture
def message_ids(sender, conversation_id):
    return [send_message(sender, conversation_id, f"Message {index}")["data"]["id"] for index in (1, 2, 3)]


def get_unread_counts(client):
    """Return the badge's count and the count of each conversation."""
    badge_count = client.get("/conversations/unread-count").json["unreadCount"]
    return badge_count, list_values(client, "/conversations", "unreadCount")


def mute_conversation(client, conversation_id):
    client.put(f"/conversations/{conversation_id}/mute", json={"isMuted": True})


def test_conversation_without_messages_is_not_listed(recipient, conversation_id):
    assert list_all_items(recipient, "/conversations") == []


def test_row_shows_the_other_member_and_the_last_message(recipient, message_ids):
    [conversation] = list_all_items(recipient, "/conversations")

    assert (conversation["title"], conversation["lastMessage"]["text"]) == ("Sender", "Message 3")


def test_conversation_with_the_latest_message_is_listed_first(sender, recipient, member, conversation_id):
    group_id = create_group(member, recipient)

    send_message(sender, conversation_id)

    assert list_values(recipient, "/conversations", "id", limit=1) == [conversation_id, group_id]


@pytest.mark.parametrize(("text", "expected_title"), [("zoe", "Zoë Adler"), ("CLU", "Sock club")])
def test_text_filters_by_title(sender, create_member, text, expected_title):
    member = create_member(display_name="Zoë Adler")
    send_message(sender, open_conversation(sender, member))
    create_group(sender, member, name="Sock club")

    assert list_values(sender, "/conversations", "title", text=text) == [expected_title]


def test_own_messages_are_not_unread(sender, message_ids):
    assert get_unread_counts(sender) == (0, [0])


def test_reading_lowers_the_unread_counts(recipient, conversation_id, message_ids):
    mark_read(recipient, conversation_id, 2)

    assert get_unread_counts(recipient) == (1, [1])


def test_read_position_never_moves_back(recipient, conversation_id, message_ids):
    mark_read(recipient, conversation_id, 3)

    mark_read(recipient, conversation_id, 1)

    assert get_unread_counts(recipient) == (0, [0])


def test_read_position_cannot_cover_future_messages(sender, recipient, conversation_id):
    mark_read(recipient, conversation_id, 100)

    send_message(sender, conversation_id)

    assert get_unread_counts(recipient) == (1, [1])


def test_deleted_message_is_not_unread(sender, recipient, message_ids):
    sender.delete(f"/messages/{message_ids[0]}")

    assert get_unread_counts(recipient) == (2, [2])


def test_muted_conversation_is_left_out_of_the_badge(recipient, conversation_id, message_ids):
    mute_conversation(recipient, conversation_id)

    assert get_unread_counts(recipient) == (0, [3])


def test_read_position_is_hidden_after_a_block(sender, recipient, conversation_id, message_ids):
    recipient.put(f"/users/{sender.user.id}/block")

    mark_read(recipient, conversation_id, 3)

    members = sender.get(f"/conversations/{conversation_id}").json["members"]
    assert {member["displayName"]: member["readSequence"] for member in members} == {"Sender": 0, "Recipient": None}


def test_push_carries_the_message_id_without_the_text(sender, recipient, conversation_id):
    push_token = register_push_token(recipient)

    message_id = send_message(sender, conversation_id)["data"]["id"]

    assert collect_pushes(recipient, push_token) == [{"messageId": message_id}]


def test_muted_conversation_sends_no_push(sender, recipient, conversation_id):
    push_token = register_push_token(recipient)
    mute_conversation(recipient, conversation_id)

    send_message(sender, conversation_id)

    assert collect_pushes(recipient, push_token) == []


def test_group_message_of_a_blocked_member_does_not_move_the_group_up(sender, recipient, member, conversation_id):
    group_id = create_group(sender, recipient, member)
    recipient.put(f"/users/{member.user.id}/block")
    send_message(sender, conversation_id)

    send_message(member, group_id)

    assert list_values(recipient, "/conversations", "id") == [conversation_id, group_id]
