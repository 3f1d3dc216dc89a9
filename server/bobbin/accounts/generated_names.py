"""Names for new members. They are random, so they reveal nothing about the email address."""

import secrets
from typing import NamedTuple

ADJECTIVES = (
    "Amber", "Bright", "Busy", "Clever", "Cobalt", "Cosy", "Crafty", "Curious", "Deft", "Gentle",
    "Handy", "Indigo", "Jolly", "Keen", "Merry", "Mossy", "Nimble", "Russet", "Sunny", "Woolly",
)  # fmt: skip
ANIMALS = (
    "Alpaca", "Badger", "Beaver", "Finch", "Fox", "Gecko", "Hare", "Heron", "Lark", "Lynx",
    "Magpie", "Marten", "Otter", "Owl", "Panda", "Puffin", "Robin", "Seal", "Swift", "Wren",
)  # fmt: skip


class GeneratedName(NamedTuple):
    display_name: str
    handle: str


def generate_name() -> GeneratedName:
    adjective, animal = secrets.choice(ADJECTIVES), secrets.choice(ANIMALS)
    return GeneratedName(f"{adjective} {animal}", f"{adjective}{animal}{secrets.randbelow(100_000)}".lower())


def generate_anonymous_handle() -> str:
    return f"former_{secrets.token_hex(8)}"
