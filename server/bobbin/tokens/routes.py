from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import allow_anonymous, api_operation
from bobbin.core.pages import build_payment_url
from bobbin.core.pagination import PageQuery
from bobbin.core.schemas import EmptyResponse
from bobbin.tokens.pack_orders import place_pack_order
from bobbin.tokens.queries import load_token_history, load_wallet_summary
from bobbin.tokens.receipts import process_app_store_notification, redeem_receipt
from bobbin.tokens.schemas import (
    AppStoreNotificationRequest,
    PackOrderRequest,
    PackOrderResponse,
    ReceiptRequest,
    ReceiptResponse,
    TokenEntryPageResponse,
    TokenTransferRequest,
    WalletResponse,
)
from bobbin.tokens.transfers import transfer_tokens

blueprint = Blueprint("tokens", __name__)


@blueprint.get("/tokens/wallet")
@api_operation
def get_wallet() -> WalletResponse:
    """Return the caller's balance, and the packs that the stores sell."""
    return load_wallet_summary(get_current_user())


@blueprint.get("/tokens/history")
@api_operation
def list_token_entries(query: PageQuery) -> TokenEntryPageResponse:
    """List the caller's ledger entries."""
    return load_token_history(get_current_user(), query)


@blueprint.post("/tokens/receipts")
@api_operation
def submit_receipt(json: ReceiptRequest) -> ReceiptResponse:
    """Verify a purchase with its store, and credit it once. A repeated receipt returns the same result."""
    return redeem_receipt(get_current_user(), json)


@blueprint.post("/tokens/pack-orders")
@api_operation
def create_pack_order(json: PackOrderRequest) -> PackOrderResponse:
    """Order a token pack, which is credited once it has been paid on the payment page."""
    return PackOrderResponse(
        payment_url=build_payment_url(place_pack_order(get_current_user(), json.pack_id).payment_token)
    )


@blueprint.post("/tokens/transfers")
@api_operation
def send_tokens(json: TokenTransferRequest) -> None:
    """Send tokens to another member, who earns the creator's share of them."""
    transfer_tokens(get_current_user(), json)


@blueprint.post("/tokens/app-store-notifications")
@api_operation
@allow_anonymous
def receive_app_store_notification(json: AppStoreNotificationRequest) -> EmptyResponse:
    """Process an App Store Server Notification of version 2 once."""
    process_app_store_notification(json.signed_payload)
    return EmptyResponse()
