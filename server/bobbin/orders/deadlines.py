from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.models.orders import Order
from bobbin.orders.lifecycle import apply_order_action
from bobbin.orders.parties import lock_order
from bobbin.orders.transitions import DUE_ACTION_BY_STATUS


@shared_task
def enqueue_due_orders() -> None:
    for order_id in db.session.scalars(select(Order.id).where(Order.due_at <= get_current_time())):
        enqueue_after_commit(advance_due_order, order_id)


@shared_task
def advance_due_order(order_id: UUID) -> None:
    """Expire, refund or deliver the order, unless its status has changed since it was enqueued."""
    order = lock_order(order_id)
    if order and order.due_at and order.due_at <= get_current_time():
        apply_order_action(order, DUE_ACTION_BY_STATUS[order.status])
