"""The one table of an order's status changes."""

from typing import NamedTuple

from bobbin.core.clock import get_current_time
from bobbin.models.orders import Order, OrderAction, OrderRole, OrderStatus


class Transition(NamedTuple):
    from_statuses: set[OrderStatus]
    to_status: OrderStatus
    # Who may request it. None if a payment or a deadline triggers it.
    role: OrderRole | None
    requires_late_order: bool = False


REFUNDABLE_STATUSES = {OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.DELIVERED}
TRANSITIONS = {
    OrderAction.PAY: Transition({OrderStatus.PENDING_PAYMENT}, OrderStatus.PAID, None),
    OrderAction.CANCEL: Transition({OrderStatus.PENDING_PAYMENT}, OrderStatus.CANCELLED, OrderRole.BUYER),
    OrderAction.EXPIRE: Transition({OrderStatus.PENDING_PAYMENT}, OrderStatus.CANCELLED, None),
    OrderAction.SHIP: Transition({OrderStatus.PAID}, OrderStatus.SHIPPED, OrderRole.SELLER),
    OrderAction.CANCEL_LATE: Transition(
        {OrderStatus.PAID}, OrderStatus.REFUNDED, OrderRole.BUYER, requires_late_order=True
    ),
    OrderAction.AUTO_REFUND: Transition({OrderStatus.PAID}, OrderStatus.REFUNDED, None),
    OrderAction.CONFIRM_DELIVERY: Transition({OrderStatus.SHIPPED}, OrderStatus.DELIVERED, OrderRole.BUYER),
    OrderAction.AUTO_DELIVER: Transition({OrderStatus.SHIPPED}, OrderStatus.DELIVERED, None),
    OrderAction.REFUND: Transition(REFUNDABLE_STATUSES, OrderStatus.REFUNDED, OrderRole.SELLER),
    OrderAction.UPHOLD_DISPUTE: Transition(REFUNDABLE_STATUSES, OrderStatus.REFUNDED, None),
    OrderAction.CANCEL_FOR_DELETION: Transition({OrderStatus.PENDING_PAYMENT}, OrderStatus.CANCELLED, None),
    OrderAction.REFUND_FOR_DELETION: Transition({OrderStatus.PAID}, OrderStatus.REFUNDED, None),
}

# What happens at `Order.due_at`.
DUE_ACTION_BY_STATUS = {
    OrderStatus.PENDING_PAYMENT: OrderAction.EXPIRE,
    OrderStatus.PAID: OrderAction.AUTO_REFUND,
    OrderStatus.SHIPPED: OrderAction.AUTO_DELIVER,
}


def is_order_late(order: Order) -> bool:
    return order.status is OrderStatus.PAID and order.late_at is not None and order.late_at <= get_current_time()


def is_action_allowed(order: Order, action: OrderAction) -> bool:
    transition = TRANSITIONS[action]
    # Refunding a free product would only remove it from the buyer's library.
    if order.total_minor == 0:
        return False
    return order.status in transition.from_statuses and (is_order_late(order) or not transition.requires_late_order)


def list_available_actions(order: Order, role: OrderRole) -> list[OrderAction]:
    return [action for action in TRANSITIONS if TRANSITIONS[action].role is role and is_action_allowed(order, action)]
