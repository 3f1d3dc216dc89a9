from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field

from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.models.media import MediaFailureCode, MediaStatus, MediaType

MAX_PHOTO_BYTES = 25 * 1024 * 1024
MAX_VIDEO_BYTES = 200 * 1024 * 1024
MAX_VIDEO_SECONDS = 180
# Of a product's file or lesson.
MAX_CONTENT_BYTES = 500 * 1024 * 1024
MAX_LESSON_SECONDS = 60 * 60
MAX_ATTACHMENT_COUNT = 10

MediaKey = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]
AltText = Annotated[str, UserText(max_graphemes=500)]


class UploadUrlRequest(RequestSchema):
    model_config = ConfigDict(
        json_schema_extra={
            "x-maxVideoBytes": MAX_VIDEO_BYTES,
            "x-maxVideoSeconds": MAX_VIDEO_SECONDS,
            "x-maxContentBytes": MAX_CONTENT_BYTES,
            "x-maxLessonSeconds": MAX_LESSON_SECONDS,
        }
    )

    content_type: Literal[
        "image/jpeg",
        "image/png",
        "image/webp",
        "image/gif",
        "image/heic",
        "image/avif",
        "video/mp4",
        "video/quicktime",
        "video/webm",
        "application/octet-stream",
    ]
    byte_size: int = Field(ge=1)
    is_lesson: bool = Field(default=False, description="Whether a video is for a course.")


class AttachmentRequest(RequestSchema):
    key: MediaKey
    alt_text: AltText = ""


def require_distinct_keys(attachments: list[AttachmentRequest]) -> list[AttachmentRequest]:
    if len({attachment.key for attachment in attachments}) < len(attachments):
        raise ValueError("media keys must be distinct")
    return attachments


AttachmentList = Annotated[
    list[AttachmentRequest], Field(max_length=MAX_ATTACHMENT_COUNT), AfterValidator(require_distinct_keys)
]


class MediaCopyRequest(RequestSchema):
    key: MediaKey


class MediaCopyResponse(ResponseSchema):
    key: str


class UploadUrlResponse(ResponseSchema):
    key: str
    upload_url: str = Field(description="Accepts a PUT with the requested Content-Type and Content-Length.")


class ImageResponse(ResponseSchema):
    width: int
    height: int
    thumbhash: str = Field(description="A base64 ThumbHash, shown while the image loads.")
    small_url: str
    medium_url: str
    large_url: str


class VideoResponse(ResponseSchema):
    url: str
    duration_sec: int


class MediaItemResponse(ResponseSchema):
    key: str
    type: MediaType
    status: MediaStatus
    alt_text: str
    image: ImageResponse | None = Field(description="The photo or poster. Null until processing has succeeded.")
    video: VideoResponse | None
    failure_code: MediaFailureCode | None
