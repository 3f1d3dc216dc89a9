from secrets import token_urlsafe
from uuid import UUID

from bobbin.core.database import db
from bobbin.models.accounts import Device


def get_or_create_push_token(device_id: UUID) -> str:
    """Return the secret name under which the device registers with the push service."""
    device = db.session.get_one(Device, device_id, with_for_update=True)
    if device.push_token is None:
        device.push_token = token_urlsafe()
    return device.push_token
