"""Reading posts. One statement returns posts with their authors, hobbies, media and the viewer's likes.

The statement is built once and selects columns instead of entities, which halves the CPU time of a page.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.hobbies.schemas import HobbyResponse
from bobbin.media.urls import build_avatar_url, build_image_response
from bobbin.models.accounts import User
from bobbin.models.hobbies import Hobby
from bobbin.models.media import Media
from bobbin.models.posts import Like, Post, PostAttachment
from bobbin.posts.schemas import MediaItemResponse, PostResponse
from bobbin.visibility import VIEWER_ID, is_post_visible

_avatar = aliased(Media)
_media_items = (
    select(
        PostAttachment.sort_order,
        PostAttachment.alt_text,
        Media.key,
        Media.type,
        Media.failure_code,
        Media.rendition_prefix,
        Media.width,
        Media.height,
        Media.thumbhash,
    )
    .join(Media)
    .where(PostAttachment.post_id == Post.id)
    .correlate(Post)
    .subquery("media_items")
)

# The caller adds the visibility condition, and passes each row to `build_post_response`.
POST_ROWS_QUERY = (
    select(
        Post.id,
        Post.caption,
        Post.hashtags,
        Post.like_count,
        Post.comment_count,
        Post.status,
        Post.created_at,
        Post.author_id,
        User.handle,
        User.display_name,
        _avatar.rendition_prefix.label("avatar_prefix"),
        Post.hobby_id,
        Hobby.category_id,
        Hobby.name.label("hobby_name"),
        Hobby.slug.label("hobby_slug"),
        Hobby.emoji.label("hobby_emoji"),
        exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID).label("is_liked"),
        select(func.json_agg(aggregate_order_by(_media_items.table_valued(), _media_items.c.sort_order)))
        .scalar_subquery()
        .label("media_items"),
    )
    .join_from(Post, User, User.id == Post.author_id)
    .join(Hobby, Hobby.id == Post.hobby_id)
    .outerjoin(_avatar, _avatar.key == User.avatar_key)
)

VISIBLE_POST_QUERY = POST_ROWS_QUERY.where(Post.id == bindparam("post_id"), is_post_visible())


class PostNotFoundError(ApiError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"No post with postId={post_id}")


def load_post(viewer: User, post_id: UUID) -> PostResponse:
    row = db.session.execute(VISIBLE_POST_QUERY, {"viewer_id": viewer.id, "post_id": post_id}).one_or_none()
    if row is None:
        raise PostNotFoundError(post_id)
    return build_post_response(row)


def build_post_response(row: Row[*tuple[Any, ...]]) -> PostResponse:
    return PostResponse(
        id=row.id,
        author=UserSummaryResponse(
            id=row.author_id,
            handle=row.handle,
            display_name=row.display_name,
            avatar_url=build_avatar_url(row.avatar_prefix),
        ),
        hobby=HobbyResponse(
            id=row.hobby_id,
            category_id=row.category_id,
            name=row.hobby_name,
            slug=row.hobby_slug,
            emoji=row.hobby_emoji,
        ),
        caption=row.caption,
        hashtags=row.hashtags,
        media=[_build_media_item(item) for item in row.media_items or []],
        like_count=row.like_count,
        comment_count=row.comment_count,
        is_liked=row.is_liked,
        status=row.status,
        created_at=row.created_at,
    )


def _build_media_item(item: dict[str, Any]) -> MediaItemResponse:
    prefix = item["rendition_prefix"]
    return MediaItemResponse(
        key=item["key"],
        type=item["type"],
        alt_text=item["alt_text"],
        image=build_image_response(prefix, item["width"], item["height"], item["thumbhash"]) if prefix else None,
        failure_code=item["failure_code"],
    )
