"""Events that the server sends.

They go to the rooms of a member's current devices, so a revoked token's open socket receives nothing more.
"""

from collections.abc import Iterable
from functools import partial
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.core.database import call_after_commit, db
from bobbin.core.event_schemas import server_event_schemas
from bobbin.core.schemas import ResponseSchema
from bobbin.models.accounts import Device
from bobbin.realtime.server import socketio

PayloadT = TypeVar("PayloadT", bound=ResponseSchema)

DEVICE_IDS_QUERY = select(Device.id).where(Device.user_id.in_(bindparam("user_ids")))


class ServerEvent(Generic[PayloadT]):
    """Declares an event. Its methods emit once the current transaction has committed."""

    def __init__(self, name: str, payload_schema: type[PayloadT]) -> None:
        self._name = name
        server_event_schemas[name] = payload_schema

    def emit_to_devices(self, device_ids: Iterable[UUID], payload: PayloadT) -> None:
        rooms = [str(device_id) for device_id in device_ids]
        # Socket.IO treats an empty list of rooms as a broadcast.
        if rooms:
            data = payload.model_dump(mode="json")
            # The stubs omit that `to` takes a list.
            call_after_commit(partial(socketio.emit, self._name, data, to=rooms))  # type: ignore[arg-type]

    def emit_to_users(self, user_ids: list[UUID], payload: PayloadT) -> None:
        self.emit_to_devices(db.session.scalars(DEVICE_IDS_QUERY, {"user_ids": user_ids}), payload)
