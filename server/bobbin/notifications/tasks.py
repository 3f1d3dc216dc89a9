from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bobbin.core.database import db
from bobbin.core.languages import use_language
from bobbin.models.accounts import Device, User
from bobbin.notifications.activity import find_activity_item
from bobbin.notifications.push import push_after_commit
from bobbin.notifications.schemas import ActivityItemResponse, PushPayload
from bobbin.realtime.server_events import ServerEvent

ACTIVITY_NEW = ServerEvent("activity:new", ActivityItemResponse)


@shared_task
def deliver_notification(recipient_id: UUID, notification_id: UUID) -> None:
    """Send a notification to the recipient's sockets and push tokens. If this is lost, Activity still has it."""
    recipient = db.session.get_one(User, recipient_id)
    with use_language(recipient.locale):
        item = find_activity_item(recipient_id, notification_id)
    if item is None:
        return

    devices = db.session.scalars(select(Device).where(Device.user_id == recipient_id)).all()
    ACTIVITY_NEW.emit_to_devices([device.id for device in devices], item)
    if item.category not in recipient.muted_notifications:
        push_after_commit([device.push_token for device in devices], PushPayload(activity=item))
