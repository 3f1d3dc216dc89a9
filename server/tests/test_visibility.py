"""Every way to reach a member or their content applies every visibility rule."""

from uuid import uuid4

import pytest

from bobbin.models.accounts import UserStatus
from bobbin.models.channels import Thread
from bobbin.models.posts import Post, PostStatus
from bobbin.trending.tasks import refresh_trends
from tests.support.channels import submit_reply, submit_thread
from tests.support.clients import get_error
from tests.support.commerce import (
    add_to_cart,
    create_listed_product,
    deliver_order,
    open_shop,
    submit_address,
    submit_order,
    submit_review,
)
from tests.support.database import session, update_row
from tests.support.factories import KNITTING_ID, BlockFactory, FollowFactory
from tests.support.messaging import create_group, send_message
from tests.support.posts import create_collection, submit_comment, submit_post

# The `author` fixture's post, which the `post_id` fixture creates, has this hashtag.
HASHTAG = "pottery"
SHOP_NAME = "Slow Kiln"
UNPUBLISHED_STATUSES = [status for status in PostStatus if status is not PostStatus.PUBLISHED]

HIDING_RULES = {
    "viewer blocks author": lambda viewer, author: BlockFactory(blocker_id=viewer.id, blocked_id=author.id),
    "author blocks viewer": lambda viewer, author: BlockFactory(blocker_id=author.id, blocked_id=viewer.id),
    "author is suspended": lambda viewer, author: update_row(author, status=UserStatus.SUSPENDED),
    "author is deleted": lambda viewer, author: update_row(author, status=UserStatus.DELETED),
}


@pytest.fixture(params=HIDING_RULES)
def hide_author(request, viewer, author):
    return lambda: HIDING_RULES[request.param](viewer.user, author.user)


@pytest.fixture
def post_paths(viewer, author, moderator, post_id):
    """The paths at which the viewer sees the author's post or its hashtag."""
    FollowFactory(follower_id=viewer.user.id, followee_id=author.user.id)
    viewer.put(f"/posts/{post_id}/bookmark")
    refresh_trends()
    return [
        "/feed",
        "/feed?hobbyId=1",
        "/feed/following",
        "/me/bookmarks",
        "/trending",
        f"/collections/{create_collection(moderator, post_id)}/posts",
        f"/posts/{post_id}",
        f"/posts?hashtag={HASHTAG}",
        f"/search/hashtags?text={HASHTAG}",
        f"/users/{author.user.id}/posts",
    ]


@pytest.fixture
def author_paths(viewer, author, member, owner, seller, post_id, channel_id, thread_id, product_id):
    """The paths at which the viewer sees the author outside of the author's own posts."""
    viewer_post_id = submit_post(viewer).json["id"]
    viewer_comment_id = submit_comment(viewer, viewer_post_id).json["id"]
    author_comment_id = submit_comment(author, viewer_post_id).json["id"]
    submit_comment(author, viewer_post_id, parentId=viewer_comment_id)
    author.put(f"/posts/{viewer_post_id}/like")
    author.put(f"/users/{viewer.user.id}/follow")
    member.put(f"/users/{author.user.id}/follow")
    submit_address(author)
    submit_review(author, deliver_order(author, seller, submit_order(author, seller, product_id).json))
    owner_thread_id = submit_thread(owner, channel_id).json["id"]
    submit_reply(author, owner_thread_id)
    group_id = create_group(member, viewer, author)
    message_id = send_message(author, group_id)["data"]["id"]
    return [
        "/activity",
        "/trending/creators",
        f"/channels/{channel_id}/members",
        f"/channels/{channel_id}/threads",
        f"/conversations/{group_id}/messages",
        f"/messages/{message_id}",
        f"/products/{product_id}/reviews",
        f"/shops/{seller.shop_id}/reviews",
        f"/threads/{thread_id}",
        f"/threads/{owner_thread_id}/comments",
        f"/comments/{author_comment_id}",
        f"/comments/{viewer_comment_id}/replies",
        f"/posts/{viewer_post_id}/comments",
        f"/posts/{viewer_post_id}/likes",
        f"/search/users?text={author.user.handle}",
        f"/users/{author.user.id}",
        f"/users/{member.user.id}/following",
        f"/users/{viewer.user.id}/followers",
    ]


@pytest.fixture
def shop_paths(viewer, author):
    """The paths at which the viewer sees the author's shop or its product."""
    product_id = create_listed_product(open_shop(author, name=SHOP_NAME))
    viewer.put(f"/products/{product_id}/bookmark")
    add_to_cart(viewer, product_id)
    return [
        "/cart",
        "/me/product-bookmarks",
        "/products",
        "/search/products?text=moon",
        f"/products/{product_id}",
        f"/products/{product_id}/contents",
        f"/shops/{author.shop_id}",
        f"/shops/{author.shop_id}/products",
    ]


@pytest.fixture
def channel_paths(channel_id):
    """The paths at which the author, who has joined the channel, sees it."""
    return [
        "/me/channels",
        "/search/channels?text=channel",
        f"/channels?hobbyId={KNITTING_ID}",
        f"/channels/{channel_id}",
    ]


@pytest.fixture(params=[0, 1], ids=["no comments", "one comment"])
def comment_count(request):
    """The server checks the post or thread of an empty page in a separate statement."""
    return request.param


