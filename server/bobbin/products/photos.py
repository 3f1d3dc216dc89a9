"""A product's photos. Buyers see only those that have passed the media pipeline."""

from uuid import UUID

from sqlalchemy import select

from bobbin.core.database import db
from bobbin.media.attachments import attach_media, delete_media, lock_attachment_owner
from bobbin.media.results import media_processed
from bobbin.media.schemas import AttachmentRequest
from bobbin.models.accounts import User
from bobbin.models.media import Media, MediaStatus
from bobbin.models.products import Product, ProductAttachment
from bobbin.models.shops import Shop
from bobbin.notifications.project_followers import enqueue_project_listing_notifications
from bobbin.products.access import lock_shop_product
from bobbin.shops.events import emit_shop_updated


def replace_photos(seller: User, shop: Shop, product_id: UUID, photos: list[AttachmentRequest]) -> Product:
    """Set the photos of one of `shop`'s products, and return the product with its row locked."""
    current_keys_query = select(ProductAttachment.media_key).join(Product).filter_by(id=product_id, shop_id=shop.id)
    current_keys = set(db.session.scalars(current_keys_query))
    requested_keys = {photo.key for photo in photos}
    attach_media(seller, requested_keys - current_keys)
    delete_media(current_keys - requested_keys)

    product = lock_shop_product(shop, product_id)
    product.attachments = []
    # A kept photo's old row must be deleted before its new one is inserted, because `media_key` is unique.
    db.session.flush()
    product.attachments = [
        ProductAttachment(sort_order=index, media_key=photo.key, alt_text=photo.alt_text)
        for index, photo in enumerate(photos)
    ]
    _update_cover(product)
    return product


@media_processed.connect
def update_product_cover(media: Media) -> None:
    if product := lock_attachment_owner(Product, media):
        _update_cover(product)
        enqueue_project_listing_notifications(product)
        emit_shop_updated(media.uploader_id)


def _update_cover(product: Product) -> None:
    product.cover_key = db.session.scalar(
        select(Media.key)
        .join(ProductAttachment)
        .where(ProductAttachment.product_id == product.id, Media.status == MediaStatus.READY)
        .order_by(ProductAttachment.sort_order)
        .limit(1)
    )
