from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, case, exists, or_, select
from sqlalchemy.orm import contains_eager

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pages import build_payment_url
from bobbin.core.pagination import PageQuery, RowPage, TimeOrderedQuery
from bobbin.media.covers import select_product_cover_prefix
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.accounts import User
from bobbin.models.orders import Dispute, Order, OrderEvent, OrderItem, OrderRole, OrderStatus
from bobbin.models.payments import Refund, RefundStatus
from bobbin.models.reviews import Review
from bobbin.models.shops import Shop
from bobbin.orders.disputes import list_dispute_actions
from bobbin.orders.parties import get_role
from bobbin.orders.schemas import (
    DisputeResponse,
    OrderEventResponse,
    OrderItemResponse,
    OrderPageResponse,
    OrderResponse,
    OrderSummaryResponse,
    SellerOrdersQuery,
)
from bobbin.orders.transitions import is_order_late, list_available_actions
from bobbin.shops.access import load_own_shop
from bobbin.visibility import VIEWER_ID

_is_buyer = Order.buyer_id == VIEWER_ID
_order_rows = (
    select(Order, *USER_SUMMARY_COLUMNS)
    .join(Order.shop)
    .join(User, User.id == case((_is_buyer, Shop.owner_id), else_=Order.buyer_id))
    .options(contains_eager(Order.shop).load_only(Shop.owner_id, Shop.name))
)
_keys = select(Order.created_at, Order.id)
_shop_keys = _keys.where(Order.shop_id == bindparam("shop_id"))

BUYER_ORDERS_QUERY = TimeOrderedQuery(_keys.where(_is_buyer), _order_rows, Order.id)
SHOP_ORDERS_QUERY = TimeOrderedQuery(_shop_keys, _order_rows, Order.id)
SHOP_ORDERS_BY_STATUS_QUERY = TimeOrderedQuery(
    _shop_keys.where(Order.status == bindparam("status")), _order_rows, Order.id
)
ORDER_QUERY = _order_rows.add_columns(
    exists().where(Refund.payment_ref == Order.payment_ref, Refund.status == RefundStatus.SENT).label("is_refund_sent")
).where(Order.id == bindparam("order_id"), or_(_is_buyer, Shop.owner_id == VIEWER_ID))

ITEMS_QUERY = (
    select(
        OrderItem.order_id,
        OrderItem.product_id,
        OrderItem.title,
        OrderItem.qty,
        OrderItem.unit_minor,
        select_product_cover_prefix(OrderItem.product_id).label("cover_prefix"),
        Review.rating.label("review_rating"),
    )
    .outerjoin_from(OrderItem, Review)
    .where(OrderItem.order_id.in_(bindparam("order_ids")))
    .order_by(OrderItem.sort_order)
)
EVENTS_QUERY = (
    select(OrderEvent.action, OrderEvent.created_at)
    .where(OrderEvent.order_id == bindparam("order_id"))
    .order_by(OrderEvent.created_at)
)


def load_order(viewer: User, order_id: UUID) -> OrderResponse:
    row = db.session.execute(ORDER_QUERY, {"viewer_id": viewer.id, "order_id": order_id}).one_or_none()
    if row is None:
        raise NotFoundError("order", order_id)
    order: Order = row.Order
    summary = _build_summary(viewer, row, _load_items([order_id])[order_id])
    is_buyer = summary.role is OrderRole.BUYER
    visible_address = order.shipping_address if is_buyer or order.payment_ref else None
    events = db.session.execute(EVENTS_QUERY, {"order_id": order_id})
    return OrderResponse(
        **dict(summary),
        subtotal_minor=order.subtotal_minor,
        shipping_minor=order.shipping_minor,
        fee_minor=None if is_buyer else order.fee_minor,
        shipping_option_name=order.shipping_option_name,
        shipping_address=(visible_address or {}).get("label") or None,
        carrier=order.carrier,
        tracking_no=order.tracking_no,
        due_at=order.due_at,
        events=[OrderEventResponse.model_validate(event) for event in events],
        available_actions=list_available_actions(order, summary.role) + list_dispute_actions(order, summary.role),
        dispute=DisputeResponse.model_validate(db.session.get(Dispute, order_id)) if order.dispute_status else None,
        payment_url=build_payment_url(order.payment_token)
        if is_buyer and order.status is OrderStatus.PENDING_PAYMENT
        else None,
        is_refund_sent=row.is_refund_sent,
    )


def load_buyer_orders(buyer: User, page: PageQuery) -> OrderPageResponse:
    return _build_page(buyer, BUYER_ORDERS_QUERY.fetch_page(page, viewer_id=buyer.id))


def load_seller_orders(seller: User, query: SellerOrdersQuery) -> OrderPageResponse:
    page_query = SHOP_ORDERS_BY_STATUS_QUERY if query.status else SHOP_ORDERS_QUERY
    shop_id = load_own_shop(seller).id
    return _build_page(seller, page_query.fetch_page(query, viewer_id=seller.id, shop_id=shop_id, status=query.status))


def _build_page(viewer: User, page: RowPage) -> OrderPageResponse:
    items_by_order_id = _load_items([row.Order.id for row in page.rows])
    orders = [_build_summary(viewer, row, items_by_order_id[row.Order.id]) for row in page.rows]
    return OrderPageResponse(items=orders, next_cursor=page.next_cursor)


def _load_items(order_ids: list[UUID]) -> dict[UUID, list[OrderItemResponse]]:
    items_by_order_id = defaultdict(list)
    for row in db.session.execute(ITEMS_QUERY, {"order_ids": order_ids}):
        item = OrderItemResponse(**row._asdict(), thumbnail_url=build_thumbnail_url(row.cover_prefix))
        items_by_order_id[row.order_id].append(item)
    return items_by_order_id


def _build_summary(viewer: User, row: AnyRow, items: list[OrderItemResponse]) -> OrderSummaryResponse:
    order: Order = row.Order
    return OrderSummaryResponse(
        id=order.id,
        number=order.number,
        status=order.status,
        role=get_role(order, viewer),
        counterpart=build_user_summary(row),
        shop_id=order.shop_id,
        shop_name=order.shop.name,
        items=items,
        total_minor=order.total_minor,
        currency=order.currency,
        pay_method=order.pay_method,
        ship_by_date=order.ship_by_date,
        dispute_status=order.dispute_status,
        is_late=is_order_late(order),
        created_at=order.created_at,
    )
