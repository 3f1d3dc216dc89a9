from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.notifications import NotificationType
from bobbin.models.tokens import TokenRefType, TokenTransfer
from bobbin.notifications.recording import record_notification
from bobbin.relationships.queries import require_visible_user
from bobbin.tokens.ledger import LedgerRef, pay_creator
from bobbin.tokens.pricing import calculate_creator_share
from bobbin.tokens.schemas import TokenTransferRequest

INSERT_TRANSFER = insert(TokenTransfer).on_conflict_do_nothing().returning(TokenTransfer.id)


def transfer_tokens(sender: User, transfer: TokenTransferRequest) -> None:
    """A repeated idempotency key transfers nothing."""
    recipient_id = transfer.recipient_id
    if recipient_id == sender.id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "recipientId must differ from the caller's ID")
    require_visible_user(sender, recipient_id)
    enforce_rate_limit(get_settings().transfer_rate_limit, f"transfer:{sender.id}")

    earned_count = calculate_creator_share(transfer.token_count)
    transfer_id = db.session.scalar(
        INSERT_TRANSFER, {**dict(transfer), "sender_id": sender.id, "earned_count": earned_count}
    )
    if transfer_id is None:
        return
    pay_creator(
        LedgerRef(TokenRefType.TRANSFER, transfer_id),
        payer_id=sender.id,
        creator_id=recipient_id,
        token_count=transfer.token_count,
        earned_count=earned_count,
    )
    record_notification(NotificationType.TRANSFER, recipient_id, actor_id=sender.id, transfer_id=transfer_id)
