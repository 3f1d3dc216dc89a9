from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.database import Model


class CategoryId(StrEnum):
    CRAFTS = auto()
    ARTS = auto()
    COLLECTING = auto()
    LIVING = auto()
    PLAY = auto()


class Hobby(Model):
    """Reference data, written by migrations only."""

    __tablename__ = "hobbies"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    category_id: Mapped[CategoryId] = mapped_column(ForeignKey("categories.id"))
    name: Mapped[str]
    slug: Mapped[str] = mapped_column(unique=True)
    emoji: Mapped[str]


class Category(Model):
    """Reference data, written by migrations only."""

    __tablename__ = "categories"

    id: Mapped[CategoryId] = mapped_column(primary_key=True)
    name: Mapped[str]
    emoji: Mapped[str]
    sort_order: Mapped[int]

    hobbies: Mapped[list[Hobby]] = relationship(order_by=Hobby.id)


class UserHobby(Model):
    __tablename__ = "user_hobbies"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    hobby_id: Mapped[int] = mapped_column(ForeignKey("hobbies.id"), primary_key=True)
    sort_order: Mapped[int]
