"""Amounts are integers in a currency's minor unit, as ISO 4217 defines it. No float touches them."""

from decimal import Decimal
from typing import Annotated

from babel.numbers import format_currency
from iso4217 import Currency
from pydantic import AfterValidator, Field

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
    if currency == TOKEN_CURRENCY:
        return "1 token" if amount_minor == 1 else f"{amount_minor:,} tokens"
    # Babel's own number of digits is CLDR's, which differs from ISO 4217 for currencies such as HUF.
    pattern = f"¤#,##0.{'0' * EXPONENT_BY_CURRENCY[currency]}".rstrip(".")
    amount = convert_to_major_units(amount_minor, currency)
    text = format_currency(amount, currency, pattern, locale="en", currency_digits=False)
    return text.replace(currency, f"{currency}\N{NO-BREAK SPACE}")
