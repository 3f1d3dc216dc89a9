"""A new version of a file or lesson replaces the current one only after it has passed the media pipeline."""

from uuid import UUID

from celery import shared_task
from sqlalchemy import exists, select

from bobbin.core.database import db
from bobbin.core.pagination import MIN_UUID
from bobbin.media.attachments import delete_media
from bobbin.media.results import media_processed
from bobbin.models.library import LibraryEntry, ProductContent
from bobbin.models.media import Media, MediaStatus
from bobbin.models.notifications import NotificationType
from bobbin.models.products import Product
from bobbin.notifications.project_followers import enqueue_project_listing_notifications
from bobbin.notifications.recording import record_notification
from bobbin.outbox import enqueue_durably
from bobbin.products.stock import lock_products
from bobbin.shops.events import emit_shop_updated

NOTIFICATION_BATCH_SIZE = 200


def has_buyers(product_id: UUID) -> bool:
    return db.session.scalars(select(exists().where(LibraryEntry.product_id == product_id))).one()


def update_content_summary(product: Product) -> None:
    product.content_count = sum(content.media_key is not None for content in product.contents)
    product.are_contents_ready = product.content_count == len(product.contents) or has_buyers(product.id)


@media_processed.connect
def publish_content_version(media: Media) -> None:
    content = db.session.scalar(select(ProductContent).filter_by(pending_media_key=media.key))
    if content is None:
        return
    emit_shop_updated(media.uploader_id)
    if media.status is not MediaStatus.READY:
        return

    product = lock_products([content.product_id])[content.product_id]
    delete_media([content.media_key])
    content.media_key, content.pending_media_key = media.key, None
    update_content_summary(product)
    enqueue_project_listing_notifications(product)
    enqueue_durably(notify_buyers, product.id, media.uploader_id, MIN_UUID)


@media_processed.connect
def unpublish_unapproved_version(media: Media) -> None:
    """A moderator can reverse their approval."""
    if media.status is MediaStatus.READY:
        return
    if content := db.session.scalar(select(ProductContent).filter_by(media_key=media.key)):
        product = lock_products([content.product_id])[content.product_id]
        content.media_key, content.pending_media_key = None, content.pending_media_key or media.key
        update_content_summary(product)


@shared_task
def notify_buyers(product_id: UUID, seller_id: UUID, after_user_id: UUID) -> None:
    """Notify one batch of buyers, and enqueue the next."""
    buyer_ids = db.session.scalars(
        select(LibraryEntry.user_id)
        .where(LibraryEntry.product_id == product_id, LibraryEntry.user_id > after_user_id)
        .order_by(LibraryEntry.user_id)
        .limit(NOTIFICATION_BATCH_SIZE)
    ).all()
    for buyer_id in buyer_ids:
        record_notification(NotificationType.CONTENT_UPDATE, buyer_id, actor_id=seller_id, product_id=product_id)
    if buyer_ids:
        enqueue_durably(notify_buyers, product_id, seller_id, buyer_ids[-1])
