"""A refund is a committed row before the gateway is called, and is requested until the gateway accepts it."""

from datetime import timedelta
from uuid import UUID, uuid4

from celery import shared_task
from sqlalchemy import select, update

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.payment_gateway import Transfer
from bobbin.integrations.registry import get_integrations
from bobbin.models.payments import Refund, RefundStatus

SUBMISSION_TIMEOUT = timedelta(minutes=5)


def queue_refund(payment_ref: str) -> None:
    refund = Refund(id=uuid4(), payment_ref=payment_ref)
    db.session.add(refund)
    enqueue_after_commit(submit_refund, refund.id)


@shared_task
def submit_refund(refund_id: UUID) -> None:
    refund = db.session.get_one(Refund, refund_id)
    if refund.status is not RefundStatus.QUEUED:
        return
    transfer = Transfer(id=refund.id, amount_minor=refund.payment.amount_minor, currency=refund.payment.currency)
    result = get_integrations().payment_gateway.refund_payment(refund.payment_ref, transfer)

    # The gateway's confirmation may have arrived during the call.
    db.session.execute(
        update(Refund)
        .filter_by(id=refund_id, status=RefundStatus.QUEUED)
        .values(status=RefundStatus.SENT if result == "sent" else RefundStatus.SUBMITTED)
    )


@shared_task
def requeue_overdue_refunds() -> None:
    overdue_ids_query = select(Refund.id).where(
        Refund.status == RefundStatus.QUEUED, Refund.created_at < get_current_time() - SUBMISSION_TIMEOUT
    )
    for refund_id in db.session.scalars(overdue_ids_query):
        enqueue_after_commit(submit_refund, refund_id)


def mark_refund_sent(refund_id: UUID) -> bool:
    """Return False if there is no such refund."""
    statement = update(Refund).filter_by(id=refund_id).values(status=RefundStatus.SENT)
    return db.session.scalar(statement.returning(Refund.id)) is not None
