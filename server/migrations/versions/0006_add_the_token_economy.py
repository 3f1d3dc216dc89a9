"""Add the token economy."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

NEW_ENUM_VALUES = {
    "mediatype": ("lesson", "file"),
    "notificationtype": ("transfer", "content_update"),
    "orderaction": ("unlock",),
    "shopledgerreason": ("payout", "failed_payout"),
}


def upgrade() -> None:
    create_token_tables()
    create_seller_and_library_tables()
    extend_existing_tables()
    fill_new_columns()


def create_token_tables() -> None:
    op.create_table(
        "store_refunds",
        sa.Column("store", sa.Enum("app_store", "google_play", name="store"), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("total_millipercent", sa.Integer(), nullable=True),
        sa.Column("additional_quantity", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("store", "transaction_id", "event_id", name=op.f("pk_store_refunds")),
    )
    op.create_table(
        "store_purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.Enum("app_store", "google_play", name="store"), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("pack_id", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("token_count", sa.Integer(), nullable=False),
        sa.Column("refunded_token_count", sa.Integer(), nullable=False),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column("needs_consumption", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_store_purchases_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_purchases")),
        sa.UniqueConstraint("store", "transaction_id", name=op.f("uq_store_purchases_store_transaction_id")),
    )
    op.create_index(
        "ix_store_purchases_unconsumed",
        "store_purchases",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("needs_consumption"),
    )
    op.create_table(
        "token_ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.BigInteger(), nullable=False),
        sa.Column("balance_type", sa.Enum("purchased", "earned", name="balancetype"), nullable=False),
        sa.Column(
            "reason", sa.Enum("purchase", "spend", "earn", "payout", "refund", name="tokenreason"), nullable=False
        ),
        sa.Column(
            "ref_type", sa.Enum("store_purchase", "order", "transfer", "payout", name="tokenreftype"), nullable=False
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("delta != 0", name=op.f("ck_token_ledger_entries_non_zero_delta")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_token_ledger_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_ledger_entries")),
    )
    op.create_index(op.f("ix_token_ledger_entries_ref_id"), "token_ledger_entries", ["ref_id"], unique=False)
    op.create_index(
        op.f("ix_token_ledger_entries_user_id_created_at_id"),
        "token_ledger_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "token_transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("token_count", sa.Integer(), nullable=False),
        sa.Column("earned_count", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_token_transfers_recipient_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_token_transfers_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_transfers")),
        sa.UniqueConstraint("sender_id", "idempotency_key", name=op.f("uq_token_transfers_sender_id_idempotency_key")),
    )
    op.create_table(
        "wallets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purchased_balance", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("earned_balance", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_wallets")),
    )
    op.create_table(
        "fraud_reports",
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("resulting_balance", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["purchase_id"], ["store_purchases.id"], name=op.f("fk_fraud_reports_purchase_id")),
        sa.PrimaryKeyConstraint("purchase_id", name=op.f("pk_fraud_reports")),
    )


def create_seller_and_library_tables() -> None:
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("sales_minor", sa.BigInteger(), nullable=False),
        sa.Column("token_count", sa.Integer(), nullable=False),
        sa.Column("cents_per_token", sa.Integer(), nullable=False),
        sa.Column("units_per_dollar", sa.Numeric(), nullable=True),
        sa.Column("encrypted_account_ref", sa.LargeBinary(), nullable=True),
        sa.Column("account_last_digits", sa.Text(), nullable=True),
        sa.Column("status", sa.Enum("queued", "submitted", "sent", "failed", name="transferstatus"), nullable=False),
        sa.Column("has_conflicting_results", sa.Boolean(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("exported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_payouts_positive_amount")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_payouts_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint("shop_id", "due_on", name=op.f("uq_payouts_shop_id_due_on")),
    )
    op.create_index(
        "ix_payouts_unsent", "payouts", ["status"], unique=False, postgresql_where=sa.text("status != 'sent'")
    )
    op.create_table(
        "shop_visits",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("visited_on", sa.Date(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=False),
        sa.Column("previous_visit_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_shop_visits_shop_id")),
        sa.ForeignKeyConstraint(["viewer_id"], ["users.id"], name=op.f("fk_shop_visits_viewer_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("shop_id", "viewer_id", "visited_on", name=op.f("pk_shop_visits")),
    )
    op.create_index(
        op.f("ix_shop_visits_shop_id_visited_on_previous_visit_on"),
        "shop_visits",
        ["shop_id", "visited_on", "previous_visit_on"],
    )
    op.create_table(
        "library_entries",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_library_entries_order_id")),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_library_entries_product_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_library_entries_user_id")),
        sa.PrimaryKeyConstraint("product_id", "user_id", name=op.f("pk_library_entries")),
    )
    op.create_index(
        op.f("ix_library_entries_user_id_created_at_product_id"),
        "library_entries",
        ["user_id", "created_at", "product_id"],
        unique=False,
    )
    op.create_table(
        "product_contents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("is_preview", sa.Boolean(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=True),
        sa.Column("pending_media_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["media_key"], ["media.key"], name=op.f("fk_product_contents_media_key")),
        sa.ForeignKeyConstraint(
            ["pending_media_key"], ["media.key"], name=op.f("fk_product_contents_pending_media_key")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_product_contents_product_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product_contents")),
        sa.UniqueConstraint("media_key", name=op.f("uq_product_contents_media_key")),
        sa.UniqueConstraint("pending_media_key", name=op.f("uq_product_contents_pending_media_key")),
    )
    op.create_index(op.f("ix_product_contents_product_id"), "product_contents", ["product_id"], unique=False)
    op.create_table(
        "lesson_progress",
        sa.Column("content_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("position_seconds", sa.Integer(), nullable=False),
        sa.Column("is_completed", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["content_id"], ["product_contents.id"], name=op.f("fk_lesson_progress_content_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_lesson_progress_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("content_id", "user_id", name=op.f("pk_lesson_progress")),
    )


def extend_existing_tables() -> None:
    for type_name, values in NEW_ENUM_VALUES.items():
        for value in values:
            op.execute(f"ALTER TYPE {type_name} ADD VALUE '{value}'")
    op.create_index(op.f("ix_cart_items_product_id"), "cart_items", ["product_id"], unique=False)
    op.add_column("media", sa.Column("byte_size", sa.Integer(), nullable=True))
    op.add_column("notifications", sa.Column("transfer_id", sa.Uuid(), nullable=True))
    op.add_column("notifications", sa.Column("product_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_notifications_transfer_id"), "notifications", "token_transfers", ["transfer_id"], ["id"]
    )
    op.create_foreign_key(op.f("fk_notifications_product_id"), "notifications", "products", ["product_id"], ["id"])
    op.add_column("orders", sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("orders", sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True))
    op.alter_column("orders", "shipping_option_name", existing_type=sa.TEXT(), nullable=True)
    op.alter_column("orders", "shipping_address", existing_type=postgresql.JSONB(astext_type=sa.Text()), nullable=True)
    op.alter_column("orders", "payment_token", existing_type=sa.TEXT(), nullable=True)
    op.create_index(
        "ix_orders_paid",
        "orders",
        ["shop_id", "paid_at"],
        unique=False,
        postgresql_include=["id", "currency", "subtotal_minor"],
    )
    op.create_index(
        "ix_orders_refunded",
        "orders",
        ["shop_id", "refunded_at"],
        unique=False,
        postgresql_where=sa.text("refunded_at IS NOT NULL"),
    )
    op.add_column("products", sa.Column("token_price", sa.Integer(), nullable=True))
    op.add_column("products", sa.Column("content_count", sa.Integer(), server_default="0", nullable=False))
    op.add_column("products", sa.Column("are_contents_ready", sa.Boolean(), server_default="true", nullable=False))
    for name in ("high_price", "low_price", "rating"):
        op.create_index(
            f"ix_products_hobby_{name}",
            "products",
            ["hobby_id", f"{name}_rank", "id"],
            postgresql_where=sa.text("status = 'active'"),
        )
    op.alter_column("products", "price_minor", existing_type=sa.BIGINT(), nullable=True)
    op.alter_column("products", "stock", existing_type=sa.INTEGER(), nullable=True)
    op.create_check_constraint("non_negative_token_price", "products", "token_price >= 0")
    op.create_check_constraint(
        "price_matches_type",
        "products",
        "(type = 'physical') = ALL (ARRAY[price_minor IS NOT NULL, stock IS NOT NULL, token_price IS NULL])",
    )
    op.add_column("shop_ledger_entries", sa.Column("payout_id", sa.Uuid(), nullable=True))
    op.alter_column("shop_ledger_entries", "order_id", existing_type=sa.UUID(), nullable=True)
    op.drop_index(op.f("ix_shop_ledger_entries_shop_id"), table_name="shop_ledger_entries")
    op.create_index(
        "ix_shop_ledger_entries_balance",
        "shop_ledger_entries",
        ["shop_id"],
        unique=False,
        postgresql_include=["delta_minor"],
    )
    op.create_foreign_key(
        op.f("fk_shop_ledger_entries_payout_id"), "shop_ledger_entries", "payouts", ["payout_id"], ["id"]
    )
    op.add_column("shops", sa.Column("next_payout_on", sa.Date(), nullable=True))
    skip_reason = sa.Enum(
        "account_not_verified",
        "below_minimum",
        "negative_balance",
        "no_exchange_rate",
        "on_hold",
        name="payoutskipreason",
    )
    skip_reason.create(op.get_bind())
    op.add_column("shops", sa.Column("last_payout_skip_reason", skip_reason, nullable=True))


def fill_new_columns() -> None:
    op.execute("UPDATE shops SET next_payout_on = date_trunc('week', now())::date + 7")
    op.alter_column("shops", "next_payout_on", nullable=False)
    op.execute("""
        UPDATE orders SET paid_at = order_events.created_at FROM order_events
        WHERE order_id = orders.id AND action = 'pay'
    """)
    op.execute("""
        UPDATE orders SET refunded_at = refunds.created_at FROM refunds WHERE refunds.payment_ref = orders.payment_ref
    """)
