import pytest

from dev.sandbox_gateway import list_payment_methods


@pytest.mark.parametrize(("country_code", "expected_count"), [("US", 2), ("DE", 3), ("SG", 4)])
def test_sandbox_methods_depend_on_the_region(country_code, expected_count):
    assert len(list_payment_methods(country_code)) == expected_count
