"""Who may see what, as SQL conditions. Every query applies them before its LIMIT.

The conditions refer to the `viewer_id` parameter, so a statement is built once and executed for any viewer.
"""

from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    case,
    exists,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from bobbin.core.database import inline_enum
from bobbin.models.accounts import User, UserRole, UserStatus
from bobbin.models.channels import Channel, Thread
from bobbin.models.comments import Comment, CommentStatus
from bobbin.models.library import LibraryEntry
from bobbin.models.moderation import ModeratedContent, ModerationState
from bobbin.models.posts import Post, PostHashtag, PostStatus
from bobbin.models.products import LISTED_STATUSES, Product, ProductStatus, ProductType
from bobbin.models.projects import Project
from bobbin.models.relationships import Block
from bobbin.models.reviews import Review
from bobbin.models.shops import PayoutStatus, ShippingOption, Shop

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid())

# Shared by the subqueries, because each alias holds a copy of every column.
_user_alias = aliased(User)

# In either direction.
BLOCKED_USER_IDS = union_all(
    select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID),
    select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID),
)

# The author of the comment's post, or the owner of its thread's channel.
COMMENT_MODERATOR_ID: ColumnElement[UUID | None] = func.coalesce(
    select(Post.author_id).where(Post.id == Comment.post_id).correlate(Comment).scalar_subquery(),
    select(Channel.owner_id).join(Thread).where(Thread.id == Comment.thread_id).correlate(Comment).scalar_subquery(),
)


