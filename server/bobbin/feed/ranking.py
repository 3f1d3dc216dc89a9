"""The feed's order, computed exactly from two indexes.

    score = 3 * hobby_match + 2 * author_followed + ln(1 + likes + 2 * comments) - age_in_hours / 12

Every post decays at the same rate, so the order does not depend on the current time. The last two terms are
therefore stored as `Post.base_score`, with the creation time in place of the age, and a page is the best of
three disjoint branches: other authors in the viewer's hobbies, followed authors, and the viewer.

Base scores stay between 2**15 and 2**16 until the year 2059, so adding a bonus involves no rounding.
"""

import math
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Integer,
    Select,
    Subquery,
    bindparam,
    case,
    desc,
    func,
    select,
    true,
    tuple_,
    union_all,
)

from bobbin.core.pagination import CURSOR_ROW_ID, ROW_LIMIT
from bobbin.models.hobbies import UserHobby
from bobbin.models.posts import Post
from bobbin.relationships.queries import FOLLOWEE_IDS
from bobbin.visibility import VIEWER_ID, is_post_owned_by_viewer, is_post_published_to_viewer

HOBBY_BONUS = 3
FOLLOW_BONUS = 2

CURSOR_SCORE = bindparam("cursor_score", type_=Double[float]())
HOBBY_ID = bindparam("hobby_id", type_=Integer())

BEST_FIRST: tuple[ColumnElement[Any], ...] = (desc("score"), desc("id"))


def build_personal_ranking() -> Subquery:
    """Rank the posts in the viewer's hobbies, by followed authors and by the viewer."""
    return _build_ranking(select(UserHobby.hobby_id).where(UserHobby.user_id == VIEWER_ID), post_filter=true())


def build_hobby_ranking() -> Subquery:
    """Rank the posts of the hobby in the `hobby_id` parameter."""
    return _build_ranking(select(HOBBY_ID.label("hobby_id")), post_filter=Post.hobby_id == HOBBY_ID)


def _build_ranking(hobby_ids: Select[int], post_filter: ColumnElement[bool]) -> Subquery:
    """Return the `id` and `score` of the best `row_limit` posts after the cursor."""
    hobby_page = _build_hobby_page(hobby_ids)
    # If that page is full, a post with a lower score cannot reach the result. This bounds the other index scans.
    min_score = select(
        case((func.count() == ROW_LIMIT, func.min(hobby_page.c.score)), else_=-math.inf)
    ).scalar_subquery()

    followed_posts = _select_candidates(hobby_ids, FOLLOW_BONUS, min_score).where(
        post_filter, Post.author_id.in_(FOLLOWEE_IDS), is_post_published_to_viewer()
    )
    own_posts = _select_candidates(hobby_ids, 0, min_score).where(post_filter, is_post_owned_by_viewer())
    return union_all(select(hobby_page), followed_posts, own_posts).order_by(*BEST_FIRST).limit(ROW_LIMIT).subquery()


def _build_hobby_page(hobby_ids: Select[int]) -> CTE:
    """Merge one index-ordered page for each hobby, without the posts of the viewer and of followed authors."""
    hobbies = hobby_ids.subquery()
    page_per_hobby = (
        select(Post.id, (Post.base_score + HOBBY_BONUS).label("score"))
        .where(
            Post.hobby_id == hobbies.c.hobby_id,
            tuple_(Post.base_score, Post.id) < tuple_(CURSOR_SCORE - HOBBY_BONUS, CURSOR_ROW_ID),
            Post.author_id != VIEWER_ID,
            Post.author_id.not_in(FOLLOWEE_IDS),
            is_post_published_to_viewer(),
        )
        .order_by(Post.base_score.desc(), Post.id.desc())
        .limit(ROW_LIMIT)
        .lateral()
    )
    merged_pages = select(page_per_hobby).select_from(hobbies).join(page_per_hobby, true())
    return merged_pages.order_by(*BEST_FIRST).limit(ROW_LIMIT).cte("hobby_page")


def _select_candidates(
    hobby_ids: Select[int], author_bonus: int, min_score: ColumnElement[float]
) -> Select[UUID, float]:
    """Select the posts whose score can lie between `min_score` and the cursor."""
    score = Post.base_score + author_bonus + case((Post.hobby_id.in_(hobby_ids), HOBBY_BONUS), else_=0)
    return select(Post.id, score.label("score")).where(
        Post.base_score.between(min_score - author_bonus - HOBBY_BONUS, CURSOR_SCORE - author_bonus),
        tuple_(score, Post.id) < tuple_(CURSOR_SCORE, CURSOR_ROW_ID),
    )
