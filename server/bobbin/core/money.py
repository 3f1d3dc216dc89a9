"""Amounts are integers in a currency's minor unit, as ISO 4217 defines it. No float touches them."""

import re
from decimal import Decimal
from typing import Annotated

from babel.numbers import format_currency, format_decimal
from iso4217 import Currency
from pydantic import AfterValidator, Field

from bobbin.core.languages import get_locale, translate_plural

# With at most 100 products of 9,999 units each, an order's total is still a safe integer in JavaScript.
MAX_PRICE_MINOR = 2_000_000_000
DEFAULT_EXPONENT = 2
# The currency of prices and orders in tokens. Its minor unit is one token.
TOKEN_CURRENCY = "TOKEN"  # noqa: S105

# Precious metals and test codes have no exponent.
EXPONENT_BY_CURRENCY: dict[str, int] = {
    currency.code: currency.exponent for currency in Currency if currency.exponent is not None
}


def require_known_currency(currency: str) -> str:
    if currency not in EXPONENT_BY_CURRENCY:
        raise ValueError("currency must be an ISO 4217 code in uppercase")
    return currency


CurrencyCode = Annotated[str, AfterValidator(require_known_currency)]
PriceMinor = Annotated[int, Field(ge=0, le=MAX_PRICE_MINOR)]


def convert_to_major_units(amount_minor: int, currency: str) -> Decimal:
    exponent = 0 if currency == TOKEN_CURRENCY else EXPONENT_BY_CURRENCY[currency]
    return Decimal(amount_minor).scaleb(-exponent)


def convert_to_minor_units(amount: Decimal, currency: str) -> Decimal:
    """The result has a fraction if `amount` has more decimal places than `currency`."""
    return amount.scaleb(EXPONENT_BY_CURRENCY[currency])


def format_money(amount_minor: int, currency: str) -> str:
    locale = get_locale()
    if currency == TOKEN_CURRENCY:
        count = format_decimal(amount_minor, locale=locale)
        return translate_plural("{count} token", "{count} tokens", amount_minor, count=count)
    # Babel's own number of digits is CLDR's, which differs from ISO 4217 for currencies such as HUF.
    fraction_pattern = f".{'0' * EXPONENT_BY_CURRENCY[currency]}".rstrip(".")
    pattern = locale.currency_formats["standard"].pattern.replace(".00", fraction_pattern)
    amount = convert_to_major_units(amount_minor, currency)
    text = format_currency(amount, currency, pattern, locale=locale, currency_digits=False)
    return re.sub(rf"(?<={currency})(?=\d)", "\N{NO-BREAK SPACE}", text)
