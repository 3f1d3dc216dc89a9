"""Who may open a file or lesson. A library entry outlasts the listing, a block and the seller's account."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select

from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.integrations.registry import get_integrations
from bobbin.media.object_keys import get_file_key, get_video_key
from bobbin.models.accounts import User
from bobbin.models.library import ProductContent
from bobbin.models.media import Media, MediaType
from bobbin.models.moderation import ModerationState
from bobbin.models.products import Product
from bobbin.models.shops import Shop
from bobbin.visibility import VIEWER_ID, is_product_listed_to_viewer, is_product_unlocked

# A player keeps requesting ranges of the URL, also after a pause.
CONTENT_URL_LIFETIME = timedelta(hours=2)

IS_KEPT_IN_LIBRARIES = Product.moderation_state != ModerationState.HIDDEN
# For a query that joins a product and its shop.
HAS_ACCESS = or_(Shop.owner_id == VIEWER_ID, and_(is_product_unlocked(), IS_KEPT_IN_LIBRARIES))

ACCESSIBLE_MEDIA_QUERY = (
    select(Media.type, Media.rendition_prefix)
    .join_from(ProductContent, Product)
    .join(Shop)
    .join(Media, Media.key == ProductContent.media_key)
    .where(
        ProductContent.id == bindparam("content_id"),
        or_(HAS_ACCESS, and_(ProductContent.is_preview, is_product_listed_to_viewer())),
    )
)


def load_accessible_media(viewer: User, content_id: UUID) -> AnyRow:
    row = db.session.execute(ACCESSIBLE_MEDIA_QUERY, {"viewer_id": viewer.id, "content_id": content_id}).one_or_none()
    if row is None:
        raise NotFoundError("content", content_id)
    return row


def create_content_url(viewer: User, content_id: UUID) -> str:
    media = load_accessible_media(viewer, content_id)
    get_object_key = get_video_key if media.type is MediaType.LESSON else get_file_key
    return get_integrations().storage.create_download_url(get_object_key(media.rendition_prefix), CONTENT_URL_LIFETIME)
