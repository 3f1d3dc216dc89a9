"""Converts one record to a product's values. Nothing ambiguous is guessed."""

import html
import re
from dataclasses import dataclass, replace
from decimal import Decimal
from functools import cache
from unicodedata import normalize

from babel.numbers import get_currency_symbol

from bobbin.core.money import DEFAULT_EXPONENT, EXPONENT_BY_CURRENCY, MAX_PRICE_MINOR, convert_to_minor_units
from bobbin.core.text import UserText
from bobbin.product_import.csv_file import COLUMN_NAMES, CsvRecord
from bobbin.product_import.schemas import ImportRowStatus
from bobbin.products.schemas import DESCRIPTION_RULES, MAX_STOCK, TITLE_RULES

# html.unescape alone would also replace a name without its semicolon, as in "pins&notions".
ENTITY_PATTERN = re.compile(r"&#?\w{1,10};")
# "1,250" and "1.250" have three decimal places, so a currency with two refuses them.
PLAIN_NUMBER_PATTERN = re.compile(r"(?P<whole>\d{0,12})(?:[.,](?P<fraction>\d{0,12}))?")
GROUPED_NUMBER_PATTERN = re.compile(
    r"(?P<whole>\d{1,3}(?P<group>[.,])\d{3}(?:(?P=group)\d{3}){0,2})(?!(?P=group))[.,](?P<fraction>\d{1,3})"
)
UNAMBIGUOUS_GROUP_PATTERN = re.compile(r"(?<=\d)[\s'’](?=\d{3}\b)")
TOTAL_LABELS = {"total", "totals", "grand total", "subtotal", "sum", "suma", "summe", "gesamt", "المجموع"}
DEFAULT_STOCK = 1
EXCERPT_LENGTH = 60


@dataclass
class ImportRow:
    row_number: int
    status: ImportRowStatus
    title: str
    invalid_value: str = ""
    description: str = ""
    price_minor: int = 0
    stock: int = 0


class InvalidRowError(Exception):
    def __init__(self, status: ImportRowStatus, value: str = "") -> None:
        super().__init__(status)
        self.status, self.value = status, value


def convert_record(record: CsvRecord, currency: str) -> ImportRow:
    values = {name: record.values_by_column.get(name, "").strip() for name in COLUMN_NAMES}
    title = values["TITLE"][:EXCERPT_LENGTH]
    try:
        title = _clean_text(values["TITLE"], TITLE_RULES, ImportRowStatus.TITLE_TOO_LONG)
        if record.has_extra_cells:
            raise InvalidRowError(ImportRowStatus.EXTRA_CELLS)
        if not title:
            raise InvalidRowError(ImportRowStatus.MISSING_TITLE)
        if title.casefold().rstrip(":") in TOTAL_LABELS:
            raise InvalidRowError(ImportRowStatus.TOTAL)
        if values["CURRENCY_CODE"].upper() not in ("", currency):
            raise InvalidRowError(ImportRowStatus.OTHER_CURRENCY, values["CURRENCY_CODE"])
        return ImportRow(
            record.row_number,
            ImportRowStatus.NEW,
            title,
            description=_clean_text(values["DESCRIPTION"], DESCRIPTION_RULES, ImportRowStatus.DESCRIPTION_TOO_LONG),
            price_minor=_parse_price(normalize("NFKC", values["PRICE"]), currency),
            stock=_parse_quantity(normalize("NFKC", values["QUANTITY"])),
        )
    except InvalidRowError as error:
        return ImportRow(record.row_number, error.status, title, error.value[:EXCERPT_LENGTH])


def _clean_text(text: str, rules: UserText, too_long_status: ImportRowStatus) -> str:
    try:
        return replace(rules, is_required=False).validate_text(
            ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), text)
        )
    except ValueError as error:
        raise InvalidRowError(too_long_status) from error


def _parse_price(text: str, currency: str) -> int:
    number = UNAMBIGUOUS_GROUP_PATTERN.sub("", _get_symbol_pattern(currency).sub("", text)).strip()
    match = PLAIN_NUMBER_PATTERN.fullmatch(number) or GROUPED_NUMBER_PATTERN.fullmatch(number)
    # A spreadsheet writes two decimal places for every currency.
    if match and len(match["fraction"] or "") <= max(EXPONENT_BY_CURRENCY[currency], DEFAULT_EXPONENT):
        whole_digits = re.sub(r"\D", "", match["whole"])
        price_minor = convert_to_minor_units(Decimal(f"0{whole_digits}.{match['fraction'] or 0}"), currency)
        if price_minor % 1 == 0 and 0 < price_minor <= MAX_PRICE_MINOR:
            return int(price_minor)
    raise InvalidRowError(ImportRowStatus.INVALID_PRICE, text)


@cache
def _get_symbol_pattern(currency: str) -> re.Pattern[str]:
    """Match only the shop's own currency, so that "$12" is not read as 12 euros."""
    symbol = get_currency_symbol(currency, "en")
    alternatives = "|".join(map(re.escape, [currency, symbol, symbol[-1]]))
    return re.compile(f"^({alternatives})|({alternatives})$", re.IGNORECASE)


def _parse_quantity(text: str) -> int:
    if not text:
        return DEFAULT_STOCK
    match = re.fullmatch(r"(\d{1,9})(?:[.,]0{1,2})?", UNAMBIGUOUS_GROUP_PATTERN.sub("", text))
    if match is None or int(match[1]) > MAX_STOCK:
        raise InvalidRowError(ImportRowStatus.INVALID_QUANTITY, text)
    return int(match[1])
