from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import aliased

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.comments.schemas import CommentPageResponse, CommentResponse
from bobbin.core.database import AnyRow, AnySelect, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import PageQuery, RowPage, TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, Thread
from bobbin.models.comments import Comment, CommentStatus
from bobbin.models.posts import Post
from bobbin.posts.access import PUBLISHED_POST_QUERY, load_published_post
from bobbin.visibility import (
    COMMENT_MODERATOR_ID,
    VIEWER_ID,
    is_comment_visible,
    is_commenter_visible,
    is_post_published_to_viewer,
    is_thread_published_to_viewer,
)

_reply_alias = aliased(Comment)
_is_own_hidden = and_(Comment.status == CommentStatus.HIDDEN, Comment.author_id == VIEWER_ID)


def _select_reply_count(moderator_id: ColumnElement[UUID | None]) -> ColumnElement[int]:
    return (
        select(func.count())
        .where(
            _reply_alias.parent_id == Comment.id,
            _reply_alias.status == CommentStatus.PUBLISHED,
            is_commenter_visible(_reply_alias, moderator_id),
        )
        .correlate(Comment)
        .scalar_subquery()
    )


def _is_comment_listed(moderator_id: ColumnElement[UUID | None]) -> ColumnElement[bool]:
    """A deleted or hidden comment stays as a placeholder, so that other members' replies are not lost with it."""
    is_placeholder = and_(is_commenter_visible(Comment, moderator_id), _select_reply_count(moderator_id) > 0)
    return or_(is_comment_visible(moderator_id), _is_own_hidden, is_placeholder)


def _select_comment_rows(moderator_id: ColumnElement[UUID | None]) -> AnySelect:
    return select(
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
        _select_reply_count(moderator_id).label("reply_count"),
        *USER_SUMMARY_COLUMNS,
    ).join_from(Comment, User)


def _build_page_query(
    condition: ColumnElement[bool], moderator_query: AnySelect, *, is_ascending: bool
) -> TimeOrderedQuery:
    """`moderator_query` runs once for the page, instead of for each comment. Without a row, the page is empty."""
    moderator_ids = select(moderator_query.cte())
    moderator_id = moderator_ids.scalar_subquery()
    keys = select(Comment.created_at, Comment.id).where(
        condition, moderator_ids.exists(), _is_comment_listed(moderator_id)
    )
    return TimeOrderedQuery(keys, _select_comment_rows(moderator_id), Comment.id, is_ascending=is_ascending)


IS_SUBJECT_VISIBLE = or_(
    exists().where(Post.id == Comment.post_id, is_post_published_to_viewer()),
    exists().where(Thread.id == Comment.thread_id, Channel.id == Thread.channel_id, is_thread_published_to_viewer()),
)
COMMENT_QUERY = _select_comment_rows(COMMENT_MODERATOR_ID).where(
    Comment.id == bindparam("comment_id"), _is_comment_listed(COMMENT_MODERATOR_ID), IS_SUBJECT_VISIBLE
)
POST_COMMENTS_QUERY = _build_page_query(
    and_(Comment.post_id == bindparam("post_id"), Comment.parent_id.is_(None)),
    PUBLISHED_POST_QUERY.with_only_columns(Post.author_id),
    is_ascending=False,
)
THREAD_MODERATOR_QUERY = (
    select(Channel.owner_id).join(Thread).where(Thread.id == bindparam("thread_id"), is_thread_published_to_viewer())
)
THREAD_COMMENTS_QUERY = _build_page_query(
    and_(Comment.thread_id == bindparam("thread_id"), Comment.parent_id.is_(None)),
    THREAD_MODERATOR_QUERY,
    is_ascending=True,
)
REPLIES_QUERY = _build_page_query(
    Comment.parent_id == bindparam("parent_id"),
    select(COMMENT_MODERATOR_ID).where(Comment.id == bindparam("parent_id")),
    is_ascending=True,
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
    if not row_page.rows and db.session.execute(THREAD_MODERATOR_QUERY, parameters).first() is None:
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
