from uuid import UUID

from celery import shared_task
from sqlalchemy import and_, bindparam, select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.models.orders import DisputeStatus, Order, OrderStatus
from bobbin.orders.lifecycle import apply_order_action
from bobbin.orders.parties import lock_order
from bobbin.orders.transitions import DUE_ACTION_BY_STATUS

_is_delivery_paused = and_(
    Order.status == OrderStatus.SHIPPED, Order.dispute_status.is_not_distinct_from(DisputeStatus.OPEN)
)
DUE_ORDER_IDS_QUERY = select(Order.id).where(
    Order.due_at <= bindparam("now", callable_=get_current_time), ~_is_delivery_paused
)


@shared_task
def enqueue_due_orders() -> None:
    for order_id in db.session.scalars(DUE_ORDER_IDS_QUERY):
        enqueue_after_commit(advance_due_order, order_id)


@shared_task
def advance_due_order(order_id: UUID) -> None:
    """Expire, refund or deliver the order, unless it has changed since it was enqueued."""
    order = lock_order(order_id)
    if order and db.session.scalar(DUE_ORDER_IDS_QUERY.filter_by(id=order_id)):
        apply_order_action(order, DUE_ACTION_BY_STATUS[order.status])
