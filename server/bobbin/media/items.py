"""Reading the media that is attached to the enclosing query's row, such as a post."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from bobbin.core.database import db
from bobbin.media.schemas import MediaItemResponse
from bobbin.media.urls import build_image_response, build_video_response
from bobbin.models.media import Attachment, Media, MediaStatus

MEDIA_ITEM_COLUMNS = (
    Media.key,
    Media.type,
    Media.status,
    Media.failure_code,
    Media.rendition_prefix,
    Media.width,
    Media.height,
    Media.thumbhash,
    Media.duration_seconds,
)


def select_media_items(attachment_model: type[Attachment], is_attached: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Select the attachments for which `is_attached` holds, as one JSON value for `build_media_items`."""
    items = (
        select(attachment_model.sort_order, attachment_model.alt_text, *MEDIA_ITEM_COLUMNS)
        .join(Media)
        .where(is_attached)
        .correlate_except(attachment_model, Media)
        .subquery("media_items")
    )
    return select(func.json_agg(aggregate_order_by(items.table_valued(), items.c.sort_order))).scalar_subquery()


def load_media_items(keys: Collection[str]) -> dict[str, MediaItemResponse]:
    """Return the media that has not been deleted, without alt texts. The caller checks who may see it."""
    query = select(*MEDIA_ITEM_COLUMNS).where(Media.key.in_(keys), Media.status != MediaStatus.DELETED)
    return {row.key: _build_media_item({**row._asdict(), "alt_text": ""}) for row in db.session.execute(query)}


def build_media_items(items: list[dict[str, Any]] | None) -> list[MediaItemResponse]:
    return [_build_media_item(item) for item in items or []]


def _build_media_item(item: dict[str, Any]) -> MediaItemResponse:
    prefix = item["rendition_prefix"]
    return MediaItemResponse(
        key=item["key"],
        type=item["type"],
        status=item["status"],
        alt_text=item["alt_text"],
        image=build_image_response(prefix, item["width"], item["height"], item["thumbhash"]) if prefix else None,
        video=build_video_response(prefix, item["duration_seconds"]) if item["duration_seconds"] else None,
        failure_code=item["failure_code"],
    )
