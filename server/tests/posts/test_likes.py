from functools import partial

import pytest

from bobbin.models.posts import Like
from tests.support.clients import run_concurrently
from tests.support.database import count_rows
from tests.support.factories import PostFactory


@pytest.fixture
def post_path():
    return f"/posts/{PostFactory().id}"


def test_repeated_like_counts_once(viewer, post_path):
    viewer.put(f"{post_path}/like")

    assert viewer.put(f"{post_path}/like").json == {"likeCount": 1, "isLiked": True}


def test_repeated_unlike_counts_once(viewer, member, post_path):
    member.put(f"{post_path}/like")
    viewer.put(f"{post_path}/like")
    viewer.delete(f"{post_path}/like")

    assert viewer.delete(f"{post_path}/like").json == {"likeCount": 1, "isLiked": False}


def test_is_liked_depends_on_the_viewer(viewer, member, post_path):
    viewer.put(f"{post_path}/like")

    assert (viewer.get(post_path).json["isLiked"], member.get(post_path).json["isLiked"]) == (True, False)


def test_count_equals_the_rows_after_concurrent_likes(create_member, post_path):
    members = [create_member() for _ in range(4)]

    run_concurrently([partial(member.put, f"{post_path}/like") for member in members * 2])

    assert members[0].get(post_path).json["likeCount"] == count_rows(Like) == 4
