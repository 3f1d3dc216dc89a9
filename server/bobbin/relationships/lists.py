from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.models.accounts import User, UserStatus
from bobbin.models.relationships import Block, Follow
from bobbin.relationships.queries import USER_CARDS_QUERY, build_user_page, require_visible_user
from bobbin.relationships.schemas import UserPageResponse
from bobbin.visibility import VIEWER_ID, is_user_visible

FOLLOWERS_QUERY = TimeOrderedQuery(
    select(Follow.created_at, Follow.follower_id).where(
        Follow.followee_id == bindparam("user_id"), is_user_visible(Follow.follower_id)
    ),
    USER_CARDS_QUERY,
    User.id,
)
FOLLOWEES_QUERY = TimeOrderedQuery(
    select(Follow.created_at, Follow.followee_id).where(
        Follow.follower_id == bindparam("user_id"), is_user_visible(Follow.followee_id)
    ),
    USER_CARDS_QUERY,
    User.id,
)
BLOCKED_USERS_QUERY = TimeOrderedQuery(
    select(Block.created_at, Block.blocked_id)
    .join(User, User.id == Block.blocked_id)
    .where(Block.blocker_id == VIEWER_ID, User.status == UserStatus.ACTIVE),
    USER_CARDS_QUERY,
    User.id,
)


def load_followers(viewer: User, user_id: UUID, page: PageQuery) -> UserPageResponse:
    require_visible_user(viewer, user_id)
    return build_user_page(FOLLOWERS_QUERY.fetch_page(page, viewer_id=viewer.id, user_id=user_id))


def load_followees(viewer: User, user_id: UUID, page: PageQuery) -> UserPageResponse:
    require_visible_user(viewer, user_id)
    return build_user_page(FOLLOWEES_QUERY.fetch_page(page, viewer_id=viewer.id, user_id=user_id))


def load_blocked_users(viewer: User, page: PageQuery) -> UserPageResponse:
    return build_user_page(BLOCKED_USERS_QUERY.fetch_page(page, viewer_id=viewer.id))
