"""Typed access to the seed's data files. The members and their texts are fictional and model-written."""

from pathlib import Path
from typing import Literal

from pydantic import BaseModel, TypeAdapter

from bobbin.models.accounts import UserRole
from bobbin.models.orders import OrderStatus
from bobbin.models.projects import ProjectStatus
from bobbin.shops.schemas import ShippingOptionRequest, ShopRequest

SEED_DIRECTORY = Path(__file__).parent


class SeedMember(BaseModel):
    handle: str
    display_name: str
    email: str
    role: UserRole = UserRole.MEMBER
    bio: str
    avatar: str | None
    hobbies: list[str]
    follows: list[str]


class SeedComment(BaseModel):
    author: str
    body: str
    replies: list["SeedComment"] = []


class SeedPost(BaseModel):
    author: str
    hobby: str
    age_hours: int
    like_count: int
    caption: str
    media: list[str]
    comments: list[SeedComment] = []
    saved_by: list[str] = []
    product: str | None = None


class SeedCollection(BaseModel):
    title: str
    description: str
    # Each post is named by its first media file.
    covers: list[str]


class SeedProject(BaseModel):
    owner: str
    title: str
    hobby: str
    status: ProjectStatus
    # One that is the title of a product links to it.
    materials: list[str]
    covers: list[str]
    # The last post links to it. With the project's title, it is the project's listing.
    product: str
    followers: list[str]


class SeedThread(BaseModel):
    author: str
    age_hours: float
    title: str
    body: str
    pinned: bool = False
    locked: bool = False
    media: list[str] = []
    replies: list[SeedComment] = []


class SeedChannel(BaseModel):
    name: str
    hobby: str
    description: str
    # The first is the owner.
    members: list[str]
    threads: list[SeedThread]


class SeedMessage(BaseModel):
    sender: str
    age_hours: float
    text: str = ""
    image: str | None = None
    # A shared post is named by its first media file.
    post: str | None = None
    # A shared product is named by its title.
    product: str | None = None


class SeedConversation(BaseModel):
    group_name: str | None = None
    members: list[str]
    # How many of the last messages the first member has not read.
    unread_count: int = 0
    messages: list[SeedMessage]


class SeedProduct(BaseModel):
    title: str
    hobby: str
    description: str
    price_minor: int
    # Before the seed's orders.
    stock: int
    media: list[str]
    age_hours: float
    is_draft: bool = False
    saved_by: list[str] = []
    in_cart_of: list[str] = []


class SeedTokenProduct(BaseModel):
    type: Literal["digital", "course"]
    title: str
    hobby: str
    description: str
    token_price: int
    media: list[str]
    age_hours: float
    # The first of several is a free preview.
    content_titles: list[str]


class SeedShop(BaseModel):
    owner: str
    details: ShopRequest
    shipping_options: list[ShippingOptionRequest]
    products: list[SeedProduct]
    token_products: list[SeedTokenProduct] = []


class SeedReview(BaseModel):
    rating: int
    body: str
    reply: str = ""


class SeedOrder(BaseModel):
    buyer: str
    # Quantities by product title.
    items: dict[str, int]
    status: OrderStatus
    age_hours: float
    review: SeedReview | None = None


class SeedUnlock(BaseModel):
    title: str
    review: SeedReview | None = None


class SeedTransfer(BaseModel):
    recipient: str
    token_count: int
    note: str


class SeedWallet(BaseModel):
    owner: str
    age_hours: float
    pack_ids: list[str]
    unlocks: list[SeedUnlock]
    transfers: list[SeedTransfer] = []


def read_seed_file(relative_path: str) -> bytes:
    return (SEED_DIRECTORY / relative_path).read_bytes()


MEMBERS = TypeAdapter(list[SeedMember]).validate_json(read_seed_file("members.json"))
POSTS = TypeAdapter(list[SeedPost]).validate_json(read_seed_file("posts.json"))
COLLECTIONS = TypeAdapter(list[SeedCollection]).validate_json(read_seed_file("collections.json"))
CHANNELS = TypeAdapter(list[SeedChannel]).validate_json(read_seed_file("channels.json"))
CONVERSATIONS = TypeAdapter(list[SeedConversation]).validate_json(read_seed_file("conversations.json"))
SHOPS = TypeAdapter(list[SeedShop]).validate_json(read_seed_file("shops.json"))
ORDERS = TypeAdapter(list[SeedOrder]).validate_json(read_seed_file("orders.json"))
WALLETS = TypeAdapter(list[SeedWallet]).validate_json(read_seed_file("wallets.json"))
ALT_TEXT_BY_FILE_NAME = TypeAdapter(dict[str, str]).validate_json(read_seed_file("alt_text.json"))
PROJECTS = TypeAdapter(list[SeedProject]).validate_json(read_seed_file("projects.json"))
