"""Notifies a project's followers in batches. Repeating it notifies nobody twice."""

from datetime import datetime
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bobbin.core.database import db
from bobbin.core.pagination import MIN_UUID
from bobbin.models.notifications import NotificationType
from bobbin.models.posts import Post
from bobbin.models.products import LISTED_STATUSES, Product
from bobbin.models.projects import Project, ProjectFollow
from bobbin.notifications.recording import record_notification
from bobbin.outbox import enqueue_durably
from bobbin.visibility import is_unmoderated

BATCH_SIZE = 200


def enqueue_project_post_notifications(post: Post) -> None:
    """Call this for a published post."""
    if post.project_id:
        enqueue_durably(notify_followers, post.project_id, post.created_at, MIN_UUID, post_id=post.id)


def enqueue_project_listing_notifications(product: Product) -> None:
    """Call this after any change that can make `product` visible."""
    is_listed = product.status in LISTED_STATUSES and product.cover_key and product.are_contents_ready
    if is_listed and product.project_id and product.first_listed_at:
        enqueue_durably(notify_followers, product.project_id, product.first_listed_at, MIN_UUID, product_id=product.id)


@shared_task
def notify_followers(
    project_id: UUID,
    event_time: datetime,
    after_user_id: UUID,
    post_id: UUID | None = None,
    product_id: UUID | None = None,
) -> None:
    """Only members who followed before `event_time` are notified, so editing an old post notifies nobody."""
    rows = db.session.execute(
        select(ProjectFollow.user_id, Project.owner_id)
        .join_from(ProjectFollow, Project)
        .where(
            Project.id == project_id,
            is_unmoderated(Project),
            ProjectFollow.created_at <= event_time,
            ProjectFollow.user_id > after_user_id,
        )
        .order_by(ProjectFollow.user_id)
        .limit(BATCH_SIZE)
    ).all()
    notification_type = NotificationType.PROJECT_UPDATE if post_id else NotificationType.PROJECT_LISTING
    for follower_id, owner_id in rows:
        record_notification(
            notification_type,
            follower_id,
            actor_id=owner_id,
            project_id=project_id,
            post_id=post_id,
            product_id=product_id,
        )
    if len(rows) == BATCH_SIZE:
        enqueue_durably(notify_followers, project_id, event_time, rows[-1].user_id, post_id, product_id)
