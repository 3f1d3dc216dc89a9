from datetime import UTC, datetime, timedelta

import pytest

from bobbin.trending.tasks import refresh_trends
from tests.support.clients import list_values
from tests.support.factories import KNITTING_ID, POTTERY_ID, SEWING_ID, FollowFactory, PostFactory
from tests.support.posts import create_photo_post, submit_post


def create_posts(count, hobby_id, age_days=0, **columns):
    created_at = datetime.now(UTC) - timedelta(days=age_days)
    PostFactory.create_batch(count, hobby_id=hobby_id, created_at=created_at, **columns)


def load_trending(client):
    refresh_trends()
    return client.get("/trending").json


def list_hobby_ratios(client):
    return [(trend["hobby"]["id"], trend["growthRatio"]) for trend in load_trending(client)["hobbies"]]


def test_hobbies_are_ranked_by_today_over_the_seven_day_average(viewer):
    create_posts(4, KNITTING_ID)
    create_posts(4, KNITTING_ID, age_days=3)
    create_posts(3, POTTERY_ID)
    create_posts(5, POTTERY_ID, age_days=8)

    assert list_hobby_ratios(viewer) == [(POTTERY_ID, pytest.approx(7)), (KNITTING_ID, pytest.approx(3.5))]


def test_equal_ratios_are_ordered_by_post_count(viewer):
    create_posts(3, KNITTING_ID)
    create_posts(4, POTTERY_ID)

    assert list_hobby_ratios(viewer) == [(POTTERY_ID, 7), (KNITTING_ID, 7)]


def test_topic_needs_three_distinct_authors(viewer, author):
    create_posts(5, KNITTING_ID, author_id=author.user.id)
    create_posts(3, POTTERY_ID)

    assert list_hobby_ratios(viewer) == [(POTTERY_ID, 7)]


def test_most_active_topics_are_listed_when_nothing_trends(viewer):
    create_posts(1, KNITTING_ID)
    create_posts(2, SEWING_ID, age_days=3)

    assert list_hobby_ratios(viewer) == [(SEWING_ID, None), (KNITTING_ID, None)]


def test_hashtags_follow_the_same_formula(viewer, create_member):
    for caption in ("#wip #socks", "#WIP", "#wip"):
        submit_post(create_member(), caption=caption)

    assert load_trending(viewer)["hashtags"] == [{"name": "wip", "postCount": 3, "growthRatio": 7}]


def test_cover_skips_text_posts(viewer, author):
    photo_url = create_photo_post(author)["media"][0]["image"]["smallUrl"]
    submit_post(author)

    assert load_trending(viewer)["hobbies"][0]["coverUrl"] == photo_url


def test_suggested_creators_share_a_hobby_and_are_not_followed(viewer, author):
    create_posts(2, KNITTING_ID, author_id=author.user.id)
    create_posts(1, KNITTING_ID, author_id=viewer.user.id)
    create_posts(1, POTTERY_ID)
    FollowFactory(follower_id=viewer.user.id, followee_id=PostFactory().author_id)

    assert list_values(viewer, "/trending/creators", "handle") == [author.user.handle]
