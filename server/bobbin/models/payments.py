from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.database import CreationTime, MinorAmount, Model, UuidPrimaryKey


class GatewayEvent(Model):
    """A notification that has been processed, by its `webhook-id` header."""

    __tablename__ = "gateway_events"

    id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


class Payment(Model):
    """Money that has arrived, whether or not an order could accept it."""

    __tablename__ = "payments"
    __table_args__ = (CheckConstraint("amount_minor > 0", name="positive_amount"),)

    # The gateway's ID of the payment.
    ref: Mapped[str] = mapped_column(primary_key=True)
    # Both are null if the payment names no known order.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    pack_order_id: Mapped[UUID | None] = mapped_column(ForeignKey("pack_orders.id"))
    amount_minor: Mapped[MinorAmount]
    currency: Mapped[str]
    created_at: Mapped[CreationTime]


class RefundStatus(StrEnum):
    QUEUED = auto()
    # The gateway has accepted it, and confirms it later.
    SUBMITTED = auto()
    SENT = auto()


class Refund(Model):
    """The return of a whole payment."""

    __tablename__ = "refunds"

    id: Mapped[UuidPrimaryKey]
    payment_ref: Mapped[str] = mapped_column(ForeignKey("payments.ref"), unique=True)
    status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.QUEUED)
    # When the operator first exported it for a manual transfer.
    exported_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    payment: Mapped[Payment] = relationship(lazy="joined", innerjoin=True)


Index("ix_refunds_unsent", Refund.status, postgresql_where=Refund.status != RefundStatus.SENT)


class ShopLedgerReason(StrEnum):
    SALE = auto()
    REFUND = auto()
    PAYOUT = auto()
    FAILED_PAYOUT = auto()


class ShopLedgerEntry(Model):
    """Append-only. A shop's entries add up to what it is owed, in its currency."""

    __tablename__ = "shop_ledger_entries"
    __table_args__ = (
        UniqueConstraint("order_id", "reason"),
        Index("ix_shop_ledger_entries_balance", "shop_id", postgresql_include=["delta_minor"]),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    payout_id: Mapped[UUID | None] = mapped_column(ForeignKey("payouts.id"))
    reason: Mapped[ShopLedgerReason]
    delta_minor: Mapped[MinorAmount]
    created_at: Mapped[CreationTime]
