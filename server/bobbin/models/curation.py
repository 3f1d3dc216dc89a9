from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, Model, UuidPrimaryKey


class Collection(Model):
    __tablename__ = "collections"

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    description: Mapped[str]
    created_at: Mapped[CreationTime]


class CollectionPost(Model):
    __tablename__ = "collection_posts"

    collection_id: Mapped[UUID] = mapped_column(ForeignKey("collections.id", ondelete="CASCADE"), primary_key=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    created_at: Mapped[CreationTime]
