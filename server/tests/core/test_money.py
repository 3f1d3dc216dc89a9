import pytest

from bobbin.core.money import format_money


@pytest.mark.parametrize(
    ("currency", "expected_text"),
    [("JPY", "¥1,250"), ("USD", "$12.50"), ("KWD", "KWD\xa01.250"), ("HUF", "HUF\xa012.50")],
)
def test_minor_units_follow_iso_4217(app, currency, expected_text):
    with app.app_context():
        assert format_money(1250, currency) == expected_text
