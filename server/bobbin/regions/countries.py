"""Countries with their currencies and time zones, from the Unicode CLDR data in Babel."""

from functools import cache
from typing import Annotated
from unicodedata import normalize

from babel import Locale
from babel.core import get_global
from babel.numbers import get_territory_currencies
from pydantic import AfterValidator

from bobbin.core.languages import Language
from bobbin.core.money import EXPONENT_BY_CURRENCY
from bobbin.regions.schemas import CountryResponse

# CLDR lists no time zone for Kosovo.
TIME_ZONES_BY_COUNTRY: dict[str, list[str]] = {**get_global("territory_zones"), "XK": ["Europe/Belgrade"]}


@cache
def get_countries_by_code(language: Language = Language.EN) -> dict[str, CountryResponse]:
    """Return the territories that have a currency, ordered by name."""
    names_by_code = Locale(language.value).territories
    countries = [
        CountryResponse(code=code, name=names_by_code[code], currencies=currencies, time_zones=sorted(time_zones))
        for code, time_zones in TIME_ZONES_BY_COUNTRY.items()
        if (currencies := [currency for currency in get_territory_currencies(code) if currency in EXPONENT_BY_CURRENCY])
    ]
    return {country.code: country for country in sorted(countries, key=lambda country: normalize("NFD", country.name))}


def require_known_country(country_code: str) -> str:
    if country_code not in get_countries_by_code():
        raise ValueError("countryCode must be one of the codes that GET /countries lists")
    return country_code


CountryCode = Annotated[str, AfterValidator(require_known_country)]
