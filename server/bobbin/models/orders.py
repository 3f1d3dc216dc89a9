from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.database import CreationTime, MinorAmount, Model, UuidPrimaryKey
from bobbin.core.money import TOKEN_CURRENCY
from bobbin.models.shops import Shop


class OrderStatus(StrEnum):
    PENDING_PAYMENT = auto()
    PAID = auto()
    SHIPPED = auto()
    DELIVERED = auto()
    CANCELLED = auto()
    REFUNDED = auto()


class OrderAction(StrEnum):
    """What can happen to an order. orders/transitions.py says when, and with which result."""

    PLACE = auto()
    PAY = auto()
    CANCEL = auto()
    EXPIRE = auto()
    SHIP = auto()
    CONFIRM_DELIVERY = auto()
    AUTO_DELIVER = auto()
    CANCEL_LATE = auto()
    REFUND = auto()
    AUTO_REFUND = auto()
    # A payment that the order could not accept is refunded. The status stays.
    RETURN_PAYMENT = auto()
    CORRECT_TRACKING = auto()
    # Places, pays and delivers an order in tokens.
    UNLOCK = auto()
    OPEN_DISPUTE = auto()
    ANSWER_DISPUTE = auto()
    WITHDRAW_DISPUTE = auto()
    # A moderator's decisions. Upholding refunds the order.
    REJECT_DISPUTE = auto()
    REOPEN_DISPUTE = auto()
    UPHOLD_DISPUTE = auto()
    # The buyer or the seller has deleted their account.
    CANCEL_FOR_DELETION = auto()
    REFUND_FOR_DELETION = auto()


class DisputeStatus(StrEnum):
    OPEN = auto()
    WITHDRAWN = auto()
    REJECTED = auto()
    REFUNDED = auto()


class DisputeReason(StrEnum):
    NOT_RECEIVED = auto()
    DAMAGED = auto()
    NOT_AS_DESCRIBED = auto()
    OTHER = auto()


class PayMethod(StrEnum):
    GATEWAY = auto()
    TOKENS = auto()


class OrderRole(StrEnum):
    BUYER = auto()
    SELLER = auto()


class OrderItem(Model):
    __tablename__ = "order_items"
    __table_args__ = (CheckConstraint("qty > 0", name="positive_qty"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True, index=True)
    sort_order: Mapped[int]
    # The title and price at the time of purchase.
    title: Mapped[str]
    unit_minor: Mapped[MinorAmount]
    qty: Mapped[int]


class OrderEvent(Model):
    """One entry of an order's timeline."""

    __tablename__ = "order_events"

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    action: Mapped[OrderAction]
    created_at: Mapped[CreationTime]


class Dispute(Model):
    """What the parties have said about an order's latest dispute."""

    __tablename__ = "disputes"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    reason: Mapped[DisputeReason]
    description: Mapped[str]
    seller_answer: Mapped[str]


class Order(Model):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("buyer_id", "idempotency_key"),
        CheckConstraint("total_minor = subtotal_minor + shipping_minor", name="total_is_sum"),
        Index(None, "buyer_id", "created_at", "id"),
        Index(None, "shop_id", "created_at", "id"),
        Index(None, "shop_id", "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    # The identifier that members see, and the reference of a bank transfer.
    number: Mapped[str] = mapped_column(unique=True)
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    status: Mapped[OrderStatus]
    currency: Mapped[str]
    subtotal_minor: Mapped[MinorAmount]
    shipping_minor: Mapped[MinorAmount]
    total_minor: Mapped[MinorAmount]
    # The operator's share of the total.
    fee_minor: Mapped[MinorAmount]
    # An order in tokens has no shipping option, address or payment page.
    shipping_option_name: Mapped[str | None]
    # The `country_code` and `label` of the address at the time of purchase.
    shipping_address: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    processing_days: Mapped[int]
    # Set by the payment. The order is late from the end of that date in the shop's time zone.
    ship_by_date: Mapped[date | None]
    late_at: Mapped[datetime | None]
    carrier: Mapped[str | None]
    tracking_no: Mapped[str | None]
    # The secret in the payment page's URL.
    payment_token: Mapped[str | None] = mapped_column(unique=True)
    # The gateway's ID of the payment that paid the order.
    payment_ref: Mapped[str | None]
    paid_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
    dispute_status: Mapped[DisputeStatus | None]
    # When the status changes by itself: an unpaid order expires, an unshipped one is refunded, a shipped one arrives.
    due_at: Mapped[datetime | None]
    is_from_post: Mapped[bool] = mapped_column(server_default="false")
    idempotency_key: Mapped[str]
    created_at: Mapped[CreationTime]

    shop: Mapped[Shop] = relationship(lazy="joined", innerjoin=True)
    items: Mapped[list[OrderItem]] = relationship(order_by=OrderItem.sort_order)

    @property
    def pay_method(self) -> PayMethod:
        return PayMethod.TOKENS if self.currency == TOKEN_CURRENCY else PayMethod.GATEWAY


Index(
    "ix_orders_paid_at",
    Order.shop_id,
    Order.paid_at,
    postgresql_include=["id", "currency", "subtotal_minor", "is_from_post"],
)
Index("ix_orders_refunded", Order.shop_id, Order.refunded_at, postgresql_where=Order.refunded_at.is_not(None))
Index("ix_orders_disputed", Order.shop_id, postgresql_where=Order.dispute_status == DisputeStatus.OPEN)
Index("ix_orders_due_at", Order.due_at, postgresql_where=Order.due_at.is_not(None))
Index(
    "uq_orders_unpaid",
    Order.buyer_id,
    Order.shop_id,
    unique=True,
    postgresql_where=Order.status == OrderStatus.PENDING_PAYMENT,
)
