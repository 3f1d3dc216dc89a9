"""Add channels and messaging."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_tables()
    extend_existing_tables()
    insert_official_channels()


def create_tables() -> None:
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("is_group", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(name, owner_id) = CASE WHEN is_group THEN 2 ELSE 0 END",
            name=op.f("ck_conversations_group_columns"),
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_conversations_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("external_id", name=op.f("uq_conversations_external_id")),
    )
    op.create_table(
        "channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hobby_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("is_official", sa.Boolean(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("last_thread_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_search_text(name || ' ' || description)", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("member_count >= 0", name=op.f("ck_channels_non_negative_member_count")),
        sa.ForeignKeyConstraint(["hobby_id"], ["hobbies.id"], name=op.f("fk_channels_hobby_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_channels_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channels")),
    )
    op.create_index(op.f("ix_channels_hobby_id_member_count"), "channels", ["hobby_id", "member_count"], unique=False)
    op.create_index(
        op.f("ix_channels_search_text"),
        "channels",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index("uq_channels_name", "channels", [sa.literal_column("lower(name)"), "hobby_id"], unique=True)
    op.create_table(
        "conversation_members",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_sequence", sa.Integer(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_members_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_members")),
    )
    op.create_index(op.f("ix_conversation_members_user_id"), "conversation_members", ["user_id"], unique=False)
    op.create_table(
        "channel_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("read_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_channel_members_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_channel_members_user_id")),
        sa.PrimaryKeyConstraint("user_id", "channel_id", name=op.f("pk_channel_members")),
    )
    op.create_index(
        op.f("ix_channel_members_channel_id_created_at_user_id"),
        "channel_members",
        ["channel_id", "created_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "content",
                "deleted",
                "group_created",
                "group_renamed",
                "member_added",
                "member_removed",
                "member_left",
                name="messagetype",
            ),
            nullable=False,
        ),
        sa.Column("encrypted_text", sa.LargeBinary(), nullable=True),
        sa.Column("media_key", sa.Text(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("target_user_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["media_key"], ["media.key"], name=op.f("fk_messages_media_key")),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_messages_post_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["target_user_id"], ["users.id"], name=op.f("fk_messages_target_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")),
        sa.UniqueConstraint("media_key", name=op.f("uq_messages_media_key")),
        sa.UniqueConstraint("sender_id", "idempotency_key", name=op.f("uq_messages_sender_id_idempotency_key")),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("mentions", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("pinned", sa.Boolean(), nullable=False),
        sa.Column("locked", sa.Boolean(), nullable=False),
        sa.Column("reply_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            postgresql.ENUM(name="poststatus", create_type=False),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("reply_count >= 0", name=op.f("ck_threads_non_negative_reply_count")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_threads_author_id")),
        sa.ForeignKeyConstraint(["channel_id"], ["channels.id"], name=op.f("fk_threads_channel_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("author_id", "idempotency_key", name=op.f("uq_threads_author_id_idempotency_key")),
    )
    op.create_index(op.f("ix_threads_channel_id_created_at"), "threads", ["channel_id", "created_at"], unique=False)
    op.create_index(
        op.f("ix_threads_channel_id_pinned_last_activity_at_id"),
        "threads",
        ["channel_id", "pinned", "last_activity_at", "id"],
        unique=False,
    )
    op.create_table(
        "thread_attachments",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("alt_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["media_key"], ["media.key"], name=op.f("fk_thread_attachments_media_key")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_thread_attachments_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("thread_id", "sort_order", name=op.f("pk_thread_attachments")),
        sa.UniqueConstraint("media_key", name=op.f("uq_thread_attachments_media_key")),
    )


def extend_existing_tables() -> None:
    op.execute("ALTER TYPE notificationtype ADD VALUE 'thread_reply'")
    op.add_column("comments", sa.Column("thread_id", sa.Uuid(), nullable=True))
    op.alter_column("comments", "post_id", existing_type=sa.UUID(), nullable=True)
    op.create_index(
        "ix_comments_thread_top_level",
        "comments",
        ["thread_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL AND thread_id IS NOT NULL"),
    )
    op.create_foreign_key(op.f("fk_comments_thread_id"), "comments", "threads", ["thread_id"], ["id"])
    op.create_check_constraint(op.f("ck_comments_one_subject"), "comments", "num_nonnulls(post_id, thread_id) = 1")
    op.add_column("media", sa.Column("is_private", sa.Boolean(), server_default="false", nullable=False))
    op.add_column("notifications", sa.Column("thread_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(op.f("fk_notifications_thread_id"), "notifications", "threads", ["thread_id"], ["id"])


def insert_official_channels() -> None:
    op.execute("""
        INSERT INTO channels (id, hobby_id, name, description, is_official, member_count, last_thread_at, created_at)
        SELECT gen_random_uuid(), id, name, 'Ask questions, swap tips and show what you are working on.',
               true, 0, now(), now()
        FROM hobbies
    """)