@pytest.fixture
def post_comment_paths(member, post_id, comment_count):
    """The comment and reply lists of the author's post. The commenter stays visible."""
    comments = [submit_comment(member, post_id).json for _ in range(comment_count)]
    return [f"/posts/{post_id}/comments", *(f"/comments/{comment['id']}/replies" for comment in comments)]


@pytest.fixture
def thread_comment_paths(member, thread_id, comment_count):
    """The comment and reply lists of the author's thread. The commenter stays visible."""
    comments = [submit_reply(member, thread_id).json for _ in range(comment_count)]
    return [f"/threads/{thread_id}/comments", *(f"/comments/{comment['id']}/replies" for comment in comments)]


def list_paths_showing(client, paths, text):
    responses = {path: client.get(path) for path in paths}
    # Any other error would look like hidden content.
    assert {response.status_code for response in responses.values()} <= {200, 404}
    return [path for path, response in responses.items() if response.status_code == 200 and text in response.text]


def get_status_codes(client, paths):
    return {client.get(path).status_code for path in paths}


def test_published_post_is_visible(viewer, post_paths):
    assert list_paths_showing(viewer, post_paths, HASHTAG) == post_paths


def test_active_author_is_visible(viewer, author, author_paths):
    assert list_paths_showing(viewer, author_paths, str(author.user.id)) == author_paths


@pytest.mark.parametrize("status", UNPUBLISHED_STATUSES)
def test_unpublished_post_is_invisible(viewer, post_id, post_paths, status):
    update_row(session.get(Post, post_id), status=status)

    assert list_paths_showing(viewer, post_paths, HASHTAG) == []


def test_post_of_a_hidden_author_is_invisible(viewer, post_paths, hide_author):
    hide_author()

    assert list_paths_showing(viewer, post_paths, HASHTAG) == []


def test_hidden_author_is_invisible(viewer, author, author_paths, hide_author):
    hide_author()

    assert list_paths_showing(viewer, author_paths, str(author.user.id)) == []


def test_hidden_author_receives_no_interaction(viewer, author, post_id, thread_id, hide_author):
    hide_author()

    responses = [
        viewer.put(f"/posts/{post_id}/like"),
        viewer.put(f"/posts/{post_id}/bookmark"),
        viewer.put(f"/users/{author.user.id}/follow"),
        viewer.put(f"/users/{author.user.id}/conversation"),
        submit_comment(viewer, post_id),
        submit_reply(viewer, thread_id),
    ]

    assert {response.status_code for response in responses} == {404}


def test_shop_of_an_active_seller_is_visible(viewer, shop_paths):
    assert list_paths_showing(viewer, shop_paths, SHOP_NAME) == shop_paths


def test_shop_of_a_hidden_seller_is_invisible(viewer, shop_paths, hide_author):
    hide_author()

    assert list_paths_showing(viewer, shop_paths, SHOP_NAME) == []


def test_joined_channel_is_visible(author, channel_id, channel_paths):
    assert list_paths_showing(author, channel_paths, channel_id) == channel_paths


def test_channel_is_invisible_after_a_block_with_its_owner(owner, author, channel_id, channel_paths):
    owner.put(f"/users/{author.user.id}/block")

    assert list_paths_showing(author, channel_paths, channel_id) == []


def test_comments_of_a_published_post_are_found(viewer, post_comment_paths):
    assert get_status_codes(viewer, post_comment_paths) == {200}


@pytest.mark.parametrize("status", UNPUBLISHED_STATUSES)
def test_comments_of_an_unpublished_post_are_not_found(viewer, post_id, post_comment_paths, status):
    update_row(session.get(Post, post_id), status=status)

    assert get_status_codes(viewer, post_comment_paths) == {404}


def test_comments_of_a_hidden_authors_post_are_not_found(viewer, post_comment_paths, hide_author):
    hide_author()

    assert get_status_codes(viewer, post_comment_paths) == {404}


def test_comments_of_a_published_thread_are_found(viewer, thread_comment_paths):
    assert get_status_codes(viewer, thread_comment_paths) == {200}


@pytest.mark.parametrize("status", UNPUBLISHED_STATUSES)
def test_comments_of_an_unpublished_thread_are_not_found(viewer, thread_id, thread_comment_paths, status):
    update_row(session.get(Thread, thread_id), status=status)

    assert get_status_codes(viewer, thread_comment_paths) == {404}


def test_comments_of_a_hidden_authors_thread_are_not_found(viewer, thread_comment_paths, hide_author):
    hide_author()

    assert get_status_codes(viewer, thread_comment_paths) == {404}


def test_comments_of_a_thread_are_not_found_after_a_block_with_the_channel_owner(owner, viewer, thread_comment_paths):
    owner.put(f"/users/{viewer.user.id}/block")

    assert get_status_codes(viewer, thread_comment_paths) == {404}


@pytest.mark.parametrize("path_template", ["/posts/{}/comments", "/threads/{}/comments", "/comments/{}/replies"])
def test_comments_of_an_unknown_id_are_not_found(viewer, post_comment_paths, thread_comment_paths, path_template):
    assert get_error(viewer.get(path_template.format(uuid4()))) == (404, "not_found")
