"""Reading users as cards: a summary with the bio and the viewer's follow state."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from bobbin.accounts.summaries import PUBLIC_BIO, USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import RowPage
from bobbin.models.accounts import User
from bobbin.models.relationships import Follow
from bobbin.relationships.schemas import UserCardResponse, UserListResponse, UserPageResponse
from bobbin.visibility import VIEWER_ID, is_user_visible

FOLLOWEE_IDS = select(Follow.followee_id).where(Follow.follower_id == VIEWER_ID)

# The caller adds the visibility condition.
USER_CARDS_QUERY = select(
    *USER_SUMMARY_COLUMNS,
    PUBLIC_BIO.label("bio"),
    User.follower_count,
    exists().where(Follow.follower_id == VIEWER_ID, Follow.followee_id == User.id).label("is_followed"),
)

VISIBLE_USER_ID_QUERY = select(User.id).where(User.id == bindparam("user_id"), is_user_visible(User.id))


def require_visible_user(viewer: User, user_id: UUID) -> None:
    if db.session.scalar(VISIBLE_USER_ID_QUERY, {"viewer_id": viewer.id, "user_id": user_id}) is None:
        raise NotFoundError("user", user_id)


def build_user_card(row: AnyRow) -> UserCardResponse:
    return UserCardResponse(
        **dict(build_user_summary(row)), bio=row.bio, follower_count=row.follower_count, is_followed=row.is_followed
    )


def build_user_list(rows: Iterable[AnyRow]) -> UserListResponse:
    return UserListResponse(items=[build_user_card(row) for row in rows])


def build_user_page(page: RowPage) -> UserPageResponse:
    return UserPageResponse(items=[build_user_card(row) for row in page.rows], next_cursor=page.next_cursor)
