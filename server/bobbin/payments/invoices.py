"""What the payment page shows of an order or a token pack order."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from bobbin.core.clock import get_current_time
from bobbin.core.database import AnyRow, db
from bobbin.core.money import TOKEN_CURRENCY, format_money
from bobbin.models.accounts import User
from bobbin.models.addresses import Address
from bobbin.models.orders import Order, OrderStatus
from bobbin.models.tokens import PackOrder
from bobbin.tokens.pack_orders import is_pack_order_payable
from bobbin.tokens.pricing import TOKEN_COUNT_BY_PACK_ID

# An overdue order accepts a payment until the periodic task has cancelled it.
MIN_REMAINING_TIME = timedelta(minutes=2)

ORDER_BY_TOKEN_QUERY = (
    select(Order, User.locale)
    .join(User, User.id == Order.buyer_id)
    .options(joinedload(Order.items))
    .where(Order.payment_token == bindparam("payment_token"))
)
PACK_ORDER_BY_TOKEN_QUERY = (
    select(PackOrder, User.locale).join(User).where(PackOrder.payment_token == bindparam("payment_token"))
)


@dataclass(frozen=True, kw_only=True)
class Invoice:
    order: Order | PackOrder
    status: OrderStatus
    seller_name: str
    # The label and amount of each line.
    lines: list[tuple[str, int]]
    country_code: str
    app_path: str
    # None if it does not expire.
    remaining_time: timedelta | None


def find_order_and_language(payment_token: str) -> AnyRow | None:
    return (
        db.session.execute(ORDER_BY_TOKEN_QUERY, {"payment_token": payment_token}).unique().one_or_none()
        or db.session.execute(PACK_ORDER_BY_TOKEN_QUERY, {"payment_token": payment_token}).first()
    )


def build_invoice(order: Order | PackOrder) -> Invoice:
    return _build_shop_invoice(order) if isinstance(order, Order) else _build_pack_invoice(order)


def _build_shop_invoice(order: Order) -> Invoice:
    item_lines = [(f"{item.qty} × {item.title}", item.qty * item.unit_minor) for item in order.items]
    return Invoice(
        order=order,
        status=order.status,
        seller_name=order.shop.name,
        lines=[*item_lines, (order.shipping_option_name or "", order.shipping_minor)],
        country_code=order.shipping_address["country_code"] if order.shipping_address else "",
        app_path=f"orders/{order.id}",
        remaining_time=max(order.due_at - get_current_time(), MIN_REMAINING_TIME) if order.due_at else None,
    )


def _build_pack_invoice(order: PackOrder) -> Invoice:
    country_query = select(Address.country_code).filter_by(user_id=order.user_id).order_by(Address.last_used_at.desc())
    unpayable_status = OrderStatus.PAID if order.payment_ref else OrderStatus.CANCELLED
    return Invoice(
        order=order,
        status=OrderStatus.PENDING_PAYMENT if is_pack_order_payable(order) else unpayable_status,
        seller_name="Bobbin",
        lines=[(format_money(TOKEN_COUNT_BY_PACK_ID[order.pack_id], TOKEN_CURRENCY), order.total_minor)],
        country_code=db.session.scalar(country_query.limit(1)) or "",
        app_path="wallet",
        remaining_time=None,
    )
