from decimal import Decimal

import pytest

from bobbin.core.csv_rows import format_csv_row
from bobbin.core.money import format_money


@pytest.mark.parametrize(
    ("currency", "expected_text"),
    [("JPY", "¥1,250"), ("USD", "$12.50"), ("KWD", "KWD\xa01.250"), ("HUF", "HUF\xa012.50")],
)
def test_minor_units_follow_iso_4217(app, currency, expected_text):
    with app.app_context():
        assert format_money(1250, currency) == expected_text


@pytest.mark.parametrize(
    ("cell", "expected_text"),
    [('Écharpe, "été"', '"Écharpe, ""été"""'), ("+1 dice", "'+1 dice"), (Decimal("-12.50"), "-12.50")],
)
def test_csv_keeps_text_as_text_and_amounts_as_numbers(cell, expected_text):
    assert format_csv_row([cell]) == f"{expected_text}\r\n"
