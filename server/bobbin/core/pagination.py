"""Keyset pagination. A cursor is the sort key of a page's last row, encoded as an opaque string."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import MAXYEAR, MINYEAR, UTC, datetime
from typing import NamedTuple, Self
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import DateTime, Integer, Select, SQLColumnExpression, Uuid, asc, bindparam, desc, tuple_

from bobbin.core.database import AnyRow, AnySelect, db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.schemas import RequestSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 300

ROW_LIMIT = bindparam("row_limit", type_=Integer())
CURSOR_TIME = bindparam("cursor_time", type_=DateTime(timezone=True))
CURSOR_ROW_ID = bindparam("cursor_row_id", type_=Uuid())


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


class TimeCursor(Cursor):
    time: AwareDatetime
    row_id: UUID


class RowPage(NamedTuple):
    rows: Sequence[AnyRow]
    next_cursor: str | None


def limit_to_page(keys: Select[datetime, UUID], *, is_ascending: bool = False) -> Select[datetime, UUID]:
    """Restrict `keys`, which selects a time and an ID, to the page after the cursor parameters."""
    time, row_id = keys.selected_columns
    sort_key, cursor = tuple_(time, row_id), tuple_(CURSOR_TIME, CURSOR_ROW_ID)
    if is_ascending:
        return keys.where(sort_key > cursor).order_by(time, row_id).limit(ROW_LIMIT)
    return keys.where(sort_key < cursor).order_by(time.desc(), row_id.desc()).limit(ROW_LIMIT)


class TimeOrderedQuery:
    """A list in time order, newest first by default.

    `keys` selects the time and ID of every item. `details` is joined on `id_column`, for one page only.
    """

    def __init__(
        self,
        keys: Select[datetime, UUID],
        details: AnySelect,
        id_column: SQLColumnExpression[UUID],
        *,
        is_ascending: bool = False,
    ) -> None:
        page = limit_to_page(keys, is_ascending=is_ascending).subquery()
        time, row_id = page.c
        direction = asc if is_ascending else desc
        self._statement = (
            details.add_columns(time.label("sort_time"), row_id.label("sort_id"))
            .join(page, row_id == id_column)
            .order_by(direction(time), direction(row_id))
        )
        first_year = MINYEAR if is_ascending else MAXYEAR
        self._first_cursor = TimeCursor(time=datetime(first_year, 1, 1, tzinfo=UTC), row_id=UUID(int=0))

    def fetch_page(self, page: PageQuery, **parameters: object) -> RowPage:
        cursor = TimeCursor.decode(page.cursor) if page.cursor else self._first_cursor
        # One extra row shows whether there is a next page.
        page_parameters = {"cursor_time": cursor.time, "cursor_row_id": cursor.row_id, "row_limit": page.limit + 1}
        rows = db.session.execute(self._statement, parameters | page_parameters).all()
        if len(rows) <= page.limit:
            return RowPage(rows, None)
        last_row = rows[page.limit - 1]
        return RowPage(rows[: page.limit], TimeCursor(time=last_row.sort_time, row_id=last_row.sort_id).encode())
