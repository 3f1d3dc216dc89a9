"""Outgoing transfers, which are refunds and payouts."""

from uuid import UUID

from bobbin.models.payouts import TransferStatus
from bobbin.orders.refunds import mark_refund_sent
from bobbin.payouts.sending import advance_payout


def mark_transfer_sent(transfer_id: UUID) -> bool:
    """Return False if there is no such transfer, or it has been recorded as failed."""
    return mark_refund_sent(transfer_id) or advance_payout(transfer_id, TransferStatus.SENT) is TransferStatus.SENT
