"""Signed URLs of the CSV export, which a phone's native downloader can fetch without the bearer token."""

from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.settings import get_settings

EXPORT_URL_LIFETIME_SECONDS = 60


def create_export_url(shop_id: UUID, day_count: int) -> str:
    return f"{get_settings().public_base_url}/sales-exports/{_create_serializer().dumps([str(shop_id), day_count])}"


def decode_export_token(token: str) -> tuple[UUID, int]:
    """Return the shop ID and the day count."""
    try:
        shop_id, day_count = _create_serializer().loads(token, max_age=EXPORT_URL_LIFETIME_SECONDS)
    except BadData as error:
        raise ApiError(ErrorCode.FORBIDDEN, "The export URL is invalid or has expired") from error
    return UUID(shop_id), day_count


def _create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt="sales-export")
