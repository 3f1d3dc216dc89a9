"""Ends what a deleted member has open with others. Repeating it changes nothing."""

from sqlalchemy import delete, or_, select, union, update

from bobbin.channels.membership import remove_channel_member
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.media.relocation import set_media_private
from bobbin.messaging.groups import remove_member
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, ChannelMember
from bobbin.models.media import Media, MediaStatus
from bobbin.models.messaging import Conversation, ConversationMember
from bobbin.models.orders import Order, OrderAction, OrderStatus
from bobbin.models.privacy import DataExport, ExportStatus
from bobbin.models.projects import ProjectFollow
from bobbin.models.relationships import Block, Follow
from bobbin.orders.lifecycle import apply_order_action
from bobbin.orders.parties import lock_order
from bobbin.payouts.scheduling import create_final_payout
from bobbin.privacy.ownership import IS_OWN_ORDER
from bobbin.relationships.follows import delete_follow, lock_user_pair
from bobbin.shops.access import LOCKED_OWN_SHOP_QUERY

ACTION_BY_STATUS = {
    OrderStatus.PENDING_PAYMENT: OrderAction.CANCEL_FOR_DELETION,
    OrderStatus.PAID: OrderAction.REFUND_FOR_DELETION,
}
UNSHIPPED_ORDER_IDS_QUERY = select(Order.id).where(IS_OWN_ORDER, Order.status.in_(ACTION_BY_STATUS)).order_by(Order.id)


def close_account(user: User) -> None:
    set_media_private(
        db.session.scalars(select(Media.key).filter_by(uploader_id=user.id, status=MediaStatus.READY)).all(),
        is_private=True,
    )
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
    db.session.execute(delete(ProjectFollow).filter_by(user_id=user.id))
    related_ids = union(
        select(Follow.followee_id).filter_by(follower_id=user.id),
        select(Follow.follower_id).filter_by(followee_id=user.id),
    )
    for related_id in sorted(db.session.scalars(related_ids)):
        related_user = lock_user_pair(user, related_id)
        delete_follow(user, related_user)
        delete_follow(related_user, user)


def _leave_channels_and_groups(user: User) -> None:
    db.session.execute(update(Channel).filter_by(owner_id=user.id).values(description=""))
    for channel_id in db.session.scalars(select(ChannelMember.channel_id).filter_by(user_id=user.id)).all():
        remove_channel_member(user, channel_id)
    group_ids_query = (
        select(Conversation.id).filter_by(is_group=True).join(ConversationMember).filter_by(user_id=user.id)
    )
    for group_id in db.session.scalars(group_ids_query).all():
        remove_member(user, group_id, user.id)
