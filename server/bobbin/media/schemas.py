from typing import Annotated, Literal

from pydantic import ConfigDict, Field

from bobbin.core.schemas import RequestSchema, ResponseSchema

MAX_PHOTO_BYTES = 25 * 1024 * 1024
MAX_VIDEO_BYTES = 200 * 1024 * 1024
MAX_VIDEO_SECONDS = 180

MediaKey = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]


class UploadUrlRequest(RequestSchema):
    model_config = ConfigDict(
        json_schema_extra={"x-maxVideoBytes": MAX_VIDEO_BYTES, "x-maxVideoSeconds": MAX_VIDEO_SECONDS}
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
    ]
    byte_size: int = Field(ge=1)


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
