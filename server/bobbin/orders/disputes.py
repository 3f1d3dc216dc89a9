"""A buyer's report of a problem. While it is open, the order is neither delivered automatically nor paid out."""

from datetime import timedelta
from uuid import UUID

from blinker import Signal

from bobbin.core.clock import get_current_time
from bobbin.core.database import assign_columns, db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.orders import Dispute, DisputeStatus, Order, OrderAction, OrderRole, OrderStatus
from bobbin.orders.events import record_order_event
from bobbin.orders.parties import get_party_id, lock_order_as
from bobbin.orders.schemas import DisputeRequest

# Sent with the locked Order after each change of its `dispute_status`.
dispute_changed = Signal()


def list_dispute_actions(order: Order, role: OrderRole) -> list[OrderAction]:
    if order.dispute_status is DisputeStatus.OPEN:
        return [OrderAction.WITHDRAW_DISPUTE if role is OrderRole.BUYER else OrderAction.ANSWER_DISPUTE]
    return [OrderAction.OPEN_DISPUTE] if role is OrderRole.BUYER and _is_disputable(order) else []


def submit_dispute(buyer: User, order_id: UUID, request: DisputeRequest) -> None:
    """Repeating the request changes nothing."""
    order = lock_order_as(buyer, order_id, OrderRole.BUYER)
    if order.dispute_status is DisputeStatus.OPEN:
        return
    _require_action(order, OrderRole.BUYER, OrderAction.OPEN_DISPUTE)
    dispute = db.session.get(Dispute, order.id) or Dispute(order_id=order.id, seller_answer="")
    assign_columns(dispute, dict(request))
    db.session.add(dispute)
    set_dispute_status(order, DisputeStatus.OPEN)
    record_order_event(order, OrderAction.OPEN_DISPUTE)


def save_dispute_answer(seller: User, order_id: UUID, answer: str) -> None:
    order = lock_order_as(seller, order_id, OrderRole.SELLER)
    _require_action(order, OrderRole.SELLER, OrderAction.ANSWER_DISPUTE)
    dispute = db.session.get_one(Dispute, order.id)
    if not dispute.seller_answer:
        record_order_event(order, OrderAction.ANSWER_DISPUTE)
    dispute.seller_answer = answer


def withdraw_own_dispute(buyer: User, order_id: UUID) -> None:
    order = lock_order_as(buyer, order_id, OrderRole.BUYER)
    if order.dispute_status is DisputeStatus.OPEN:
        set_dispute_status(order, DisputeStatus.WITHDRAWN)
        record_order_event(order, OrderAction.WITHDRAW_DISPUTE)


def set_dispute_status(order: Order, status: DisputeStatus) -> None:
    order.dispute_status = status
    dispute_changed.send(order)


def _is_disputable(order: Order) -> bool:
    if order.total_minor == 0 or order.dispute_status is DisputeStatus.REJECTED:
        return False
    if order.status is OrderStatus.DELIVERED and order.delivered_at:
        return get_current_time() < order.delivered_at + timedelta(days=get_settings().dispute_window_days)
    return order.status in (OrderStatus.PAID, OrderStatus.SHIPPED)


def _require_action(order: Order, role: OrderRole, action: OrderAction) -> None:
    if action not in list_dispute_actions(order, role):
        raise ApiError(ErrorCode.INVALID_ORDER_STATUS, f"action={action} is not allowed for order_id={order.id}")
    enforce_rate_limit(get_settings().report_rate_limit, f"dispute:{get_party_id(order, role)}")
