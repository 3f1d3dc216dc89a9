from base64 import urlsafe_b64encode
from datetime import UTC, datetime

import pytest

from bobbin.models.posts import Post, PostStatus
from dev.statements import record_statements
from tests.support.clients import get_error, list_values
from tests.support.database import session, update_row
from tests.support.factories import KNITTING_ID, POTTERY_ID, FollowFactory, PostFactory
from tests.support.posts import create_photo_post


def list_feed_ids(client, **query):
    return list_values(client, "/feed", "id", **query)


def test_feed_has_only_the_members_hobbies(viewer):
    knitting_post = PostFactory(hobby_id=KNITTING_ID)
    PostFactory(hobby_id=POTTERY_ID)

    assert list_feed_ids(viewer) == [str(knitting_post.id)]


def test_feed_has_followed_authors_in_any_hobby(viewer):
    post = PostFactory(hobby_id=POTTERY_ID)
    FollowFactory(follower_id=viewer.user.id, followee_id=post.author_id)

    assert list_feed_ids(viewer) == [str(post.id)]


@pytest.mark.parametrize("status", [status for status in PostStatus if status is not PostStatus.REMOVED])
def test_feed_has_the_members_own_posts(viewer, status):
    post = PostFactory(author_id=viewer.user.id, hobby_id=POTTERY_ID, status=status)

    assert list_feed_ids(viewer) == [str(post.id)]


def test_pages_of_equal_scores_list_each_post_once(viewer, author):
    posts = PostFactory.create_batch(45, author_id=author.user.id, created_at=datetime.now(UTC))

    assert sorted(list_feed_ids(viewer)) == sorted(str(post.id) for post in posts)


def test_score_change_of_the_cursor_post_skips_no_post(viewer, author):
    PostFactory.create_batch(45, author_id=author.user.id, created_at=datetime.now(UTC), like_count=1)
    first_page = viewer.get("/feed").json
    first_page_ids = [item["id"] for item in first_page["items"]]

    update_row(session.get(Post, first_page_ids[-1]), like_count=0)

    assert len({*first_page_ids, *list_feed_ids(viewer, cursor=first_page["nextCursor"])}) == 45


@pytest.mark.parametrize("cursor", ["é", "abc", urlsafe_b64encode(b'{"score": "NaN"}').decode()])
def test_forged_cursor_is_refused(viewer, cursor):
    assert get_error(viewer.get("/feed", query_string={"cursor": cursor})) == (422, "invalid_request")


@pytest.mark.parametrize("post_count", [1, 20])
def test_page_takes_three_statements(viewer, create_member, post_count):
    for _ in range(post_count):
        create_photo_post(create_member())

    with record_statements() as statements:
        page = viewer.get("/feed").json

    assert (len(page["items"]), len(statements)) == (post_count, 3)
