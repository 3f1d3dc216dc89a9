"""Create accounts, media and posts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Enum("crafts", "arts", "collecting", "living", "play", name="categoryid"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("emoji", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_challenges")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("avatar_key", sa.Text(), nullable=True),
        sa.Column("pending_avatar_key", sa.Text(), nullable=True),
        sa.Column("has_edited_profile", sa.Boolean(), nullable=False),
        sa.Column("role", sa.Enum("member", "moderator", name="userrole"), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("active", "suspended", "deleted", name="userstatus"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(handle) BETWEEN 3 AND 24", name=op.f("ck_users_handle_length")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_index(op.f("ix_users_avatar_key"), "users", ["avatar_key"], unique=False)
    op.create_index("ix_users_inactive", "users", ["id"], unique=False, postgresql_where=sa.text("status != 'active'"))
    op.create_index(op.f("ix_users_pending_avatar_key"), "users", ["pending_avatar_key"], unique=False)
    op.create_index("uq_users_handle", "users", [sa.literal_column("lower(handle)")], unique=True)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_followee_id"), "follows", ["followee_id"], unique=False)
    op.create_table(
        "hobbies",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "category_id", sa.Enum("crafts", "arts", "collecting", "living", "play", name="categoryid"), nullable=False
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("emoji", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["category_id"], ["categories.id"], name=op.f("fk_hobbies_category_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hobbies")),
        sa.UniqueConstraint("slug", name=op.f("uq_hobbies_slug")),
    )
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("image", name="mediatype"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("unattached", "processing", "ready", "held", "failed", "deleted", name="mediastatus"),
            nullable=False,
        ),
        sa.Column(
            "failure_code",
            sa.Enum("media_too_large", "unsupported_media", "upload_not_found", name="mediafailurecode"),
            nullable=True,
        ),
        sa.Column("rendition_prefix", sa.Text(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("thumbhash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleanup_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(
        "ix_media_cleanup_due_at",
        "media",
        ["cleanup_due_at"],
        unique=False,
        postgresql_where=sa.text("cleanup_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_media_processing", "media", ["enqueued_at"], unique=False, postgresql_where=sa.text("status = 'processing'")
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("hobby_id", sa.Integer(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("hashtags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("processing", "published", "hidden", "failed", "removed", name="poststatus"),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "base_score",
            sa.Double(),
            sa.Computed(
                "ln(1 + like_count + 2 * comment_count) + date_part('epoch', timezone('UTC', created_at)) / 3600 / 12",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("like_count >= 0 AND comment_count >= 0", name=op.f("ck_posts_non_negative_counts")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(["hobby_id"], ["hobbies.id"], name=op.f("fk_posts_hobby_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("author_id", "idempotency_key", name=op.f("uq_posts_author_id_idempotency_key")),
    )
    op.create_index(
        "ix_posts_author_ranking",
        "posts",
        ["author_id", sa.literal_column("base_score DESC"), sa.literal_column("id DESC")],
        unique=False,
        postgresql_where=sa.text("status != 'removed'"),
    )
    op.create_index(
        "ix_posts_hobby_ranking",
        "posts",
        ["hobby_id", sa.literal_column("base_score DESC"), sa.literal_column("id DESC")],
        unique=False,
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_table(
        "user_hobbies",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("hobby_id", sa.Integer(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["hobby_id"], ["hobbies.id"], name=op.f("fk_user_hobbies_hobby_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_hobbies_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "hobby_id", name=op.f("pk_user_hobbies")),
    )
    op.create_table(
        "likes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_likes_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "post_id", name=op.f("pk_likes")),
    )
    op.create_index(op.f("ix_likes_post_id"), "likes", ["post_id"], unique=False)
    op.create_table(
        "post_attachments",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("alt_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["media_key"], ["media.key"], name=op.f("fk_post_attachments_media_key")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_attachments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "sort_order", name=op.f("pk_post_attachments")),
        sa.UniqueConstraint("media_key", name=op.f("uq_post_attachments_media_key")),
    )
    # users and media refer to each other, so these two constraints follow both tables.
    for column in ("avatar_key", "pending_avatar_key"):
        op.create_foreign_key(op.f(f"fk_users_{column}"), "users", "media", [column], ["key"], ondelete="SET NULL")
