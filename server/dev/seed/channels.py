from uuid import UUID, uuid4

from bobbin.channels.editing import insert_channel
from bobbin.channels.membership import add_channel_member, mark_threads_read
from bobbin.channels.schemas import ChannelRequest
from bobbin.core.database import db
from bobbin.models.channels import Thread
from bobbin.threads.publishing import submit_thread
from bobbin.threads.schemas import CreateThreadRequest
from dev.seed.comments import create_comments
from dev.seed.data_files import CHANNELS, SeedChannel, SeedThread
from dev.seed.media import upload_attachments
from dev.seed.support import backdate_events, get_hobby_id, get_user

CHANNEL_AGE_HOURS = 600
LAST_VISIT_AGE_HOURS = 24


def create_channels() -> dict[UUID, SeedThread]:
    """Create the channels with their threads, and return the threads by ID."""
    threads_by_id = {}
    for channel in CHANNELS:
        channel_id = _create_channel(channel)
        for thread in channel.threads:
            threads_by_id[_create_thread(channel_id, thread)] = thread
    return threads_by_id


def create_thread_replies(threads_by_id: dict[UUID, SeedThread]) -> None:
    for thread_id, seed_thread in threads_by_id.items():
        thread = db.session.get_one(Thread, thread_id)
        create_comments(seed_thread.replies, thread, parent_id=None, age_hours=seed_thread.age_hours)
        thread.pinned = seed_thread.pinned
        thread.locked = seed_thread.locked


def _create_channel(channel: SeedChannel) -> UUID:
    members = [get_user(handle) for handle in channel.members]
    details = ChannelRequest(hobby_id=get_hobby_id(channel.hobby), name=channel.name, description=channel.description)
    with backdate_events(CHANNEL_AGE_HOURS):
        channel_id = insert_channel(members[0], details)
        for member in members:
            add_channel_member(member, channel_id)
    with backdate_events(LAST_VISIT_AGE_HOURS):
        for member in members:
            mark_threads_read(member, channel_id)
    return channel_id


def _create_thread(channel_id: UUID, thread: SeedThread) -> UUID:
    author = get_user(thread.author)
    draft = CreateThreadRequest(
        idempotency_key=uuid4().hex,
        title=thread.title,
        body=thread.body,
        media=upload_attachments(author, thread.media),
    )
    with backdate_events(thread.age_hours):
        return submit_thread(author, channel_id, draft)
