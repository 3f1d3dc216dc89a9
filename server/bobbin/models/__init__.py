"""Importing this package registers every table, which Alembic needs."""

from bobbin.models import accounts, comments, curation, hobbies, media, notifications, posts, relationships, trending

__all__ = [
    "accounts",
    "comments",
    "curation",
    "hobbies",
    "media",
    "notifications",
    "posts",
    "relationships",
    "trending",
]
