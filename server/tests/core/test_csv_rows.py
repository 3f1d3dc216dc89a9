from decimal import Decimal

import pytest

from bobbin.core.csv_rows import format_csv_row


@pytest.mark.parametrize(
    ("cell", "expected_text"),
    [('Écharpe, "été"', '"Écharpe, ""été"""'), ("+1 dice", "'+1 dice"), (Decimal("-12.50"), "-12.50")],
)
def test_csv_keeps_text_as_text_and_amounts_as_numbers(cell, expected_text):
    assert format_csv_row([cell]) == f"{expected_text}\r\n"
