"""Likes. `like_count` changes only when a row was inserted or deleted, so repeated requests are harmless."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.notifications import NotificationType
from bobbin.models.posts import Like, Post
from bobbin.notifications.recording import record_notification, reset_like_notification_time
from bobbin.posts.access import load_published_post
from bobbin.posts.schemas import LikeStateResponse


def add_like(user: User, post_id: UUID) -> LikeStateResponse:
    post = load_published_post(user, post_id)
    inserted_ids = db.session.scalars(
        insert(Like).values(user_id=user.id, post_id=post_id).on_conflict_do_nothing().returning(Like.post_id)
    ).all()
    if inserted_ids:
        record_notification(NotificationType.LIKE, post.author_id, actor_id=user.id, post_id=post.id)
    return LikeStateResponse(is_liked=True, like_count=_adjust_like_count(post_id, len(inserted_ids)))


def remove_like(user: User, post_id: UUID) -> LikeStateResponse:
    post = load_published_post(user, post_id)
    deleted_ids = db.session.scalars(
        delete(Like).where(Like.user_id == user.id, Like.post_id == post_id).returning(Like.post_id)
    ).all()
    if deleted_ids:
        reset_like_notification_time(post)
    return LikeStateResponse(is_liked=False, like_count=_adjust_like_count(post_id, -len(deleted_ids)))


def _adjust_like_count(post_id: UUID, delta: int) -> int:
    statement = update(Post).where(Post.id == post_id).values(like_count=Post.like_count + delta)
    return db.session.scalars(statement.returning(Post.like_count)).one()
