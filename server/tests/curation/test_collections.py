import pytest

from tests.support.clients import get_error, list_values
from tests.support.posts import create_collection, create_photo_post, submit_post


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/collections"),
        ("PUT", "/collections/{collection_id}"),
        ("DELETE", "/collections/{collection_id}"),
        ("PUT", "/collections/{collection_id}/posts/{post_id}"),
        ("DELETE", "/collections/{collection_id}/posts/{post_id}"),
    ],
)
def test_member_cannot_change_collections(member, moderator, post_id, method, path):
    url = path.format(collection_id=create_collection(moderator), post_id=post_id)

    assert get_error(member.open(url, method=method, json={"title": "Mine"})) == (403, "forbidden")


def test_only_moderators_see_an_empty_collection(viewer, moderator):
    collection_id = create_collection(moderator)

    assert [list_values(client, "/collections", "id") for client in (moderator, viewer)] == [[collection_id], []]


def test_count_and_covers_omit_a_blocked_author(viewer, author, member, moderator):
    visible_post = create_photo_post(member)
    collection_id = create_collection(moderator, visible_post["id"], create_photo_post(author)["id"])
    create_collection(moderator, create_photo_post(member)["id"])
    viewer.put(f"/users/{author.user.id}/block")

    collection = viewer.get(f"/collections/{collection_id}").json

    assert (collection["postCount"], collection["coverUrls"]) == (1, [visible_post["media"][0]["image"]["smallUrl"]])


def test_list_marks_the_collections_that_contain_a_post(moderator, author, post_id):
    create_collection(moderator, post_id)
    create_collection(moderator, submit_post(author).json["id"])

    assert list_values(moderator, "/collections", "containsPost", postId=post_id) == [False, True]


def test_removed_post_leaves_the_collection(moderator, post_id):
    collection_id = create_collection(moderator, post_id)

    moderator.delete(f"/collections/{collection_id}/posts/{post_id}")

    assert list_values(moderator, f"/collections/{collection_id}/posts", "id") == []


def test_collection_is_renamed(moderator):
    moderator.put(f"/collections/{create_collection(moderator)}", json={"title": "Spring"})

    assert list_values(moderator, "/collections", "title") == ["Spring"]


def test_deleted_collection_is_not_found(moderator, post_id):
    path = f"/collections/{create_collection(moderator, post_id)}"

    moderator.delete(path)

    assert moderator.get(path).status_code == 404
