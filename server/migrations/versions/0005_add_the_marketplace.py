"""Add the marketplace."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_tables()
    extend_existing_tables()


def create_tables() -> None:
    op.create_table(
        "exchange_rates",
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("units_per_euro", sa.Numeric(), nullable=False),
        sa.Column("published_on", sa.Date(), nullable=False),
        sa.CheckConstraint("units_per_euro > 0", name=op.f("ck_exchange_rates_positive_rate")),
        sa.PrimaryKeyConstraint("currency", name=op.f("pk_exchange_rates")),
    )
    op.create_table(
        "gateway_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gateway_events")),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("street_address", sa.Text(), nullable=False),
        sa.Column("city_area", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country_area", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_table(
        "shops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("processing_days", sa.Integer(), nullable=False),
        sa.Column("return_policy", sa.Text(), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column(
            "payout_status", sa.Enum("none", "pending", "verified", "rejected", name="payoutstatus"), nullable=False
        ),
        sa.Column("payout_account_id", sa.Uuid(), nullable=True),
        sa.Column("encrypted_account_ref", sa.LargeBinary(), nullable=True),
        sa.Column("payout_account_last_digits", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_shops_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shops")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_shops_owner_id")),
        sa.UniqueConstraint("payout_account_id", name=op.f("uq_shops_payout_account_id")),
    )
    op.create_index("uq_shops_name", "shops", [sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending_payment", "paid", "shipped", "delivered", "cancelled", "refunded", name="orderstatus"),
            nullable=False,
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("shipping_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("shipping_option_name", sa.Text(), nullable=False),
        sa.Column("shipping_address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("processing_days", sa.Integer(), nullable=False),
        sa.Column("ship_by_date", sa.Date(), nullable=True),
        sa.Column("late_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("carrier", sa.Text(), nullable=True),
        sa.Column("tracking_no", sa.Text(), nullable=True),
        sa.Column("payment_token", sa.Text(), nullable=False),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("total_minor = subtotal_minor + shipping_minor", name=op.f("ck_orders_total_is_sum")),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_orders_buyer_id")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_orders_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("buyer_id", "idempotency_key", name=op.f("uq_orders_buyer_id_idempotency_key")),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
        sa.UniqueConstraint("payment_token", name=op.f("uq_orders_payment_token")),
    )
    op.create_index(op.f("ix_orders_buyer_id_created_at_id"), "orders", ["buyer_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_orders_due_at", "orders", ["due_at"], unique=False, postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.create_index(op.f("ix_orders_shop_id_created_at_id"), "orders", ["shop_id", "created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_orders_shop_id_status_created_at_id"),
        "orders",
        ["shop_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_orders_unpaid",
        "orders",
        ["buyer_id", "shop_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("hobby_id", sa.Integer(), nullable=False),
        sa.Column("type", sa.Enum("physical", "digital", "course", name="producttype"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("status", sa.Enum("draft", "active", "sold_out", "archived", name="productstatus"), nullable=False),
        sa.Column("cover_key", sa.Text(), nullable=True),
        sa.Column("rating_counts", postgresql.ARRAY(sa.Integer()), server_default="{0,0,0,0,0}", nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("first_listed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_euro_micros", sa.BigInteger(), nullable=True),
        sa.Column(
            "high_price_rank",
            sa.BigInteger(),
            sa.Computed("coalesce(price_euro_micros, -1)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "low_price_rank",
            sa.BigInteger(),
            sa.Computed("-coalesce(price_euro_micros, 4611686018427387904)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "rating_rank",
            sa.BigInteger(),
            sa.Computed(
                "1000::bigint * (1 * rating_counts[1] + 2 * rating_counts[2] + 3 * rating_counts[3]"
                " + 4 * rating_counts[4] + 5 * rating_counts[5] + 6) / "
                "(rating_counts[1] + rating_counts[2] + rating_counts[3] + rating_counts[4] + rating_counts[5] + 2)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "search_text", sa.Text(), sa.Computed("normalize_search_text(title)", persisted=True), nullable=False
        ),
        sa.CheckConstraint(
            "status NOT IN ('active', 'sold_out') OR (status = 'active') = (stock > 0)",
            name=op.f("ck_products_status_matches_stock"),
        ),
        sa.CheckConstraint("price_minor > 0", name=op.f("ck_products_positive_price")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_products_non_negative_stock")),
        sa.ForeignKeyConstraint(["cover_key"], ["media.key"], name=op.f("fk_products_cover_key")),
        sa.ForeignKeyConstraint(["hobby_id"], ["hobbies.id"], name=op.f("fk_products_hobby_id")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_products_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("shop_id", "idempotency_key", name=op.f("uq_products_shop_id_idempotency_key")),
    )
    op.create_index(op.f("ix_products_cover_key"), "products", ["cover_key"], unique=False)
    op.create_index("ix_products_exact_title", "products", ["search_text"], unique=False, postgresql_using="hash")
    op.create_index(
        "ix_products_high_price",
        "products",
        ["high_price_rank", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_products_hobby",
        "products",
        ["hobby_id", "first_listed_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_products_low_price",
        "products",
        ["low_price_rank", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_products_newest",
        "products",
        ["first_listed_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_products_rating",
        "products",
        ["rating_rank", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_products_search_text"),
        "products",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_products_shop_id_created_at_id"), "products", ["shop_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_products_type", "products", ["type"], unique=False, postgresql_where=sa.text("status = 'active'")
    )
    op.create_table(
        "shipping_options",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("zone", sa.Enum("domestic", "international", name="shippingzone"), nullable=False),
        sa.Column("first_item_minor", sa.BigInteger(), nullable=False),
        sa.Column("additional_item_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "first_item_minor >= 0 AND additional_item_minor >= 0", name=op.f("ck_shipping_options_non_negative_prices")
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_shipping_options_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipping_options")),
    )
    op.create_index(op.f("ix_shipping_options_shop_id"), "shipping_options", ["shop_id"], unique=False)
    op.create_table(
        "cart_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_cart_items_positive_qty")),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_cart_items_product_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_cart_items_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "product_id", name=op.f("pk_cart_items")),
    )
    op.create_table(
        "order_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "place",
                "pay",
                "cancel",
                "expire",
                "ship",
                "confirm_delivery",
                "auto_deliver",
                "cancel_late",
                "refund",
                "auto_refund",
                "return_payment",
                "correct_tracking",
                name="orderaction",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
    )
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
    op.create_table(
        "order_items",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("unit_minor", sa.BigInteger(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_order_items_positive_qty")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id")),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_order_items_product_id")),
        sa.PrimaryKeyConstraint("order_id", "product_id", name=op.f("pk_order_items")),
    )
    op.create_index(op.f("ix_order_items_product_id"), "order_items", ["product_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_payments_positive_amount")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payments_order_id")),
        sa.PrimaryKeyConstraint("ref", name=op.f("pk_payments")),
    )
    op.create_table(
        "product_attachments",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("alt_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["media_key"], ["media.key"], name=op.f("fk_product_attachments_media_key")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_product_attachments_product_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("product_id", "sort_order", name=op.f("pk_product_attachments")),
        sa.UniqueConstraint("media_key", name=op.f("uq_product_attachments_media_key")),
    )
    op.create_table(
        "product_bookmarks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_product_bookmarks_product_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_product_bookmarks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "product_id", name=op.f("pk_product_bookmarks")),
    )
    op.create_index(
        op.f("ix_product_bookmarks_user_id_created_at_product_id"),
        "product_bookmarks",
        ["user_id", "created_at", "product_id"],
        unique=False,
    )
    op.create_table(
        "shop_ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Enum("sale", "refund", name="shopledgerreason"), nullable=False),
        sa.Column("delta_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_shop_ledger_entries_order_id")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_shop_ledger_entries_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_ledger_entries")),
        sa.UniqueConstraint("order_id", "reason", name=op.f("uq_shop_ledger_entries_order_id_reason")),
    )
    op.create_index(op.f("ix_shop_ledger_entries_shop_id"), "shop_ledger_entries", ["shop_id"], unique=False)
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_ref", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("queued", "submitted", "sent", name="refundstatus"), nullable=False),
        sa.Column("exported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["payment_ref"], ["payments.ref"], name=op.f("fk_refunds_payment_ref")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("payment_ref", name=op.f("uq_refunds_payment_ref")),
    )
    op.create_index(
        "ix_refunds_unsent", "refunds", ["status"], unique=False, postgresql_where=sa.text("status != 'sent'")
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("seller_reply", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_reviews_rating_range")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reviews_author_id")),
        sa.ForeignKeyConstraint(
            ["order_id", "product_id"],
            ["order_items.order_id", "order_items.product_id"],
            name=op.f("fk_reviews_order_id_product_id"),
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_reviews_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("order_id", "product_id", name=op.f("uq_reviews_order_id_product_id")),
    )
    op.create_index(
        op.f("ix_reviews_product_id_created_at_id"), "reviews", ["product_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_reviews_shop_id_created_at_id"), "reviews", ["shop_id", "created_at", "id"], unique=False)


def extend_existing_tables() -> None:
    for value in ("order", "review", "review_reply"):
        op.execute(f"ALTER TYPE notificationtype ADD VALUE '{value}'")
    op.add_column("messages", sa.Column("product_id", sa.Uuid(), nullable=True))
    op.create_index(
        "ix_messages_product_id",
        "messages",
        ["product_id"],
        unique=False,
        postgresql_where=sa.text("product_id IS NOT NULL"),
    )
    op.create_foreign_key(op.f("fk_messages_product_id"), "messages", "products", ["product_id"], ["id"])
    op.add_column("notifications", sa.Column("order_event_id", sa.Uuid(), nullable=True))
    op.add_column("notifications", sa.Column("review_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(op.f("fk_notifications_review_id"), "notifications", "reviews", ["review_id"], ["id"])
    op.create_foreign_key(
        op.f("fk_notifications_order_event_id"), "notifications", "order_events", ["order_event_id"], ["id"]
    )
