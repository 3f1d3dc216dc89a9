from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from bobbin.accounts.events import ACCOUNT_UPDATED
from bobbin.accounts.schemas import DeviceListResponse, DeviceResponse
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.schemas import EmptyResponse
from bobbin.core.settings import get_settings
from bobbin.models.accounts import Device, User


def load_devices(user: User, current_device_id: UUID) -> DeviceListResponse:
    """List the devices whose token has not expired: the current one, then the newest first."""
    oldest_time = get_current_time() - timedelta(days=get_settings().session_lifetime_days)
    is_current = (Device.id == current_device_id).label("is_current")
    rows = db.session.execute(
        select(Device.id, Device.name, Device.created_at, is_current)
        .where(Device.user_id == user.id, Device.created_at > oldest_time)
        .order_by(is_current.desc(), Device.created_at.desc())
    )
    return DeviceListResponse(items=[DeviceResponse.model_validate(row) for row in rows])


def revoke_devices(user: User, *conditions: ColumnElement[bool]) -> None:
    """Revoke the tokens of the devices of `user` that match `conditions`."""
    device_ids = db.session.scalars(delete(Device).where(Device.user_id == user.id, *conditions).returning(Device.id))
    # An open app then reloads the account, gets a 401 and deletes its cache.
    ACCOUNT_UPDATED.emit_to_devices(device_ids, EmptyResponse())
