"""Reading posts. One statement returns posts with their authors, hobbies, media and the viewer's likes.

The statement is built once and selects columns instead of entities, to save CPU time on every page.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import RowPage
from bobbin.hobbies.catalog import HOBBY_COLUMNS, build_hobby_response
from bobbin.media.urls import build_image_response, build_video_response
from bobbin.models.accounts import User
from bobbin.models.hobbies import Hobby
from bobbin.models.media import Media
from bobbin.models.posts import Bookmark, Like, Post, PostAttachment
from bobbin.posts.schemas import MediaItemResponse, PostPageResponse, PostResponse
from bobbin.visibility import VIEWER_ID, is_post_visible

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
        Media.duration_seconds,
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
        Post.mentions,
        Post.is_edited,
        *USER_SUMMARY_COLUMNS,
        *HOBBY_COLUMNS,
        exists().where(Bookmark.post_id == Post.id, Bookmark.user_id == VIEWER_ID).label("is_bookmarked"),
        exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID).label("is_liked"),
        select(func.json_agg(aggregate_order_by(_media_items.table_valued(), _media_items.c.sort_order)))
        .scalar_subquery()
        .label("media_items"),
    )
    .join_from(Post, User, User.id == Post.author_id)
    .join(Hobby, Hobby.id == Post.hobby_id)
)

VISIBLE_POST_QUERY = POST_ROWS_QUERY.where(Post.id == bindparam("post_id"), is_post_visible())


def load_post(viewer: User, post_id: UUID) -> PostResponse:
    row = db.session.execute(VISIBLE_POST_QUERY, {"viewer_id": viewer.id, "post_id": post_id}).one_or_none()
    if row is None:
        raise NotFoundError("post", post_id)
    return build_post_response(row)


def build_post_page(page: RowPage) -> PostPageResponse:
    return PostPageResponse(items=[build_post_response(row) for row in page.rows], next_cursor=page.next_cursor)


def build_post_response(row: AnyRow) -> PostResponse:
    return PostResponse(
        id=row.id,
        author=build_user_summary(row),
        hobby=build_hobby_response(row),
        caption=row.caption,
        hashtags=row.hashtags,
        mentions=row.mentions,
        media=[_build_media_item(item) for item in row.media_items or []],
        like_count=row.like_count,
        comment_count=row.comment_count,
        is_liked=row.is_liked,
        is_bookmarked=row.is_bookmarked,
        is_edited=row.is_edited,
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
        video=build_video_response(prefix, item["duration_seconds"]) if item["duration_seconds"] else None,
        failure_code=item["failure_code"],
    )
