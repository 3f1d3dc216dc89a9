"""Index the words of product descriptions."""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.execute("""
        CREATE INDEX ix_products_words ON products
        USING gin (to_tsvector('simple', normalize_search_text(title || ' ' || description)))
        WITH (fastupdate = off) WHERE status = 'active'
    """)
