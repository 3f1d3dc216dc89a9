import pytest

from tests.support.clients import list_values
from tests.support.messaging import send_message
from tests.support.posts import submit_comment
from tests.support.push import collect_pushes, register_push_token


def mute_notifications(client, *categories):
    client.put("/me/muted-notifications", json={"categories": categories})


def test_registered_device_receives_a_push_message(author, viewer, post_id):
    push_token = register_push_token(author)

    submit_comment(viewer, post_id, "Lovely glaze")

    [payload] = collect_pushes(author, push_token)
    assert payload["activity"]["excerpt"] == "Lovely glaze"


@pytest.mark.parametrize(("muted_category", "expected_push_count"), [("comments", 0), ("likes", 1)])
def test_comment_is_pushed_unless_its_category_is_muted(author, viewer, post_id, muted_category, expected_push_count):
    push_token = register_push_token(author)
    mute_notifications(author, muted_category)

    submit_comment(viewer, post_id)

    assert len(collect_pushes(author, push_token)) == expected_push_count


@pytest.mark.parametrize("muted_category", ["comments", "likes"])
def test_muting_does_not_filter_the_activity_list(author, viewer, post_id, muted_category):
    mute_notifications(author, muted_category)

    submit_comment(viewer, post_id)

    assert list_values(author, "/activity", "type") == ["comment"]


def test_muted_messages_are_not_pushed(sender, recipient, conversation_id):
    push_token = register_push_token(recipient)
    mute_notifications(recipient, "messages")

    send_message(sender, conversation_id)

    assert collect_pushes(recipient, push_token) == []
