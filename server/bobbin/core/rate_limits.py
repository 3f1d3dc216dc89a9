"""Rate limits, counted in storage that all API processes share, or in each process while that is unreachable."""

from collections.abc import Callable
from functools import cache
from hashlib import sha256
from typing import cast

from flask import Flask, current_app
from flask_limiter import Limiter
from limits import parse_many
from limits.errors import StorageError
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.settings import get_settings

STORAGE_TIMEOUT_SECONDS = 1

_fallback_limiter = FixedWindowRateLimiter(MemoryStorage())
_parse_limits = cache(parse_many)


def init_rate_limits(app: Flask, storage_url: str, get_client_key: Callable[[], str]) -> Limiter:
    """Apply `request_rate_limit` to all requests that have the same `get_client_key` result."""
    limiter = Limiter(
        get_client_key,
        app=app,
        storage_uri=storage_url,
        storage_options={
            "wrap_exceptions": True,
            "socket_timeout": STORAGE_TIMEOUT_SECONDS,
            "socket_connect_timeout": STORAGE_TIMEOUT_SECONDS,
        },
        in_memory_fallback_enabled=True,
        application_limits=[lambda: get_settings().request_rate_limit],
    )
    app.extensions["rate_limiter"] = limiter
    return limiter


def get_rate_limiter() -> Limiter:
    return cast(Limiter, current_app.extensions["rate_limiter"])


def enforce_rate_limit(rate_limit: str, key: str) -> None:
    """Count one use of `key`, and raise `rate_limited` if that exceeds `rate_limit` (such as "5/hour;20/day")."""
    # Keys can contain email addresses.
    key_digest = sha256(key.encode()).hexdigest()
    for limit in _parse_limits(rate_limit):
        try:
            is_allowed = get_rate_limiter().limiter.hit(limit, key_digest)
        except StorageError:
            # Flask-Limiter notices an outage only in HTTP requests.
            is_allowed = _fallback_limiter.hit(limit, key_digest)
        if not is_allowed:
            raise ApiError(ErrorCode.RATE_LIMITED, f"Exceeded the rate limit of {limit}")
