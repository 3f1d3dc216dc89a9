"""What a published post causes elsewhere: hashtag pages, hashtag counts and notifications."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.models.notifications import NotificationType
from bobbin.models.posts import Hashtag, Post, PostHashtag, PostStatus
from bobbin.notifications.project_followers import enqueue_project_post_notifications
from bobbin.notifications.recording import record_notification


def sync_post_references(post: Post) -> None:
    """Call this, holding the row lock, after every change of a post's caption or status."""
    is_published = post.status is PostStatus.PUBLISHED
    _index_hashtags(post, set(post.hashtags) if is_published else set())
    if is_published:
        enqueue_project_post_notifications(post)
        for user_id in post.mentions.values():
            record_notification(NotificationType.MENTION, UUID(user_id), actor_id=post.author_id, post_id=post.id)


def _index_hashtags(post: Post, hashtags: set[str]) -> None:
    previous_hashtags = set(
        db.session.scalars(delete(PostHashtag).filter_by(post_id=post.id).returning(PostHashtag.hashtag))
    )
    db.session.add_all(PostHashtag(post_id=post.id, hashtag=name, posted_at=post.created_at) for name in hashtags)

    # Sorted, so that concurrent posts lock the counters in the same order.
    count_changes = [
        {"name": name, "post_count": 1 if name in hashtags else -1} for name in sorted(hashtags ^ previous_hashtags)
    ]
    if count_changes:
        statement = insert(Hashtag).values(count_changes)
        new_count = Hashtag.post_count + statement.excluded.post_count
        db.session.execute(
            statement.on_conflict_do_update(index_elements=[Hashtag.name], set_={"post_count": new_count})
        )
