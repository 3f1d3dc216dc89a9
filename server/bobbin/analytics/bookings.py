"""A booking is the payment of an order, with `sign` 1, or its refund, with `sign` -1."""

from datetime import datetime

from sqlalchemy import Integer, bindparam, literal_column, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from bobbin.core.database import AnySelect
from bobbin.models.orders import Order


def _select_bookings(time_column: InstrumentedAttribute[datetime | None], sign: int) -> AnySelect:
    return select(
        Order.id.label("order_id"),
        Order.currency,
        Order.subtotal_minor,
        Order.is_from_post,
        time_column.label("booked_at"),
        literal_column(str(sign), Integer()).label("sign"),
    ).where(Order.shop_id == bindparam("shop_id"), time_column >= bindparam("start_time"))


BOOKINGS = union_all(_select_bookings(Order.paid_at, 1), _select_bookings(Order.refunded_at, -1)).subquery("bookings")
