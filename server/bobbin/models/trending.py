from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import Model, UuidPrimaryKey


class Trend(Model):
    """One hobby or hashtag of the Trending tab. A periodic task replaces all rows."""

    __tablename__ = "trends"
    __table_args__ = (CheckConstraint("num_nonnulls(hobby_id, hashtag) = 1", name="one_topic"),)

    id: Mapped[UuidPrimaryKey]
    hobby_id: Mapped[int | None] = mapped_column(ForeignKey("hobbies.id"), unique=True)
    hashtag: Mapped[str | None] = mapped_column(unique=True)
    sort_order: Mapped[int]
    # Posts in 24 hours divided by the daily average of 7 days. Null for a most active topic, when none trends.
    growth_ratio: Mapped[float | None]
    # In 24 hours, or in 7 days if `growth_ratio` is null.
    post_count: Mapped[int]
