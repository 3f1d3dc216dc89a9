from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS
from bobbin.cart.schemas import CartGroupResponse, CartItemResponse, CartResponse
from bobbin.core.database import AnyRow, db
from bobbin.models.accounts import User
from bobbin.models.products import CartItem, Product
from bobbin.models.shops import Shop
from bobbin.products.queries import PRODUCT_CARDS_QUERY, build_product_card
from bobbin.shops.queries import build_shop_summary
from bobbin.visibility import VIEWER_ID, is_product_for_sale, is_shop_open, is_unmoderated, is_user_visible

# A product that is no longer for sale stays in the cart, marked as unavailable.
CART_ROWS_QUERY = (
    PRODUCT_CARDS_QUERY.add_columns(
        CartItem.qty,
        is_product_for_sale().label("is_for_sale"),
        Shop.currency.label("shop_currency"),
        is_shop_open().label("is_shop_open"),
        *USER_SUMMARY_COLUMNS,
    )
    .join(CartItem, and_(CartItem.product_id == Product.id, CartItem.user_id == VIEWER_ID))
    .join(User, User.id == Shop.owner_id)
    .where(is_user_visible(Shop.owner_id), is_unmoderated(Product))
    .order_by(CartItem.created_at.desc())
)


def load_cart(buyer: User) -> CartResponse:
    rows_by_group: dict[tuple[UUID, str], list[AnyRow]] = defaultdict(list)
    for row in db.session.execute(CART_ROWS_QUERY, {"viewer_id": buyer.id}):
        rows_by_group[row.shop_id, row.currency].append(row)
    return CartResponse(groups=[_build_group(rows) for rows in rows_by_group.values()])


def _build_group(rows: list[AnyRow]) -> CartGroupResponse:
    items = [
        CartItemResponse(
            product=build_product_card(row),
            qty=_get_orderable_qty(row),
            requested_qty=row.qty,
        )
        for row in rows
    ]
    return CartGroupResponse(
        shop=build_shop_summary(rows[0]),
        items=items,
        currency=rows[0].currency,
        subtotal_minor=sum(item.product.price_minor * item.qty for item in items),
    )


def _get_orderable_qty(row: AnyRow) -> int:
    qty: int = row.qty if row.stock is None else min(row.qty, row.stock)
    return qty if row.is_for_sale else 0
