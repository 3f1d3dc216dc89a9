from datetime import date
from decimal import Decimal
from typing import NamedTuple, Protocol

import requests
from defusedxml import ElementTree

REQUEST_TIMEOUT_SECONDS = 20
XML_NAMESPACES = {"": "http://www.ecb.int/vocabulary/2002-08-01/eurofxref"}


class DailyRates(NamedTuple):
    published_on: date
    units_per_euro_by_currency: dict[str, Decimal]


class ExchangeRateSource(Protocol):
    def fetch_rates(self) -> DailyRates: ...


class EcbFormatRateSource:
    """Reads a URL that serves the European Central Bank's daily XML format."""

    def __init__(self, url: str) -> None:
        self._url = url

    def fetch_rates(self) -> DailyRates:
        response = requests.get(self._url, timeout=REQUEST_TIMEOUT_SECONDS)
        response.raise_for_status()
        day = ElementTree.fromstring(response.content).find("Cube/Cube[@time]", XML_NAMESPACES)
        if day is None:
            raise ValueError("The response of EXCHANGE_RATES_URL has no Cube element with a time attribute")
        rates = {cube.attrib["currency"]: Decimal(cube.attrib["rate"]) for cube in day}
        return DailyRates(date.fromisoformat(day.attrib["time"]), rates)
