from uuid import uuid4

from bobbin.core.database import db
from bobbin.models.notifications import Notification, NotificationType
from bobbin.models.orders import Order, OrderAction, OrderEvent, OrderRole
from bobbin.notifications.recording import add_notifications
from bobbin.orders.emails import send_order_email
from bobbin.orders.parties import get_counterpart_id, get_party_id
from bobbin.outbox import enqueue_durably


def record_order_event(order: Order, action: OrderAction) -> None:
    """Add `action` to the timeline of `order`, and tell its parties in Activity and by email."""
    event = OrderEvent(id=uuid4(), order_id=order.id, action=action)
    db.session.add(event)
    db.session.flush()
    add_notifications(*(_build_notification(order, event, role) for role in OrderRole))
    if order.total_minor > 0:
        for role in OrderRole:
            enqueue_durably(send_order_email, event.id, role)


def _build_notification(order: Order, event: OrderEvent, role: OrderRole) -> Notification:
    return Notification(
        type=NotificationType.ORDER,
        recipient_id=get_party_id(order, role),
        actor_id=get_counterpart_id(order, role),
        order_event_id=event.id,
        subject_id=event.id,
    )
