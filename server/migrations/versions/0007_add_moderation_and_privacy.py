"""Add moderation and privacy."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


NEW_ENUM_VALUES = {
    "commentstatus": ("hidden",),
    "mediafailurecode": ("not_approved",),
    "notificationtype": ("moderation",),
    "orderaction": (
        "open_dispute",
        "answer_dispute",
        "withdraw_dispute",
        "reject_dispute",
        "reopen_dispute",
        "uphold_dispute",
        "cancel_for_deletion",
        "refund_for_deletion",
    ),
    "userstatus": ("anonymous",),
}
MODERATED_TABLES = ("comments", "messages", "posts", "products", "reviews", "threads", "users")


def upgrade() -> None:
    create_privacy_tables()
    create_moderation_tables()
    extend_existing_tables()
    fill_delivery_times()
    queue_held_media()
    queue_fraud_reports()


def create_privacy_tables() -> None:
    op.create_table(
        "account_deletions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("should_delete_posts", sa.Boolean(), nullable=False),
        sa.Column("was_suspended", sa.Boolean(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_account_deletions_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_account_deletions")),
    )
    op.create_table(
        "data_exports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Enum("preparing", "ready", "failed", name="exportstatus"), nullable=False),
        sa.Column("byte_size", sa.BigInteger(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_data_exports_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_data_exports")),
    )


def create_moderation_tables() -> None:
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post", "comment", "thread", "user", "product", "review", "message", "media", "order", name="targettype"
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Enum("visible", "held", "hidden", name="moderationstate"), nullable=False),
        sa.Column("queue", sa.Enum("reports", "appeals", "disputes", name="casequeue"), nullable=True),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("encrypted_snapshot", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_moderation_cases_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_cases")),
        sa.UniqueConstraint("target_type", "target_id", name=op.f("uq_moderation_cases_target_type_target_id")),
    )
    op.create_index(op.f("ix_moderation_cases_owner_id"), "moderation_cases", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_moderation_cases_queue_queued_at_id"), "moderation_cases", ["queue", "queued_at", "id"], unique=False
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "dismiss",
                "reopen",
                "hide",
                "restore",
                "suspend",
                "unsuspend",
                "reject_appeal",
                "refund",
                name="moderationactiontype",
            ),
            nullable=False,
        ),
        sa.Column(
            "reason", sa.Enum("spam", "harassment", "nsfw", "fraud", "other", name="reportreason"), nullable=True
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_reversed", sa.Boolean(), nullable=False),
        sa.Column("appeal_status", sa.Enum("open", "granted", "rejected", name="appealstatus"), nullable=True),
        sa.Column("appeal_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["case_id"], ["moderation_cases.id"], name=op.f("fk_moderation_actions_case_id")),
        sa.ForeignKeyConstraint(["moderator_id"], ["users.id"], name=op.f("fk_moderation_actions_moderator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(op.f("ix_moderation_actions_case_id"), "moderation_actions", ["case_id"], unique=False)
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"), "moderation_actions", ["created_at", "id"], unique=False
    )
    op.create_table(
        "disputes",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("not_received", "damaged", "not_as_described", "other", name="disputereason"),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("seller_answer", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_disputes_order_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_disputes")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("member", "text_filter", "image_classifier", "store_refund", "profile_edit", name="reportsource"),
            nullable=False,
        ),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("reason", postgresql.ENUM(name="reportreason", create_type=False), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("open", "dismissed", "actioned", name="reportstatus"), nullable=False),
        sa.Column("action_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["action_id"], ["moderation_actions.id"], name=op.f("fk_reports_action_id")),
        sa.ForeignKeyConstraint(["case_id"], ["moderation_cases.id"], name=op.f("fk_reports_case_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_case_id"), "reports", ["case_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)


def extend_existing_tables() -> None:
    for type_name, values in NEW_ENUM_VALUES.items():
        for value in values:
            op.execute(f"ALTER TYPE {type_name} ADD VALUE '{value}'")
    for table_name in MODERATED_TABLES:
        state_type = postgresql.ENUM(name="moderationstate", create_type=False)
        op.add_column(table_name, sa.Column("moderation_state", state_type, server_default="visible", nullable=False))
    dispute_status = sa.Enum("open", "withdrawn", "rejected", "refunded", name="disputestatus")
    dispute_status.create(op.get_bind())
    challenge_purpose = sa.Enum("sign_in", "email_change", "deletion", name="challengepurpose")
    challenge_purpose.create(op.get_bind())
    op.add_column("media", sa.Column("needs_relocation", sa.Boolean(), server_default="false", nullable=False))
    op.create_index(
        "ix_media_needs_relocation", "media", ["key"], unique=False, postgresql_where=sa.text("needs_relocation")
    )
    op.add_column("orders", sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("orders", sa.Column("dispute_status", dispute_status, nullable=True))
    op.create_index(
        "ix_orders_disputed", "orders", ["shop_id"], unique=False, postgresql_where=sa.text("dispute_status = 'open'")
    )
    op.add_column(
        "sign_in_challenges", sa.Column("purpose", challenge_purpose, server_default="sign_in", nullable=False)
    )
    op.add_column(
        "users", sa.Column("muted_notifications", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False)
    )
    op.alter_column("users", "auth_subject", existing_type=sa.TEXT(), nullable=True)


def fill_delivery_times() -> None:
    op.execute("""
        UPDATE orders SET delivered_at = order_events.created_at
        FROM order_events
        WHERE order_id = orders.id AND action IN ('confirm_delivery', 'auto_deliver', 'unlock')
    """)


def queue_held_media() -> None:
    op.execute("""
        WITH new_cases AS (
            INSERT INTO moderation_cases (id, target_type, target_id, owner_id, state, queue, queued_at)
            SELECT gen_random_uuid(), 'media', key::uuid, uploader_id, 'held', 'reports', created_at
            FROM media WHERE status = 'held'
            RETURNING id, queued_at
        )
        INSERT INTO reports (id, case_id, source, reason, note, status, created_at)
        SELECT gen_random_uuid(), id, 'image_classifier', 'nsfw', '', 'open', queued_at FROM new_cases
    """)


def queue_fraud_reports() -> None:
    op.execute("""
        WITH refunds AS (
            SELECT user_id, resulting_balance, fraud_reports.created_at
            FROM fraud_reports JOIN store_purchases ON store_purchases.id = purchase_id
        ), new_cases AS (
            INSERT INTO moderation_cases (id, target_type, target_id, owner_id, state, queue, queued_at)
            SELECT gen_random_uuid(), 'user', user_id, user_id, 'visible', 'reports', min(created_at)
            FROM refunds GROUP BY user_id
            RETURNING id, owner_id
        )
        INSERT INTO reports (id, case_id, source, reason, note, status, created_at)
        SELECT gen_random_uuid(), id, 'store_refund', 'fraud', resulting_balance::text, 'open', created_at
        FROM refunds JOIN new_cases ON owner_id = user_id
    """)
    op.drop_table("fraud_reports")
