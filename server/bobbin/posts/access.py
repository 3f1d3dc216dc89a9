"""Loading a post in order to change it or add to it."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select

from bobbin.core.database import db
from bobbin.core.errors import NotFoundError
from bobbin.models.accounts import User
from bobbin.models.posts import Post
from bobbin.visibility import is_post_owned_by_viewer, is_post_published_to_viewer

PUBLISHED_POST_QUERY = select(Post).where(Post.id == bindparam("post_id"), is_post_published_to_viewer())
OWN_POST_QUERY = select(Post).where(Post.id == bindparam("post_id"), is_post_owned_by_viewer())


def load_published_post(viewer: User, post_id: UUID) -> Post:
    return _load_post(PUBLISHED_POST_QUERY, viewer, post_id)


def load_own_post(author: User, post_id: UUID) -> Post:
    return _load_post(OWN_POST_QUERY, author, post_id)


def lock_own_post(author: User, post_id: UUID) -> Post:
    query = OWN_POST_QUERY.with_for_update(key_share=True).execution_options(populate_existing=True)
    return _load_post(query, author, post_id)


def _load_post(query: Select[Post], viewer: User, post_id: UUID) -> Post:
    post = db.session.scalar(query, {"viewer_id": viewer.id, "post_id": post_id})
    if post is None:
        raise NotFoundError("post", post_id)
    return post
