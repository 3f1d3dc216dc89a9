"""The Socket.IO server. Each connection is in the room of its device.

Events go to the rooms of a member's current devices, so a revoked token's open socket receives nothing more.
"""

from collections.abc import Iterable
from functools import partial

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from bobbin.authentication import authenticate_token
from bobbin.core.database import call_after_commit
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.schemas import ResponseSchema
from bobbin.integrations.registry import Integrations
from bobbin.models.accounts import Device

MAX_EVENT_BYTES = 64 * 1024

socketio = SocketIO()


def init_realtime(app: Flask, integrations: Integrations) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode=integrations.socket_async_mode,
        message_queue=integrations.socket_queue_url,
        # Without HTTP polling, several API processes need no sticky routing.
        transports=["websocket"],
        # The handshake needs a bearer token and no cookie, so another origin gains nothing by connecting.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_EVENT_BYTES,
    )
    socketio.on_event("connect", _accept_connection)


def emit_after_commit(devices: Iterable[Device], event_name: str, payload: ResponseSchema) -> None:
    for device in devices:
        call_after_commit(partial(socketio.emit, event_name, payload.model_dump(mode="json"), to=str(device.id)))


def _accept_connection(credentials: object) -> None:
    token = credentials.get("token") if isinstance(credentials, dict) else None
    try:
        device_id = authenticate_token(str(token))
    except ApiError as error:
        raise HandshakeRefusedError(error.code) from error
    except Exception as error:
        # Otherwise the client gets no answer to its handshake and never retries.
        current_app.logger.exception("Socket authentication failed")
        raise HandshakeRefusedError(ErrorCode.INTERNAL_ERROR) from error
    join_room(str(device_id))
