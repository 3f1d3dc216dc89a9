from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bobbin.core.database import db
from bobbin.core.languages import use_language
from bobbin.models.accounts import Device, User
from bobbin.models.notifications import Notification
from bobbin.notifications.activity import find_activity_item
from bobbin.notifications.push import push_after_commit
from bobbin.notifications.schemas import ActivityItemResponse, PushPayload
from bobbin.realtime.server_events import ServerEvent

ACTIVITY_NEW = ServerEvent("activity:new", ActivityItemResponse)


@shared_task
def deliver_notifications(notification_ids: list[UUID]) -> None:
    """Send each notification to its recipient's sockets and push tokens. If this is lost, Activity still has them."""
    recipients_query = (
        select(User, Notification.id)
        .join(Notification, Notification.recipient_id == User.id)
        .where(Notification.id.in_(notification_ids))
    )
    for recipient, notification_id in db.session.execute(recipients_query).all():
        _deliver_notification(recipient, notification_id)


def _deliver_notification(recipient: User, notification_id: UUID) -> None:
    with use_language(recipient.locale):
        item = find_activity_item(recipient.id, notification_id)
    if item is None:
        return

    devices = db.session.scalars(select(Device).where(Device.user_id == recipient.id)).all()
    ACTIVITY_NEW.emit_to_devices([device.id for device in devices], item)
    if item.category not in recipient.muted_notifications:
        push_after_commit([device.push_token for device in devices], PushPayload(activity=item))
