"""Add comments, activity, discovery and video."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_search_function()
    change_tables()
    add_enum_values()
    backfill_derived_data()


def create_search_function() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # Chinese, Japanese and Thai have no spaces, so each of their characters becomes a word. The second character
    # class is ASCII whitespace and punctuation; other scripts' combining marks are kept.
    op.execute(r"""
        CREATE FUNCTION normalize_search_text(source text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN ' ' || trim(regexp_replace(
            regexp_replace(
                lower(unaccent(normalize(source, NFKC))), '[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]', ' \& ', 'g'
            ),
            '[ -/\:-@[-`{-~]+', ' ', 'g'
        ))
    """)


def add_enum_values() -> None:
    op.execute("ALTER TYPE mediatype ADD VALUE 'video'")
    op.execute("ALTER TYPE mediafailurecode ADD VALUE 'internal_error'")
    op.execute("ALTER TYPE mediafailurecode ADD VALUE 'video_too_long'")


def backfill_derived_data() -> None:
    op.execute("""
        INSERT INTO post_hashtags (post_id, hashtag, posted_at)
        SELECT id, unnest(hashtags), created_at FROM posts WHERE status = 'published'
    """)
    op.execute("INSERT INTO hashtags (name, post_count) SELECT hashtag, count(*) FROM post_hashtags GROUP BY hashtag")
    op.execute("""
        UPDATE users SET follower_count = (SELECT count(*) FROM follows WHERE followee_id = users.id),
                         following_count = (SELECT count(*) FROM follows WHERE follower_id = users.id)
    """)


def change_tables() -> None:
    op.create_table(
        "collections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collections")),
    )
    op.create_table(
        "hashtags",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("post_count", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.Text(), sa.Computed("normalize_search_text(name)", persisted=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_hashtags")),
    )
    op.create_index(
        op.f("ix_hashtags_search_text"),
        "hashtags",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "trends",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hobby_id", sa.Integer(), nullable=True),
        sa.Column("hashtag", sa.Text(), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("growth_ratio", sa.Double(), nullable=True),
        sa.Column("post_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("num_nonnulls(hobby_id, hashtag) = 1", name=op.f("ck_trends_one_topic")),
        sa.ForeignKeyConstraint(["hobby_id"], ["hobbies.id"], name=op.f("fk_trends_hobby_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trends")),
        sa.UniqueConstraint("hashtag", name=op.f("uq_trends_hashtag")),
        sa.UniqueConstraint("hobby_id", name=op.f("uq_trends_hobby_id")),
    )
    op.create_table(
        "bookmarks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_bookmarks_post_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookmarks_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "post_id", name=op.f("pk_bookmarks")),
    )
    op.create_index(
        op.f("ix_bookmarks_user_id_created_at_post_id"), "bookmarks", ["user_id", "created_at", "post_id"], unique=False
    )
    op.create_table(
        "collection_posts",
        sa.Column("collection_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["collection_id"], ["collections.id"], name=op.f("fk_collection_posts_collection_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_collection_posts_post_id")),
        sa.PrimaryKeyConstraint("collection_id", "post_id", name=op.f("pk_collection_posts")),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("mentions", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Enum("published", "removed", name="commentstatus"), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(["parent_id"], ["comments.id"], name=op.f("fk_comments_parent_id")),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_comments_post_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("author_id", "idempotency_key", name=op.f("uq_comments_author_id_idempotency_key")),
    )
    op.create_index(
        "ix_comments_replies",
        "comments",
        ["parent_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        "ix_comments_top_level",
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.create_table(
        "post_hashtags",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("hashtag", sa.Text(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_post_hashtags_post_id")),
        sa.PrimaryKeyConstraint("post_id", "hashtag", name=op.f("pk_post_hashtags")),
    )
    op.create_index(
        op.f("ix_post_hashtags_hashtag_posted_at_post_id"),
        "post_hashtags",
        ["hashtag", "posted_at", "post_id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", sa.Enum("like", "comment", "reply", "mention", "follow", name="notificationtype"), nullable=False
        ),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["comment_id"], ["comments.id"], name=op.f("fk_notifications_comment_id")),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_notifications_post_id")),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_notifications_recipient_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("recipient_id", "subject_id", name=op.f("uq_notifications_recipient_id_subject_id")),
    )
    op.create_index("ix_notifications_recipient", "notifications", ["recipient_id", "created_at", "id"], unique=False)
    op.add_column("devices", sa.Column("push_token", sa.Text(), nullable=True))
    op.drop_index(op.f("ix_follows_followee_id"), table_name="follows")
    op.create_index(
        op.f("ix_follows_followee_id_created_at_follower_id"),
        "follows",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
    )
    op.drop_index(op.f("ix_likes_post_id"), table_name="likes")
    op.create_index(
        op.f("ix_likes_post_id_created_at_user_id"), "likes", ["post_id", "created_at", "user_id"], unique=False
    )
    op.add_column("media", sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False))
    op.add_column("media", sa.Column("duration_seconds", sa.Integer(), nullable=True))
    op.add_column(
        "posts", sa.Column("mentions", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False)
    )
    op.add_column("posts", sa.Column("is_edited", sa.Boolean(), server_default="false", nullable=False))
    op.create_index(
        "ix_posts_author_time", "posts", ["author_id", "created_at", "id"], unique=False, postgresql_include=["status"]
    )
    op.create_index("ix_posts_created_at", "posts", ["created_at"], unique=False)
    op.add_column(
        "users", sa.Column("activity_read_until", sa.DateTime(timezone=True), server_default="epoch", nullable=False)
    )
    op.add_column("users", sa.Column("follower_count", sa.Integer(), server_default="0", nullable=False))
    op.add_column("users", sa.Column("following_count", sa.Integer(), server_default="0", nullable=False))
    op.add_column(
        "users",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_search_text(handle || ' ' || display_name)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_users_search_text"),
        "users",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
