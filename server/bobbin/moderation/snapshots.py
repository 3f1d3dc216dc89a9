"""What a moderator sees of an item."""

from collections.abc import Sequence

from pydantic import BaseModel
from sqlalchemy import select

from bobbin.core.database import db
from bobbin.core.encryption import decrypt_text
from bobbin.models.accounts import User
from bobbin.models.channels import Thread
from bobbin.models.comments import Comment
from bobbin.models.media import Attachment, Media
from bobbin.models.messaging import Message
from bobbin.models.moderation import ModerationCase
from bobbin.models.orders import Order
from bobbin.models.posts import Post
from bobbin.models.products import Product
from bobbin.models.projects import Project
from bobbin.models.reviews import Review
from bobbin.models.shops import Shop
from bobbin.moderation.targets import Target, find_target

MAX_REPLY_COUNT = 10


class Snapshot(BaseModel):
    """It is stored as JSON, so a new field needs a default. Media that the author deletes is not kept."""

    title: str = ""
    text: str = ""
    media_keys: list[str] = []


def take_snapshot(target: Target | None) -> Snapshot:
    match target:
        case Post():
            return _describe_with_attachments("", [target.caption], target.attachments)
        case Thread():
            return _describe_with_attachments(target.title, [target.body], target.attachments)
        case Product():
            content_titles = [content.title for content in target.contents]
            return _describe_with_attachments(target.title, [target.description, *content_titles], target.attachments)
        case Comment():
            return Snapshot(text=target.body)
        case Review():
            return Snapshot(title="★" * target.rating, text=target.body)
        case User():
            return Snapshot(
                title=target.display_name, text=_describe_profile(target), media_keys=_list_key(target.avatar_key)
            )
        case Message():
            return Snapshot(text=decrypt_text(target.encrypted_text), media_keys=_list_key(target.media_key))
        case Project():
            return Snapshot(title=target.title, text="\n".join(material.name for material in target.materials))
        case Media():
            return Snapshot(media_keys=[target.key])
        case Order():
            return Snapshot(title=", ".join(item.title for item in target.items))
        case None:
            return Snapshot()


def load_snapshot(case: ModerationCase) -> Snapshot:
    """A case from a migration, or whose owner has been erased, has no stored snapshot and shows the item as it is."""
    if case.encrypted_snapshot is None:
        return take_snapshot(find_target(case.target_type, case.target_id))
    return Snapshot.model_validate_json(decrypt_text(case.encrypted_snapshot))


def _describe_with_attachments(title: str, texts: list[str], attachments: Sequence[Attachment]) -> Snapshot:
    ordered_attachments = sorted(attachments, key=lambda attachment: attachment.sort_order)
    alt_texts = [attachment.alt_text for attachment in ordered_attachments]
    return Snapshot(
        title=title,
        text="\n\n".join(filter(None, texts + alt_texts)),
        media_keys=[attachment.media_key for attachment in ordered_attachments],
    )


def _describe_profile(user: User) -> str:
    """A seller's replies to reviews are reported and hidden with their profile."""
    replies_query = (
        select(Review.seller_reply).join(Shop).where(Shop.owner_id == user.id, Review.seller_reply.is_not(None))
    )
    replies = db.session.scalars(replies_query.order_by(Review.created_at.desc()).limit(MAX_REPLY_COUNT))
    return "\n\n".join(filter(None, [user.bio, *replies]))


def _list_key(media_key: str | None) -> list[str]:
    return [media_key] if media_key else []
