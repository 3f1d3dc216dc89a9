from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.addresses.schemas import AddressResponse
from bobbin.cart.schemas import MAX_CART_ITEM_COUNT, CartItemResponse
from bobbin.core.pagination import PageQuery
from bobbin.core.schemas import IdempotencyKey, RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.models.orders import DisputeReason, DisputeStatus, OrderAction, OrderRole, OrderStatus, PayMethod
from bobbin.products.schemas import Quantity
from bobbin.shops.schemas import ShopResponse


class CheckoutQuery(RequestSchema):
    shop_id: UUID
    address_id: UUID | None = Field(default=None, description="If it is absent or unknown, the default is used.")


class ShippingQuoteResponse(ResponseSchema):
    id: UUID
    name: str
    shipping_minor: int
    total_minor: int


class CheckoutResponse(ResponseSchema):
    shop: ShopResponse
    items: list[CartItemResponse]
    subtotal_minor: int
    address: AddressResponse | None
    shipping_quotes: list[ShippingQuoteResponse] = Field(description="The options for `address`, cheapest first.")
    unpaid_order_id: UUID | None = Field(description="An order from this shop that must be paid or cancelled first.")
    reservation_hours: int


class ConfirmedItemRequest(RequestSchema):
    product_id: UUID
    qty: Quantity
    unit_minor: int


class CreateOrderRequest(RequestSchema):
    """What the buyer saw and confirmed. If it differs from the current checkout, the order is refused."""

    idempotency_key: IdempotencyKey
    shop_id: UUID
    address_id: UUID
    shipping_option_id: UUID
    items: list[ConfirmedItemRequest] = Field(min_length=1, max_length=MAX_CART_ITEM_COUNT)
    total_minor: int
    currency: str


class OrderActionRequest(RequestSchema):
    action: Literal["cancel", "cancel_late", "confirm_delivery", "refund"]


class TrackingRequest(RequestSchema):
    carrier: Annotated[str, UserText(max_graphemes=40, is_required=True)]
    tracking_no: Annotated[str, UserText(max_graphemes=60, is_required=True)]


DisputeText = Annotated[str, UserText(max_graphemes=1000, is_multiline=True, is_required=True)]


class DisputeRequest(RequestSchema):
    reason: DisputeReason
    description: DisputeText


class DisputeAnswerRequest(RequestSchema):
    seller_answer: DisputeText


class DisputeResponse(ResponseSchema):
    reason: DisputeReason
    description: str
    seller_answer: str


class SellerOrdersQuery(PageQuery):
    status: OrderStatus | None = None


class OrderItemResponse(ResponseSchema):
    product_id: UUID
    title: str
    qty: int
    unit_minor: int
    thumbnail_url: str | None
    review_rating: int | None


class OrderSummaryResponse(ResponseSchema):
    id: UUID
    number: str
    status: OrderStatus
    role: OrderRole = Field(description="The caller's role.")
    counterpart: UserSummaryResponse = Field(description="The member in the other role.")
    shop_id: UUID
    shop_name: str
    items: list[OrderItemResponse]
    total_minor: int
    currency: str
    pay_method: PayMethod
    ship_by_date: date | None
    is_late: bool
    dispute_status: DisputeStatus | None
    created_at: datetime


class OrderPageResponse(ResponseSchema):
    items: list[OrderSummaryResponse]
    next_cursor: str | None


class OrderEventResponse(ResponseSchema):
    action: OrderAction
    created_at: datetime


class OrderResponse(OrderSummaryResponse):
    subtotal_minor: int
    shipping_minor: int
    fee_minor: int | None = Field(description="Null for the buyer.")
    shipping_option_name: str | None
    shipping_address: str | None = Field(description="The parcel's label. The seller gets it once the order is paid.")
    carrier: str | None
    tracking_no: str | None
    due_at: datetime | None = Field(description="When the order expires, is refunded or counts as delivered.")
    events: list[OrderEventResponse]
    available_actions: list[OrderAction]
    payment_url: str | None = Field(description="Set for the buyer of an unpaid order.")
    is_refund_sent: bool
    dispute: DisputeResponse | None
