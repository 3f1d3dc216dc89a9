"""Who may see what, as SQL conditions. Every query applies them before its LIMIT.

The conditions refer to the `viewer_id` parameter, so a statement is built once and executed for any viewer.
"""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    literal_column,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from bobbin.models.accounts import User, UserStatus
from bobbin.models.comments import Comment, CommentStatus
from bobbin.models.posts import Post, PostHashtag, PostStatus
from bobbin.models.relationships import Block

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid())

# In either direction.
BLOCKED_USER_IDS = union_all(
    select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID),
    select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID),
)


def is_user_visible(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """The user is active, and neither the user nor the viewer has blocked the other."""
    user_alias = aliased(User)
    is_inactive = (
        exists()
        .where(user_alias.id == user_id, user_alias.status != _inline_status(UserStatus.ACTIVE))
        .correlate_except(user_alias)
    )
    return and_(~is_inactive, user_id.not_in(BLOCKED_USER_IDS))


def is_post_published_to_viewer() -> ColumnElement[bool]:
    return and_(Post.status == _inline_status(PostStatus.PUBLISHED), is_user_visible(Post.author_id))


def is_post_owned_by_viewer() -> ColumnElement[bool]:
    """Authors also see their posts that are processing, hidden or failed."""
    return and_(Post.author_id == VIEWER_ID, Post.status != _inline_status(PostStatus.REMOVED))


def is_post_visible() -> ColumnElement[bool]:
    return or_(is_post_owned_by_viewer(), is_post_published_to_viewer())


def is_commenter_visible(comment: type[Comment]) -> ColumnElement[bool]:
    """The author of `comment`, a table or its alias, is visible and in no block with the post's author.

    Such a block hides the comment from everyone, because the post's author can no longer see it to delete it.
    """
    post_alias = aliased(Post)
    post_author_id = (
        select(post_alias.author_id).where(post_alias.id == comment.post_id).correlate(comment).scalar_subquery()
    )
    return and_(
        is_user_visible(comment.author_id),
        ~exists().where(
            or_(
                and_(Block.blocker_id == comment.author_id, Block.blocked_id == post_author_id),
                and_(Block.blocked_id == comment.author_id, Block.blocker_id == post_author_id),
            )
        ),
    )


def is_comment_visible() -> ColumnElement[bool]:
    """The comment is published, and neither its author nor its parent's is hidden. The caller checks the post."""
    parent_alias = aliased(Comment)
    has_hidden_parent = exists().where(parent_alias.id == Comment.parent_id, ~is_commenter_visible(parent_alias))
    return and_(Comment.status == CommentStatus.PUBLISHED, is_commenter_visible(Comment), ~has_hidden_parent)


def is_hashtag_visible(hashtag: SQLColumnExpression[str | None]) -> ColumnElement[bool]:
    """At least one post with `hashtag` is published to the viewer."""
    newest_post_id = (
        select(Post.id)
        .join(PostHashtag)
        .where(PostHashtag.hashtag == hashtag, is_post_published_to_viewer())
        .order_by(PostHashtag.posted_at.desc())
        .limit(1)
    )
    # With EXISTS, the planner may join every tagged post instead of stopping at the first.
    return newest_post_id.scalar_subquery().is_not(None)


def _inline_status(status: StrEnum) -> ColumnElement[StrEnum]:
    """Render `status` as a literal: a prepared statement cannot match a partial index through a parameter."""
    return literal_column(f"'{status}'")
