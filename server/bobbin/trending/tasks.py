"""Ranks hobbies and hashtags by their posts in 24 hours, divided by their daily average over 7 days."""

from datetime import timedelta
from typing import Any

from celery import shared_task
from sqlalchemy import SQLColumnExpression, delete, func, select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User, UserStatus
from bobbin.models.posts import Post, PostStatus
from bobbin.models.trending import Trend

BASELINE_DAYS = 7
MAX_TREND_COUNT = 10


@shared_task
def refresh_trends() -> None:
    db.session.execute(delete(Trend))
    db.session.add_all(_rank_topics("hobby_id", Post.hobby_id))
    db.session.add_all(_rank_topics("hashtag", func.unnest(Post.hashtags)))


def _rank_topics(trend_column_name: str, topic: SQLColumnExpression[Any]) -> list[Trend]:
    """Return the trending values of `topic`, or the most active ones if none has enough authors."""
    now = get_current_time()
    posts = (
        select(topic.label("topic"), Post.author_id, (Post.created_at > now - timedelta(days=1)).label("is_recent"))
        .join_from(Post, User)
        .where(Post.created_at > now - timedelta(days=BASELINE_DAYS))
        .where(Post.status == PostStatus.PUBLISHED, User.status == UserStatus.ACTIVE)
        .subquery()
    )
    topics = select(posts.c.topic.label(trend_column_name)).group_by(posts.c.topic).limit(MAX_TREND_COUNT)
    week_count = func.count()
    day_count = func.count().filter(posts.c.is_recent)
    author_count = func.count(posts.c.author_id.distinct()).filter(posts.c.is_recent)
    growth_ratio = day_count * BASELINE_DAYS / week_count

    trending_query = (
        topics.add_columns(day_count.label("post_count"), growth_ratio.label("growth_ratio"))
        .having(author_count >= get_settings().trending_min_author_count)
        .order_by(growth_ratio.desc(), day_count.desc(), posts.c.topic)
    )
    most_active_query = topics.add_columns(week_count.label("post_count")).order_by(week_count.desc(), posts.c.topic)

    rows = db.session.execute(trending_query).mappings().all() or db.session.execute(most_active_query).mappings().all()
    return [Trend(sort_order=index, **row) for index, row in enumerate(rows)]
