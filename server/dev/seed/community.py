"""Loads the sample community through the product's own functions and media pipeline."""

import os
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from random import Random
from uuid import uuid4

import click
from flask import Flask
from sqlalchemy import select

from bobbin.accounts.avatars import set_pending_avatar
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.hobbies.selection import replace_user_hobbies
from bobbin.integrations.registry import get_integrations
from bobbin.media.object_keys import get_upload_key
from bobbin.media.schemas import UploadUrlRequest
from bobbin.media.tasks import process_media
from bobbin.media.uploads import start_upload
from bobbin.models.accounts import User
from bobbin.models.hobbies import Hobby
from bobbin.models.media import Media, MediaStatus
from bobbin.models.posts import Like, Post
from bobbin.models.relationships import Follow
from bobbin.posts.publishing import submit_post
from bobbin.posts.schemas import AttachmentRequest, CreatePostRequest
from dev.seed.data_files import ALT_TEXT_BY_IMAGE, MEMBERS, POSTS, SeedMember, SeedPost, read_seed_file


def seed_empty_database(app: Flask) -> None:
    with app.app_context():
        if db.session.scalar(select(User.id).limit(1)) is None:
            click.echo(f"Seeding {len(MEMBERS)} members and {len(POSTS)} posts")
            create_community()
            db.session.commit()
        unprocessed_keys = db.session.scalars(select(Media.key).where(Media.status == MediaStatus.PROCESSING)).all()

    # This also completes a seed that was interrupted.
    with ThreadPoolExecutor(os.cpu_count()) as executor:
        list(executor.map(process_media, unprocessed_keys))


def create_community() -> None:
    users_by_handle = {member.handle: _create_member(member) for member in MEMBERS}
    db.session.add_all(
        Follow(follower_id=users_by_handle[member.handle].id, followee_id=users_by_handle[handle].id)
        for member in MEMBERS
        for handle in member.follows
    )
    for seed_post in POSTS:
        _create_post(seed_post, users_by_handle)


def _create_member(member: SeedMember) -> User:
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
        set_pending_avatar(user, _upload_image(user, member.avatar))
    return user


def _create_post(seed_post: SeedPost, users_by_handle: dict[str, User]) -> None:
    author = users_by_handle[seed_post.author]
    draft = CreatePostRequest(
        idempotency_key=uuid4().hex,
        hobby_id=_get_hobby_id(seed_post.hobby),
        caption=seed_post.caption,
        media=[
            AttachmentRequest(key=_upload_image(author, image), alt_text=ALT_TEXT_BY_IMAGE[image])
            for image in seed_post.images
        ],
    )
    post = db.session.get_one(Post, submit_post(author, draft))
    age = timedelta(hours=seed_post.age_hours)
    post.created_at = get_current_time() - age

    random = Random(seed_post.caption)
    likers = random.sample([user for user in users_by_handle.values() if user is not author], seed_post.like_count)
    post.like_count = len(likers)
    db.session.add_all(
        Like(user_id=liker.id, post_id=post.id, created_at=post.created_at + age * random.random()) for liker in likers
    )


def _get_hobby_id(slug: str) -> int:
    return db.session.scalars(select(Hobby.id).where(Hobby.slug == slug)).one()


def _upload_image(uploader: User, file_name: str) -> str:
    content = read_seed_file(f"images/{file_name}")
    upload = start_upload(uploader, UploadUrlRequest(content_type="image/webp", byte_size=len(content)))
    get_integrations().storage.write_object(get_upload_key(upload.key), content, "image/webp")
    return upload.key
