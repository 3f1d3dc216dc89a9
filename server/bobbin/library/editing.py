"""Creating and changing digital products and courses."""

from uuid import UUID

from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.library.schemas import ContentRequest, CreateTokenProductRequest, TokenProductDetails
from bobbin.library.versions import has_buyers, update_content_summary
from bobbin.media.attachments import attach_media, delete_media
from bobbin.models.accounts import User
from bobbin.models.library import ProductContent
from bobbin.models.media import MediaType
from bobbin.models.products import Product, ProductType
from bobbin.models.shops import Shop
from bobbin.products.access import lock_content_media
from bobbin.products.editing import add_product, assign_details, find_created_product_id, update_listing
from bobbin.products.photos import replace_photos
from bobbin.shops.access import lock_own_shop

MEDIA_TYPE_BY_PRODUCT_TYPE = {ProductType.DIGITAL: MediaType.FILE, ProductType.COURSE: MediaType.LESSON}


def insert_token_product(seller: User, draft: CreateTokenProductRequest) -> UUID:
    """Create a product and return its ID. A repeated idempotency key returns the ID of the first product."""
    shop = lock_own_shop(seller)
    if first_id := find_created_product_id(shop, draft.idempotency_key):
        return first_id
    product = Product(
        type=ProductType(draft.type), token_price=draft.token_price, idempotency_key=draft.idempotency_key
    )
    add_product(shop, product, draft)
    _save_details(seller, shop, product.id, draft)
    return product.id


def edit_token_product(seller: User, product_id: UUID, changes: TokenProductDetails) -> None:
    _save_details(seller, lock_own_shop(seller), product_id, changes)


def _save_details(seller: User, shop: Shop, product_id: UUID, details: TokenProductDetails) -> None:
    lock_content_media(shop, product_id)
    product = replace_photos(seller, shop, product_id, details.media)
    if product.type is ProductType.PHYSICAL:
        raise NotFoundError("token product", product_id)
    assign_details(product, details)
    product.token_price = details.token_price
    _replace_contents(seller, product, details.contents)
    update_listing(shop, product, should_publish=details.should_publish)


def _replace_contents(seller: User, product: Product, requests: list[ContentRequest]) -> None:
    requests = [_resolve_repeated_upload(product, request) for request in requests]
    new_keys = [request.media_key for request in requests if request.media_key]
    attach_media(seller, new_keys, allowed_types={MEDIA_TYPE_BY_PRODUCT_TYPE[product.type]}, is_private=True)

    remaining_by_id = {content.id: content for content in product.contents}
    contents = []
    for index, request in enumerate(requests):
        if request.id and request.id not in remaining_by_id:
            raise NotFoundError("content", request.id)
        content = remaining_by_id.pop(request.id) if request.id else ProductContent()
        content.sort_order, content.title, content.is_preview = index, request.title, request.is_preview
        if request.media_key:
            delete_media([content.pending_media_key])
            content.pending_media_key = request.media_key
        contents.append(content)

    for removed_content in remaining_by_id.values():
        _require_removable(removed_content)
        delete_media([removed_content.media_key, removed_content.pending_media_key])
    product.contents = contents
    update_content_summary(product)


def _resolve_repeated_upload(product: Product, request: ContentRequest) -> ContentRequest:
    """After a lost response, the client sends uploads again that the first request has attached."""
    for content in product.contents:
        if request.media_key and request.media_key in (content.media_key, content.pending_media_key):
            return request.model_copy(update={"id": content.id, "media_key": None})
    return request


def _require_removable(content: ProductContent) -> None:
    if content.media_key and has_buyers(content.product_id):
        raise ApiError(ErrorCode.CONTENT_IN_USE, f"content_id={content.id} is in a library, so it can only be replaced")
