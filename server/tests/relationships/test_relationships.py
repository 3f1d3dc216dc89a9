from functools import partial
from itertools import permutations

import pytest

from bobbin.models.posts import PostStatus
from bobbin.models.relationships import Follow
from tests.support.clients import get_error, list_values, run_concurrently
from tests.support.database import count_rows
from tests.support.factories import PostFactory


def get_profile(client, member):
    return client.get(f"/users/{member.user.id}").json


def follow_member(client, member):
    return client.put(f"/users/{member.user.id}/follow")


def block_member(client, member):
    return client.put(f"/users/{member.user.id}/block")


def get_follow_counts(member):
    profile = get_profile(member, member)
    return profile["followerCount"], profile["followingCount"]


def test_profile_has_no_email_address(viewer, author):
    assert author.user.auth_subject not in viewer.get(f"/users/{author.user.id}").text


def test_profile_counts_only_published_posts(viewer, author):
    for status in PostStatus:
        PostFactory(author_id=author.user.id, status=status)

    assert get_profile(viewer, author)["postCount"] == 1


def test_repeated_follow_counts_once(viewer, author):
    follow_member(viewer, author)

    assert follow_member(viewer, author).json == {"isFollowed": True, "followerCount": 1}


def test_unfollow_reverses_a_follow(viewer, author):
    follow_member(viewer, author)

    assert viewer.delete(f"/users/{author.user.id}/follow").json == {"isFollowed": False, "followerCount": 0}


def test_follower_list_shows_whom_the_viewer_follows(viewer, author, member):
    follow_member(member, author)
    follow_member(viewer, author)
    follow_member(viewer, member)

    assert list_values(viewer, f"/users/{author.user.id}/followers", "isFollowed") == [False, True]


@pytest.mark.parametrize("action", [follow_member, block_member])
def test_member_cannot_target_themselves(member, action):
    assert get_error(action(member, member)) == (422, "invalid_request")


def test_counts_equal_the_rows_after_concurrent_mutual_follows(create_member):
    members = [create_member() for _ in range(3)]

    run_concurrently([partial(follow_member, *pair) for pair in permutations(members, 2)] * 2)

    assert [get_follow_counts(member) for member in members] == [(2, 2)] * 3


def test_block_ends_the_follows_in_both_directions(viewer, author):
    follow_member(viewer, author)
    follow_member(author, viewer)

    block_member(viewer, author)

    assert get_follow_counts(viewer) == get_follow_counts(author) == (0, 0)


def test_concurrent_follow_and_block_leave_no_follow(viewer, author):
    run_concurrently([partial(follow_member, author, viewer), partial(block_member, viewer, author)])

    assert count_rows(Follow) == 0


def test_only_the_blocker_sees_the_block(viewer, author):
    block_member(viewer, author)

    assert list_values(viewer, "/me/blocks", "handle") == [author.user.handle]
    assert list_values(author, "/me/blocks", "handle") == []


def test_unblock_restores_the_profile(viewer, author):
    block_member(viewer, author)

    viewer.delete(f"/users/{author.user.id}/block")

    assert get_profile(viewer, author)["handle"] == author.user.handle


def test_blocked_member_cannot_remove_the_block(viewer, author):
    block_member(viewer, author)

    author.delete(f"/users/{viewer.user.id}/block")

    assert get_profile(author, viewer)["code"] == "not_found"
