"""Settings that every entry point shares. Each is read from the environment variable of the same name."""

from base64 import b64decode
from typing import Annotated, TypeVar, cast

from cryptography.fernet import Fernet
from flask import current_app
from pydantic import AfterValidator, Field, FilePath, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[str, Field(pattern="^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


def parse_encryption_keys(keys: SecretStr) -> list[Fernet]:
    """Parse comma-separated keys, or raise ValueError unless each is 32 bytes in base64."""
    return [Fernet(key.strip()) for key in keys.get_secret_value().split(",")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, extra="ignore")

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    encryption_keys: SecretStr
    public_base_url: BaseUrl
    web_app_url: BaseUrl | None = None
    payment_webhook_secret: SecretStr | None = None
    cors_origins: list[str] = []
    trusted_proxy_count: int = Field(default=0, ge=0)

    operator_name: str
    operator_address: str
    support_email: str

    sign_in_code_lifetime_minutes: PositiveInt = 10
    sign_in_code_max_attempts: PositiveInt = 5
    session_lifetime_days: PositiveInt = 365

    request_rate_limit: str = "600/minute"
    sign_in_rate_limit_per_email_and_ip: str = "5/15 minutes;15/day"
    sign_in_rate_limit_per_email: str = "20/hour;50/day"
    sign_in_rate_limit_per_ip: str = "100/hour"
    upload_rate_limit: str = "300/hour"
    post_rate_limit: str = "60/hour"
    comment_rate_limit: str = "300/hour"
    follow_rate_limit: str = "300/hour"
    channel_rate_limit: str = "10/day"
    conversation_rate_limit: str = "60/hour"
    message_rate_limit: str = "60/minute"
    socket_event_rate_limit: str = "600/minute"
    product_rate_limit: str = "120/hour"
    order_rate_limit: str = "30/hour"
    payout_account_rate_limit: str = "10/day"
    receipt_rate_limit: str = "60/hour"
    transfer_rate_limit: str = "60/hour"
    report_rate_limit: str = "30/hour"
    import_rate_limit: str = "20/hour;50/day"
    export_rate_limit: str = "3/day"

    trending_min_author_count: PositiveInt = 3
    upload_retention_hours: PositiveInt = 24
    image_hold_threshold: float = Field(default=0.8, gt=0, le=1)
    report_hold_threshold: int = Field(default=3, ge=2)
    blocklist_path: FilePath | None = None
    allowlist_path: FilePath | None = None

    export_retention_days: PositiveInt = 7
    erasure_delay_days: int = Field(default=28, ge=0, le=29)

    max_unpaid_order_count: PositiveInt = 5
    unpaid_order_lifetime_hours: PositiveInt = 24
    auto_delivery_days: PositiveInt = 14
    auto_refund_days: PositiveInt = 14
    dispute_window_days: PositiveInt = 30
    sale_fee_percent: int = Field(default=5, ge=0, le=100)
    min_payout_dollars: int = Field(default=10, ge=0)
    creator_share_percent: int = Field(default=80, ge=0, le=100)
    payout_cents_per_token: PositiveInt = 1
    # The prices of the three packs on the payment page, in minor units.
    token_pack_prices: dict[
        Annotated[str, Field(pattern="^[A-Z]{3}$")], tuple[PositiveInt, PositiveInt, PositiveInt]
    ] = {"USD": (149, 699, 1599), "EUR": (149, 699, 1599)}
    test_purchase_emails: list[str] = []

    @field_validator("payment_webhook_secret")
    @classmethod
    def require_valid_secret(cls, secret: SecretStr | None) -> SecretStr | None:
        if secret and len(b64decode(secret.get_secret_value().removeprefix("whsec_"), validate=True)) < 24:
            raise ValueError("must be at least 24 bytes in base64, optionally after whsec_")
        return secret

    @field_validator("encryption_keys")
    @classmethod
    def require_valid_keys(cls, keys: SecretStr) -> SecretStr:
        parse_encryption_keys(keys)
        return keys


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = "; ".join(f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        raise SystemExit(f"Invalid settings. {problems}") from None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
