"""Reads a CSV file as spreadsheets save it: with any common delimiter, empty rows, and lines above the header."""

import csv
import re
from collections.abc import Iterator
from io import StringIO
from itertools import islice
from typing import NamedTuple

from bobbin.core.errors import ApiError, ErrorCode
from bobbin.product_import.schemas import MAX_IMPORT_ROW_COUNT

DELIMITERS = ",;\t|"
MAX_HEADER_ROW_NUMBER = 20
REQUIRED_COLUMN_NAMES = {"TITLE", "PRICE"}
COLUMN_NAMES = ("TITLE", "DESCRIPTION", "PRICE", "CURRENCY_CODE", "QUANTITY")
COLUMN_NAME_BY_ALIAS = {
    "CURRENCYCODE": "CURRENCY_CODE",
    "CURRENCY": "CURRENCY_CODE",
    "QTY": "QUANTITY",
    "STOCK": "QUANTITY",
}


class CsvRecord(NamedTuple):
    row_number: int
    values_by_column: dict[str, str]
    # An unquoted delimiter has shifted the cells.
    has_extra_cells: bool


def read_records(content: bytes) -> list[CsvRecord]:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise ApiError(ErrorCode.IMPORT_NOT_UTF8, f"Invalid UTF-8 at byte {error.start}") from error
    delimiter, header_row_number, column_names = _find_header(text)
    records: list[CsvRecord] = []
    row_number = header_row_number
    try:
        for cells in islice(_parse_rows(text, delimiter, is_strict=True), header_row_number, None):
            row_number += 1
            if "".join(cells).strip() and not _is_repeated_header(cells, column_names):
                has_extra_cells = bool("".join(cells[len(column_names) :]).strip())
                values_by_column = {
                    name: cell for name, cell in zip(column_names, cells, strict=False) if name in COLUMN_NAMES
                }
                records.append(CsvRecord(row_number, values_by_column, has_extra_cells))
            if len(records) > MAX_IMPORT_ROW_COUNT:
                raise ApiError(ErrorCode.IMPORT_TOO_LARGE, f"The file has more than {MAX_IMPORT_ROW_COUNT} rows")
    except csv.Error as error:
        raise ApiError(
            ErrorCode.IMPORT_MALFORMED, f"Malformed CSV: {error}", {"rowNumber": str(row_number + 1)}
        ) from error
    return records


def _parse_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    return csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=is_strict)


def _find_header(text: str) -> tuple[str, int, list[str]]:
    """Return the delimiter, row number and column names of the first row that names each required column."""
    text_prefix = text[: csv.field_size_limit()]
    for delimiter in DELIMITERS:
        rows = islice(_parse_rows(text_prefix, delimiter, is_strict=False), MAX_HEADER_ROW_NUMBER)
        for row_number, cells in enumerate(rows, start=1):
            names = [_normalize_column_name(cell) for cell in cells]
            if REQUIRED_COLUMN_NAMES.issubset(names) and all(names.count(name) <= 1 for name in COLUMN_NAMES):
                return delimiter, row_number, names
    raise ApiError(ErrorCode.IMPORT_HEADER_MISSING, "No row has exactly one TITLE and one PRICE column")


def _is_repeated_header(cells: list[str], column_names: list[str]) -> bool:
    return len(cells) == len(column_names) and all(
        _normalize_column_name(cell) == name for cell, name in zip(cells, column_names, strict=True)
    )


def _normalize_column_name(cell: str) -> str:
    name = re.sub(r"[\W_]", "", cell).upper()
    return COLUMN_NAME_BY_ALIAS.get(name, name)
