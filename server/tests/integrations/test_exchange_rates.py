from datetime import date
from decimal import Decimal

import pytest
import requests
from flask import Response

from bobbin.integrations.exchange_rates import EcbFormatRateSource
from tests.support.local_server import serve_on_loopback

DAILY_XML = b"""<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"
                 xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube><Cube time="2027-01-08"><Cube currency="USD" rate="1.0921"/><Cube currency="JPY" rate="160.5"/></Cube></Cube>
</gesmes:Envelope>"""


def fetch_rates(response):
    """Fetch from a local server that answers with `response`."""
    with serve_on_loopback(response) as base_url:
        return EcbFormatRateSource(base_url).fetch_rates()


def test_source_reads_the_daily_format():
    assert fetch_rates(Response(DAILY_XML)) == (date(2027, 1, 8), {"USD": Decimal("1.0921"), "JPY": Decimal("160.5")})


def test_source_names_the_setting_for_another_format():
    with pytest.raises(ValueError, match="EXCHANGE_RATES_URL"):
        fetch_rates(Response("<html/>"))


def test_source_raises_for_an_error_status():
    with pytest.raises(requests.HTTPError):
        fetch_rates(Response(status=503))
