"""Every change of stock goes through `adjust_stock`, with the product's row locked."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm.attributes import flag_modified

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.models.products import LISTED_STATUSES, Product, ProductStatus
from bobbin.products.schemas import StockChangeRequest

# In ID order, so that two orders of the same products cannot deadlock.
LOCKED_PRODUCTS_QUERY = (
    select(Product)
    .where(Product.id.in_(bindparam("product_ids")))
    .order_by(Product.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_products(product_ids: Iterable[UUID]) -> dict[UUID, Product]:
    products = db.session.scalars(LOCKED_PRODUCTS_QUERY, {"product_ids": list(product_ids)})
    return {product.id: product for product in products}


def get_listed_status(stock: int | None) -> ProductStatus:
    return ProductStatus.SOLD_OUT if stock == 0 else ProductStatus.ACTIVE


def adjust_stock(product: Product, delta: int) -> None:
    if product.stock is None:
        raise ValueError(f"Expected a physical product for product_id={product.id}, got {product.type}")
    product.stock += delta
    if product.status in LISTED_STATUSES:
        product.status = get_listed_status(product.stock)
    # With the same columns in each UPDATE, the flush sends all of an order's products as one batch.
    flag_modified(product, "status")


def apply_stock_change(product: Product, change: StockChangeRequest) -> None:
    """Apply a seller's edit, unless an order has changed the stock since the seller saw it."""
    if product.stock != change.expected_stock:
        message = f"Expected stock {change.expected_stock} for product_id={product.id}, got {product.stock}"
        raise ApiError(ErrorCode.STOCK_CHANGED, message)
    adjust_stock(product, change.stock - change.expected_stock)
