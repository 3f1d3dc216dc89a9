from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from bobbin.core.schemas import IdempotencyKey, RequestSchema, ResponseSchema, WebhookSchema
from bobbin.core.text import UserText
from bobbin.models.tokens import BalanceType, Store, TokenReason, TokenRefType

MIN_TRANSFER_TOKEN_COUNT = 5
MAX_TOKEN_COUNT = 100_000


class TokenPackResponse(ResponseSchema):
    id: str = Field(description="The product ID in both stores.")
    token_count: int
    price_minor: int | None = Field(
        description="On the payment page, in `packCurrency`. The stores have their own prices."
    )


class WalletResponse(ResponseSchema):
    balance: int = Field(description="Negative after a refund of tokens that were spent or paid out.")
    payable_balance: int = Field(description="The part of `balance` that was earned, and can be paid out.")
    packs: list[TokenPackResponse]
    pack_currency: str | None
    creator_share_percent: int
    payout_cents_per_token: int = Field(description="In US cents.")


class PackOrderRequest(RequestSchema):
    pack_id: str


class PackOrderResponse(ResponseSchema):
    payment_url: str


class ReceiptRequest(RequestSchema):
    store: Literal[Store.APP_STORE, Store.GOOGLE_PLAY]
    pack_id: str
    # The pattern keeps it within one segment of the store's URL.
    transaction_id: str = Field(
        pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$", max_length=1000, description="For Google Play, the purchase token."
    )


class ReceiptResponse(ResponseSchema):
    token_count: int


class AppStoreNotificationRequest(WebhookSchema):
    signed_payload: str


class TokenTransferRequest(RequestSchema):
    idempotency_key: IdempotencyKey
    recipient_id: UUID
    token_count: int = Field(ge=MIN_TRANSFER_TOKEN_COUNT, le=MAX_TOKEN_COUNT)
    note: Annotated[str, UserText(max_graphemes=140)]


class TokenEntryResponse(ResponseSchema):
    id: UUID
    delta: int
    balance_type: BalanceType
    reason: TokenReason
    ref_type: TokenRefType
    ref_id: UUID
    title: str = Field(description="The titles of an order's items, or a transfer's other member unless blocked.")
    note: str
    created_at: datetime


class TokenEntryPageResponse(ResponseSchema):
    items: list[TokenEntryResponse]
    next_cursor: str | None
