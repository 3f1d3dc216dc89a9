"""Keyset pagination. A cursor is the sort key of a page's last row, encoded as an opaque string."""

from abc import ABC, abstractmethod
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import MAXYEAR, MINYEAR, UTC, datetime
from typing import Generic, NamedTuple, Self, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import (
    BigInteger,
    BindParameter,
    DateTime,
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    asc,
    bindparam,
    desc,
    tuple_,
)

from bobbin.core.database import AnyRow, AnySelect, db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.schemas import MAX_BIGINT_COLUMN_VALUE, RequestSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 300
MIN_UUID = UUID(int=0)

ROW_LIMIT = bindparam("row_limit", type_=Integer())
CURSOR_TIME = bindparam("cursor_time", type_=DateTime(timezone=True))
CURSOR_ROW_ID = bindparam("cursor_row_id", type_=Uuid())

ValueT = TypeVar("ValueT")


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


class RankCursor(Cursor):
    rank: int = Field(ge=-MAX_BIGINT_COLUMN_VALUE, le=MAX_BIGINT_COLUMN_VALUE)
    row_id: UUID


class RowPage(NamedTuple):
    rows: Sequence[AnyRow]
    next_cursor: str | None


def limit_to_page(
    keys: Select[ValueT, UUID], cursor_value: BindParameter[ValueT], *, is_ascending: bool = False
) -> Select[ValueT, UUID]:
    """Restrict `keys`, which selects a sort value and an ID, to the page after the cursor parameters."""
    value, row_id = keys.selected_columns
    sort_key, cursor = tuple_(value, row_id), tuple_(cursor_value, CURSOR_ROW_ID)
    if is_ascending:
        return keys.where(sort_key > cursor).order_by(value, row_id).limit(ROW_LIMIT)
    return keys.where(sort_key < cursor).order_by(value.desc(), row_id.desc()).limit(ROW_LIMIT)


class _OrderedQuery(ABC, Generic[ValueT]):
    """`keys` selects the sort value and ID of every item. `details` is joined on `id_column`, for one page only."""

    cursor_value: BindParameter[ValueT]
    min_value: ValueT
    max_value: ValueT

    def __init__(
        self,
        keys: Select[ValueT, UUID],
        details: AnySelect,
        id_column: SQLColumnExpression[UUID],
        *,
        is_ascending: bool = False,
    ) -> None:
        page = limit_to_page(keys, self.cursor_value, is_ascending=is_ascending).subquery()
        value, row_id = page.c
        direction = asc if is_ascending else desc
        self._statement = (
            details.add_columns(value.label("sort_value"), row_id.label("sort_id"))
            .join(page, row_id == id_column)
            .order_by(direction(value), direction(row_id))
        )
        self._first_cursor = self.build_cursor(self.min_value if is_ascending else self.max_value, MIN_UUID)

    @abstractmethod
    def build_cursor(self, value: ValueT, row_id: UUID) -> Cursor:
        """Each field of the cursor is passed as the parameter `cursor_<field name>`."""

    def fetch_page(self, page: PageQuery, **parameters: object) -> RowPage:
        cursor = self._first_cursor.decode(page.cursor) if page.cursor else self._first_cursor
        cursor_parameters = {f"cursor_{name}": value for name, value in cursor}
        # One extra row shows whether there is a next page.
        rows = db.session.execute(self._statement, parameters | cursor_parameters | {"row_limit": page.limit + 1}).all()
        if len(rows) <= page.limit:
            return RowPage(rows, None)
        last_row = rows[page.limit - 1]
        return RowPage(rows[: page.limit], self.build_cursor(last_row.sort_value, last_row.sort_id).encode())


class TimeOrderedQuery(_OrderedQuery[datetime]):
    """A list in time order, newest first by default."""

    cursor_value = CURSOR_TIME
    min_value = datetime(MINYEAR, 1, 1, tzinfo=UTC)
    max_value = datetime(MAXYEAR, 1, 1, tzinfo=UTC)

    def build_cursor(self, value: datetime, row_id: UUID) -> Cursor:
        return TimeCursor(time=value, row_id=row_id)


class RankOrderedQuery(_OrderedQuery[int]):
    """A list in the order of an integer, highest first by default."""

    cursor_value = bindparam("cursor_rank", type_=BigInteger())
    min_value = -MAX_BIGINT_COLUMN_VALUE
    max_value = MAX_BIGINT_COLUMN_VALUE

    def build_cursor(self, value: int, row_id: UUID) -> Cursor:
        return RankCursor(rank=value, row_id=row_id)
