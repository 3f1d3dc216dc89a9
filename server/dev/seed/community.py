"""Loads the sample community through the product's own functions, with the clock set to each event's time."""

from datetime import timedelta

import click
from flask import Flask
from sqlalchemy import select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.notifications.activity import mark_notifications_read
from bobbin.products.price_ranking import refresh_exchange_rates
from bobbin.trending.tasks import refresh_trends
from dev.seed.channels import create_channels, create_thread_replies
from dev.seed.conversations import create_conversations
from dev.seed.data_files import MEMBERS, POSTS
from dev.seed.media import process_pending_media
from dev.seed.members import create_follows, create_member
from dev.seed.moderation import create_moderation_cases
from dev.seed.orders import create_orders, fill_bookmarks_and_carts
from dev.seed.posts import create_collections, create_post, create_reactions, link_product
from dev.seed.projects import create_projects
from dev.seed.sales_history import create_sales_history, submit_seeded_payouts
from dev.seed.shops import create_shops
from dev.seed.support import get_user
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
        create_member(member)
    post_ids = [create_post(seed_post) for seed_post in POSTS]
    threads_by_id = create_channels()
    create_shops()
    # A plain commit enqueues no task. Posts must be published before anyone can like them.
    db.session.commit()
    process_pending_media()

    create_follows()
    for seed_post, post_id in zip(POSTS, post_ids, strict=True):
        link_product(seed_post, post_id)
        create_reactions(seed_post, post_id)
    post_ids_by_cover = {post.media[0]: post_id for post, post_id in zip(POSTS, post_ids, strict=True) if post.media}
    create_collections(post_ids_by_cover)
    create_projects(post_ids_by_cover)
    create_thread_replies(threads_by_id)
    create_sales_history()
    create_orders()
    fill_bookmarks_and_carts()
    create_token_activity()
    create_conversations(post_ids_by_cover)
    create_moderation_cases()
    for member in MEMBERS:
        mark_notifications_read(get_user(member.handle).id, until=get_current_time() - timedelta(days=1))
    db.session.commit()
    process_pending_media()
    submit_seeded_payouts()
