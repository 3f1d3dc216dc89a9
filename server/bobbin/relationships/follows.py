from uuid import UUID

from sqlalchemy import select

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.notifications import NotificationType
from bobbin.models.relationships import Follow
from bobbin.notifications.recording import record_notification
from bobbin.relationships.queries import require_visible_user
from bobbin.relationships.schemas import FollowStateResponse


def add_follow(follower: User, followee_id: UUID) -> FollowStateResponse:
    enforce_follow_rate_limit(follower)
    followee = lock_user_pair(follower, followee_id)
    require_visible_user(follower, followee_id)
    if db.session.get(Follow, (follower.id, followee_id)) is None:
        db.session.add(Follow(follower_id=follower.id, followee_id=followee_id))
        follower.following_count += 1
        followee.follower_count += 1
        record_notification(NotificationType.FOLLOW, followee_id, actor_id=follower.id)
    return FollowStateResponse(is_followed=True, follower_count=followee.follower_count)


def remove_follow(follower: User, followee_id: UUID) -> FollowStateResponse:
    followee = lock_user_pair(follower, followee_id)
    require_visible_user(follower, followee_id)
    delete_follow(follower, followee)
    return FollowStateResponse(is_followed=False, follower_count=followee.follower_count)


def delete_follow(follower: User, followee: User) -> None:
    """Delete the follow if it exists. The caller has locked both users."""
    follow = db.session.get(Follow, (follower.id, followee.id))
    if follow is not None:
        db.session.delete(follow)
        follower.following_count -= 1
        followee.follower_count -= 1


def lock_user_pair(user: User, other_user_id: UUID) -> User:
    """Lock and reload both users in ID order, and return the other one. This serializes their follows and blocks."""
    if other_user_id == user.id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "userId must not be the caller's own")
    locked_users = db.session.scalars(
        select(User)
        .where(User.id.in_([user.id, other_user_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    other_user = {locked_user.id: locked_user for locked_user in locked_users}.get(other_user_id)
    if other_user is None:
        raise NotFoundError("user", other_user_id)
    return other_user


def enforce_follow_rate_limit(user: User) -> None:
    enforce_rate_limit(get_settings().follow_rate_limit, f"follow:{user.id}")
