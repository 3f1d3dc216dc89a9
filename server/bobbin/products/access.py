from uuid import UUID

from sqlalchemy import and_, bindparam, select

from bobbin.core.database import AnyRow, db
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.models.accounts import User
from bobbin.models.library import ProductContent
from bobbin.models.media import Media
from bobbin.models.products import Product
from bobbin.models.shops import Shop
from bobbin.visibility import is_product_deliverable, is_product_listed_to_viewer, is_product_unlocked, is_shop_open

LISTINGS_QUERY = (
    select(
        Product.id,
        Product.stock,
        Shop.owner_id,
        and_(is_shop_open(), is_product_deliverable()).label("is_orderable"),
        is_product_unlocked().label("is_unlocked"),
    )
    .join_from(Product, Shop)
    .where(is_product_listed_to_viewer())
)
LISTING_QUERY = LISTINGS_QUERY.where(Product.id == bindparam("product_id"))


def load_listing(viewer: User, product_id: UUID) -> AnyRow:
    row = db.session.execute(LISTING_QUERY, {"viewer_id": viewer.id, "product_id": product_id}).one_or_none()
    if row is None:
        raise NotFoundError("product", product_id)
    return row


def require_purchasable(buyer: User, listing: AnyRow) -> None:
    """`listing` is a row of `LISTINGS_QUERY`."""
    if listing.owner_id == buyer.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"product_id={listing.id} is in the caller's own shop")
    if listing.is_unlocked:
        raise ApiError(ErrorCode.ALREADY_UNLOCKED, f"product_id={listing.id} is in the caller's library")
    if not listing.is_orderable:
        raise ApiError(ErrorCode.SHOP_CLOSED, f"The shop takes no orders of product_id={listing.id}")
    if listing.stock == 0:
        raise ApiError(ErrorCode.SOLD_OUT, f"product_id={listing.id} has no stock")


def lock_content_media(shop: Shop, product_id: UUID) -> None:
    """Lock the pending versions of the product's contents. Processing locks them before the product too."""
    db.session.execute(
        select(Media.key)
        .join(ProductContent, ProductContent.pending_media_key == Media.key)
        .where(ProductContent.product_id == product_id, Media.uploader_id == shop.owner_id)
        .order_by(Media.key)
        .with_for_update(of=Media)
    )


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
