from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import aliased

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.comments.schemas import CommentPageResponse, CommentResponse
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import PageQuery, RowPage, TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, Thread
from bobbin.models.comments import Comment, CommentStatus
from bobbin.models.posts import Post
from bobbin.posts.access import PUBLISHED_POST_QUERY, load_published_post
from bobbin.visibility import (
    VIEWER_ID,
    is_comment_visible,
    is_commenter_visible,
    is_post_published_to_viewer,
    is_thread_published_to_viewer,
)

_reply_alias = aliased(Comment)
REPLY_COUNT = (
    select(func.count())
    .where(
        _reply_alias.parent_id == Comment.id,
        _reply_alias.status == CommentStatus.PUBLISHED,
        is_commenter_visible(_reply_alias),
    )
    .correlate(Comment)
    .scalar_subquery()
)
_is_own_hidden = and_(Comment.status == CommentStatus.HIDDEN, Comment.author_id == VIEWER_ID)
# A deleted or hidden comment stays as a placeholder, so that other members' replies are not lost with it.
IS_COMMENT_LISTED = or_(is_comment_visible(), _is_own_hidden, and_(is_commenter_visible(Comment), REPLY_COUNT > 0))

COMMENT_ROWS_QUERY = select(
    Comment.id,
    Comment.post_id,
    Comment.thread_id,
    Comment.parent_id,
    Comment.body,
    Comment.mentions,
    Comment.is_edited,
    Comment.moderation_state,
    or_(Comment.status == CommentStatus.PUBLISHED, _is_own_hidden).label("is_readable"),
    Comment.created_at,
    REPLY_COUNT.label("reply_count"),
    *USER_SUMMARY_COLUMNS,
).join_from(Comment, User)

IS_SUBJECT_VISIBLE = or_(
    exists().where(Post.id == Comment.post_id, is_post_published_to_viewer()),
    exists().where(Thread.id == Comment.thread_id, Channel.id == Thread.channel_id, is_thread_published_to_viewer()),
)
COMMENT_QUERY = COMMENT_ROWS_QUERY.where(Comment.id == bindparam("comment_id"), IS_COMMENT_LISTED, IS_SUBJECT_VISIBLE)

_listed_keys = select(Comment.created_at, Comment.id).where(IS_COMMENT_LISTED)
_top_level_keys = _listed_keys.where(Comment.parent_id.is_(None))
_is_thread_published = exists().where(
    Thread.id == bindparam("thread_id"), Channel.id == Thread.channel_id, is_thread_published_to_viewer()
)
POST_COMMENTS_QUERY = TimeOrderedQuery(
    _top_level_keys.where(Comment.post_id == bindparam("post_id"), PUBLISHED_POST_QUERY.exists()),
    COMMENT_ROWS_QUERY,
    Comment.id,
)
THREAD_COMMENTS_QUERY = TimeOrderedQuery(
    _top_level_keys.where(Comment.thread_id == bindparam("thread_id"), _is_thread_published),
    COMMENT_ROWS_QUERY,
    Comment.id,
    is_ascending=True,
)
REPLIES_QUERY = TimeOrderedQuery(
    _listed_keys.where(Comment.parent_id == bindparam("parent_id")), COMMENT_ROWS_QUERY, Comment.id, is_ascending=True
)


def load_comment(viewer: User, comment_id: UUID) -> CommentResponse:
    row = db.session.execute(COMMENT_QUERY, {"viewer_id": viewer.id, "comment_id": comment_id}).one_or_none()
    if row is None:
        raise NotFoundError("comment", comment_id)
    return _build_comment(row)


def load_post_comments(viewer: User, post_id: UUID, page: PageQuery) -> CommentPageResponse:
    row_page = POST_COMMENTS_QUERY.fetch_page(page, viewer_id=viewer.id, post_id=post_id)
    if not row_page.rows:
        load_published_post(viewer, post_id)
    return _build_comment_page(row_page)


def load_thread_comments(viewer: User, thread_id: UUID, page: PageQuery) -> CommentPageResponse:
    parameters = {"viewer_id": viewer.id, "thread_id": thread_id}
    row_page = THREAD_COMMENTS_QUERY.fetch_page(page, **parameters)
    if not row_page.rows and not db.session.scalar(select(_is_thread_published), parameters):
        raise NotFoundError("thread", thread_id)
    return _build_comment_page(row_page)


def load_replies(viewer: User, comment_id: UUID, page: PageQuery) -> CommentPageResponse:
    parent = load_comment(viewer, comment_id)
    return _build_comment_page(REPLIES_QUERY.fetch_page(page, viewer_id=viewer.id, parent_id=parent.id))


def _build_comment_page(page: RowPage) -> CommentPageResponse:
    return CommentPageResponse(items=[_build_comment(row) for row in page.rows], next_cursor=page.next_cursor)


def _build_comment(row: AnyRow) -> CommentResponse:
    return CommentResponse(
        id=row.id,
        post_id=row.post_id,
        thread_id=row.thread_id,
        parent_id=row.parent_id,
        author=build_user_summary(row) if row.is_readable else None,
        body=row.body if row.is_readable else "",
        mentions=row.mentions if row.is_readable else {},
        moderation_state=row.moderation_state,
        reply_count=row.reply_count,
        is_edited=row.is_edited,
        created_at=row.created_at,
    )
