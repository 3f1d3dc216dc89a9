"""Add token pack orders."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "pack_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("pack_id", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("payment_token", sa.Text(), nullable=False),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pack_orders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pack_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_pack_orders_number")),
        sa.UniqueConstraint("payment_token", name=op.f("uq_pack_orders_payment_token")),
    )
    op.create_index(op.f("ix_pack_orders_user_id"), "pack_orders", ["user_id"], unique=False)
    op.add_column("payments", sa.Column("pack_order_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(op.f("fk_payments_pack_order_id"), "payments", "pack_orders", ["pack_order_id"], ["id"])
    op.execute("ALTER TYPE store ADD VALUE 'payment_page'")
