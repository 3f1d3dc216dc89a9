from functools import partial
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bobbin.core.database import call_after_commit, db
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import Device
from bobbin.notifications.activity import find_activity_item
from bobbin.realtime import emit_after_commit


@shared_task
def deliver_notification(recipient_id: UUID, notification_id: UUID) -> None:
    """Send a notification to the recipient's sockets and push tokens. If this is lost, Activity still has it."""
    item = find_activity_item(recipient_id, notification_id)
    if item is None:
        return

    devices = db.session.scalars(select(Device).where(Device.user_id == recipient_id)).all()
    emit_after_commit(devices, "activity:new", item)

    push_sender = get_integrations().push_sender
    for device in devices:
        if push_sender and device.push_token:
            call_after_commit(partial(push_sender.send_push, device.push_token, item.model_dump_json()))
