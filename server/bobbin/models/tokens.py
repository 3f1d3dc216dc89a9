from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, MinorAmount, Model, UuidPrimaryKey


class BalanceType(StrEnum):
    PURCHASED = auto()
    EARNED = auto()


class TokenReason(StrEnum):
    PURCHASE = auto()
    SPEND = auto()
    EARN = auto()
    PAYOUT = auto()
    REFUND = auto()


class TokenRefType(StrEnum):
    STORE_PURCHASE = auto()
    ORDER = auto()
    TRANSFER = auto()
    PAYOUT = auto()


class TokenLedgerEntry(Model):
    """Append-only. A member's balance is the sum of their entries."""

    __tablename__ = "token_ledger_entries"
    __table_args__ = (CheckConstraint("delta != 0", name="non_zero_delta"), Index(None, "user_id", "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    delta: Mapped[int] = mapped_column(BigInteger)
    balance_type: Mapped[BalanceType]
    reason: Mapped[TokenReason]
    ref_type: Mapped[TokenRefType]
    ref_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class Wallet(Model):
    """The sums of a member's ledger entries. Its row lock serializes changes to them."""

    __tablename__ = "wallets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    purchased_balance: Mapped[int] = mapped_column(BigInteger, server_default="0")
    earned_balance: Mapped[int] = mapped_column(BigInteger, server_default="0")

    @property
    def balance(self) -> int:
        return self.purchased_balance + self.earned_balance

    @property
    def payable_balance(self) -> int:
        """The earned tokens, less a negative `purchased_balance`. It is negative if the member owes tokens."""
        return min(self.earned_balance, self.balance)


class TokenTransfer(Model):
    __tablename__ = "token_transfers"
    __table_args__ = (UniqueConstraint("sender_id", "idempotency_key"),)

    id: Mapped[UuidPrimaryKey]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    token_count: Mapped[int]
    # The recipient's share of `token_count`.
    earned_count: Mapped[int]
    note: Mapped[str]
    idempotency_key: Mapped[str]
    created_at: Mapped[CreationTime]


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()
    PAYMENT_PAGE = auto()


class PackOrder(Model):
    """A token pack that is bought on the payment page. It reserves nothing, so it never expires."""

    __tablename__ = "pack_orders"

    id: Mapped[UuidPrimaryKey]
    number: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    pack_id: Mapped[str]
    currency: Mapped[str]
    total_minor: Mapped[MinorAmount]
    payment_token: Mapped[str] = mapped_column(unique=True)
    payment_ref: Mapped[str | None]
    created_at: Mapped[CreationTime]


class StorePurchase(Model):
    """A verified purchase of a token pack."""

    __tablename__ = "store_purchases"
    __table_args__ = (UniqueConstraint("store", "transaction_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    store: Mapped[Store]
    # For Google Play, the purchase token. For the payment page, the ID of the PackOrder.
    transaction_id: Mapped[str]
    pack_id: Mapped[str]
    quantity: Mapped[int]
    token_count: Mapped[int]
    refunded_token_count: Mapped[int]
    is_test: Mapped[bool]
    needs_consumption: Mapped[bool]
    created_at: Mapped[CreationTime]


Index("ix_store_purchases_unconsumed", StorePurchase.created_at, postgresql_where=StorePurchase.needs_consumption)


class StoreRefund(Model):
    """A `RefundEvent` of a store. It can precede the `StorePurchase` with the same `transaction_id`."""

    __tablename__ = "store_refunds"

    store: Mapped[Store] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[str] = mapped_column(primary_key=True)
    occurred_at: Mapped[datetime]
    total_millipercent: Mapped[int | None]
    additional_quantity: Mapped[int]
