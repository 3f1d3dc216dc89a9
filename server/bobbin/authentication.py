"""Bearer-token authentication. It applies to every route that is not marked with `allow_anonymous`."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import cast
from uuid import UUID

from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token, get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_limiter.util import get_remote_address
from jwt import Key, PyJWTError
from sqlalchemy import bindparam, select

from bobbin.core.api import is_anonymous_allowed, is_suspended_allowed
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.settings import Settings
from bobbin.models.accounts import Device, User, UserRole, UserStatus

DEVICE_USER_QUERY = (
    select(User).join(Device).where(Device.id == bindparam("device_id"), User.status != UserStatus.DELETED)
)


def init_authentication(app: Flask, settings: Settings) -> None:
    app.config["JWT_SECRET_KEY"] = Key.load(settings.secret_key.get_secret_value(), "HS256")
    app.config["JWT_ACCESS_TOKEN_EXPIRES"] = timedelta(days=settings.session_lifetime_days)
    JWTManager(app)
    app.before_request(_authenticate_request)


def create_device_token(device: Device) -> str:
    token: str = create_access_token(identity=str(device.user_id), additional_claims={"device_id": str(device.id)})
    return token


def get_current_user() -> User:
    return cast(User, g.current_user)


def get_current_device_id() -> UUID:
    return UUID(get_jwt()["device_id"])


def get_client_key() -> str:
    """Identify the caller for rate limiting: the user ID, or the IP address on a public route."""
    return str(get_current_user().id) if "current_user" in g else get_remote_address()


def _require_active_user(user: User) -> None:
    if user.status is not UserStatus.ACTIVE:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, f"Expected status active for user_id={user.id}, got {user.status}")


def require_moderator() -> None:
    if get_current_user().role is not UserRole.MODERATOR:
        raise ApiError(ErrorCode.FORBIDDEN, "This operation requires the role moderator")


def authenticate_token(token: str) -> UUID:
    """Apply the checks of an HTTP request to a socket's `token`, set the current user and return the device ID."""
    with _reject_invalid_token():
        device_id = UUID(decode_token(token)["device_id"])
    g.current_user = _load_device_user(device_id)
    _require_active_user(g.current_user)
    return device_id


def _authenticate_request() -> None:
    # Without an endpoint Flask answers 404 or 405. OPTIONS is a CORS preflight, which carries no token.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    if is_anonymous_allowed(view):
        return

    with _reject_invalid_token():
        verify_jwt_in_request()
    g.current_user = _load_device_user(get_current_device_id())
    if not is_suspended_allowed(view):
        _require_active_user(g.current_user)


def _load_device_user(device_id: UUID) -> User:
    user = db.session.scalar(DEVICE_USER_QUERY, {"device_id": device_id})
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token has been revoked")
    return user


@contextmanager
def _reject_invalid_token() -> Iterator[None]:
    try:
        yield
    except (JWTExtendedException, PyJWTError) as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"Invalid bearer token: {error}") from error
