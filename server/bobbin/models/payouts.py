from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, MinorAmount, Model, UuidPrimaryKey


class TransferStatus(StrEnum):
    QUEUED = auto()
    # The gateway has accepted it, and reports the result later.
    SUBMITTED = auto()
    SENT = auto()
    FAILED = auto()


class Payout(Model):
    __tablename__ = "payouts"
    __table_args__ = (
        UniqueConstraint("shop_id", "due_on"),
        CheckConstraint("amount_minor > 0", name="positive_amount"),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    due_on: Mapped[date]
    currency: Mapped[str]
    # `sales_minor` plus the value of `token_count`.
    amount_minor: Mapped[MinorAmount]
    sales_minor: Mapped[MinorAmount]
    token_count: Mapped[int]
    # The rates at which the tokens were converted to US cents, and then to `currency`.
    cents_per_token: Mapped[int]
    units_per_dollar: Mapped[Decimal | None]
    # Copied from the shop, so that a later change of its account cannot redirect the transfer.
    encrypted_account_ref: Mapped[bytes | None]
    account_last_digits: Mapped[str | None]
    status: Mapped[TransferStatus] = mapped_column(default=TransferStatus.QUEUED)
    # It was reported as sent after its failure. The shop's payouts wait until an operator resolves that.
    has_conflicting_results: Mapped[bool] = mapped_column(default=False)
    provider_ref: Mapped[str | None]
    # When the operator first exported it for a manual transfer.
    exported_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


Index("ix_payouts_unsent", Payout.status, postgresql_where=Payout.status != TransferStatus.SENT)
