import subprocess
import sys
from pathlib import Path

from dev.production_processes import BASE_ENVIRONMENT

# Listing the routes opens no connection.
PRODUCTION_ENVIRONMENT = {
    **BASE_ENVIRONMENT,
    "DATABASE_URL": "postgresql://localhost/unused",
    "REDIS_URL": "redis://localhost",
}


def list_production_routes(**overrides):
    return subprocess.run(
        [sys.executable, "-m", "flask", "--app", "wsgi", "routes"],
        cwd=Path(__file__).parents[2],
        env={**PRODUCTION_ENVIRONMENT, **overrides},
        capture_output=True,
        text=True,
    )


def test_production_entry_serves_no_dev_route():
    routes = list_production_routes().stdout

    assert "/feed" in routes
    assert "/dev/" not in routes


def test_missing_setting_stops_start_up_and_is_named():
    result = list_production_routes(SECRET_KEY="")

    assert (result.returncode, result.stderr.splitlines()[-1]) == (1, "Invalid settings. SECRET_KEY: Field required")


def test_invalid_encryption_key_stops_start_up_and_is_named():
    result = list_production_routes(ENCRYPTION_KEYS="too-short")

    assert result.stderr.splitlines()[-1].startswith("Invalid settings. ENCRYPTION_KEYS")


def test_missing_gateway_setting_stops_start_up_and_is_named():
    result = list_production_routes(
        PAYMENT_GATEWAY="bobbin.integrations.bank_transfer:BankTransferGateway", BANK_IBAN=""
    )

    assert result.stderr.splitlines()[-1] == "Invalid settings. BANK_IBAN: Field required"
