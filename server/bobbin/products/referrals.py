"""Attributing orders to the posts that led to them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.analytics import PostReferral
from bobbin.models.orders import Order
from bobbin.models.posts import Post

ATTRIBUTION_PERIOD = timedelta(days=7)


def record_post_referral(viewer: User, product_id: UUID, post_id: UUID) -> None:
    if db.session.scalar(select(Post.id).filter_by(id=post_id, product_id=product_id)):
        statement = insert(PostReferral).values(user_id=viewer.id, product_id=product_id)
        db.session.execute(
            statement.on_conflict_do_update(
                index_elements=["user_id", "product_id"], set_={"created_at": get_current_time()}
            )
        )


def is_referred_by_post(order: Order) -> ColumnElement[bool]:
    """The buyer has recently opened one of the order's products from a post."""
    return exists().where(
        PostReferral.user_id == order.buyer_id,
        PostReferral.product_id.in_([item.product_id for item in order.items]),
        PostReferral.created_at > get_current_time() - ATTRIBUTION_PERIOD,
    )
