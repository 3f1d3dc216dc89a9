"""The posts of followed authors, newest first."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, true

from bobbin.core.pagination import CURSOR_TIME, ROW_LIMIT, PageQuery, TimeOrderedQuery, limit_to_page
from bobbin.models.accounts import User
from bobbin.models.posts import Post, PostStatus
from bobbin.models.relationships import Follow
from bobbin.posts.queries import POST_ROWS_QUERY, build_post_page
from bobbin.posts.schemas import PostPageResponse
from bobbin.relationships.queries import FOLLOWEE_IDS
from bobbin.visibility import is_user_visible


def _select_author_page(author_id: ColumnElement[UUID]) -> Select[datetime, UUID]:
    return limit_to_page(
        select(Post.created_at, Post.id).where(Post.author_id == author_id, Post.status == PostStatus.PUBLISHED),
        CURSOR_TIME,
    )


def _select_candidate_keys() -> Select[datetime, UUID]:
    """A page of n posts comes from the n authors who posted last, so only their posts are merged."""
    followees = FOLLOWEE_IDS.where(is_user_visible(Follow.followee_id)).subquery()
    latest_post = _select_author_page(followees.c.followee_id).limit(1).lateral()
    recent_authors = (
        select(followees.c.followee_id)
        .join(latest_post, true())
        .order_by(latest_post.c.created_at.desc(), latest_post.c.id.desc())
        .limit(ROW_LIMIT)
        .subquery()
    )
    author_page = _select_author_page(recent_authors.c.followee_id).lateral()
    return select(author_page.c.created_at, author_page.c.id).select_from(recent_authors).join(author_page, true())


FOLLOWING_FEED_QUERY = TimeOrderedQuery(_select_candidate_keys(), POST_ROWS_QUERY, Post.id)


def load_following_page(viewer: User, page: PageQuery) -> PostPageResponse:
    return build_post_page(FOLLOWING_FEED_QUERY.fetch_page(page, viewer_id=viewer.id))
