"""Ends what a deleted member has open with others. Repeating it changes nothing."""

from sqlalchemy import delete, or_, select, update

from bobbin.channels.membership import remove_channel_member
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.messaging.groups import remove_member
from bobbin.models.accounts import User
from bobbin.models.channels import ChannelMember
from bobbin.models.messaging import Conversation, ConversationMember
from bobbin.models.orders import Order, OrderAction, OrderStatus
from bobbin.models.privacy import DataExport, ExportStatus
from bobbin.models.relationships import Block, Follow
from bobbin.orders.lifecycle import apply_order_action
from bobbin.orders.parties import lock_order
from bobbin.payouts.scheduling import create_final_payout
from bobbin.privacy.ownership import IS_OWN_ORDER
from bobbin.shops.access import LOCKED_OWN_SHOP_QUERY

ACTION_BY_STATUS = {
    OrderStatus.PENDING_PAYMENT: OrderAction.CANCEL_FOR_DELETION,
    OrderStatus.PAID: OrderAction.REFUND_FOR_DELETION,
}
UNSHIPPED_ORDER_IDS_QUERY = select(Order.id).where(IS_OWN_ORDER, Order.status.in_(ACTION_BY_STATUS)).order_by(Order.id)


def close_account(user: User) -> None:
    _end_unshipped_orders(user)
    if shop := db.session.scalar(LOCKED_OWN_SHOP_QUERY, {"owner_id": user.id}):
        create_final_payout(shop)
    _delete_relationships(user)
    _leave_channels_and_groups(user)
    db.session.execute(
        update(DataExport).filter_by(user_id=user.id).values(status=ExportStatus.FAILED, due_at=get_current_time())
    )


def _end_unshipped_orders(user: User) -> None:
    for order_id in db.session.scalars(UNSHIPPED_ORDER_IDS_QUERY, {"viewer_id": user.id}).all():
        order = lock_order(order_id)
        if order and order.status in ACTION_BY_STATUS:
            apply_order_action(order, ACTION_BY_STATUS[order.status])


def _delete_relationships(user: User) -> None:
    db.session.execute(delete(Block).where(or_(Block.blocker_id == user.id, Block.blocked_id == user.id)))
    followee_ids = delete(Follow).filter_by(follower_id=user.id).returning(Follow.followee_id).cte()
    follower_ids = delete(Follow).filter_by(followee_id=user.id).returning(Follow.follower_id).cte()
    db.session.execute(
        update(User).where(User.id.in_(select(followee_ids))).values(follower_count=User.follower_count - 1)
    )
    db.session.execute(
        update(User).where(User.id.in_(select(follower_ids))).values(following_count=User.following_count - 1)
    )
    user.follower_count = user.following_count = 0


def _leave_channels_and_groups(user: User) -> None:
    for channel_id in db.session.scalars(select(ChannelMember.channel_id).filter_by(user_id=user.id)).all():
        remove_channel_member(user, channel_id)
    group_ids_query = (
        select(Conversation.id).filter_by(is_group=True).join(ConversationMember).filter_by(user_id=user.id)
    )
    for group_id in db.session.scalars(group_ids_query).all():
        remove_member(user, group_id, user.id)
