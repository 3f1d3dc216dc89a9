from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.models.orders import OrderAction
from bobbin.models.payments import Payment
from bobbin.orders.events import record_order_event
from bobbin.orders.lifecycle import apply_order_action
from bobbin.orders.parties import lock_order
from bobbin.orders.refunds import queue_refund
from bobbin.orders.transitions import is_action_allowed

INSERT_PAYMENT = insert(Payment).on_conflict_do_nothing().returning(Payment.ref)


class ReceiptOutcome(StrEnum):
    PAID = auto()
    REFUND_QUEUED = auto()
    ALREADY_RECORDED = auto()


def record_payment(order_id: UUID | None, payment_ref: str, amount_minor: int, currency: str) -> ReceiptOutcome:
    """Record money that has arrived. It pays an unpaid order with exactly this total, and is otherwise refunded."""
    order = lock_order(order_id) if order_id else None
    values = {"ref": payment_ref, "order_id": order and order.id, "amount_minor": amount_minor, "currency": currency}
    if db.session.scalar(INSERT_PAYMENT, values) is None:
        return ReceiptOutcome.ALREADY_RECORDED

    is_exact_total = order is not None and (amount_minor, currency) == (order.total_minor, order.currency)
    if order and is_exact_total and is_action_allowed(order, OrderAction.PAY):
        order.payment_ref = payment_ref
        apply_order_action(order, OrderAction.PAY)
        return ReceiptOutcome.PAID

    queue_refund(payment_ref)
    if order:
        record_order_event(order, OrderAction.RETURN_PAYMENT)
    return ReceiptOutcome.REFUND_QUEUED
