"""The API's one error shape, and the handlers that convert every exception to it."""

from enum import StrEnum, auto
from http import HTTPStatus

from flask import Flask, Response, current_app
from kombu.exceptions import OperationalError as BrokerError
from pydantic import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from bobbin.core.schemas import ResponseSchema


class ErrorCode(StrEnum):
    ACCOUNT_SUSPENDED = auto()
    ALREADY_REVIEWED = auto()
    ALREADY_UNLOCKED = auto()
    BLOCKED = auto()
    CASE_CHANGED = auto()
    CHECKOUT_CHANGED = auto()
    CODE_EXPIRED = auto()
    CODE_INCORRECT = auto()
    CONTENT_IN_USE = auto()
    CONTENT_REQUIRED = auto()
    CURRENCY_CHANGED = auto()
    CURRENCY_FIXED = auto()
    EMAIL_TAKEN = auto()
    FORBIDDEN = auto()
    GROUP_FULL = auto()
    HANDLE_TAKEN = auto()
    IMPORT_HEADER_MISSING = auto()
    IMPORT_MALFORMED = auto()
    IMPORT_NOT_UTF8 = auto()
    IMPORT_TOO_LARGE = auto()
    INSUFFICIENT_TOKENS = auto()
    INTERNAL_ERROR = auto()
    INVALID_ORDER_STATUS = auto()
    INVALID_RECEIPT = auto()
    INVALID_REQUEST = auto()
    LIMIT_REACHED = auto()
    LINK_UNAVAILABLE = auto()
    MEDIA_TOO_LARGE = auto()
    MEMBERSHIP_REQUIRED = auto()
    NAME_TAKEN = auto()
    NOT_FOUND = auto()
    PHOTO_REQUIRED = auto()
    PIN_LIMIT_REACHED = auto()
    PURCHASE_PENDING = auto()
    PURCHASE_REFUNDED = auto()
    RATE_LIMITED = auto()
    REQUEST_TOO_LARGE = auto()
    SHOP_CLOSED = auto()
    SOLD_OUT = auto()
    STOCK_CHANGED = auto()
    STORE_UNAVAILABLE = auto()
    TEXT_NOT_ALLOWED = auto()
    THREAD_LOCKED = auto()
    TOO_MANY_UNPAID_ORDERS = auto()
    UNAUTHORIZED = auto()
    UNPAID_ORDER_EXISTS = auto()
    UNSUPPORTED_MEDIA = auto()
    UPLOAD_NOT_FOUND = auto()


# Every other code has status 422.
STATUS_BY_ERROR_CODE = {
    ErrorCode.ACCOUNT_SUSPENDED: HTTPStatus.FORBIDDEN,
    ErrorCode.ALREADY_REVIEWED: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_UNLOCKED: HTTPStatus.CONFLICT,
    ErrorCode.CASE_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.CHECKOUT_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.CONTENT_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.CURRENCY_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.CURRENCY_FIXED: HTTPStatus.CONFLICT,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.HANDLE_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.INSUFFICIENT_TOKENS: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_ORDER_STATUS: HTTPStatus.CONFLICT,
    ErrorCode.MEMBERSHIP_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.NAME_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PURCHASE_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_REFUNDED: HTTPStatus.CONFLICT,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SHOP_CLOSED: HTTPStatus.CONFLICT,
    ErrorCode.SOLD_OUT: HTTPStatus.CONFLICT,
    ErrorCode.STOCK_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.STORE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.TOO_MANY_UNPAID_ORDERS: HTTPStatus.CONFLICT,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.UNPAID_ORDER_EXISTS: HTTPStatus.CONFLICT,
}

# For exceptions that Flask and its extensions raise. Every other status has code `invalid_request`.
ERROR_CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str = Field(description="For developers. Clients choose their own text by `code`.")
    fields: dict[str, str] | None = Field(default=None, description="The cause for each invalid request field.")


class ApiError(Exception):
    """A refusal of the request. The request's transaction is rolled back."""

    def __init__(self, code: ErrorCode, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class NotFoundError(ApiError):
    """The object does not exist, or the caller may not see it."""

    def __init__(self, object_type: str, object_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"No {object_type} with id={object_id}")


class LimitReachedError(ApiError):
    def __init__(self, item_name: str, max_count: int) -> None:
        super().__init__(ErrorCode.LIMIT_REACHED, f"The caller can have at most {max_count} {item_name}")


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(Exception, _handle_unexpected_error)


def _handle_api_error(error: ApiError) -> Response:
    status = STATUS_BY_ERROR_CODE.get(error.code, HTTPStatus.UNPROCESSABLE_ENTITY)
    return _build_response(ErrorResponse.model_validate(error), status)


def _handle_http_exception(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(status, ErrorCode.INVALID_REQUEST)
    return _build_response(ErrorResponse(code=code, message=f"{error.name}: {error.description}"), status)


def _handle_unexpected_error(error: Exception) -> Response:
    # Flask's own log message would contain the path.
    current_app.logger.error("Unhandled exception", exc_info=error)
    is_outage = isinstance(error, OperationalError | PoolTimeoutError | BrokerError)
    status = HTTPStatus.SERVICE_UNAVAILABLE if is_outage else HTTPStatus.INTERNAL_SERVER_ERROR
    return _build_response(ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message=status.phrase), status)


def _build_response(body: ErrorResponse, status: int) -> Response:
    return Response(body.model_dump_json(exclude_none=True), status, mimetype="application/json")
