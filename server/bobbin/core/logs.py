"""One JSON object a line, with the ID of the request that caused it and no personal data."""

import json
import logging
import re
import time
import traceback
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import cast
from uuid import uuid4

from celery import current_task
from celery.signals import before_task_publish, setup_logging
from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

request_logger = logging.getLogger("bobbin.requests")


class JsonFormatter(logging.Formatter):
    """Leaves out the message of an exception, which can quote an email address or a row."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _format_message(record),
            "request_id": find_request_id(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[0]:
            _, error, error_traceback = record.exc_info
            # SQLAlchemy wraps the driver's more specific exception.
            entry["error"] = type(getattr(error, "orig", None) or error).__name__
            entry["stack"] = [
                f"{frame.filename}:{frame.lineno} {frame.name}" for frame in traceback.extract_tb(error_traceback)
            ]
        return json.dumps(entry)


def configure_json_logs(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Below WARNING, libraries log URLs that contain purchase tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.captureWarnings(capture=True)
    for logger_name in ("bobbin", "celery.app.trace"):
        logging.getLogger(logger_name).setLevel(level)
    # Any receiver stops Celery from replacing the handler.
    setup_logging.connect(lambda **_: None, weak=False)


def init_request_logs(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)
    before_task_publish.connect(_add_request_id_header)


def find_request_id() -> str | None:
    if has_request_context():
        return cast(str | None, g.get("request_id"))
    return current_task.request.get("request_id") if current_task else None


def _format_message(record: logging.LogRecord) -> str:
    # Its errors quote the arguments of a task.
    if record.name.startswith("celery.worker.consumer"):
        return str(record.msg)
    # Celery passes the text of a task's exception as the argument `exc`.
    if isinstance(record.args, Mapping) and "exc" in record.args:
        return str(record.msg) % {**record.args, "exc": "(omitted)"}
    return record.getMessage()


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid4().hex
    g.start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    # A path can contain a secret and a query string a search, so only the route's pattern is logged.
    fields = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    request_logger.info("Request finished", extra={"fields": fields})
    return response


def _add_request_id_header(headers: dict[str, object], **_: object) -> None:
    headers["request_id"] = find_request_id()
