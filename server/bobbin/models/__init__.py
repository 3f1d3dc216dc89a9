"""Importing this package registers every table, which Alembic needs."""

from bobbin.models import (
    accounts,
    channels,
    comments,
    curation,
    hobbies,
    media,
    messaging,
    notifications,
    posts,
    relationships,
    trending,
)

__all__ = [
    "accounts",
    "channels",
    "comments",
    "curation",
    "hobbies",
    "media",
    "messaging",
    "notifications",
    "posts",
    "relationships",
    "trending",
]
