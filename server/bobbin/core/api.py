"""Decorators that turn an annotated function into a validated, documented API operation."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from types import NoneType
from typing import TypeVar, get_type_hints

import pydantic_core
import spectree
from flask import Request, Response
from flask.json.provider import DefaultJSONProvider
from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.openapi import api_specification
from bobbin.core.schemas import ResponseSchema

ViewT = TypeVar("ViewT", bound=Callable[..., object])


class StrictJsonProvider(DefaultJSONProvider):
    """Parses with Pydantic, which refuses deep nesting, lone surrogates and NaN as malformed JSON."""

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        return pydantic_core.from_json(s, allow_inf_nan=False)


def allow_anonymous(view: ViewT) -> ViewT:
    """Exempt `view` from authentication. Apply it below `api_operation`."""
    vars(view)["allows_anonymous"] = True
    return view


def is_anonymous_allowed(view: Callable[..., object]) -> bool:
    return hasattr(view, "allows_anonymous")


def allow_suspended(view: ViewT) -> ViewT:
    """Let suspended members call `view`. Apply it below `api_operation`."""
    vars(view)["allows_suspended"] = True
    return view


def is_suspended_allowed(view: Callable[..., object]) -> bool:
    return hasattr(view, "allows_suspended")


def api_operation(view: Callable[..., ResponseSchema | None]) -> Callable[..., Response]:
    """Validate the `json` and `query` parameters of `view`, serialize its result and add it to the OpenAPI file.

    The schemas come from the annotations and `operationId` from the function name. A result of None is status 204.
    """
    annotations = get_type_hints(view)
    has_response_body = annotations["return"] is not NoneType

    def reject_invalid_request(request: Request, _response: object, error: Exception | None, *_: object) -> None:
        if "json" in annotations:
            # spectree treats a malformed or non-JSON body as empty; Flask raises 400 or 415.
            request.get_json()
        if isinstance(error, ValidationError):
            raise convert_validation_error(error)

    @wraps(view)
    def call_view(**arguments: object) -> ResponseSchema | Response:
        result = view(**arguments)
        return Response(status=HTTPStatus.NO_CONTENT) if result is None else result

    decorate: Callable[[object], Callable[..., Response]] = api_specification.validate(
        resp=spectree.Response(HTTP_200=annotations["return"]) if has_response_body else spectree.Response("HTTP_204"),
        operation_id=to_camel(view.__name__),
        security=[] if is_anonymous_allowed(view) else None,
        before=reject_invalid_request,
    )
    return decorate(call_view)


def convert_validation_error(error: ValidationError) -> ApiError:
    fields = {".".join(map(str, detail["loc"])) or "body": detail["msg"] for detail in error.errors()}
    return ApiError(ErrorCode.INVALID_REQUEST, f"Invalid request fields: {', '.join(fields)}", fields)
