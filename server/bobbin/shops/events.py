from uuid import UUID

from bobbin.core.schemas import EmptyResponse
from bobbin.realtime.server_events import ServerEvent

SHOP_UPDATED = ServerEvent("shop:updated", EmptyResponse)


def emit_shop_updated(owner_id: UUID) -> None:
    SHOP_UPDATED.emit_to_users([owner_id], EmptyResponse())