def is_user_visible(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """The user is active, and neither the user nor the viewer has blocked the other."""
    return _has_status_and_no_block(user_id, UserStatus.ACTIVE)


def is_author_visible(author_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Anonymous content is shown too, although its author has no profile."""
    return _has_status_and_no_block(author_id, UserStatus.ACTIVE, UserStatus.ANONYMOUS)


def is_unmoderated(model: type[ModeratedContent]) -> ColumnElement[bool]:
    return model.moderation_state == inline_enum(ModerationState.VISIBLE)


def is_post_published_to_viewer() -> ColumnElement[bool]:
    return and_(Post.status == inline_enum(PostStatus.PUBLISHED), is_author_visible(Post.author_id))


def is_post_owned_by_viewer() -> ColumnElement[bool]:
    """Authors also see their posts that are processing, hidden or failed."""
    return and_(Post.author_id == VIEWER_ID, Post.status != inline_enum(PostStatus.REMOVED))


def is_post_visible() -> ColumnElement[bool]:
    return or_(is_post_owned_by_viewer(), is_post_published_to_viewer())


def is_project_visible() -> ColumnElement[bool]:
    return or_(Project.owner_id == VIEWER_ID, and_(is_unmoderated(Project), is_user_visible(Project.owner_id)))


def is_channel_visible() -> ColumnElement[bool]:
    """A channel outlives its owner's account, so only a block with the owner hides it."""
    return or_(Channel.owner_id.is_(None), Channel.owner_id.not_in(BLOCKED_USER_IDS))


def can_moderate_channel() -> ColumnElement[bool]:
    """The viewer owns the channel, or is a moderator and the channel has no owner."""
    return case((Channel.owner_id.is_(None), _is_viewer_moderator()), else_=Channel.owner_id == VIEWER_ID)


def is_thread_published_to_viewer() -> ColumnElement[bool]:
    """For a query that joins the thread's channel.

    A block between the author and the channel's owner hides the thread from everyone, because the owner can no longer
    see it to remove it.
    """
    return and_(
        Thread.status == inline_enum(PostStatus.PUBLISHED),
        is_channel_visible(),
        _is_contributor_visible(Thread.author_id, is_moderated_by_staff=Channel.owner_id.is_(None)),
        ~is_block_between(Thread.author_id, Channel.owner_id),
    )


def is_thread_visible() -> ColumnElement[bool]:
    """Authors also see their threads that are processing, hidden or failed."""
    is_own = and_(Thread.author_id == VIEWER_ID, Thread.status != PostStatus.REMOVED, is_channel_visible())
    return or_(is_own, is_thread_published_to_viewer())


def is_commenter_visible(comment: type[Comment], moderator_id: ColumnElement[UUID | None]) -> ColumnElement[bool]:
    """The author of `comment`, a table or its alias, is visible and in no block with `moderator_id`.

    As with a thread, such a block hides the comment from everyone.
    """
    return and_(
        _is_contributor_visible(comment.author_id, is_moderated_by_staff=moderator_id.is_(None)),
        ~is_block_between(comment.author_id, moderator_id),
    )


def is_comment_visible(moderator_id: ColumnElement[UUID | None] = COMMENT_MODERATOR_ID) -> ColumnElement[bool]:
    """The comment is published, and neither its author nor its parent's is hidden. The caller checks its subject."""
    parent_alias = aliased(Comment)
    has_hidden_parent = exists().where(
        parent_alias.id == Comment.parent_id, ~is_commenter_visible(parent_alias, moderator_id)
    )
    return and_(
        Comment.status == CommentStatus.PUBLISHED, is_commenter_visible(Comment, moderator_id), ~has_hidden_parent
    )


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


def is_shop_open(shop: type[Shop] = Shop) -> ColumnElement[bool]:
    """`shop`, a table or its alias, takes orders."""
    return and_(shop.payout_status == inline_enum(PayoutStatus.VERIFIED), ~shop.is_paused)


def is_product_deliverable() -> ColumnElement[bool]:
    """The product needs no shipping, or its shop has a shipping option."""
    option_id = select(ShippingOption.id).where(ShippingOption.shop_id == Product.shop_id).limit(1)
    # With EXISTS inside an OR, the planner may hash the whole table for each statement.
    has_shipping_option = option_id.correlate_except(ShippingOption).scalar_subquery().is_not(None)
    return or_(Product.type != inline_enum(ProductType.PHYSICAL), has_shipping_option)


def is_product_unlocked() -> ColumnElement[bool]:
    entry_alias = aliased(LibraryEntry)
    return exists().where(entry_alias.product_id == Product.id, entry_alias.user_id == VIEWER_ID)


def has_listed_status() -> ColumnElement[bool]:
    return Product.status.in_([inline_enum(status) for status in LISTED_STATUSES])


def is_product_listed_to_viewer() -> ColumnElement[bool]:
    """For a query that joins the product's shop. A listed product may be sold out, or its shop closed."""
    return and_(
        has_listed_status(),
        is_product_processed(),
        is_unmoderated(Product),
        is_user_visible(Shop.owner_id),
    )


def is_product_for_sale() -> ColumnElement[bool]:
    """The product is listed to the viewer, in stock and deliverable, and its shop is open."""
    shop_alias = aliased(Shop)
    is_shop_available = select(and_(is_shop_open(shop_alias), is_user_visible(shop_alias.owner_id))).where(
        shop_alias.id == Product.shop_id
    )
    # As a scalar subquery it is checked for each product in index order, instead of being joined to all of them.
    return and_(
        Product.status == inline_enum(ProductStatus.ACTIVE),
        is_product_processed(),
        is_unmoderated(Product),
        is_product_deliverable(),
        is_shop_available.correlate_except(shop_alias).scalar_subquery(),
    )


def is_product_processed() -> ColumnElement[bool]:
    return and_(Product.cover_key.is_not(None), Product.are_contents_ready)


def is_review_visible() -> ColumnElement[bool]:
    """For a query that joins the review's shop.

    Archiving a product does not hide its reviews, so that a seller cannot remove bad ones. The seller sees a review
    despite a block, so that its author cannot prevent a reply.
    """
    return and_(
        or_(is_unmoderated(Review), Review.author_id == VIEWER_ID),
        or_(is_author_visible(Review.author_id), Shop.owner_id == VIEWER_ID),
        is_user_visible(Shop.owner_id),
    )


def _has_status_and_no_block(user_id: SQLColumnExpression[UUID], *statuses: UserStatus) -> ColumnElement[bool]:
    # The negation reads the small index of inactive users.
    has_other_status = (
        exists()
        .where(_user_alias.id == user_id, *(_user_alias.status != inline_enum(status) for status in statuses))
        .correlate_except(_user_alias)
    )
    return and_(~has_other_status, user_id.not_in(BLOCKED_USER_IDS))


def _is_viewer_moderator() -> ColumnElement[bool]:
    return exists().where(_user_alias.id == VIEWER_ID, _user_alias.role == UserRole.MODERATOR)


def _is_contributor_visible(
    author_id: SQLColumnExpression[UUID], *, is_moderated_by_staff: ColumnElement[bool]
) -> ColumnElement[bool]:
    """In a channel without an owner, an author cannot escape the moderators by blocking them."""
    return or_(is_author_visible(author_id), and_(_is_viewer_moderator(), is_moderated_by_staff))


def is_block_between(
    user_id: SQLColumnExpression[UUID], other_user_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    is_either_direction = or_(
        and_(Block.blocker_id == user_id, Block.blocked_id == other_user_id),
        and_(Block.blocked_id == user_id, Block.blocker_id == other_user_id),
    )
    return exists().where(is_either_direction).correlate_except(Block)
