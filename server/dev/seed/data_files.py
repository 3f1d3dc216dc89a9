"""Typed access to the seed's data files. The members and their texts are fictional and model-written."""

from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from bobbin.models.accounts import UserRole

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


class SeedCollection(BaseModel):
    title: str
    description: str
    # Each post is named by its first media file.
    covers: list[str]


def read_seed_file(relative_path: str) -> bytes:
    return (SEED_DIRECTORY / relative_path).read_bytes()


MEMBERS = TypeAdapter(list[SeedMember]).validate_json(read_seed_file("members.json"))
POSTS = TypeAdapter(list[SeedPost]).validate_json(read_seed_file("posts.json"))
COLLECTIONS = TypeAdapter(list[SeedCollection]).validate_json(read_seed_file("collections.json"))
ALT_TEXT_BY_FILE_NAME = TypeAdapter(dict[str, str]).validate_json(read_seed_file("alt_text.json"))
