from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select

from bobbin.core.database import db
from bobbin.curation.editing import add_post_to_collection, insert_collection
from bobbin.curation.schemas import CollectionRequest
from bobbin.models.accounts import User, UserRole
from bobbin.models.posts import Post
from bobbin.posts.bookmarks import add_bookmark
from bobbin.posts.likes import add_like
from bobbin.posts.publishing import submit_post
from bobbin.posts.schemas import CreatePostRequest
from dev.seed.comments import create_comments
from dev.seed.data_files import COLLECTIONS, MEMBERS, SeedPost
from dev.seed.media import upload_attachments
from dev.seed.support import backdate_events, get_hobby_id, get_user, load_product_by_title

# The age of a post's likes and bookmarks, relative to its own.
REACTION_AGE_RATIO = 0.3


def create_post(seed_post: SeedPost) -> UUID:
    author = get_user(seed_post.author)
    media = upload_attachments(author, seed_post.media)
    draft = CreatePostRequest(
        idempotency_key=uuid4().hex, hobby_id=get_hobby_id(seed_post.hobby), caption=seed_post.caption, media=media
    )
    with backdate_events(seed_post.age_hours):
        return submit_post(author, draft)


def link_product(seed_post: SeedPost, post_id: UUID) -> None:
    if seed_post.product:
        db.session.get_one(Post, post_id).product_id = load_product_by_title(seed_post.product).id


def create_reactions(seed_post: SeedPost, post_id: UUID) -> None:
    other_handles = [member.handle for member in MEMBERS if member.handle != seed_post.author]
    with backdate_events(seed_post.age_hours * REACTION_AGE_RATIO):
        for handle in Random(seed_post.caption).sample(other_handles, seed_post.like_count):
            add_like(get_user(handle), post_id)
        for handle in seed_post.saved_by:
            add_bookmark(get_user(handle), post_id)
    create_comments(
        seed_post.comments, db.session.get_one(Post, post_id), parent_id=None, age_hours=seed_post.age_hours
    )


def create_collections(post_ids_by_cover: dict[str, UUID]) -> None:
    moderator = db.session.scalars(select(User).where(User.role == UserRole.MODERATOR)).one()
    for collection in COLLECTIONS:
        collection_id = insert_collection(CollectionRequest(title=collection.title, description=collection.description))
        for cover in collection.covers:
            add_post_to_collection(moderator, collection_id, post_ids_by_cover[cover])
