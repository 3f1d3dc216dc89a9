from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict

from bobbin.core.settings import Settings

REPOSITORY_ROOT = Path(__file__).parents[2]


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=REPOSITORY_ROOT / ".env")

    database_url: str = "postgresql:///bobbin_dev"
    secret_key: SecretStr = SecretStr("development-secret-key-for-loopback-only")
    message_encryption_keys: SecretStr = SecretStr("development-message-key-for-loopback-only-0=")
    cors_origins: list[str] = [r"^http://(localhost|127\.0\.0\.1):\d+$"]  # noqa: RUF012
    # Every development client has the same IP address, and the test logins sign in repeatedly.
    sign_in_rate_limit_per_email_and_ip: str = "100/minute"
    sign_in_rate_limit_per_email: str = "100/minute"
    sign_in_rate_limit_per_ip: str = "1000/minute"

    api_port: int = 8000
    public_base_url: str = Field(default_factory=lambda values: f"http://localhost:{values['api_port']}")
    storage_directory: Path = REPOSITORY_ROOT / "server" / ".storage"
