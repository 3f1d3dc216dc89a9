"""Add projects and product links."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


NEW_ENUM_VALUES = {"targettype": ["project"], "notificationtype": ["project_update", "project_listing"]}


def upgrade() -> None:
    create_tables()
    extend_existing_tables()


def create_tables() -> None:
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("hobby_id", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("planned", "in_progress", "finished", name="projectstatus"), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "moderation_state",
            postgresql.ENUM(name="moderationstate", create_type=False),
            server_default="visible",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["hobby_id"], ["hobbies.id"], name=op.f("fk_projects_hobby_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_projects_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
        sa.UniqueConstraint("owner_id", "idempotency_key", name=op.f("uq_projects_owner_id_idempotency_key")),
    )
    op.create_table(
        "project_follows",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_project_follows_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_project_follows_user_id")),
        sa.PrimaryKeyConstraint("project_id", "user_id", name=op.f("pk_project_follows")),
    )
    op.create_index(op.f("ix_project_follows_user_id"), "project_follows", ["user_id"], unique=False)
    op.create_table(
        "post_referrals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_post_referrals_product_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_post_referrals_user_id")),
        sa.PrimaryKeyConstraint("user_id", "product_id", name=op.f("pk_post_referrals")),
    )
    op.create_table(
        "project_materials",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_project_materials_product_id")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_project_materials_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("project_id", "sort_order", name=op.f("pk_project_materials")),
    )
    op.create_index(op.f("ix_project_materials_product_id"), "project_materials", ["product_id"], unique=False)


def extend_existing_tables() -> None:
    for type_name, values in NEW_ENUM_VALUES.items():
        for value in values:
            op.execute(f"ALTER TYPE {type_name} ADD VALUE '{value}'")
    op.add_column("notifications", sa.Column("project_id", sa.Uuid(), nullable=True))
    op.create_index(
        "ix_notifications_project_id",
        "notifications",
        ["project_id"],
        unique=False,
        postgresql_where=sa.text("project_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_notifications_project_id"), "notifications", "projects", ["project_id"], ["id"], ondelete="CASCADE"
    )
    op.add_column("orders", sa.Column("is_from_post", sa.Boolean(), server_default="false", nullable=False))
    op.drop_index(op.f("ix_orders_paid"), table_name="orders", postgresql_include=["id", "currency", "subtotal_minor"])
    op.create_index(
        "ix_orders_paid_at",
        "orders",
        ["shop_id", "paid_at"],
        unique=False,
        postgresql_include=["id", "currency", "subtotal_minor", "is_from_post"],
    )
    op.add_column("posts", sa.Column("project_id", sa.Uuid(), nullable=True))
    op.add_column("posts", sa.Column("product_id", sa.Uuid(), nullable=True))
    op.create_index(
        "ix_posts_product",
        "posts",
        ["product_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("product_id IS NOT NULL"),
    )
    op.create_index(
        "ix_posts_project",
        "posts",
        ["project_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("project_id IS NOT NULL"),
    )
    op.create_foreign_key(op.f("fk_posts_product_id"), "posts", "products", ["product_id"], ["id"])
    op.create_foreign_key(op.f("fk_posts_project_id"), "posts", "projects", ["project_id"], ["id"], ondelete="SET NULL")
    op.add_column("products", sa.Column("project_id", sa.Uuid(), nullable=True))
    op.create_index(
        "ix_products_project_id",
        "products",
        ["project_id"],
        unique=False,
        postgresql_where=sa.text("project_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_products_project_id"), "products", "projects", ["project_id"], ["id"], ondelete="SET NULL"
    )
    op.add_column("users", sa.Column("has_public_pages", sa.Boolean(), server_default="false", nullable=False))
