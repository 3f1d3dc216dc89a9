"""The columns that show a user beside their content. A hidden profile shows only its handle."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case, or_, select
from sqlalchemy.orm import aliased

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.core.database import AnyRow, db
from bobbin.core.languages import translate_text
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.accounts import DELETED_DISPLAY_NAME, User
from bobbin.models.media import Media
from bobbin.visibility import is_unmoderated

_avatar_alias = aliased(Media)

PUBLIC_NAME = case(
    (or_(is_unmoderated(User), User.display_name == DELETED_DISPLAY_NAME), User.display_name), else_=User.handle
)
PUBLIC_BIO = case((is_unmoderated(User), User.bio), else_="")
USER_SUMMARY_COLUMNS = (
    User.id.label("user_id"),
    User.handle,
    PUBLIC_NAME.label("display_name"),
    select(_avatar_alias.rendition_prefix)
    .where(_avatar_alias.key == User.avatar_key, is_unmoderated(User))
    .scalar_subquery()
    .label("avatar_prefix"),
)


def load_user_summaries(user_ids: Collection[UUID]) -> dict[UUID, UserSummaryResponse]:
    rows = db.session.execute(select(*USER_SUMMARY_COLUMNS).where(User.id.in_(user_ids)))
    return {row.user_id: build_user_summary(row) for row in rows}


def build_user_summary(row: AnyRow) -> UserSummaryResponse:
    return UserSummaryResponse(
        id=row.user_id,
        handle=row.handle,
        display_name=format_display_name(row.display_name),
        avatar_url=build_thumbnail_url(row.avatar_prefix),
        is_deleted=row.display_name == DELETED_DISPLAY_NAME,
    )


def format_display_name(public_name: str) -> str:
    return translate_text("Former member") if public_name == DELETED_DISPLAY_NAME else public_name
