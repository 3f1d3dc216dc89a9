from uuid import UUID

from sqlalchemy import Boolean, bindparam, exists, func, or_, select

from bobbin.core.database import AnyRow, db
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.curation.schemas import CollectionPageResponse, CollectionResponse, CollectionsQuery
from bobbin.media.covers import POST_COVER_PREFIX
from bobbin.media.object_keys import Rendition
from bobbin.media.urls import build_rendition_url
from bobbin.models.accounts import User, UserRole
from bobbin.models.curation import Collection, CollectionPost
from bobbin.models.posts import Post
from bobbin.posts.queries import POST_ROWS_QUERY, build_post_page
from bobbin.posts.schemas import PostPageResponse
from bobbin.visibility import is_post_published_to_viewer

COVER_COUNT = 3

_visible_entries = (
    select(CollectionPost.created_at, CollectionPost.post_id)
    .join_from(CollectionPost, Post)
    .where(is_post_published_to_viewer())
)
_own_entries = _visible_entries.where(CollectionPost.collection_id == Collection.id)
_post_count = _own_entries.with_only_columns(func.count()).scalar_subquery()
_cover_prefixes = (
    _own_entries.with_only_columns(POST_COVER_PREFIX)
    .where(POST_COVER_PREFIX.is_not(None))
    .order_by(CollectionPost.created_at.desc())
    .limit(COVER_COUNT)
    .scalar_subquery()
)

COLLECTION_ROWS_QUERY = select(
    Collection.id,
    Collection.title,
    Collection.description,
    _post_count.label("post_count"),
    func.array(_cover_prefixes).label("cover_prefixes"),
    exists()
    .where(CollectionPost.collection_id == Collection.id, CollectionPost.post_id == bindparam("post_id"))
    .label("contains_post"),
)
COLLECTION_QUERY = COLLECTION_ROWS_QUERY.where(Collection.id == bindparam("collection_id"))
COLLECTIONS_QUERY = TimeOrderedQuery(
    select(Collection.created_at, Collection.id).where(
        or_(bindparam("include_empty", type_=Boolean), _own_entries.exists())
    ),
    COLLECTION_ROWS_QUERY,
    Collection.id,
)
COLLECTION_POSTS_QUERY = TimeOrderedQuery(
    _visible_entries.where(CollectionPost.collection_id == bindparam("collection_id")), POST_ROWS_QUERY, Post.id
)


def load_collections(viewer: User, query: CollectionsQuery) -> CollectionPageResponse:
    rows, next_cursor = COLLECTIONS_QUERY.fetch_page(
        query, viewer_id=viewer.id, post_id=query.post_id, include_empty=viewer.role is UserRole.MODERATOR
    )
    return CollectionPageResponse(items=[_build_collection(row) for row in rows], next_cursor=next_cursor)


def load_collection(viewer: User, collection_id: UUID) -> CollectionResponse:
    parameters = {"viewer_id": viewer.id, "collection_id": collection_id, "post_id": None}
    row = db.session.execute(COLLECTION_QUERY, parameters).one_or_none()
    if row is None:
        raise NotFoundError("collection", collection_id)
    return _build_collection(row)


def load_collection_posts(viewer: User, collection_id: UUID, page: PageQuery) -> PostPageResponse:
    return build_post_page(COLLECTION_POSTS_QUERY.fetch_page(page, viewer_id=viewer.id, collection_id=collection_id))


def _build_collection(row: AnyRow) -> CollectionResponse:
    return CollectionResponse(
        id=row.id,
        title=row.title,
        description=row.description,
        post_count=row.post_count,
        cover_urls=[build_rendition_url(prefix, Rendition.SMALL) for prefix in row.cover_prefixes],
        contains_post=row.contains_post,
    )
