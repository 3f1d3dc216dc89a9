"""Notifications from the payment gateway, signed as Standard Webhooks."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy.dialects.postgresql import insert
from standardwebhooks import Webhook, WebhookVerificationError
from werkzeug.datastructures import Headers

from bobbin.core.api import convert_validation_error
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.money import CurrencyCode
from bobbin.core.schemas import MAX_BIGINT_COLUMN_VALUE, WebhookSchema
from bobbin.core.settings import get_settings
from bobbin.models.payments import GatewayEvent
from bobbin.models.payouts import TransferStatus
from bobbin.models.shops import PayoutStatus
from bobbin.payments.receipts import record_payment
from bobbin.payments.transfers import mark_transfer_sent
from bobbin.payouts.sending import advance_payout
from bobbin.shops.payout_accounts import set_payout_status

INSERT_EVENT = insert(GatewayEvent).on_conflict_do_nothing().returning(GatewayEvent.id)


class PaymentReceived(WebhookSchema):
    type: Literal["payment.received"]
    order_id: UUID
    payment_ref: str = Field(pattern=r"^[ -~]{1,200}$")
    amount_minor: int = Field(ge=1, le=MAX_BIGINT_COLUMN_VALUE)
    currency: CurrencyCode


class TransferSent(WebhookSchema):
    type: Literal["transfer.sent"]
    transfer_id: UUID


class PayoutFailed(WebhookSchema):
    type: Literal["payout.failed"]
    transfer_id: UUID


class PayoutAccountReviewed(WebhookSchema):
    type: Literal["payout_account.reviewed"]
    account_id: UUID
    status: Literal["verified", "rejected"]


GatewayNotification = PaymentReceived | TransferSent | PayoutFailed | PayoutAccountReviewed
_notification_adapter: TypeAdapter[GatewayNotification] = TypeAdapter(
    Annotated[GatewayNotification, Field(discriminator="type")]
)


def process_notification(body: bytes, headers: Headers) -> None:
    _require_valid_signature(body, headers)
    try:
        notification = _notification_adapter.validate_json(body)
    except ValidationError as error:
        raise convert_validation_error(error) from error

    # A concurrent duplicate waits here until the first has committed, and then does nothing.
    if db.session.scalar(INSERT_EVENT, {"id": headers["webhook-id"]}) is None:
        return
    match notification:
        case PaymentReceived():
            record_payment(
                notification.order_id, notification.payment_ref, notification.amount_minor, notification.currency
            )
        case TransferSent():
            mark_transfer_sent(notification.transfer_id)
        case PayoutFailed():
            advance_payout(notification.transfer_id, TransferStatus.FAILED)
        case PayoutAccountReviewed():
            set_payout_status(notification.account_id, PayoutStatus(notification.status))


def _require_valid_signature(body: bytes, headers: Headers) -> None:
    secret = get_settings().payment_webhook_secret
    if secret is None:
        raise ApiError(ErrorCode.FORBIDDEN, "Notifications are disabled, because PAYMENT_WEBHOOK_SECRET is not set")
    try:
        Webhook(secret.get_secret_value()).verify(body, dict(headers), json_parse=False)
    except WebhookVerificationError as error:
        raise ApiError(ErrorCode.FORBIDDEN, f"Invalid notification signature: {error}") from error
