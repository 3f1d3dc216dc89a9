from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, Model


class ShopVisit(Model):
    """A member viewed at least one of a shop's products on a date in the shop's time zone."""

    __tablename__ = "shop_visits"
    __table_args__ = (Index(None, "shop_id", "visited_on", "previous_visit_on"),)

    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), primary_key=True)
    viewer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    visited_on: Mapped[date] = mapped_column(primary_key=True)
    # It identifies a viewer's first visit of any period, so counting viewers needs no DISTINCT.
    previous_visit_on: Mapped[date | None]


class PostReferral(Model):
    """The last time that a member opened a product from a post."""

    __tablename__ = "post_referrals"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    created_at: Mapped[CreationTime]
