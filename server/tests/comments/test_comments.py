from functools import partial

import pytest

from tests.support.clients import list_values, run_concurrently
from tests.support.database import update_row
from tests.support.posts import submit_comment, submit_post


@pytest.fixture
def comment_id(viewer, post_id):
    return submit_comment(viewer, post_id, "First").json["id"]


def get_comment_count(client, post_id):
    return client.get(f"/posts/{post_id}").json["commentCount"]


def test_top_level_comments_are_paged_newest_first(viewer, post_id):
    for body in ("1", "2", "3"):
        submit_comment(viewer, post_id, body)

    assert list_values(viewer, f"/posts/{post_id}/comments", "body", limit=2) == ["3", "2", "1"]


def test_replies_are_paged_oldest_first(viewer, post_id, comment_id):
    for body in ("1", "2", "3"):
        submit_comment(viewer, post_id, body, parentId=comment_id)

    assert list_values(viewer, f"/comments/{comment_id}/replies", "body", limit=2) == ["1", "2", "3"]


def test_reply_to_a_reply_joins_the_same_list(viewer, post_id, comment_id):
    reply_id = submit_comment(viewer, post_id, parentId=comment_id).json["id"]

    assert submit_comment(viewer, post_id, parentId=reply_id).json["parentId"] == comment_id


def test_parent_must_belong_to_the_same_post(viewer, author, comment_id):
    other_post_id = submit_post(author).json["id"]

    assert submit_comment(viewer, other_post_id, parentId=comment_id).status_code == 404


@pytest.mark.parametrize("body", [" ", "a" * 1001], ids=["blank", "too long"])
def test_invalid_body_is_a_field_error(viewer, post_id, body):
    assert list(submit_comment(viewer, post_id, body).json["fields"]) == ["body"]


def test_concurrent_retries_create_one_comment(viewer, post_id):
    run_concurrently([partial(submit_comment, viewer, post_id, idempotencyKey="k" * 16)] * 4)

    assert get_comment_count(viewer, post_id) == 1


def test_concurrent_deletions_count_once(viewer, post_id, comment_id):
    submit_comment(viewer, post_id)

    run_concurrently([partial(viewer.delete, f"/comments/{comment_id}")] * 4)

    assert get_comment_count(viewer, post_id) == 1


def test_mentions_resolve_only_existing_handles(viewer, create_member, post_id):
    mentioned_user = create_member(handle="SlowKiln").user

    comment = submit_comment(viewer, post_id, "@slowkiln and @nobody").json

    assert comment["mentions"] == {"slowkiln": str(mentioned_user.id)}


def test_commenter_edits_their_comment(viewer, comment_id):
    comment = viewer.put(f"/comments/{comment_id}", json={"body": "Corrected"}).json

    assert (comment["body"], comment["isEdited"]) == ("Corrected", True)


def test_post_author_cannot_edit_a_comment(author, comment_id):
    assert author.put(f"/comments/{comment_id}", json={"body": "Forged"}).status_code == 404


@pytest.mark.parametrize(("client_fixture", "expected_status"), [("viewer", 204), ("author", 204), ("member", 404)])
def test_only_the_commenter_and_the_post_author_delete_a_comment(request, comment_id, client_fixture, expected_status):
    client = request.getfixturevalue(client_fixture)

    assert client.delete(f"/comments/{comment_id}").status_code == expected_status


def test_deleted_comment_leaves_the_list(viewer, post_id, comment_id):
    viewer.delete(f"/comments/{comment_id}")

    assert list_values(viewer, f"/posts/{post_id}/comments", "id") == []


def test_deleted_comment_with_replies_becomes_an_anonymous_placeholder(viewer, member, post_id, comment_id):
    submit_comment(member, post_id, parentId=comment_id)

    viewer.delete(f"/comments/{comment_id}")

    [placeholder] = member.get(f"/posts/{post_id}/comments").json["items"]
    assert (placeholder["author"], placeholder["body"], placeholder["replyCount"]) == (None, "", 1)


def test_reply_count_omits_blocked_members(viewer, member, post_id, comment_id):
    submit_comment(member, post_id, parentId=comment_id)

    viewer.put(f"/users/{member.user.id}/block")

    assert viewer.get(f"/comments/{comment_id}").json["replyCount"] == 0


def test_comment_is_hidden_from_everyone_after_a_block_with_the_post_author(viewer, author, member, comment_id):
    viewer.put(f"/users/{author.user.id}/block")

    assert member.get(f"/comments/{comment_id}").status_code == 404


def test_edit_keeps_a_mention_whose_handle_has_a_new_owner(viewer, create_member, post_id):
    mentioned_user = create_member(handle="ingrid").user
    comment_id = submit_comment(viewer, post_id, "Helo @ingrid").json["id"]
    update_row(mentioned_user, handle="fjordknits")
    update_row(create_member().user, handle="ingrid")

    comment = viewer.put(f"/comments/{comment_id}", json={"body": "Hello @ingrid"}).json

    assert comment["mentions"] == {"ingrid": str(mentioned_user.id)}
