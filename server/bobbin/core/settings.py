"""Settings that every entry point shares. Each is read from the environment variable of the same name."""

from typing import TypeVar, cast

from flask import current_app
from pydantic import Field, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, extra="ignore")

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    cors_origins: list[str] = []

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

    upload_retention_hours: PositiveInt = 24
    image_hold_threshold: float = Field(default=0.8, gt=0, le=1)


SettingsT = TypeVar("SettingsT", bound=Settings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = "; ".join(f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        raise SystemExit(f"Invalid settings. {problems}") from None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
