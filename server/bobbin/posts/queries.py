"""Reading posts. One statement returns posts with their authors, hobbies, media and the viewer's likes.

The statement is built once and selects columns instead of entities, to save CPU time on every page.
"""

from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.content_links import build_product_link, select_product_link
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import RowPage
from bobbin.hobbies.catalog import HOBBY_COLUMNS, build_hobby_response
from bobbin.media.items import build_media_items, select_media_items
from bobbin.models.accounts import User
from bobbin.models.hobbies import Hobby
from bobbin.models.posts import Bookmark, Like, Post, PostAttachment
from bobbin.models.projects import Project
from bobbin.posts.schemas import PostPageResponse, PostResponse, ProjectLinkResponse
from bobbin.visibility import VIEWER_ID, is_post_visible, is_unmoderated

# The post's author owns the project, so only moderation can hide it from someone who sees the post.
_project_title = select(Project.title).where(
    Project.id == Post.project_id, or_(is_unmoderated(Project), Project.owner_id == VIEWER_ID)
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
        Post.moderation_state,
        Post.created_at,
        Post.mentions,
        Post.is_edited,
        Post.project_id,
        _project_title.label("project_title"),
        select_product_link(Post.product_id).label("product_link"),
        *USER_SUMMARY_COLUMNS,
        *HOBBY_COLUMNS,
        exists().where(Bookmark.post_id == Post.id, Bookmark.user_id == VIEWER_ID).label("is_bookmarked"),
        exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID).label("is_liked"),
        select_media_items(PostAttachment, PostAttachment.post_id == Post.id).label("media_items"),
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
        media=build_media_items(row.media_items),
        project=ProjectLinkResponse(id=row.project_id, title=row.project_title) if row.project_title else None,
        product=build_product_link(row.product_link),
        like_count=row.like_count,
        comment_count=row.comment_count,
        is_liked=row.is_liked,
        is_bookmarked=row.is_bookmarked,
        is_edited=row.is_edited,
        status=row.status,
        moderation_state=row.moderation_state,
        created_at=row.created_at,
    )
