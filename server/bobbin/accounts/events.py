from uuid import UUID

from bobbin.core.schemas import EmptyResponse
from bobbin.realtime.server_events import ServerEvent

ACCOUNT_UPDATED = ServerEvent("account:updated", EmptyResponse)


def emit_account_updated(user_id: UUID) -> None:
    ACCOUNT_UPDATED.emit_to_users([user_id], EmptyResponse())
