from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from bobbin.core.money import MAX_PRICE_MINOR, CurrencyCode
from bobbin.core.pagination import PageQuery
from bobbin.core.schemas import IdempotencyKey, IntegerId, RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.hobbies.schemas import HobbyResponse
from bobbin.media.schemas import AttachmentList, ImageResponse, MediaItemResponse
from bobbin.models.media import MediaStatus
from bobbin.models.moderation import ModerationState
from bobbin.models.products import ProductStatus, ProductType
from bobbin.posts.schemas import PostResponse
from bobbin.shops.schemas import ShopResponse

MAX_STOCK = 9999
MAX_TITLE_GRAPHEMES = 140
TITLE_RULES = UserText(max_graphemes=MAX_TITLE_GRAPHEMES, is_required=True)
DESCRIPTION_RULES = UserText(max_graphemes=10_000, is_multiline=True)

Stock = Annotated[int, Field(ge=0, le=MAX_STOCK)]
Quantity = Annotated[int, Field(ge=1, le=MAX_STOCK)]


class ProductSort(StrEnum):
    NEWEST = auto()
    TOP_RATED = auto()
    LOWEST_PRICE = auto()
    HIGHEST_PRICE = auto()


class MarketplaceQuery(PageQuery):
    hobby_id: IntegerId | None = None
    own_hobbies: bool = Field(default=False, description="Restricts the list to the caller's hobbies.")
    type: ProductType | None = None
    sort: ProductSort = ProductSort.NEWEST


class ProductDetails(RequestSchema):
    hobby_id: IntegerId
    title: Annotated[str, TITLE_RULES]
    description: Annotated[str, DESCRIPTION_RULES]
    media: AttachmentList
    project_id: UUID | None = Field(default=None, description="The seller's project that shows how it was made.")
    should_publish: bool = Field(default=False, description="False keeps the status, which is `draft` at first.")


class PhysicalProductDetails(ProductDetails):
    price_minor: int = Field(ge=1, le=MAX_PRICE_MINOR)
    currency: CurrencyCode


class StockChangeRequest(RequestSchema):
    expected_stock: int = Field(description="The stock that the seller saw. Any other is refused with `stock_changed`.")
    stock: Stock


class CreateProductRequest(PhysicalProductDetails):
    idempotency_key: IdempotencyKey
    stock: Stock


class UpdateProductRequest(PhysicalProductDetails):
    stock_change: StockChangeRequest | None = None


class ProductStatusRequest(RequestSchema):
    status: Literal["active", "archived"] = Field(description="Without stock, `active` results in `sold_out`.")


class ProductCardResponse(ResponseSchema):
    id: UUID
    shop_id: UUID
    shop_name: str
    type: ProductType
    title: str
    price_minor: int
    currency: str = Field(description="The shop's, or `TOKEN` unless the product is physical.")
    stock: int | None = Field(description="Null unless the product is physical.")
    content_count: int = Field(description="The number of files or lessons.")
    status: ProductStatus
    moderation_state: ModerationState
    was_listed: bool
    cover: ImageResponse | None
    rating_counts: list[int] = Field(description="The number of reviews with 1 to 5 stars.")


class ProductListResponse(ResponseSchema):
    items: list[ProductCardResponse]


class ProductPageResponse(ProductListResponse):
    next_cursor: str | None


class SellerProductResponse(ProductCardResponse):
    is_processed: bool = Field(description="False while buyers cannot see it because of its media.")
    is_for_sale: bool
    media_statuses: list[MediaStatus] = Field(description="The distinct statuses of the product's media.")


class SellerProductPageResponse(ResponseSchema):
    items: list[SellerProductResponse]
    next_cursor: str | None


class ProductResponse(ProductCardResponse):
    description: str
    project_id: UUID | None
    hobby: HobbyResponse
    shop: ShopResponse
    media: list[MediaItemResponse] = Field(description="Only the seller gets photos that have not passed processing.")
    is_bookmarked: bool
    is_for_sale: bool
    is_unlocked: bool


class CommunityPostResponse(PostResponse):
    is_verified_buyer: bool


class CommunityPostPageResponse(ResponseSchema):
    items: list[CommunityPostResponse]
    next_cursor: str | None
