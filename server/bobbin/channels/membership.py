from uuid import UUID

from sqlalchemy import bindparam, exists, select, update

from bobbin.channels.access import load_visible_channel, lock_visible_channel
from bobbin.channels.schemas import ChannelMemberPageResponse, ChannelMemberResponse
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, ChannelMember, Thread
from bobbin.relationships.queries import USER_CARDS_QUERY, build_user_card
from bobbin.visibility import is_user_visible

MEMBERS_QUERY = TimeOrderedQuery(
    select(ChannelMember.created_at, ChannelMember.user_id).where(
        ChannelMember.channel_id == bindparam("channel_id"), is_user_visible(ChannelMember.user_id)
    ),
    USER_CARDS_QUERY,
    User.id,
    is_ascending=True,
)


def add_channel_member(user: User, channel_id: UUID) -> None:
    channel = lock_visible_channel(user, channel_id)
    if find_membership(user, channel_id) is None:
        db.session.add(ChannelMember(channel_id=channel_id, user_id=user.id))
        channel.member_count += 1
        if channel.owner_id is None and not channel.is_official:
            channel.owner_id = user.id


def remove_channel_member(user: User, channel_id: UUID) -> None:
    channel = lock_visible_channel(user, channel_id)
    membership = find_membership(user, channel_id)
    if membership is None:
        return
    db.session.delete(membership)
    channel.member_count -= 1
    if channel.owner_id == user.id:
        _transfer_ownership(channel)


def find_membership(user: User, channel_id: UUID) -> ChannelMember | None:
    return db.session.get(ChannelMember, {"user_id": user.id, "channel_id": channel_id})


def mark_threads_read(user: User, channel_id: UUID) -> None:
    db.session.execute(
        update(ChannelMember).filter_by(user_id=user.id, channel_id=channel_id).values(read_until=get_current_time())
    )


def load_channel_members(viewer: User, channel_id: UUID, page: PageQuery) -> ChannelMemberPageResponse:
    owner_id = load_visible_channel(viewer, channel_id).owner_id
    rows, next_cursor = MEMBERS_QUERY.fetch_page(page, viewer_id=viewer.id, channel_id=channel_id)
    members = [
        ChannelMemberResponse(**dict(build_user_card(row)), role="owner" if row.user_id == owner_id else "member")
        for row in rows
    ]
    return ChannelMemberPageResponse(items=members, next_cursor=next_cursor)


def _transfer_ownership(channel: Channel) -> None:
    """Pass `channel` to its earliest member, preferably one whom the owner may see. Delete it if it is unused."""
    channel.owner_id = db.session.scalar(
        select(ChannelMember.user_id)
        .where(ChannelMember.channel_id == channel.id)
        .order_by(is_user_visible(ChannelMember.user_id).desc(), ChannelMember.created_at)
        .limit(1),
        {"viewer_id": channel.owner_id},
    )
    if channel.member_count == 0 and not db.session.scalar(select(exists().where(Thread.channel_id == channel.id))):
        db.session.delete(channel)
