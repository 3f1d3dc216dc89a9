"""Loads the sample community through the product's own functions, with the clock set to each event's time."""

from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

import click
from flask import Flask
from sqlalchemy import select

from bobbin.accounts.avatars import set_pending_avatar
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.curation.editing import add_post_to_collection, insert_collection
from bobbin.curation.schemas import CollectionRequest
from bobbin.hobbies.selection import replace_user_hobbies
from bobbin.models.accounts import User, UserRole
from bobbin.models.posts import Post
from bobbin.notifications.activity import mark_notifications_read
from bobbin.posts.bookmarks import add_bookmark
from bobbin.posts.likes import add_like
from bobbin.posts.publishing import submit_post
from bobbin.posts.schemas import CreatePostRequest
from bobbin.products.price_ranking import refresh_exchange_rates
from bobbin.relationships.follows import add_follow
from bobbin.trending.tasks import refresh_trends
from dev.seed.channels import create_channels, create_thread_replies
from dev.seed.comments import create_comments
from dev.seed.conversations import create_conversations
from dev.seed.data_files import COLLECTIONS, MEMBERS, POSTS, SeedMember, SeedPost
from dev.seed.media import process_pending_media, upload_attachments, upload_seed_file
from dev.seed.moderation import create_moderation_cases
from dev.seed.orders import create_orders
from dev.seed.projects import create_projects
from dev.seed.sales_history import create_sales_history, submit_seeded_payouts
from dev.seed.shops import create_shops
from dev.seed.support import backdate_events, get_hobby_id, get_user
from dev.seed.tokens import create_token_activity


def seed_empty_database(app: Flask) -> None:
    refresh_exchange_rates()
    with app.app_context():
        if db.session.scalar(select(User.id).limit(1)) is None:
            click.echo(f"Seeding {len(MEMBERS)} members and {len(POSTS)} posts")
            _create_community()
    refresh_trends()


def _create_community() -> None:
    for member in MEMBERS:
        _create_member(member)
    post_ids = [_create_post(seed_post) for seed_post in POSTS]
    threads_by_id = create_channels()
    create_shops()
    # A plain commit enqueues no task. Posts must be published before anyone can like them.
    db.session.commit()
    process_pending_media()

    _create_follows()
    for seed_post, post_id in zip(POSTS, post_ids, strict=True):
        _create_reactions(seed_post, post_id)
    post_ids_by_cover = {post.media[0]: post_id for post, post_id in zip(POSTS, post_ids, strict=True) if post.media}
    _create_collections(post_ids_by_cover)
    create_projects(post_ids_by_cover)
    create_thread_replies(threads_by_id)
    create_sales_history()
    create_orders()
    create_token_activity()
    create_conversations(post_ids_by_cover)
    create_moderation_cases()
    for member in MEMBERS:
        mark_notifications_read(get_user(member.handle).id, until=get_current_time() - timedelta(days=1))
    db.session.commit()
    process_pending_media()
    submit_seeded_payouts()


def _create_member(member: SeedMember) -> None:
    user = User(
        auth_subject=member.email,
        handle=member.handle,
        display_name=member.display_name,
        bio=member.bio,
        role=member.role,
        has_edited_profile=True,
    )
    db.session.add(user)
    db.session.flush()
    replace_user_hobbies(user, [get_hobby_id(slug) for slug in member.hobbies])
    if member.avatar:
        set_pending_avatar(user, upload_seed_file(user, member.avatar))


def _create_follows() -> None:
    random = Random(0)
    for member in MEMBERS:
        for handle in member.follows:
            with backdate_events(age_hours=random.uniform(1, 120)):
                add_follow(get_user(member.handle), get_user(handle).id)


def _create_post(seed_post: SeedPost) -> UUID:
    author = get_user(seed_post.author)
    media = upload_attachments(author, seed_post.media)
    draft = CreatePostRequest(
        idempotency_key=uuid4().hex, hobby_id=get_hobby_id(seed_post.hobby), caption=seed_post.caption, media=media
    )
    with backdate_events(seed_post.age_hours):
        return submit_post(author, draft)


def _create_reactions(seed_post: SeedPost, post_id: UUID) -> None:
    other_handles = [member.handle for member in MEMBERS if member.handle != seed_post.author]
    with backdate_events(seed_post.age_hours * 0.3):
        for handle in Random(seed_post.caption).sample(other_handles, seed_post.like_count):
            add_like(get_user(handle), post_id)
        for handle in seed_post.saved_by:
            add_bookmark(get_user(handle), post_id)
    create_comments(
        seed_post.comments, db.session.get_one(Post, post_id), parent_id=None, age_hours=seed_post.age_hours
    )


def _create_collections(post_ids_by_cover: dict[str, UUID]) -> None:
    moderator = db.session.scalars(select(User).where(User.role == UserRole.MODERATOR)).one()
    for collection in COLLECTIONS:
        collection_id = insert_collection(CollectionRequest(title=collection.title, description=collection.description))
        for cover in collection.covers:
            add_post_to_collection(moderator, collection_id, post_ids_by_cover[cover])
