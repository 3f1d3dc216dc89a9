from typing import Annotated

from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.hobbies.schemas import HobbyResponse


class SearchQuery(RequestSchema):
    text: Annotated[str, UserText(max_graphemes=100, is_required=True)]


class HashtagResponse(ResponseSchema):
    name: str
    post_count: int


class HashtagListResponse(ResponseSchema):
    items: list[HashtagResponse]


class HobbyListResponse(ResponseSchema):
    items: list[HobbyResponse]
