"""Lists of posts, and of a post's likers, newest first."""

from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.posts import Bookmark, Like, Post, PostHashtag
from bobbin.posts.access import load_published_post
from bobbin.posts.queries import POST_ROWS_QUERY, build_post_page
from bobbin.posts.schemas import HashtagPostsQuery, PostPageResponse
from bobbin.relationships.queries import USER_CARDS_QUERY, build_user_page
from bobbin.relationships.schemas import UserPageResponse
from bobbin.visibility import VIEWER_ID, is_post_published_to_viewer, is_post_visible, is_user_visible

AUTHOR_POSTS_QUERY = TimeOrderedQuery(
    select(Post.created_at, Post.id).where(Post.author_id == bindparam("author_id"), is_post_visible()),
    POST_ROWS_QUERY,
    Post.id,
)
HASHTAG_POSTS_QUERY = TimeOrderedQuery(
    select(PostHashtag.posted_at, PostHashtag.post_id)
    .join(Post)
    .where(PostHashtag.hashtag == bindparam("hashtag"), is_post_published_to_viewer()),
    POST_ROWS_QUERY,
    Post.id,
)
BOOKMARKED_POSTS_QUERY = TimeOrderedQuery(
    select(Bookmark.created_at, Bookmark.post_id)
    .join(Post)
    .where(Bookmark.user_id == VIEWER_ID, is_post_published_to_viewer()),
    POST_ROWS_QUERY,
    Post.id,
)
LIKERS_QUERY = TimeOrderedQuery(
    select(Like.created_at, Like.user_id).where(Like.post_id == bindparam("post_id"), is_user_visible(Like.user_id)),
    USER_CARDS_QUERY,
    User.id,
)


def load_author_posts(viewer: User, author_id: UUID, page: PageQuery) -> PostPageResponse:
    return build_post_page(AUTHOR_POSTS_QUERY.fetch_page(page, viewer_id=viewer.id, author_id=author_id))


def load_hashtag_posts(viewer: User, query: HashtagPostsQuery) -> PostPageResponse:
    return build_post_page(HASHTAG_POSTS_QUERY.fetch_page(query, viewer_id=viewer.id, hashtag=query.hashtag))


def load_bookmarked_posts(viewer: User, page: PageQuery) -> PostPageResponse:
    return build_post_page(BOOKMARKED_POSTS_QUERY.fetch_page(page, viewer_id=viewer.id))


def load_likers(viewer: User, post_id: UUID, page: PageQuery) -> UserPageResponse:
    post = load_published_post(viewer, post_id)
    return build_user_page(LIKERS_QUERY.fetch_page(page, viewer_id=viewer.id, post_id=post.id))
