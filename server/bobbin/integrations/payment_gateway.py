"""What Bobbin needs from a payment processor. docs/payments.md explains how to add one."""

from dataclasses import dataclass
from typing import Literal, NamedTuple, Protocol
from uuid import UUID

from markupsafe import Markup

# With "pending", a notification or an operator command reports the result later.
TransferResult = Literal["sent", "pending"]


@dataclass(frozen=True, kw_only=True)
class PaymentRequest:
    order_id: UUID
    order_number: str
    amount_minor: int
    currency: str
    # Of the shipping address. It can select regional payment methods.
    country_code: str
    # Where to send the buyer after a payment or a declined attempt.
    return_url: str
    declined_url: str


@dataclass(frozen=True, kw_only=True)
class Transfer:
    # The idempotency key: a transfer can be requested several times, and must be made once.
    id: UUID
    amount_minor: int
    currency: str


@dataclass(frozen=True, kw_only=True)
class BankAccount:
    holder_name: str
    # An IBAN, or a national account number that needs `bank_code`.
    account_number: str
    bank_code: str


class AccountVerification(NamedTuple):
    status: Literal["pending", "verified", "rejected"]
    # Stored, and passed to `send_payout`.
    account_ref: str


class PayoutResult(NamedTuple):
    # "failed" means that the processor has confirmed that no money was sent. If that is unknown, raise an exception.
    status: TransferResult | Literal["failed"]
    provider_ref: str | None = None


class PaymentGateway(Protocol):
    """No method is called while a row lock is held. After an exception, a transfer is requested again."""

    def supports_currency(self, currency: str) -> bool: ...

    def render_payment_options(self, payment: PaymentRequest) -> Markup:
        """Return the part of the payment page that tells the buyer how to pay, or links to the processor."""

    def refund_payment(self, payment_ref: str, transfer: Transfer) -> TransferResult: ...

    def verify_payout_account(self, account_id: UUID, account: BankAccount) -> AccountVerification: ...

    def send_payout(self, account_ref: str, transfer: Transfer) -> PayoutResult: ...
