from pydantic import Field

from bobbin.core.schemas import ResponseSchema
from bobbin.hobbies.schemas import HobbyResponse


class TrendResponse(ResponseSchema):
    growth_ratio: float | None = Field(description="Null when nothing trends and the list has the most active topics.")
    post_count: int = Field(description="In 24 hours, or in 7 days if `growthRatio` is null.")


class HobbyTrendResponse(TrendResponse):
    hobby: HobbyResponse
    cover_url: str | None


class HashtagTrendResponse(TrendResponse):
    name: str


class TrendingResponse(ResponseSchema):
    hobbies: list[HobbyTrendResponse]
    hashtags: list[HashtagTrendResponse]
