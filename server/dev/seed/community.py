"""Loads the sample community through the product's own functions, with the clock set to each event's time."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

import click
import time_machine
from flask import Flask
from sqlalchemy import select

from bobbin.accounts.avatars import set_pending_avatar
from bobbin.comments.schemas import CreateCommentRequest
from bobbin.comments.writing import submit_comment
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.curation.editing import add_post_to_collection, insert_collection
from bobbin.curation.schemas import CollectionRequest
from bobbin.hobbies.selection import replace_user_hobbies
from bobbin.models.accounts import User, UserRole
from bobbin.models.hobbies import Hobby
from bobbin.notifications.activity import mark_notifications_read
from bobbin.posts.bookmarks import add_bookmark
from bobbin.posts.likes import add_like
from bobbin.posts.publishing import submit_post
from bobbin.posts.schemas import AttachmentRequest, CreatePostRequest
from bobbin.relationships.follows import add_follow
from bobbin.trending.tasks import refresh_trends
from dev.seed.data_files import ALT_TEXT_BY_FILE_NAME, COLLECTIONS, MEMBERS, POSTS, SeedComment, SeedMember, SeedPost
from dev.seed.media import process_pending_media, upload_seed_file


def seed_empty_database(app: Flask) -> None:
    with app.app_context():
        if db.session.scalar(select(User.id).limit(1)) is None:
            click.echo(f"Seeding {len(MEMBERS)} members and {len(POSTS)} posts")
            _create_community()
    refresh_trends()


def _create_community() -> None:
    for member in MEMBERS:
        _create_member(member)
    post_ids = [_create_post(seed_post) for seed_post in POSTS]
    # A plain commit enqueues no task. Posts must be published before anyone can like them.
    db.session.commit()
    process_pending_media()

    _create_follows()
    for seed_post, post_id in zip(POSTS, post_ids, strict=True):
        _create_reactions(seed_post, post_id)
    _create_collections({post.media[0]: post_id for post, post_id in zip(POSTS, post_ids, strict=True) if post.media})
    for member in MEMBERS:
        mark_notifications_read(_get_user(member.handle).id, until=get_current_time() - timedelta(days=1))
    db.session.commit()


@contextmanager
def _backdate_events(age_hours: float) -> Iterator[None]:
    with time_machine.travel(get_current_time() - timedelta(hours=age_hours)):
        yield
        db.session.flush()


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
    replace_user_hobbies(user, [_get_hobby_id(slug) for slug in member.hobbies])
    if member.avatar:
        set_pending_avatar(user, upload_seed_file(user, member.avatar))


def _create_follows() -> None:
    random = Random(0)
    for member in MEMBERS:
        for handle in member.follows:
            with _backdate_events(age_hours=random.uniform(1, 120)):
                add_follow(_get_user(member.handle), _get_user(handle).id)


def _create_post(seed_post: SeedPost) -> UUID:
    author = _get_user(seed_post.author)
    media = [
        AttachmentRequest(key=upload_seed_file(author, name), alt_text=ALT_TEXT_BY_FILE_NAME[name])
        for name in seed_post.media
    ]
    draft = CreatePostRequest(
        idempotency_key=uuid4().hex, hobby_id=_get_hobby_id(seed_post.hobby), caption=seed_post.caption, media=media
    )
    with _backdate_events(seed_post.age_hours):
        return submit_post(author, draft)


def _create_reactions(seed_post: SeedPost, post_id: UUID) -> None:
    other_handles = [member.handle for member in MEMBERS if member.handle != seed_post.author]
    with _backdate_events(seed_post.age_hours * 0.3):
        for handle in Random(seed_post.caption).sample(other_handles, seed_post.like_count):
            add_like(_get_user(handle), post_id)
        for handle in seed_post.saved_by:
            add_bookmark(_get_user(handle), post_id)
    _create_comments(seed_post.comments, post_id, parent_id=None, age_hours=seed_post.age_hours)


def _create_comments(comments: list[SeedComment], post_id: UUID, parent_id: UUID | None, age_hours: float) -> None:
    for comment in comments:
        age_hours *= 0.7
        draft = CreateCommentRequest(idempotency_key=uuid4().hex, body=comment.body, parent_id=parent_id)
        with _backdate_events(age_hours):
            comment_id = submit_comment(_get_user(comment.author), post_id, draft)
        _create_comments(comment.replies, post_id, comment_id, age_hours)


def _create_collections(post_ids_by_cover: dict[str, UUID]) -> None:
    moderator = db.session.scalars(select(User).where(User.role == UserRole.MODERATOR)).one()
    for collection in COLLECTIONS:
        collection_id = insert_collection(CollectionRequest(title=collection.title, description=collection.description))
        for cover in collection.covers:
            add_post_to_collection(moderator, collection_id, post_ids_by_cover[cover])


def _get_user(handle: str) -> User:
    return db.session.scalars(select(User).where(User.handle == handle)).one()


def _get_hobby_id(slug: str) -> int:
    return db.session.scalars(select(Hobby.id).where(Hobby.slug == slug)).one()
