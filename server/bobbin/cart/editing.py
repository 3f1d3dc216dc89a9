from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert

from bobbin.cart.queries import load_cart
from bobbin.cart.schemas import MAX_CART_ITEM_COUNT, CartResponse
from bobbin.core.database import db
from bobbin.core.errors import LimitReachedError
from bobbin.core.schemas import EmptyResponse
from bobbin.models.accounts import User
from bobbin.models.products import CartItem
from bobbin.products.access import load_listing, require_purchasable
from bobbin.realtime.server_events import ServerEvent

CART_UPDATED = ServerEvent("cart:updated", EmptyResponse)

_insert = insert(CartItem)
UPSERT_CART_ITEM = _insert.on_conflict_do_update(
    index_elements=[CartItem.user_id, CartItem.product_id], set_={"qty": _insert.excluded.qty}
)
DELETE_CART_ITEMS = (
    delete(CartItem)
    .where(CartItem.user_id == bindparam("buyer_id"), CartItem.product_id.in_(bindparam("product_ids")))
    .execution_options(synchronize_session=False)
)


def set_cart_quantity(buyer: User, product_id: UUID, qty: int) -> CartResponse:
    listing = load_listing(buyer, product_id)
    require_purchasable(buyer, listing)
    max_qty = 1 if listing.stock is None else listing.stock
    db.session.execute(UPSERT_CART_ITEM, {"user_id": buyer.id, "product_id": product_id, "qty": min(qty, max_qty)})
    cart = load_cart(buyer)
    if sum(len(group.items) for group in cart.groups) > MAX_CART_ITEM_COUNT:
        raise LimitReachedError("products in the cart", MAX_CART_ITEM_COUNT)
    CART_UPDATED.emit_to_users([buyer.id], EmptyResponse())
    return cart


def remove_cart_items(buyer: User, product_ids: Iterable[UUID]) -> None:
    db.session.execute(DELETE_CART_ITEMS, {"buyer_id": buyer.id, "product_ids": list(product_ids)})
    CART_UPDATED.emit_to_users([buyer.id], EmptyResponse())
