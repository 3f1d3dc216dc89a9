"""Matches the `text` parameter against a `search_text` column, through that column's trigram index."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, bindparam, false, func, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from bobbin.core.database import AnySelect

MAX_RESULT_COUNT = 30
# A short text matches a large part of the table, so only the most popular of its first matches are ranked.
MAX_SCANNED_COUNT = 500
MAX_CANDIDATE_COUNT = 100
# A longer text is also matched as a whole.
MAX_MATCHED_WORD_COUNT = 4

# Normalization removes punctuation, so the result contains no LIKE wildcard.
# The subquery runs once. Without it, a prepared statement would normalize the text for every row.
NORMALIZED_TEXT = select(func.normalize_search_text(bindparam("text", type_=Text), type_=Text)).scalar_subquery()


NO_MATCH = false()


def has_similar_word(search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    return NORMALIZED_TEXT.bool_op("<%")(search_text)


def measure_similarity(search_text: SQLColumnExpression[str]) -> ColumnElement[float]:
    return func.word_similarity(NORMALIZED_TEXT, search_text)


def select_best_matches(
    details: AnySelect,
    *,
    key: InstrumentedAttribute[Any],
    search_text: InstrumentedAttribute[str],
    popularity: InstrumentedAttribute[int],
    is_exact_match: ColumnElement[bool],
    is_eligible: ColumnElement[bool],
    is_secondary_match: ColumnElement[bool] = NO_MATCH,
    extra_candidates: Sequence[AnySelect] = (),
) -> AnySelect:
    """Order `details` by exact match, prefixes, similarity and popularity. Secondary matches fill a short result."""
    has_prefix = and_(*(search_text.contains(" " + _select_word(index)) for index in range(MAX_MATCHED_WORD_COUNT)))
    prefix_matches = select(key, popularity).where(has_prefix, is_eligible).limit(MAX_SCANNED_COUNT).cte()
    prefix_key, prefix_popularity = prefix_matches.c
    secondary_matches = (
        select(key)
        .where(select(func.count(prefix_key)).scalar_subquery() < MAX_RESULT_COUNT, is_secondary_match, is_eligible)
        .limit(MAX_CANDIDATE_COUNT)
        .cte()
    )
    has_no_match = and_(~select(prefix_key).exists(), ~select(secondary_matches).exists())
    candidate_keys = union_all(
        *extra_candidates,
        select(key).where(is_exact_match, is_eligible),
        select(prefix_key).order_by(prefix_popularity.desc()).limit(MAX_CANDIDATE_COUNT),
        # In scripts without spaces, every character is a word.
        select(key)
        .where(_select_word(MAX_MATCHED_WORD_COUNT) != "", search_text.contains(NORMALIZED_TEXT), is_eligible)
        .limit(MAX_CANDIDATE_COUNT),
        select(secondary_matches),
        # The similarity scan is slow, so it runs only without any other match.
        select(key)
        .where(has_no_match, has_similar_word(search_text), is_eligible)
        .order_by(measure_similarity(search_text).desc())
        .limit(MAX_CANDIDATE_COUNT),
    )
    return (
        details.where(NORMALIZED_TEXT != " ", key.in_(candidate_keys))
        .order_by(
            is_exact_match.desc(), has_prefix.desc(), measure_similarity(search_text).desc(), popularity.desc(), key
        )
        .limit(MAX_RESULT_COUNT)
    )


def _select_word(index: int) -> ColumnElement[str]:
    # Parts count from 1, and the first is empty, because a space precedes each word.
    return func.split_part(NORMALIZED_TEXT, " ", index + 2, type_=Text)
