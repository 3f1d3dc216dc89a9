from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.channels.editing import edit_channel, insert_channel
from bobbin.channels.membership import (
    add_channel_member,
    load_channel_members,
    mark_threads_read,
    remove_channel_member,
)
from bobbin.channels.queries import load_channel, load_hobby_channels, load_joined_channels, load_suggested_channels
from bobbin.channels.schemas import (
    ChannelListResponse,
    ChannelMemberPageResponse,
    ChannelPageResponse,
    ChannelRequest,
    ChannelResponse,
    HobbyChannelsQuery,
)
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery

blueprint = Blueprint("channels", __name__)


@blueprint.get("/me/channels")
@api_operation
def list_joined_channels(query: PageQuery) -> ChannelPageResponse:
    """List the caller's channels, by their latest thread."""
    return load_joined_channels(get_current_user(), query)


@blueprint.get("/channels/suggested")
@api_operation
def list_suggested_channels() -> ChannelListResponse:
    """Return the largest channels in the caller's hobbies that the caller has not joined."""
    return load_suggested_channels(get_current_user())


@blueprint.get("/channels")
@api_operation
def list_hobby_channels(query: HobbyChannelsQuery) -> ChannelListResponse:
    """Return the largest channels of a hobby."""
    return load_hobby_channels(get_current_user(), query.hobby_id)


@blueprint.post("/channels")
@api_operation
def create_channel(json: ChannelRequest) -> ChannelResponse:
    """Create a channel that the caller owns."""
    channel_id = insert_channel(get_current_user(), json)
    return load_channel(get_current_user(), channel_id)


@blueprint.get("/channels/<uuid:channel_id>")
@api_operation
def get_channel(channel_id: UUID) -> ChannelResponse:
    """Return one channel."""
    return load_channel(get_current_user(), channel_id)


@blueprint.put("/channels/<uuid:channel_id>")
@api_operation
def update_channel(channel_id: UUID, json: ChannelRequest) -> ChannelResponse:
    """Change a channel that the caller owns."""
    edit_channel(get_current_user(), channel_id, json)
    return load_channel(get_current_user(), channel_id)


@blueprint.put("/channels/<uuid:channel_id>/membership")
@api_operation
def join_channel(channel_id: UUID) -> None:
    """Join a channel."""
    add_channel_member(get_current_user(), channel_id)


@blueprint.delete("/channels/<uuid:channel_id>/membership")
@api_operation
def leave_channel(channel_id: UUID) -> None:
    """Leave a channel. If the caller owns it, its earliest member becomes the owner."""
    remove_channel_member(get_current_user(), channel_id)


@blueprint.post("/channels/<uuid:channel_id>/read")
@api_operation
def mark_channel_read(channel_id: UUID) -> None:
    """Reset the caller's count of new threads."""
    mark_threads_read(get_current_user(), channel_id)


@blueprint.get("/channels/<uuid:channel_id>/members")
@api_operation
def list_channel_members(channel_id: UUID, query: PageQuery) -> ChannelMemberPageResponse:
    """List a channel's members, earliest first."""
    return load_channel_members(get_current_user(), channel_id, query)
