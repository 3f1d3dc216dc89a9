from sqlalchemy import func, select

from bobbin.core.database import db
from bobbin.core.text_links import extract_mentioned_handles
from bobbin.models.accounts import User
from bobbin.visibility import is_user_visible

MAX_MENTIONS_PER_TEXT = 10


def resolve_mentions(author: User, text: str) -> dict[str, str]:
    """Return the IDs, by lowercase handle, of the users that `text` mentions and `author` may see."""
    handles = extract_mentioned_handles(text)[:MAX_MENTIONS_PER_TEXT]
    if not handles:
        return {}
    query = select(User.handle, User.id).where(func.lower(User.handle).in_(handles), is_user_visible(User.id))
    return {handle.lower(): str(user_id) for handle, user_id in db.session.execute(query, {"viewer_id": author.id})}


def resolve_edited_mentions(author: User, text: str, previous_mentions: dict[str, str]) -> dict[str, str]:
    """A mention that remains in `text` keeps its user, even if the handle now belongs to someone else."""
    handles = extract_mentioned_handles(text)[:MAX_MENTIONS_PER_TEXT]
    kept_mentions = {handle: user_id for handle, user_id in previous_mentions.items() if handle in handles}
    return resolve_mentions(author, text) | kept_mentions
