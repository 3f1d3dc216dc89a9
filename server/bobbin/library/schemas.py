from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from bobbin.cart.schemas import MAX_CART_ITEM_COUNT
from bobbin.core.schemas import IdempotencyKey, RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.media.schemas import MAX_LESSON_SECONDS, MediaKey
from bobbin.models.media import MediaFailureCode, MediaStatus
from bobbin.products.schemas import ProductCardResponse, ProductDetails
from bobbin.tokens.schemas import MAX_TOKEN_COUNT

MAX_CONTENT_COUNT = 50

TokenPrice = Annotated[int, Field(ge=0, le=MAX_TOKEN_COUNT)]


class ContentRequest(RequestSchema):
    id: UUID | None = Field(default=None, description="Null for a new file or lesson.")
    title: Annotated[str, UserText(max_graphemes=100, is_required=True)]
    is_preview: bool
    media_key: MediaKey | None = Field(default=None, description="A new upload. Null keeps the current version.")

    @model_validator(mode="after")
    def require_id_or_upload(self) -> Self:
        if self.id is None and self.media_key is None:
            raise ValueError("id or mediaKey is required")
        return self


class TokenProductDetails(ProductDetails):
    token_price: TokenPrice
    contents: list[ContentRequest] = Field(max_length=MAX_CONTENT_COUNT)

    @field_validator("contents")
    @classmethod
    def require_distinct_contents(cls, contents: list[ContentRequest]) -> list[ContentRequest]:
        identifiers = [value for content in contents for value in (content.id, content.media_key) if value]
        if len(set(identifiers)) < len(identifiers):
            raise ValueError("IDs and media keys must be distinct")
        return contents


class CreateTokenProductRequest(TokenProductDetails):
    idempotency_key: IdempotencyKey
    type: Literal["digital", "course"]


class UnlockItemRequest(RequestSchema):
    product_id: UUID
    token_price: TokenPrice


class UnlockRequest(RequestSchema):
    """Products of one shop, at the prices that the buyer saw. If a price has changed, the order is refused."""

    idempotency_key: IdempotencyKey
    items: list[UnlockItemRequest] = Field(min_length=1, max_length=MAX_CART_ITEM_COUNT)


class LessonProgressRequest(RequestSchema):
    position_sec: int = Field(ge=0, le=2 * MAX_LESSON_SECONDS)
    is_completed: bool = Field(description="A completed lesson stays completed.")


class ContentResponse(ResponseSchema):
    id: UUID
    title: str
    is_preview: bool
    byte_size: int | None = Field(description="Of the upload. Null until a first version has been processed.")
    duration_sec: int | None
    position_sec: int
    is_completed: bool
    pending_status: MediaStatus | None = Field(description="Of a newer version. Only the seller gets it.")
    pending_failure_code: MediaFailureCode | None


class ProductContentsResponse(ResponseSchema):
    product: ProductCardResponse
    contents: list[ContentResponse]
    has_access: bool = Field(description="The caller has unlocked the product, or sells it.")
    has_buyers: bool = Field(description="If so, processed contents cannot be removed. Only true for the seller.")
    order_id: UUID | None = Field(description="The order with which the caller unlocked the product.")
    is_reviewed: bool
    last_played_id: UUID | None


class LibraryItemResponse(ProductCardResponse):
    completed_count: int = Field(description="How many of a course's lessons the caller has completed.")


class LibraryPageResponse(ResponseSchema):
    items: list[LibraryItemResponse]
    next_cursor: str | None
