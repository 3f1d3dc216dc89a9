"""An order is authorized by being its buyer or seller, so it continues after a block."""

from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.models.accounts import User
from bobbin.models.orders import Order, OrderRole

LOCKED_ORDER_QUERY = (
    select(Order)
    .where(Order.id == bindparam("order_id"))
    .with_for_update(key_share=True, of=Order)
    .execution_options(populate_existing=True)
)


def get_party_id(order: Order, role: OrderRole) -> UUID:
    return order.buyer_id if role == OrderRole.BUYER else order.shop.owner_id


def get_counterpart_id(order: Order, role: OrderRole) -> UUID:
    return order.shop.owner_id if role == OrderRole.BUYER else order.buyer_id


def get_role(order: Order, user: User) -> OrderRole:
    for role in OrderRole:
        if get_party_id(order, role) == user.id:
            return role
    raise NotFoundError("order", order.id)


def lock_order(order_id: UUID) -> Order | None:
    return db.session.scalar(LOCKED_ORDER_QUERY, {"order_id": order_id})


def lock_order_as(user: User, order_id: UUID, role: OrderRole | None) -> Order:
    """Lock an order in which `user` must have `role`."""
    order = lock_order(order_id)
    if order is None:
        raise NotFoundError("order", order_id)
    if get_role(order, user) is not role:
        raise ApiError(ErrorCode.FORBIDDEN, f"This operation on order_id={order_id} requires the role {role}")
    return order
