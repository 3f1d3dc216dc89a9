"""Events that clients send. Each is authenticated, rate-limited, validated and one transaction, like a request."""

import json
from collections.abc import Callable
from typing import TypeVar, get_type_hints

from flask import current_app
from pydantic import ValidationError

from bobbin.authentication import get_current_user
from bobbin.core.api import convert_validation_error
from bobbin.core.database import commit_transaction
from bobbin.core.errors import ApiError, ErrorCode, ErrorResponse
from bobbin.core.event_schemas import client_event_result_schemas, client_event_schemas
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.settings import get_settings
from bobbin.realtime.server import authenticate_event, socketio

MAX_EVENT_BYTES = 128 * 1024

HandlerT = TypeVar("HandlerT", bound=Callable[..., ResponseSchema | None])


def handle_client_event(event_name: str) -> Callable[[HandlerT], HandlerT]:
    """Register a handler, whose `payload` and return annotations are the event's schemas.

    The acknowledgement is `{"data": result}` or `{"error": ErrorResponse}`.
    """

    def register_handler(handler: HandlerT) -> HandlerT:
        annotations = get_type_hints(handler)
        client_event_schemas[event_name] = annotations["payload"]
        client_event_result_schemas[event_name] = annotations["return"]

        @socketio.on(event_name)
        def acknowledge_event(payload: object = None, *_extra_arguments: object) -> dict[str, object]:
            try:
                authenticate_event()
                enforce_rate_limit(get_settings().socket_event_rate_limit, f"event:{get_current_user().id}")
                result = handler(_parse_payload(payload, annotations["payload"]))
                commit_transaction()
            except ApiError as error:
                return _build_error_ack(error)
            except Exception:
                current_app.logger.exception("Handling event_name=%s failed", event_name)
                return _build_error_ack(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error"))
            return {"data": result.model_dump(mode="json") if result else None}

        return handler

    return register_handler


def _parse_payload(payload: object, schema: type[RequestSchema]) -> RequestSchema:
    """Validate `payload` as JSON text, so that Pydantic refuses lone surrogates as it does in a request body."""
    try:
        payload_json = json.dumps(payload)
    except (TypeError, RecursionError) as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"The payload is not JSON: {error}") from error
    if len(payload_json) > MAX_EVENT_BYTES:
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"The payload exceeds {MAX_EVENT_BYTES} bytes")
    try:
        return schema.model_validate_json(payload_json)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def _build_error_ack(error: ApiError) -> dict[str, object]:
    return {"error": ErrorResponse.model_validate(error).model_dump(mode="json", exclude_none=True)}
