"""The Socket.IO server. Each connection is in the room of its device."""

import logging

from flask import Flask, current_app, session
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from bobbin.authentication import authenticate_token, get_current_user
from bobbin.core.database import commit_transaction
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.integrations.registry import Integrations
from bobbin.realtime.event_queue import RedisEventQueue

# A larger frame closes the connection before it is read.
MAX_FRAME_BYTES = 1024 * 1024

socketio = SocketIO()


def init_realtime(app: Flask, integrations: Integrations) -> None:
    queue_url = integrations.socket_queue_url
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode=integrations.socket_async_mode,
        client_manager=RedisEventQueue(queue_url, on_gap=close_all_sockets) if queue_url else None,
        # The default loggers have handlers of their own.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
        # A connection's events are handled one at a time, so that a burst of messages keeps its order.
        async_handlers=False,
        # Without HTTP polling, several API processes need no sticky routing.
        transports=["websocket"],
        # The handshake needs a bearer token and no cookie, so another origin gains nothing by connecting.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_FRAME_BYTES,
    )


def close_all_sockets() -> None:
    """Each app then reconnects and fetches what it has missed."""
    for socket in list(socketio.server.eio.sockets.values()):  # type: ignore[attr-defined]  # The stubs omit `server`.
        socket.close(wait=False)


def authenticate_event() -> None:
    """Check the handshake's token again, because it may have been revoked since."""
    authenticate_token(session["token"])


@socketio.on("connect")
def _accept_connection(credentials: object) -> None:
    session["token"] = str(credentials.get("token")) if isinstance(credentials, dict) else ""
    try:
        device_id = authenticate_token(session["token"])
        enforce_rate_limit(get_settings().socket_event_rate_limit, f"handshake:{get_current_user().id}")
    except ApiError as error:
        raise HandshakeRefusedError(error.code) from error
    except Exception as error:
        # Otherwise the client gets no answer to its handshake and never retries.
        current_app.logger.exception("Socket authentication failed")
        raise HandshakeRefusedError(ErrorCode.INTERNAL_ERROR) from error
    # A rollback would make psycopg discard the connection's prepared statements.
    commit_transaction()
    join_room(str(device_id))
