from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.models.accounts import User
from bobbin.models.products import Product
from bobbin.models.shops import Shop
from bobbin.visibility import is_product_listed_to_viewer, is_shop_open

LISTING_QUERY = (
    select(Product.stock, Shop.owner_id, is_shop_open().label("is_shop_open"))
    .join_from(Product, Shop)
    .where(Product.id == bindparam("product_id"), is_product_listed_to_viewer())
)


def load_listing(viewer: User, product_id: UUID) -> AnyRow:
    """Return the `stock`, `owner_id` and `is_shop_open` of a product that is listed to `viewer`."""
    row = db.session.execute(LISTING_QUERY, {"viewer_id": viewer.id, "product_id": product_id}).one_or_none()
    if row is None:
        raise NotFoundError("product", product_id)
    return row


def lock_shop_product(shop: Shop, product_id: UUID) -> Product:
    product = db.session.scalar(
        select(Product)
        .filter_by(id=product_id, shop_id=shop.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if product is None:
        raise NotFoundError("product", product_id)
    return product
