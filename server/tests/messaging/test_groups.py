from uuid import uuid4

import pytest

from bobbin.messaging.schemas import MAX_GROUP_MEMBER_COUNT
from bobbin.models.messaging import Message
from tests.support.clients import connect_socket, get_error, list_event_names, list_event_payloads
from tests.support.database import count_rows
from tests.support.factories import UserFactory
from tests.support.media import upload_photo
from tests.support.messaging import (
    create_group,
    list_message_texts,
    list_messages,
    list_user_ids,
    send_message,
    submit_group,
)


@pytest.fixture
def group_id(owner, sender, recipient):
    return create_group(owner, sender, recipient)


def add_members(client, group_id, member_ids):
    return client.post(f"/conversations/{group_id}/members", json={"memberIds": member_ids})


def remove_member(client, group_id, removed_client):
    return client.delete(f"/conversations/{group_id}/members/{removed_client.user.id}")


def test_group_lists_its_creator_first(owner, sender, recipient, group_id):
    members = sender.get(f"/conversations/{group_id}").json["members"]

    assert [member["id"] for member in members] == list_user_ids(owner, sender, recipient)


def test_repeated_idempotency_key_creates_one_group(owner, member):
    idempotency_key = uuid4().hex

    assert len({create_group(owner, member, idempotencyKey=idempotency_key) for _ in range(2)}) == 1


def test_any_member_renames_the_group(sender, group_id):
    assert sender.put(f"/conversations/{group_id}/name", json={"name": "Hat club"}).json["title"] == "Hat club"


def test_changes_are_recorded_in_the_history(owner, sender, recipient, member, group_id):
    owner.put(f"/conversations/{group_id}/name", json={"name": "Hat club"})
    add_members(owner, group_id, list_user_ids(member, sender))
    remove_member(sender, group_id, sender)
    remove_member(owner, group_id, recipient)

    assert [message["type"] for message in list_messages(owner, group_id)] == [
        "group_created",
        "group_renamed",
        "member_added",
        "member_left",
        "member_removed",
    ]


def test_added_member_sees_no_earlier_message(sender, member, group_id):
    send_message(sender, group_id, "Before")

    add_members(sender, group_id, list_user_ids(member))
    send_message(sender, group_id, "After")

    assert list_message_texts(member, group_id) == ["After"]


def test_full_group_refuses_another_member(owner, member):
    member_ids = [str(UserFactory().id) for _ in range(MAX_GROUP_MEMBER_COUNT - 1)]
    group_id = create_group(owner, memberIds=member_ids)

    assert get_error(add_members(owner, group_id, list_user_ids(member))) == (422, "group_full")


def test_nobody_can_be_added_to_a_direct_conversation(sender, member, conversation_id):
    assert get_error(add_members(sender, conversation_id, list_user_ids(member))) == (422, "invalid_request")


def test_non_member_cannot_join(viewer, group_id):
    assert add_members(viewer, group_id, list_user_ids(viewer)).status_code == 404


def test_block_stops_either_member_from_adding_the_other(sender, member, group_id):
    member.put(f"/users/{sender.user.id}/block")

    responses = [add_members(sender, group_id, list_user_ids(member)), submit_group(member, sender)]

    assert [response.status_code for response in responses] == [404, 404]


def test_block_withholds_a_group_message_from_the_blocker_only(owner, sender, recipient, group_id):
    recipient.put(f"/users/{sender.user.id}/block")
    sockets = [connect_socket(client) for client in (owner, recipient)]

    send_message(sender, group_id)

    assert [len(list_event_payloads(socket, "message:new")) for socket in sockets] == [1, 0]


def test_hidden_group_message_is_neither_previewed_nor_unread(sender, recipient, group_id):
    recipient.put(f"/users/{sender.user.id}/block")

    send_message(sender, group_id)

    [group] = recipient.get("/conversations").json["items"]
    assert (group["lastMessage"]["type"], group["unreadCount"]) == ("group_created", 0)


def test_change_by_a_blocked_member_is_announced(sender, recipient, group_id):
    recipient.put(f"/users/{sender.user.id}/block")
    socket = connect_socket(recipient)

    remove_member(sender, group_id, sender)

    assert list_event_names(socket) == ["conversation:updated"]


def test_only_the_owner_removes_another_member(sender, recipient, group_id):
    assert get_error(remove_member(sender, group_id, recipient)) == (403, "forbidden")


def test_removed_member_receives_only_the_removal_event(owner, sender, recipient, group_id):
    socket = connect_socket(recipient)

    remove_member(owner, group_id, recipient)
    send_message(sender, group_id)

    assert list_event_names(socket) == ["conversation:updated"]


def test_member_who_left_cannot_send(sender, group_id):
    remove_member(sender, group_id, sender)

    assert send_message(sender, group_id)["error"]["code"] == "not_found"


def test_earliest_member_becomes_the_owner_when_the_owner_leaves(owner, sender, group_id):
    remove_member(owner, group_id, owner)

    assert sender.get(f"/conversations/{group_id}").json["ownerId"] == str(sender.user.id)


def test_last_member_to_leave_deletes_the_messages_and_images(owner, member, anonymous):
    group_id = create_group(owner, member)
    send_message(owner, group_id, imageKey=upload_photo(owner))
    image_url = list_messages(owner, group_id)[-1]["image"]["smallUrl"]

    for client in (owner, member):
        remove_member(client, group_id, client)

    assert (count_rows(Message), anonymous.get(image_url).status_code) == (0, 404)
