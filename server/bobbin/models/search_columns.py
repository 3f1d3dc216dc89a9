"""The `search_text` column and index of a searchable table.

The SQL function `normalize_search_text`, defined by a migration, removes case, accents and punctuation and puts a
space before every word.
"""

from sqlalchemy import Computed, Index
from sqlalchemy.orm import MappedColumn, mapped_column


def create_search_column(source_sql: str) -> MappedColumn[str]:
    return mapped_column(Computed(f"normalize_search_text({source_sql})", persisted=True), deferred=True)


def create_search_index() -> Index:
    # With `fastupdate`, every search would also scan a list of recent writes.
    return Index(
        None,
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
