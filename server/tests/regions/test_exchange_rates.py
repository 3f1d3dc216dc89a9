from datetime import date
from decimal import Decimal
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from zoneinfo import available_timezones

import pytest
import requests

from bobbin.integrations.exchange_rates import EcbFormatRateSource
from bobbin.products.price_ranking import refresh_exchange_rates
from tests.support.clock import advance_clock

DAILY_XML = b"""<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"
                 xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube><Cube time="2027-01-08"><Cube currency="USD" rate="1.0921"/><Cube currency="JPY" rate="160.5"/></Cube></Cube>
</gesmes:Envelope>"""
RESPONSES_BY_PATH = {"/daily": (200, DAILY_XML), "/other": (200, b"<html/>"), "/failing": (503, b"")}


class RateRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        status, body = RESPONSES_BY_PATH[self.path]
        self.send_response(status)
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture
def fetch_rates():
    with HTTPServer(("127.0.0.1", 0), RateRequestHandler) as server:
        Thread(target=server.handle_request, daemon=True).start()
        yield lambda path: EcbFormatRateSource(f"http://127.0.0.1:{server.server_port}{path}").fetch_rates()


def get_rate(client, currency):
    return next(
        item["microsPerEuro"] for item in client.get("/currencies").json["currencies"] if item["code"] == currency
    )


def test_source_reads_the_daily_format(fetch_rates):
    assert fetch_rates("/daily") == (date(2027, 1, 8), {"USD": Decimal("1.0921"), "JPY": Decimal("160.5")})


def test_source_names_the_setting_for_another_format(fetch_rates):
    with pytest.raises(ValueError, match="EXCHANGE_RATES_URL"):
        fetch_rates("/other")


def test_source_raises_for_an_error_status(fetch_rates):
    with pytest.raises(requests.HTTPError):
        fetch_rates("/failing")


@pytest.mark.parametrize(("currency", "expected_rate"), [("USD", 1_090_000), ("EUR", 1_000_000), ("KWD", None)])
def test_currencies_carry_the_refreshed_rates(member, currency, expected_rate):
    refresh_exchange_rates()

    assert get_rate(member, currency) == expected_rate


@pytest.mark.parametrize(("age_days", "expected_rate"), [(4, 1_090_000), (8, None)])
def test_rate_outlasts_a_long_weekend_but_not_a_week(member, time_machine, age_days, expected_rate):
    refresh_exchange_rates()

    advance_clock(time_machine, days=age_days)

    assert get_rate(member, "USD") == expected_rate


@pytest.mark.parametrize(("currency", "expected_status"), [("JPY", 200), ("XAU", 422), ("dollars", 422)])
def test_member_chooses_a_real_currency(member, currency, expected_status):
    assert member.put("/me/currency", json={"currency": currency}).status_code == expected_status


def test_every_listed_time_zone_can_be_loaded(member):
    countries = member.get("/countries").json["countries"]

    assert {zone for country in countries for zone in country["timeZones"]} - available_timezones() == set()
