from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.database import CreationTime, Model, UuidPrimaryKey
from bobbin.models.moderation import ModeratedContent


class ProjectStatus(StrEnum):
    PLANNED = auto()
    IN_PROGRESS = auto()
    FINISHED = auto()


class ProjectMaterial(Model):
    __tablename__ = "project_materials"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True)
    sort_order: Mapped[int] = mapped_column(primary_key=True)
    # For a product, its title when it was added. It shows once the product is no longer listed.
    name: Mapped[str]
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"), index=True)


class Project(ModeratedContent):
    __tablename__ = "projects"
    __table_args__ = (UniqueConstraint("owner_id", "idempotency_key"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    hobby_id: Mapped[int] = mapped_column(ForeignKey("hobbies.id"))
    title: Mapped[str]
    status: Mapped[ProjectStatus]
    idempotency_key: Mapped[str]
    created_at: Mapped[CreationTime]

    materials: Mapped[list[ProjectMaterial]] = relationship(
        order_by=ProjectMaterial.sort_order, cascade="all, delete-orphan"
    )


class ProjectFollow(Model):
    __tablename__ = "project_follows"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreationTime]
