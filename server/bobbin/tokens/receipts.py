"""Checking a receipt from the app, or a notification from the App Store, before it changes a balance."""

from fnmatch import fnmatchcase
from uuid import UUID

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.registry import get_integrations
from bobbin.integrations.stores import InvalidReceiptError, StoreUnavailableError, VerifiedPurchase
from bobbin.models.accounts import User
from bobbin.models.tokens import Store
from bobbin.tokens.pricing import TOKEN_COUNT_BY_PACK_ID
from bobbin.tokens.purchases import credit_purchase, record_store_refund
from bobbin.tokens.schemas import ReceiptRequest, ReceiptResponse
from bobbin.tokens.tasks import consume_purchase


def redeem_receipt(user: User, receipt: ReceiptRequest) -> ReceiptResponse:
    enforce_rate_limit(get_settings().receipt_rate_limit, f"receipt:{user.id}")
    verified = _fetch_purchase(receipt)
    if verified.account_id != str(user.id):
        raise ApiError(ErrorCode.INVALID_RECEIPT, "The purchase belongs to another account")
    if not _is_creditable(verified, user):
        raise ApiError(ErrorCode.INVALID_RECEIPT, "The purchase is a test purchase, or not of a token pack")
    if verified.state == "pending":
        raise ApiError(ErrorCode.PURCHASE_PENDING, "The store has not received the payment yet")
    if verified.state == "revoked":
        raise ApiError(ErrorCode.PURCHASE_REFUNDED, "The store has cancelled or refunded this purchase")

    purchase = credit_purchase(user.id, receipt.store, verified)
    if purchase.needs_consumption:
        enqueue_after_commit(consume_purchase, purchase.id)
    return ReceiptResponse(token_count=purchase.token_count - purchase.refunded_token_count)


def process_app_store_notification(signed_payload: str) -> None:
    app_store = get_integrations().app_store
    if app_store is None:
        raise ApiError(ErrorCode.FORBIDDEN, "Notifications are disabled, because APP_STORE_BUNDLE_ID is not set")
    try:
        notification = app_store.decode_notification(signed_payload)
    except InvalidReceiptError as error:
        raise ApiError(ErrorCode.FORBIDDEN, str(error)) from error
    if notification is None:
        return

    event, verified = notification
    record_store_refund(Store.APP_STORE, event)
    # If the reversed refund had barred the receipt, the app does not send it again.
    if event.total_millipercent == 0 and verified.account_id:
        buyer = db.session.get(User, UUID(verified.account_id))
        if buyer and _is_creditable(verified, buyer):
            credit_purchase(buyer.id, Store.APP_STORE, verified)


def _fetch_purchase(receipt: ReceiptRequest) -> VerifiedPurchase:
    if receipt.pack_id not in TOKEN_COUNT_BY_PACK_ID:
        raise ApiError(ErrorCode.INVALID_RECEIPT, f"packId must be one of {list(TOKEN_COUNT_BY_PACK_ID)}")
    integrations = get_integrations()
    verifier = integrations.app_store if receipt.store is Store.APP_STORE else integrations.google_play
    if verifier is None:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"store={receipt.store} is not configured")
    try:
        return verifier.fetch_purchase(receipt.pack_id, receipt.transaction_id)
    except InvalidReceiptError as error:
        raise ApiError(ErrorCode.INVALID_RECEIPT, str(error)) from error
    except StoreUnavailableError as error:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, str(error)) from error


def _is_creditable(verified: VerifiedPurchase, buyer: User) -> bool:
    is_tester = any(
        fnmatchcase(buyer.auth_subject or "", pattern.lower()) for pattern in get_settings().test_purchase_emails
    )
    return verified.pack_id in TOKEN_COUNT_BY_PACK_ID and (is_tester or not verified.is_test)
