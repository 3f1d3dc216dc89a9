"""What buyers and sellers do to their orders. Repeating a request that has succeeded changes nothing."""

from uuid import UUID

from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.orders import Order, OrderAction
from bobbin.orders.events import record_order_event
from bobbin.orders.lifecycle import apply_order_action
from bobbin.orders.parties import lock_order_as
from bobbin.orders.schemas import TrackingRequest
from bobbin.orders.transitions import TRANSITIONS


def request_order_action(user: User, order_id: UUID, action: OrderAction) -> Order:
    transition = TRANSITIONS[action]
    order = lock_order_as(user, order_id, transition.role)
    if order.status is not transition.to_status:
        apply_order_action(order, action)
    return order


def save_tracking(seller: User, order_id: UUID, tracking: TrackingRequest) -> None:
    """Ship a paid order, or correct the tracking of a shipped one."""
    order = request_order_action(seller, order_id, OrderAction.SHIP)
    if order.tracking_no and (order.carrier, order.tracking_no) != (tracking.carrier, tracking.tracking_no):
        enforce_rate_limit(get_settings().order_rate_limit, f"tracking:{order.id}")
        record_order_event(order, OrderAction.CORRECT_TRACKING)
    order.carrier = tracking.carrier
    order.tracking_no = tracking.tracking_no
