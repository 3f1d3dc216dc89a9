from pathlib import Path

from pydantic import SecretStr, model_validator
from pydantic_settings import SettingsConfigDict

from bobbin.core.settings import Settings

REPOSITORY_ROOT = Path(__file__).parents[2]
DEFAULT_API_PORT = 8000


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=REPOSITORY_ROOT / ".env")

    database_url: str = "postgresql:///bobbin_dev"
    secret_key: SecretStr = SecretStr("development-secret-key-for-loopback-only")
    encryption_keys: SecretStr = SecretStr("development-message-key-for-loopback-only-0=")
    payment_webhook_secret: SecretStr = SecretStr("whsec_" + "development0" * 4)
    operator_name: str = "Example Operator Ltd"
    operator_address: str = "1 Example Street, London"
    support_email: str = "support@example.com"
    test_purchase_emails: list[str] = ["*"]  # noqa: RUF012
    cors_origins: list[str] = [r"^http://(localhost|127\.0\.0\.1):\d+$"]  # noqa: RUF012
    # Every development client has the same IP address, and the test logins sign in repeatedly.
    sign_in_rate_limit_per_email_and_ip: str = "100/minute"
    sign_in_rate_limit_per_email: str = "100/minute"
    sign_in_rate_limit_per_ip: str = "1000/minute"
    # `npm run screenshots` opens several pages as one member.
    request_rate_limit: str = "6000/minute"

    api_port: int = DEFAULT_API_PORT
    storage_directory: Path = REPOSITORY_ROOT / "server" / ".storage"

    @model_validator(mode="before")
    @classmethod
    def add_default_base_url(cls, values: dict[str, object]) -> dict[str, object]:
        return {"public_base_url": f"http://localhost:{values.get('api_port', DEFAULT_API_PORT)}", **values}
