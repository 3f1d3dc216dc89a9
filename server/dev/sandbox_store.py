"""Stand-in for Google Play. It accepts the purchase tokens of the app's fake `StoreBilling`."""

from collections.abc import Iterator
from uuid import UUID, uuid4

from bobbin.integrations.stores import InvalidReceiptError, RefundEvent, VerifiedPurchase
from bobbin.models.tokens import Store
from bobbin.tokens.schemas import ReceiptRequest


def build_sandbox_receipt(user_id: UUID, pack_id: str) -> ReceiptRequest:
    return ReceiptRequest(
        store=Store.GOOGLE_PLAY, pack_id=pack_id, transaction_id=f"sandbox.{pack_id}.{user_id}.{uuid4().hex}"
    )


class SandboxStore:
    def fetch_purchase(self, pack_id: str, transaction_id: str) -> VerifiedPurchase:
        if not transaction_id.startswith(f"sandbox.{pack_id}."):
            raise InvalidReceiptError("Expected a transactionId of the form sandbox.<packId>.<userId>.<nonce>")
        return VerifiedPurchase(
            transaction_id=transaction_id,
            pack_id=pack_id,
            quantity=1,
            account_id=transaction_id.split(".")[2],
            state="purchased",
            is_test=True,
        )

    def consume_purchase(self, pack_id: str, transaction_id: str) -> None:
        """The sandbox keeps no state."""

    def list_refunds(self) -> Iterator[RefundEvent]:
        return iter([])
