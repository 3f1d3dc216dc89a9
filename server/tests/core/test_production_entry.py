import subprocess
import sys
from pathlib import Path

from dev.app import CLASSIFIER_MODEL_PATH

# Listing the routes opens no connection.
PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/unused",
    "SECRET_KEY": "s" * 32,
    "ENCRYPTION_KEYS": "k" * 43 + "=",
    "REDIS_URL": "redis://localhost",
    "S3_BUCKET": "bobbin",
    "S3_REGION": "us-east-1",
    "S3_ACCESS_KEY_ID": "unused",
    "S3_SECRET_ACCESS_KEY": "unused",
    "S3_ENDPOINT_URL": "http://localhost",
    "MEDIA_BASE_URL": "http://localhost/bobbin",
    "PUBLIC_BASE_URL": "http://localhost",
    "BANK_ACCOUNT_HOLDER": "Bobbin Ltd",
    "BANK_IBAN": "DE89370400440532013000",
    "BANK_BIC": "COBADEFFXXX",
    "SMTP_HOST": "localhost",
    "OPERATOR_NAME": "Bobbin Ltd",
    "OPERATOR_ADDRESS": "1 Example Street",
    "SUPPORT_EMAIL": "support@example.com",
    "MAIL_SENDER": "hello@example.com",
    "IMAGE_CLASSIFIER_MODEL_PATH": str(CLASSIFIER_MODEL_PATH),
    "AWS_EC2_METADATA_DISABLED": "true",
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
