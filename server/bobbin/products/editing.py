from uuid import UUID

from sqlalchemy import delete, select

from bobbin.content_filter.screening import screen_text
from bobbin.content_links import require_own_project
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.hobbies.catalog import require_known_hobbies
from bobbin.media.attachments import delete_media
from bobbin.models.accounts import User
from bobbin.models.products import LISTED_STATUSES, CartItem, Product, ProductStatus, ProductType
from bobbin.models.shops import Shop
from bobbin.notifications.project_followers import enqueue_project_listing_notifications
from bobbin.products.access import lock_content_media, lock_shop_product
from bobbin.products.photos import replace_photos
from bobbin.products.price_ranking import rank_price
from bobbin.products.schemas import CreateProductRequest, ProductDetails, StockChangeRequest, UpdateProductRequest
from bobbin.products.stock import apply_stock_change, get_listed_status
from bobbin.shops.access import load_own_shop, lock_own_shop, require_shop_currency


def insert_product(seller: User, draft: CreateProductRequest) -> UUID:
    """Create a product and return its ID. A repeated idempotency key returns the ID of the first product."""
    shop = lock_own_shop(seller)
    if first_id := find_created_product_id(shop, draft.idempotency_key):
        return first_id
    require_shop_currency(shop, draft.currency)
    product = Product(price_minor=draft.price_minor, stock=draft.stock, idempotency_key=draft.idempotency_key)
    add_product(shop, product, draft)
    replace_photos(seller, shop, product.id, draft.media)
    update_listing(shop, product, should_publish=draft.should_publish)
    return product.id


def edit_product(seller: User, product_id: UUID, changes: UpdateProductRequest) -> None:
    shop = lock_own_shop(seller)
    product = replace_photos(seller, shop, product_id, changes.media)
    if product.type is not ProductType.PHYSICAL:
        raise NotFoundError("physical product", product_id)
    require_shop_currency(shop, changes.currency)
    assign_details(product, changes)
    product.price_minor = changes.price_minor
    if changes.stock_change:
        apply_stock_change(product, changes.stock_change)
    update_listing(shop, product, should_publish=changes.should_publish)


def change_product_status(seller: User, product_id: UUID, status: ProductStatus) -> None:
    shop = lock_own_shop(seller)
    product = lock_shop_product(shop, product_id)
    if status is ProductStatus.ACTIVE:
        _publish_product(shop, product)
    else:
        product.status = status


def change_product_stock(seller: User, product_id: UUID, change: StockChangeRequest) -> None:
    apply_stock_change(lock_shop_product(load_own_shop(seller), product_id), change)


def remove_product(seller: User, product_id: UUID) -> None:
    """Delete a product that was never listed. Any other can be in orders, carts and messages, so it is archived."""
    shop = lock_own_shop(seller)
    lock_content_media(shop, product_id)
    product = replace_photos(seller, shop, product_id, [])
    if product.first_listed_at is not None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"product_id={product_id} has been listed; archive it instead")
    for content in product.contents:
        delete_media([content.media_key, content.pending_media_key])
    db.session.delete(product)


def find_created_product_id(shop: Shop, idempotency_key: str) -> UUID | None:
    return db.session.scalar(select(Product.id).filter_by(shop_id=shop.id, idempotency_key=idempotency_key))


def add_product(shop: Shop, product: Product, details: ProductDetails) -> None:
    enforce_rate_limit(get_settings().product_rate_limit, f"product:{shop.owner_id}")
    product.shop_id = shop.id
    assign_details(product, details)
    db.session.add(product)
    db.session.flush()


def update_listing(shop: Shop, product: Product, *, should_publish: bool) -> None:
    """Call this after changing `product`."""
    alt_texts = [attachment.alt_text for attachment in product.attachments]
    screen_text(
        product, product.title, product.description, *alt_texts, *(content.title for content in product.contents)
    )
    if should_publish or product.status in LISTED_STATUSES:
        _publish_product(shop, product)
    else:
        # A cart would show the unpublished changes.
        db.session.execute(delete(CartItem).filter_by(product_id=product.id))


def assign_details(product: Product, details: ProductDetails) -> None:
    require_known_hobbies([details.hobby_id], field_name="hobbyId")
    require_own_project(db.session.get_one(Shop, product.shop_id).owner_id, details.project_id)
    product.project_id = details.project_id
    product.hobby_id = details.hobby_id
    product.title = details.title
    product.description = details.description


def _publish_product(shop: Shop, product: Product) -> None:
    if not product.attachments:
        raise ApiError(ErrorCode.PHOTO_REQUIRED, f"product_id={product.id} needs a photo in order to be listed")
    if product.type is not ProductType.PHYSICAL and not product.contents:
        raise ApiError(ErrorCode.CONTENT_REQUIRED, f"product_id={product.id} needs contents in order to be listed")
    rank_price(product)
    product.status = get_listed_status(product.stock)
    product.first_listed_at = product.first_listed_at or get_current_time()
    enqueue_project_listing_notifications(product)
