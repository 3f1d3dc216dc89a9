from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from tests.support.clients import list_values
from tests.support.factories import FollowFactory, PostFactory, UserFactory


@given(posts=st.lists(st.tuples(st.integers(0, 4), st.integers(0, 9)), max_size=15), page_size=st.integers(1, 4))
def test_following_feed_has_every_followed_post_newest_first(create_member, delete_all_rows, posts, page_size):
    delete_all_rows()
    viewer = create_member()
    authors = UserFactory.create_batch(5)
    for author in authors[1:]:
        FollowFactory(follower_id=viewer.user.id, followee_id=author.id)
    now = datetime.now(UTC)
    rows = [PostFactory(author_id=authors[index].id, created_at=now - timedelta(hours=age)) for index, age in posts]
    followed_keys = [(row.created_at, str(row.id)) for row in rows if row.author_id != authors[0].id]

    feed_ids = list_values(viewer, "/feed/following", "id", limit=page_size)

    assert feed_ids == [post_id for _, post_id in sorted(followed_keys, reverse=True)]
