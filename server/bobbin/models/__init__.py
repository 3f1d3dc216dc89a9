"""Importing this package registers every table, which Alembic needs."""

from bobbin.models import accounts, hobbies, media, posts, relationships

__all__ = ["accounts", "hobbies", "media", "posts", "relationships"]
