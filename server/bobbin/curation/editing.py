from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from bobbin.content_filter.screening import reject_blocked_text
from bobbin.core.database import db
from bobbin.core.errors import NotFoundError
from bobbin.curation.schemas import CollectionRequest
from bobbin.models.accounts import User
from bobbin.models.curation import Collection, CollectionPost
from bobbin.posts.access import load_published_post


def insert_collection(fields: CollectionRequest) -> UUID:
    reject_blocked_text(fields, "title", "description")
    collection = Collection(title=fields.title, description=fields.description)
    db.session.add(collection)
    db.session.flush()
    return collection.id


def edit_collection(collection_id: UUID, fields: CollectionRequest) -> None:
    reject_blocked_text(fields, "title", "description")
    collection = _lock_collection(collection_id)
    collection.title = fields.title
    collection.description = fields.description


def remove_collection(collection_id: UUID) -> None:
    db.session.delete(_lock_collection(collection_id))


def add_post_to_collection(moderator: User, collection_id: UUID, post_id: UUID) -> None:
    collection = _lock_collection(collection_id)
    post = load_published_post(moderator, post_id)
    db.session.execute(
        insert(CollectionPost).values(collection_id=collection.id, post_id=post.id).on_conflict_do_nothing()
    )


def remove_post_from_collection(collection_id: UUID, post_id: UUID) -> None:
    db.session.execute(delete(CollectionPost).filter_by(collection_id=collection_id, post_id=post_id))


def _lock_collection(collection_id: UUID) -> Collection:
    collection = db.session.get(Collection, collection_id, with_for_update=True)
    if collection is None:
        raise NotFoundError("collection", collection_id)
    return collection
