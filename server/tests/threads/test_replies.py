import pytest

from tests.support.channels import moderate_thread, submit_reply
from tests.support.clients import get_error, list_all_items, list_values
from tests.support.posts import submit_comment


@pytest.fixture
def reply_id(member, thread_id):
    return submit_reply(member, thread_id, "Stagger them").json["id"]


def list_bodies(client, thread_id):
    return list_values(client, f"/threads/{thread_id}/comments", "body", limit=1)


def test_replies_are_listed_oldest_first(viewer, thread_id, reply_id):
    submit_reply(viewer, thread_id, "Or use ladderback")

    assert list_bodies(viewer, thread_id) == ["Stagger them", "Or use ladderback"]


def test_reply_to_a_nested_reply_joins_its_parents_list(viewer, thread_id, reply_id):
    nested_id = submit_reply(viewer, thread_id, parentId=reply_id).json["id"]

    assert submit_reply(viewer, thread_id, parentId=nested_id).json["parentId"] == reply_id


def test_parent_must_belong_to_the_thread(viewer, post_id, thread_id):
    post_comment_id = submit_comment(viewer, post_id).json["id"]

    assert submit_reply(viewer, thread_id, parentId=post_comment_id).status_code == 404


def test_reply_count_follows_creation_and_deletion(member, thread_id, reply_id):
    submit_reply(member, thread_id)

    member.delete(f"/comments/{reply_id}")

    assert member.get(f"/threads/{thread_id}").json["replyCount"] == 1


def test_reply_reaches_the_activity_of_the_threads_author(author, thread_id, reply_id):
    [item] = list_all_items(author, "/activity")

    assert (item["type"], item["threadId"], item["commentId"]) == ("thread_reply", thread_id, reply_id)


def test_removing_the_thread_removes_its_activity(owner, author, thread_id, reply_id):
    owner.delete(f"/threads/{thread_id}")

    assert list_all_items(author, "/activity") == []


def test_removing_the_thread_hides_its_replies(owner, member, thread_id, reply_id):
    owner.delete(f"/threads/{thread_id}")

    assert member.get(f"/comments/{reply_id}").status_code == 404


def test_locked_thread_refuses_replies(owner, member, thread_id):
    moderate_thread(owner, thread_id, locked=True)

    assert get_error(submit_reply(member, thread_id)) == (422, "thread_locked")


def test_locked_thread_refuses_edits_of_replies(owner, member, thread_id, reply_id):
    moderate_thread(owner, thread_id, locked=True)

    assert get_error(member.put(f"/comments/{reply_id}", json={"body": "Edited"})) == (422, "thread_locked")


@pytest.mark.parametrize("role", ["owner", "member"])
def test_channel_owner_and_reply_author_can_remove_a_reply(request, reply_id, role):
    assert request.getfixturevalue(role).delete(f"/comments/{reply_id}").status_code == 204


def test_thread_author_cannot_remove_a_reply(author, reply_id):
    assert author.delete(f"/comments/{reply_id}").status_code == 404


def test_block_with_the_owner_hides_a_reply_from_everyone(owner, member, viewer, thread_id, reply_id):
    member.put(f"/users/{owner.user.id}/block")

    assert list_bodies(viewer, thread_id) == []
