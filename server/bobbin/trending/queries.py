from sqlalchemy import select

from bobbin.core.database import db
from bobbin.hobbies.catalog import HOBBY_COLUMNS, build_hobby_response
from bobbin.media.covers import POST_COVER_PREFIX
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.accounts import User
from bobbin.models.hobbies import Hobby
from bobbin.models.posts import Post
from bobbin.models.trending import Trend
from bobbin.trending.schemas import HashtagTrendResponse, HobbyTrendResponse, TrendingResponse
from bobbin.visibility import is_hashtag_visible, is_post_published_to_viewer

# The cover is chosen for each viewer, so it never comes from a blocked author or a deleted post.
_best_cover_prefix = (
    select(POST_COVER_PREFIX)
    .select_from(Post)
    .where(Post.hobby_id == Trend.hobby_id, POST_COVER_PREFIX.is_not(None), is_post_published_to_viewer())
    .order_by(Post.base_score.desc())
    .limit(1)
)
HOBBY_TRENDS_QUERY = (
    select(*HOBBY_COLUMNS, Trend.growth_ratio, Trend.post_count, _best_cover_prefix.label("cover_prefix"))
    .join_from(Trend, Hobby)
    .order_by(Trend.sort_order)
)
HASHTAG_TRENDS_QUERY = (
    select(Trend.hashtag.label("name"), Trend.growth_ratio, Trend.post_count)
    .where(is_hashtag_visible(Trend.hashtag))
    .order_by(Trend.sort_order)
)


def load_trending(viewer: User) -> TrendingResponse:
    hobby_rows = db.session.execute(HOBBY_TRENDS_QUERY, {"viewer_id": viewer.id})
    hashtag_rows = db.session.execute(HASHTAG_TRENDS_QUERY, {"viewer_id": viewer.id})
    return TrendingResponse(
        hobbies=[
            HobbyTrendResponse(
                hobby=build_hobby_response(row),
                growth_ratio=row.growth_ratio,
                post_count=row.post_count,
                cover_url=build_thumbnail_url(row.cover_prefix),
            )
            for row in hobby_rows
        ],
        hashtags=[HashtagTrendResponse.model_validate(row) for row in hashtag_rows],
    )
