"""URLs of processed media: stable when it is public, signed and short-lived otherwise."""

from datetime import timedelta

from bobbin.integrations.object_storage import PUBLIC_PREFIX
from bobbin.integrations.registry import get_integrations
from bobbin.media.object_keys import Rendition, get_rendition_key, get_video_key
from bobbin.media.schemas import ImageResponse, VideoResponse

PRIVATE_URL_LIFETIME = timedelta(minutes=15)


def build_object_url(key: str) -> str:
    storage = get_integrations().storage
    if key.startswith(PUBLIC_PREFIX):
        return storage.get_public_url(key)
    return storage.create_download_url(key, PRIVATE_URL_LIFETIME)


def build_rendition_url(rendition_prefix: str, rendition: Rendition) -> str:
    return build_object_url(get_rendition_key(rendition_prefix, rendition))


def build_video_response(rendition_prefix: str, duration_seconds: int) -> VideoResponse:
    return VideoResponse(url=build_object_url(get_video_key(rendition_prefix)), duration_sec=duration_seconds)


def build_thumbnail_url(rendition_prefix: str | None) -> str | None:
    return build_rendition_url(rendition_prefix, Rendition.SMALL) if rendition_prefix else None


def build_image_response(rendition_prefix: str, width: int, height: int, thumbhash: str) -> ImageResponse:
    return ImageResponse(
        width=width,
        height=height,
        thumbhash=thumbhash,
        small_url=build_rendition_url(rendition_prefix, Rendition.SMALL),
        medium_url=build_rendition_url(rendition_prefix, Rendition.MEDIUM),
        large_url=build_rendition_url(rendition_prefix, Rendition.LARGE),
    )
