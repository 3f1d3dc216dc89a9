from typing import Annotated, Literal

from pydantic import Field

from bobbin.core.schemas import RequestSchema, ResponseSchema

MediaKey = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]


class UploadUrlRequest(RequestSchema):
    content_type: Literal["image/jpeg", "image/png", "image/webp", "image/gif", "image/heic", "image/avif"]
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
