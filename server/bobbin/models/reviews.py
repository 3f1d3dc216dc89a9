from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, UuidPrimaryKey
from bobbin.models.moderation import ModeratedContent


class Review(ModeratedContent):
    __tablename__ = "reviews"
    __table_args__ = (
        ForeignKeyConstraint(["order_id", "product_id"], ["order_items.order_id", "order_items.product_id"]),
        UniqueConstraint("order_id", "product_id"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
        Index(None, "product_id", "created_at", "id"),
        Index(None, "shop_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID]
    product_id: Mapped[UUID]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    rating: Mapped[int]
    body: Mapped[str]
    # The author is the order's buyer.
    verified: Mapped[bool]
    seller_reply: Mapped[str | None]
    created_at: Mapped[CreationTime]
