"""Compares the indexed query with the ranking formula applied directly to every post."""

import math
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from bobbin.models.posts import PostStatus
from tests.support.clients import list_values
from tests.support.factories import BlockFactory, FollowFactory, PostFactory, UserFactory

NOW = datetime(2027, 1, 1, tzinfo=UTC)
VIEWER_INDEX = 0
OTHER_AUTHOR_COUNT = 4

hobby_ids = st.integers(1, 4)
other_author_indexes = st.integers(1, OTHER_AUTHOR_COUNT)
post_examples = st.fixed_dictionaries(
    {
        "author_index": st.integers(VIEWER_INDEX, OTHER_AUTHOR_COUNT),
        "hobby_id": hobby_ids,
        "like_count": st.integers(0, 300),
        "comment_count": st.integers(0, 30),
        "age_hours": st.integers(0, 120),
        "status": st.sampled_from([PostStatus.PUBLISHED] * 4 + [PostStatus.HIDDEN]),
    }
)
viewer_examples = st.fixed_dictionaries(
    {
        "hobby_ids": st.sets(hobby_ids, min_size=1),
        "followed_indexes": st.sets(other_author_indexes),
        "blocked_indexes": st.sets(other_author_indexes, max_size=1),
    }
)


def compute_score(post, viewer):
    return (
        3 * (post["hobby_id"] in viewer["hobby_ids"])
        + 2 * (post["author_index"] in viewer["followed_indexes"])
        + math.log(1 + post["like_count"] + 2 * post["comment_count"])
        - post["age_hours"] / 12
    )


def is_in_feed(post, viewer, selected_hobby_id):
    is_own = post["author_index"] == VIEWER_INDEX
    is_published = post["status"] is PostStatus.PUBLISHED and post["author_index"] not in viewer["blocked_indexes"]
    if not (is_own or is_published):
        return False
    if selected_hobby_id is not None:
        return post["hobby_id"] == selected_hobby_id
    return is_own or post["hobby_id"] in viewer["hobby_ids"] or post["author_index"] in viewer["followed_indexes"]


def insert_posts(viewer_user, viewer, posts):
    """Insert the generated examples and return them by post ID."""
    users = [viewer_user, *UserFactory.create_batch(OTHER_AUTHOR_COUNT)]
    for index in viewer["followed_indexes"]:
        FollowFactory(follower_id=viewer_user.id, followee_id=users[index].id)
    for index in viewer["blocked_indexes"]:
        BlockFactory(blocker_id=viewer_user.id, blocked_id=users[index].id)

    posts_by_id = {}
    for post in posts:
        row = PostFactory(
            author_id=users[post["author_index"]].id,
            created_at=NOW - timedelta(hours=post["age_hours"]),
            **{column: post[column] for column in ("hobby_id", "like_count", "comment_count", "status")},
        )
        posts_by_id[str(row.id)] = post
    return posts_by_id


@pytest.mark.parametrize("selected_hobby_id", [None, 1])
@given(viewer=viewer_examples, posts=st.lists(post_examples, min_size=10, max_size=30), page_size=st.integers(1, 6))
def test_pages_follow_the_direct_formula(create_member, delete_all_rows, selected_hobby_id, viewer, posts, page_size):
    delete_all_rows()
    client = create_member(hobby_ids=viewer["hobby_ids"])
    posts_by_id = insert_posts(client.user, viewer, posts)
    expected_scores = {
        post_id: compute_score(post, viewer)
        for post_id, post in posts_by_id.items()
        if is_in_feed(post, viewer, selected_hobby_id)
    }

    feed_ids = list_values(client, "/feed", "id", limit=page_size, hobbyId=selected_hobby_id)

    assert sorted(feed_ids) == sorted(expected_scores)
    feed_scores = [expected_scores[post_id] for post_id in feed_ids]
    assert feed_scores == pytest.approx(sorted(feed_scores, reverse=True), abs=1e-9)
