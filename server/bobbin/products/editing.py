from uuid import UUID

from sqlalchemy import delete, select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.hobbies.catalog import require_known_hobbies
from bobbin.models.accounts import User
from bobbin.models.products import LISTED_STATUSES, CartItem, Product, ProductStatus
from bobbin.models.shops import Shop
from bobbin.products.access import lock_shop_product
from bobbin.products.photos import replace_photos
from bobbin.products.price_ranking import convert_to_euro_micros
from bobbin.products.schemas import CreateProductRequest, ProductDetails, StockChangeRequest, UpdateProductRequest
from bobbin.products.stock import apply_stock_change, get_listed_status
from bobbin.regions.currencies import load_current_rates
from bobbin.shops.access import load_own_shop, lock_own_shop, require_shop_currency


def insert_product(seller: User, draft: CreateProductRequest) -> UUID:
    """Create a product and return its ID. A repeated idempotency key returns the ID of the first product."""
    enforce_rate_limit(get_settings().product_rate_limit, f"product:{seller.id}")
    shop = lock_own_shop(seller)
    first_id_query = select(Product.id).filter_by(shop_id=shop.id, idempotency_key=draft.idempotency_key)
    if first_id := db.session.scalar(first_id_query):
        return first_id

    product = Product(shop_id=shop.id, idempotency_key=draft.idempotency_key, stock=draft.stock)
    _assign_details(shop, product, draft)
    db.session.add(product)
    db.session.flush()
    replace_photos(seller, shop, product.id, draft.media)
    if draft.should_publish:
        _publish_product(shop, product)
    return product.id


def edit_product(seller: User, product_id: UUID, changes: UpdateProductRequest) -> None:
    shop = lock_own_shop(seller)
    product = replace_photos(seller, shop, product_id, changes.media)
    _assign_details(shop, product, changes)
    if changes.stock_change:
        apply_stock_change(product, changes.stock_change)
    if changes.should_publish or product.status in LISTED_STATUSES:
        _publish_product(shop, product)
    else:
        # A cart would show the unpublished changes.
        db.session.execute(delete(CartItem).filter_by(product_id=product_id))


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
    product = replace_photos(seller, lock_own_shop(seller), product_id, [])
    if product.first_listed_at is not None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"product_id={product_id} has been listed; archive it instead")
    db.session.delete(product)


def _assign_details(shop: Shop, product: Product, details: ProductDetails) -> None:
    require_shop_currency(shop, details.currency)
    require_known_hobbies([details.hobby_id], field_name="hobbyId")
    product.hobby_id = details.hobby_id
    product.title = details.title
    product.description = details.description
    product.price_minor = details.price_minor


def _publish_product(shop: Shop, product: Product) -> None:
    if not product.attachments:
        raise ApiError(ErrorCode.PHOTO_REQUIRED, f"product_id={product.id} needs a photo in order to be listed")
    product.price_euro_micros = convert_to_euro_micros(product.price_minor, shop.currency, load_current_rates())
    product.status = get_listed_status(product.stock)
    product.first_listed_at = product.first_listed_at or get_current_time()
