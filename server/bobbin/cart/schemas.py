from pydantic import Field

from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.products.schemas import ProductCardResponse, Quantity
from bobbin.shops.schemas import ShopSummaryResponse

MAX_CART_ITEM_COUNT = 100


class CartItemRequest(RequestSchema):
    qty: Quantity = Field(description="It is capped by the stock.")


class CartItemResponse(ResponseSchema):
    product: ProductCardResponse
    qty: int = Field(description="How many can be ordered now. It is 0 if the product is sold out or not for sale.")
    requested_qty: int = Field(description="More than `qty` if the stock has fallen since it was set.")


class CartGroupResponse(ResponseSchema):
    shop: ShopSummaryResponse
    items: list[CartItemResponse]
    subtotal_minor: int
    currency: str = Field(description="The shop's, or `TOKEN`.")


class CartResponse(ResponseSchema):
    groups: list[CartGroupResponse] = Field(description="One for each shop and currency. Each is ordered by itself.")
