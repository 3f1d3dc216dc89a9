from bobbin.models.posts import PostStatus
from tests.support.clients import list_values
from tests.support.factories import PostFactory
from tests.support.media import upload_photo
from tests.support.posts import submit_post


def test_saved_posts_are_listed_by_the_time_of_saving(viewer):
    older_id, newer_id = (str(post.id) for post in PostFactory.create_batch(2))

    viewer.put(f"/posts/{newer_id}/bookmark")
    viewer.put(f"/posts/{older_id}/bookmark")

    assert list_values(viewer, "/me/bookmarks", "id") == [older_id, newer_id]


def test_bookmark_is_private(viewer, author, post_id):
    viewer.put(f"/posts/{post_id}/bookmark")

    assert [client.get(f"/posts/{post_id}").json["isBookmarked"] for client in (viewer, author)] == [True, False]


def test_removed_bookmark_leaves_the_list(viewer, post_id):
    viewer.put(f"/posts/{post_id}/bookmark")

    viewer.delete(f"/posts/{post_id}/bookmark")

    assert list_values(viewer, "/me/bookmarks", "id") == []


def test_own_profile_lists_a_held_post(author):
    PostFactory(author_id=author.user.id, status=PostStatus.HIDDEN)

    assert list_values(author, f"/users/{author.user.id}/posts", "status") == ["hidden"]


def test_photo_post_reaches_its_hashtag_page_after_processing(author):
    post_id = submit_post(author, caption="#Café", media=[{"key": upload_photo(author)}]).json["id"]

    assert list_values(author, "/posts", "id", hashtag="cafe\u0301") == [post_id]
