"""A payout is requested under its own ID until the gateway answers. Only a confirmed failure restores its amounts."""

from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bobbin.accounts.mail import enqueue_notice_email, use_member_language
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.encryption import decrypt_text
from bobbin.core.languages import mark_translatable, translate_text
from bobbin.core.money import format_money
from bobbin.core.settings import get_settings
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.payment_gateway import Transfer
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import User, UserStatus
from bobbin.models.payouts import Payout, TransferStatus
from bobbin.models.shops import Shop
from bobbin.orders.refunds import SUBMISSION_TIMEOUT
from bobbin.payouts.entries import restore_ledgers
from bobbin.shops.events import emit_shop_updated
from bobbin.tokens.ledger import lock_wallets

STATUS_BY_RESULT = {"pending": TransferStatus.SUBMITTED, "sent": TransferStatus.SENT, "failed": TransferStatus.FAILED}
# A status only moves to a later one. A bank can return a transfer that was sent.
STATUS_ORDER = (TransferStatus.QUEUED, TransferStatus.SUBMITTED, TransferStatus.SENT, TransferStatus.FAILED)

EMAIL_TEXTS = {
    TransferStatus.SENT: (
        mark_translatable("Your payout is on its way"),
        mark_translatable("We’ve sent {amount} to your account ending in {digits}."),
    ),
    TransferStatus.FAILED: (
        mark_translatable("We couldn’t send your payout"),
        mark_translatable(
            "The transfer of {amount} to your account ending in {digits} failed. It will be part of your next payout, "
            "so please check your payout account in Bobbin."
        ),
    ),
}
FAILED_FINAL_PAYOUT_MESSAGE = mark_translatable(
    "The transfer of {amount} to your account ending in {digits} failed. Write to {support_email} now, before we erase "
    "your details."
)


@shared_task
def submit_payout(payout_id: UUID) -> None:
    payout = db.session.get_one(Payout, payout_id)
    if payout.status is not TransferStatus.QUEUED:
        return
    transfer = Transfer(id=payout.id, amount_minor=payout.amount_minor, currency=payout.currency)
    result = get_integrations().payment_gateway.send_payout(decrypt_text(payout.encrypted_account_ref), transfer)
    advance_payout(payout_id, STATUS_BY_RESULT[result.status])
    payout.provider_ref = result.provider_ref


@shared_task
def requeue_overdue_payouts() -> None:
    overdue_ids_query = select(Payout.id).where(
        Payout.status == TransferStatus.QUEUED, Payout.created_at < get_current_time() - SUBMISSION_TIMEOUT
    )
    for payout_id in db.session.scalars(overdue_ids_query):
        enqueue_after_commit(submit_payout, payout_id)


def advance_payout(payout_id: UUID, status: TransferStatus) -> TransferStatus | None:
    """Set `status` unless the payout is already at or past it. Return its status, or None if it does not exist."""
    payout = db.session.get(Payout, payout_id, with_for_update={"key_share": True}, populate_existing=True)
    if payout is None:
        return None
    if status is TransferStatus.SENT and payout.status is TransferStatus.FAILED:
        payout.has_conflicting_results = True
    if STATUS_ORDER.index(status) <= STATUS_ORDER.index(payout.status):
        return payout.status

    payout.status = status
    owner_id = db.session.get_one(Shop, payout.shop_id).owner_id
    if status is TransferStatus.FAILED:
        [wallet] = lock_wallets(owner_id)
        restore_ledgers(payout, wallet)
    _notify_shop_owner(payout, owner_id)
    return status


def _notify_shop_owner(payout: Payout, owner_id: UUID) -> None:
    emit_shop_updated(owner_id)
    if payout.status in EMAIL_TEXTS:
        heading, message = EMAIL_TEXTS[payout.status]
        if payout.status is TransferStatus.FAILED and db.session.get_one(User, owner_id).status is UserStatus.DELETED:
            message = FAILED_FINAL_PAYOUT_MESSAGE
        with use_member_language(owner_id):
            amount = format_money(payout.amount_minor, payout.currency)
            paragraph = translate_text(
                message, amount=amount, digits=payout.account_last_digits, support_email=get_settings().support_email
            )
            enqueue_notice_email(owner_id, translate_text(heading), paragraph)
