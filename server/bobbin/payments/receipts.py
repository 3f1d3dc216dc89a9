from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from bobbin.accounts.mail import enqueue_notice_email, use_member_language
from bobbin.core.database import db
from bobbin.core.languages import translate_text
from bobbin.core.money import format_money
from bobbin.models.orders import Order, OrderAction, OrderRole
from bobbin.models.payments import Payment
from bobbin.models.tokens import PackOrder
from bobbin.orders.email_texts import EMAIL_TEXTS
from bobbin.orders.events import record_order_event
from bobbin.orders.lifecycle import apply_order_action
from bobbin.orders.parties import lock_order
from bobbin.orders.refunds import queue_refund
from bobbin.orders.transitions import is_action_allowed
from bobbin.tokens.pack_orders import credit_pack_order, is_pack_order_payable

INSERT_PAYMENT = insert(Payment).on_conflict_do_nothing().returning(Payment.ref)


class ReceiptOutcome(StrEnum):
    PAID = auto()
    REFUND_QUEUED = auto()
    ALREADY_RECORDED = auto()


def record_payment(order_id: UUID | None, payment_ref: str, amount_minor: int, currency: str) -> ReceiptOutcome:
    """Record money that has arrived. It pays an unpaid order with exactly this total, and is otherwise refunded."""
    order = (
        (lock_order(order_id) or db.session.get(PackOrder, order_id, with_for_update=True, populate_existing=True))
        if order_id
        else None
    )
    order_column = "pack_order_id" if isinstance(order, PackOrder) else "order_id"
    values = {"ref": payment_ref, order_column: order and order.id, "amount_minor": amount_minor, "currency": currency}
    if db.session.scalar(INSERT_PAYMENT, values) is None:
        return ReceiptOutcome.ALREADY_RECORDED

    if order and (amount_minor, currency) == (order.total_minor, order.currency) and is_order_payable(order):
        order.payment_ref = payment_ref
        if isinstance(order, Order):
            apply_order_action(order, OrderAction.PAY)
        else:
            credit_pack_order(order)
        return ReceiptOutcome.PAID

    queue_refund(payment_ref)
    if isinstance(order, Order):
        record_order_event(order, OrderAction.RETURN_PAYMENT)
    elif order:
        _enqueue_returned_payment_email(order, amount_minor, currency)
    return ReceiptOutcome.REFUND_QUEUED


def is_order_payable(order: Order | PackOrder) -> bool:
    return is_action_allowed(order, OrderAction.PAY) if isinstance(order, Order) else is_pack_order_payable(order)


def _enqueue_returned_payment_email(order: PackOrder, amount_minor: int, currency: str) -> None:
    heading, message = EMAIL_TEXTS[OrderRole.BUYER][OrderAction.RETURN_PAYMENT]
    with use_member_language(order.user_id):
        summary = f"{translate_text('Order {number}', number=order.number)} · {format_money(amount_minor, currency)}"
        enqueue_notice_email(order.user_id, translate_text(heading), summary, translate_text(message))
