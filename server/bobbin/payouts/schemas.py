from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from bobbin.core.schemas import ResponseSchema
from bobbin.models.payouts import TransferStatus
from bobbin.models.shops import PayoutSkipReason


class PayoutAmounts(ResponseSchema):
    currency: str
    amount_minor: int = Field(description="`salesMinor` plus the value of `tokenCount`.")
    sales_minor: int = Field(description="Negative if orders were refunded after their payout.")
    token_count: int = Field(description="Negative if unlocks were refunded after their payout.")


class NextPayoutResponse(PayoutAmounts):
    due_on: date
    minimum_minor: int
    postponed_token_count: int = Field(description="Earned tokens that wait for an exchange rate.")
    undelivered_minor: int = Field(description="The earnings of paid orders, which count once they are delivered.")
    withheld_minor: int = Field(description="The earnings of delivered orders that have an open dispute.")
    skip_reason: PayoutSkipReason | None = Field(description="Why it would be skipped if it were due now.")
    last_skip_reason: PayoutSkipReason | None = Field(description="Why the previous week's payout was skipped.")


class PayoutResponse(PayoutAmounts):
    id: UUID
    status: TransferStatus
    account_last_digits: str | None
    created_at: datetime


class PayoutPageResponse(ResponseSchema):
    items: list[PayoutResponse]
    next_cursor: str | None
