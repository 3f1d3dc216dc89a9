from datetime import date
from enum import IntEnum
from uuid import UUID

from pydantic import Field

from bobbin.core.schemas import RequestSchema, ResponseSchema


class PeriodDays(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class AnalyticsQuery(RequestSchema):
    days: PeriodDays = Field(description="The period ends with the current date in the shop's time zone.")


class ProductViewQuery(RequestSchema):
    post_id: UUID | None = Field(default=None, description="The post whose link was followed.")


class SalesResponse(ResponseSchema):
    """Revenue is the price of the items, without shipping. A refund is subtracted on its own date."""

    revenue_minor: int
    revenue_tokens: int
    order_count: int = Field(description="Orders that were paid.")
    post_order_count: int = Field(description="Those whose buyer had opened an item from a post in the week before.")


class DailySalesResponse(SalesResponse):
    date: date


class PeriodTotalsResponse(SalesResponse):
    viewer_count: int = Field(description="Distinct members who viewed a product.")
    conversion: float | None = Field(description="`orderCount` divided by `viewerCount`. Null without a viewer.")


class TopProductResponse(ResponseSchema):
    product_id: UUID
    title: str
    thumbnail_url: str | None
    qty: int
    revenue_minor: int
    currency: str


class AnalyticsResponse(ResponseSchema):
    currency: str
    days: list[DailySalesResponse]
    totals: PeriodTotalsResponse
    previous_totals: PeriodTotalsResponse
    top_products: list[TopProductResponse] = Field(description="The best by revenue in money, and those in tokens.")
