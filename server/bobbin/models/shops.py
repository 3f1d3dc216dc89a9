from datetime import date, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.clock import get_current_time
from bobbin.core.database import CreationTime, MinorAmount, Model, UuidPrimaryKey


class PayoutStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class PayoutSkipReason(StrEnum):
    ACCOUNT_NOT_VERIFIED = auto()
    BELOW_MINIMUM = auto()
    NEGATIVE_BALANCE = auto()
    NO_EXCHANGE_RATE = auto()
    ON_HOLD = auto()


def get_next_payout_date() -> date:
    """Return the Monday after the current date in UTC."""
    current_date = get_current_time().date()
    return current_date + timedelta(days=7 - current_date.weekday())


class ShippingZone(StrEnum):
    DOMESTIC = auto()
    INTERNATIONAL = auto()


class ShippingOption(Model):
    __tablename__ = "shipping_options"
    __table_args__ = (
        CheckConstraint("first_item_minor >= 0 AND additional_item_minor >= 0", name="non_negative_prices"),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), index=True)
    name: Mapped[str]
    zone: Mapped[ShippingZone]
    first_item_minor: Mapped[MinorAmount]
    additional_item_minor: Mapped[MinorAmount]
    created_at: Mapped[CreationTime]


class Shop(Model):
    __tablename__ = "shops"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    description: Mapped[str]
    currency: Mapped[str]
    country_code: Mapped[str]
    time_zone: Mapped[str]
    processing_days: Mapped[int]
    return_policy: Mapped[str]
    is_paused: Mapped[bool] = mapped_column(default=False)
    payout_status: Mapped[PayoutStatus] = mapped_column(default=PayoutStatus.NONE)
    # New for each submitted account, so that the verification result of an earlier account changes nothing.
    payout_account_id: Mapped[UUID | None] = mapped_column(unique=True)
    # What the gateway needs in order to pay the account.
    encrypted_account_ref: Mapped[bytes | None]
    payout_account_last_digits: Mapped[str | None]
    next_payout_on: Mapped[date] = mapped_column(default=get_next_payout_date)
    last_payout_skip_reason: Mapped[PayoutSkipReason | None]
    created_at: Mapped[CreationTime]

    shipping_options: Mapped[list[ShippingOption]] = relationship(
        order_by=ShippingOption.created_at, cascade="all, delete-orphan"
    )


Index("uq_shops_name", func.lower(Shop.name), unique=True)
