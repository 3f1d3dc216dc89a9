"""Applying a transition to an order, with its effects on stock, money and deadlines."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.settings import get_settings
from bobbin.models.library import LibraryEntry
from bobbin.models.orders import DisputeStatus, Order, OrderAction, OrderStatus, PayMethod
from bobbin.models.payments import ShopLedgerEntry, ShopLedgerReason
from bobbin.models.tokens import TokenRefType
from bobbin.orders.disputes import set_dispute_status
from bobbin.orders.events import record_order_event
from bobbin.orders.refunds import queue_refund
from bobbin.orders.transitions import TRANSITIONS, is_action_allowed
from bobbin.products.stock import adjust_stock, lock_products
from bobbin.tokens.ledger import LedgerRef, reverse_payment


def apply_order_action(order: Order, action: OrderAction) -> None:
    """The caller holds the row lock of `order`, and has checked the role."""
    if not is_action_allowed(order, action):
        message = f"action={action} is not allowed for order_id={order.id} with status {order.status}"
        raise ApiError(ErrorCode.INVALID_ORDER_STATUS, message)

    previous_status = order.status
    order.status = TRANSITIONS[action].to_status
    order.due_at = None
    if order.dispute_status is DisputeStatus.REJECTED:
        # The decision was about the previous status, so the buyer may report a new problem.
        order.dispute_status = None
    match order.status:
        case OrderStatus.PAID:
            order.paid_at = get_current_time()
            _set_shipping_deadline(order)
        case OrderStatus.SHIPPED:
            order.due_at = get_current_time() + timedelta(days=get_settings().auto_delivery_days)
        case OrderStatus.DELIVERED:
            order.delivered_at = get_current_time()
            _add_ledger_entry(order, ShopLedgerReason.SALE)
        case OrderStatus.CANCELLED:
            _release_stock(order)
        case OrderStatus.REFUNDED:
            order.refunded_at = get_current_time()
            _reverse_sale(order, previous_status, action)
            if order.dispute_status is DisputeStatus.OPEN:
                set_dispute_status(order, DisputeStatus.REFUNDED)
    record_order_event(order, action)


def _set_shipping_deadline(order: Order) -> None:
    time_zone = ZoneInfo(order.shop.time_zone)
    order.ship_by_date = get_current_time().astimezone(time_zone).date() + timedelta(days=order.processing_days)
    order.late_at = datetime.combine(order.ship_by_date + timedelta(days=1), time.min, time_zone)
    order.due_at = order.late_at + timedelta(days=get_settings().auto_refund_days)


def _reverse_sale(order: Order, previous_status: OrderStatus, action: OrderAction) -> None:
    if order.pay_method is PayMethod.TOKENS:
        _reverse_unlock(order, action)
    elif previous_status is OrderStatus.PAID:
        _release_stock(order)
    elif previous_status is OrderStatus.DELIVERED:
        _add_ledger_entry(order, ShopLedgerReason.REFUND)
    if order.payment_ref:
        queue_refund(order.payment_ref)


def _reverse_unlock(order: Order, action: OrderAction) -> None:
    reverse_payment(
        LedgerRef(TokenRefType.ORDER, order.id),
        payer_id=order.buyer_id,
        creator_id=order.shop.owner_id,
        allows_debt=action is OrderAction.UPHOLD_DISPUTE,
    )
    db.session.execute(delete(LibraryEntry).filter_by(user_id=order.buyer_id, order_id=order.id))


def _release_stock(order: Order) -> None:
    products_by_id = lock_products(item.product_id for item in order.items)
    for item in order.items:
        adjust_stock(products_by_id[item.product_id], item.qty)


def _add_ledger_entry(order: Order, reason: ShopLedgerReason) -> None:
    earnings_minor = order.total_minor - order.fee_minor
    delta_minor = earnings_minor if reason is ShopLedgerReason.SALE else -earnings_minor
    db.session.add(ShopLedgerEntry(shop_id=order.shop_id, order_id=order.id, reason=reason, delta_minor=delta_minor))
