"""What Bobbin needs from the App Store and Google Play."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, NamedTuple, Protocol

STORE_TIMEOUT_SECONDS = 10
FULL_MILLIPERCENT = 100_000


class InvalidReceiptError(Exception):
    """The store has no such purchase for this app, or the data does not have the store's signature."""


class StoreUnavailableError(Exception):
    """The same request can succeed later."""


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    transaction_id: str
    pack_id: str
    quantity: int
    # The user ID that the app passed to the store.
    account_id: str
    state: Literal["purchased", "pending", "revoked"]
    is_test: bool


@dataclass(frozen=True, kw_only=True)
class RefundEvent:
    transaction_id: str
    event_id: str
    occurred_at: datetime
    # How much of the purchase is refunded after this event. It replaces earlier events, so 0 reverses them.
    total_millipercent: int | None = None
    # Packs that are refunded in addition to earlier events.
    additional_quantity: int = 0


class RefundNotification(NamedTuple):
    event: RefundEvent
    purchase: VerifiedPurchase


class ReceiptVerifier(Protocol):
    def fetch_purchase(self, pack_id: str, transaction_id: str) -> VerifiedPurchase: ...


class AppStore(ReceiptVerifier, Protocol):
    def decode_notification(self, signed_payload: str) -> RefundNotification | None:
        """Return None for a valid notification of another type than a refund or its reversal."""


class GooglePlay(ReceiptVerifier, Protocol):
    def consume_purchase(self, pack_id: str, transaction_id: str) -> None:
        """Do nothing if the purchase is already consumed."""

    def list_refunds(self) -> Iterator[RefundEvent]:
        """Yield the refunds of the last 30 days."""
