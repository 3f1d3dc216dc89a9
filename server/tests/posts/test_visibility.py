"""Every way to reach a post applies every visibility rule."""

import pytest

from bobbin.models.accounts import UserStatus
from bobbin.models.posts import PostStatus
from tests.support.clients import list_all_items
from tests.support.database import update_row
from tests.support.factories import BlockFactory, FollowFactory, PostFactory


def is_listed(client, post, path, **query):
    return str(post.id) in [item["id"] for item in list_all_items(client, path, **query)]


def is_listed_for_follower(client, post):
    FollowFactory(follower_id=client.user.id, followee_id=post.author_id)
    return is_listed(client, post, "/feed")


ACCESS_CHECKS = {
    "feed": lambda client, post: is_listed(client, post, "/feed"),
    "feed of a follower": is_listed_for_follower,
    "hobby feed": lambda client, post: is_listed(client, post, "/feed", hobbyId=post.hobby_id),
    "detail": lambda client, post: client.get(f"/posts/{post.id}").status_code != 404,
    "like": lambda client, post: client.put(f"/posts/{post.id}/like").status_code != 404,
}


@pytest.fixture(params=ACCESS_CHECKS)
def can_access(request):
    return ACCESS_CHECKS[request.param]


@pytest.fixture
def post(author):
    return PostFactory(author_id=author.user.id)


def test_published_post_is_accessible(viewer, post, can_access):
    assert can_access(viewer, post)


@pytest.mark.parametrize("status", [status for status in PostStatus if status is not PostStatus.PUBLISHED])
def test_unpublished_post_is_inaccessible(viewer, post, can_access, status):
    update_row(post, status=status)

    assert not can_access(viewer, post)


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.DELETED])
def test_post_of_an_inactive_author_is_inaccessible(viewer, author, post, can_access, status):
    update_row(author.user, status=status)

    assert not can_access(viewer, post)


def test_post_of_a_blocked_author_is_inaccessible(viewer, post, can_access):
    BlockFactory(blocker_id=viewer.user.id, blocked_id=post.author_id)

    assert not can_access(viewer, post)


def test_post_is_inaccessible_to_a_blocked_viewer(viewer, post, can_access):
    BlockFactory(blocker_id=post.author_id, blocked_id=viewer.user.id)

    assert not can_access(viewer, post)
