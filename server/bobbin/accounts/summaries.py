"""The columns that show a user beside their content."""

from sqlalchemy import select
from sqlalchemy.orm import aliased

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.core.database import AnyRow
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.accounts import User
from bobbin.models.media import Media

_avatar_alias = aliased(Media)

USER_SUMMARY_COLUMNS = (
    User.id.label("user_id"),
    User.handle,
    User.display_name,
    select(_avatar_alias.rendition_prefix)
    .where(_avatar_alias.key == User.avatar_key)
    .scalar_subquery()
    .label("avatar_prefix"),
)


def build_user_summary(row: AnyRow) -> UserSummaryResponse:
    return UserSummaryResponse(
        id=row.user_id,
        handle=row.handle,
        display_name=row.display_name,
        avatar_url=build_thumbnail_url(row.avatar_prefix),
    )
