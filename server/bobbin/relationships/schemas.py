from uuid import UUID

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.core.schemas import ResponseSchema
from bobbin.hobbies.schemas import HobbyResponse


class FollowStateResponse(ResponseSchema):
    is_followed: bool
    follower_count: int


class UserCardResponse(UserSummaryResponse, FollowStateResponse):
    bio: str


class ShopLinkResponse(ResponseSchema):
    id: UUID
    name: str


class ProfileResponse(UserCardResponse):
    shop: ShopLinkResponse | None
    post_count: int
    following_count: int
    hobbies: list[HobbyResponse]


class UserListResponse(ResponseSchema):
    items: list[UserCardResponse]


class UserPageResponse(UserListResponse):
    next_cursor: str | None
