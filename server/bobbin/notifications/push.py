from collections.abc import Iterable
from secrets import token_urlsafe
from uuid import UUID

from celery import shared_task

from bobbin.core.database import db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import Device
from bobbin.notifications.schemas import PushPayload


def get_or_create_push_token(device_id: UUID) -> str:
    """Return the secret name under which the device registers with the push service."""
    device = db.session.get_one(Device, device_id, with_for_update=True)
    if device.push_token is None:
        device.push_token = token_urlsafe()
    return device.push_token


def push_after_commit(push_tokens: Iterable[str | None], payload: PushPayload) -> None:
    """Send `payload` to the devices that have a push token, if the deployment has a push vendor."""
    registered_tokens = [push_token for push_token in push_tokens if push_token]
    if registered_tokens and get_integrations().push_sender:
        enqueue_after_commit(send_pushes, registered_tokens, payload.model_dump_json(exclude_unset=True))


@shared_task
def send_pushes(push_tokens: list[str], payload_json: str) -> None:
    if push_sender := get_integrations().push_sender:
        for push_token in push_tokens:
            push_sender.send_push(push_token, payload_json)
