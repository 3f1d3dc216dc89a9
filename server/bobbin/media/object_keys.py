"""Where each file of a media item is in object storage."""

from enum import StrEnum, auto
from secrets import token_hex

from bobbin.integrations.object_storage import PUBLIC_PREFIX

PRIVATE_PREFIX = "private"
UPLOAD_PREFIX = "uploads"


class Rendition(StrEnum):
    SMALL = auto()
    MEDIUM = auto()
    LARGE = auto()


def get_upload_prefix(media_key: str) -> str:
    return f"{UPLOAD_PREFIX}/{media_key}"


def get_upload_key(media_key: str) -> str:
    return f"{get_upload_prefix(media_key)}/original"


def generate_rendition_prefix(media_key: str, *, is_public: bool) -> str:
    """Return a prefix for one processing run, so that a second run never overwrites moderated files."""
    return f"{PUBLIC_PREFIX if is_public else PRIVATE_PREFIX}/{media_key}/{token_hex(4)}"


def replace_prefix_visibility(rendition_prefix: str, *, is_public: bool) -> str:
    return f"{PUBLIC_PREFIX if is_public else PRIVATE_PREFIX}/{rendition_prefix.partition('/')[2]}"


def get_rendition_key(rendition_prefix: str, rendition: Rendition) -> str:
    return f"{rendition_prefix}/{rendition}.webp"


def get_video_key(rendition_prefix: str) -> str:
    return f"{rendition_prefix}/video.mp4"


def get_file_key(rendition_prefix: str) -> str:
    return f"{rendition_prefix}/file"


def list_media_prefixes(media_key: str) -> list[str]:
    return [f"{prefix}/{media_key}" for prefix in (PUBLIC_PREFIX, PRIVATE_PREFIX, UPLOAD_PREFIX)]
