from uuid import UUID

from bobbin.channels.access import lock_visible_channel
from bobbin.channels.membership import add_channel_member
from bobbin.channels.schemas import ChannelRequest
from bobbin.content_filter.screening import reject_blocked_text
from bobbin.core.database import db, flush_unless_duplicate
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.hobbies.catalog import require_known_hobbies
from bobbin.models.accounts import User
from bobbin.models.channels import Channel


def insert_channel(owner: User, details: ChannelRequest) -> UUID:
    require_known_hobbies([details.hobby_id], field_name="hobbyId")
    channel = Channel(owner_id=owner.id)
    _save_details(channel, details)
    # Counted after the name check, so that trying several names does not use up the limit.
    enforce_rate_limit(get_settings().channel_rate_limit, f"channel:{owner.id}")
    add_channel_member(owner, channel.id)
    return channel.id


def edit_channel(user: User, channel_id: UUID, details: ChannelRequest) -> None:
    require_known_hobbies([details.hobby_id], field_name="hobbyId")
    channel = lock_visible_channel(user, channel_id)
    if channel.owner_id != user.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"Only the owner can edit channel_id={channel_id}")
    _save_details(channel, details)


def _save_details(channel: Channel, details: ChannelRequest) -> None:
    reject_blocked_text(details, "name", "description")
    channel.hobby_id = details.hobby_id
    channel.name = details.name
    channel.description = details.description
    db.session.add(channel)
    flush_unless_duplicate(
        ApiError(ErrorCode.NAME_TAKEN, f"hobbyId={details.hobby_id} already has a channel with this name")
    )
