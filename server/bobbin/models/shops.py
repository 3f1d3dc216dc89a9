from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.database import CreationTime, MinorAmount, Model, UuidPrimaryKey


class PayoutStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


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
    created_at: Mapped[CreationTime]

    shipping_options: Mapped[list[ShippingOption]] = relationship(
        order_by=ShippingOption.created_at, cascade="all, delete-orphan"
    )


Index("uq_shops_name", func.lower(Shop.name), unique=True)
