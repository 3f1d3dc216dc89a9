from flask import Blueprint

from bobbin.authentication import get_current_device_id, get_current_user
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.notifications.activity import load_activity_page, load_unread_count, mark_notifications_read
from bobbin.notifications.push import get_or_create_push_token
from bobbin.notifications.schemas import (
    ActivityPageResponse,
    MarkReadRequest,
    PushRegistrationResponse,
    UnreadCountResponse,
)

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/activity")
@api_operation
def list_activity(query: PageQuery) -> ActivityPageResponse:
    """List the caller's notifications. The socket event `activity:new` carries each new one."""
    return load_activity_page(get_current_user().id, query)


@blueprint.get("/activity/unread-count")
@api_operation
def get_unread_activity_count() -> UnreadCountResponse:
    """Count the caller's unread notifications."""
    return load_unread_count(get_current_user().id)


@blueprint.post("/activity/read")
@api_operation
def mark_activity_read(json: MarkReadRequest) -> UnreadCountResponse:
    """Mark the caller's notifications as read, up to a time."""
    mark_notifications_read(get_current_user().id, json.until)
    return load_unread_count(get_current_user().id)


@blueprint.put("/me/device/push")
@api_operation
def register_push_device() -> PushRegistrationResponse:
    """Turn on push messages for the caller's device."""
    return PushRegistrationResponse(push_token=get_or_create_push_token(get_current_device_id()))
