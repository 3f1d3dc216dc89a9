"""Keyset pagination. A cursor is the sort key of a page's last row, encoded as an opaque string."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Self

from pydantic import BaseModel, Field

from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.schemas import RequestSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 300


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Cursor(BaseModel):
    """A subclass declares one field for each column of its sort key."""

    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            message = "cursor must be the nextCursor of a previous page"
            raise ApiError(ErrorCode.INVALID_REQUEST, message, {"cursor": message}) from error
