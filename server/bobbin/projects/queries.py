from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from bobbin.accounts.summaries import USER_SUMMARY_COLUMNS, build_user_summary
from bobbin.content_links import build_product_link, select_product_link
from bobbin.core.database import AnyRow, db, inline_enum
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.hobbies.catalog import HOBBY_COLUMNS, build_hobby_response
from bobbin.media.covers import POST_COVER_PREFIX
from bobbin.media.object_keys import Rendition
from bobbin.media.urls import build_rendition_url
from bobbin.models.accounts import User
from bobbin.models.hobbies import Hobby
from bobbin.models.posts import Post, PostStatus
from bobbin.models.products import Product
from bobbin.models.projects import Project, ProjectFollow, ProjectMaterial
from bobbin.models.shops import Shop
from bobbin.posts.queries import POST_ROWS_QUERY, build_post_page
from bobbin.posts.schemas import PostPageResponse
from bobbin.projects.schemas import MaterialResponse, ProjectPageResponse, ProjectResponse, ProjectSummaryResponse
from bobbin.visibility import VIEWER_ID, is_post_visible, is_product_listed_to_viewer, is_project_visible

THUMBNAIL_COUNT = 3

_posts = (
    select(Post.id)
    .where(Post.project_id == Project.id, Post.status == inline_enum(PostStatus.PUBLISHED))
    .correlate(Project)
)
_cover_prefixes = (
    _posts.with_only_columns(POST_COVER_PREFIX, maintain_column_froms=True)
    .where(POST_COVER_PREFIX.is_not(None))
    .order_by(Post.created_at.desc())
    .limit(THUMBNAIL_COUNT)
)
_summary_rows = select(
    Project.id,
    Project.title,
    Project.status,
    Project.moderation_state,
    *HOBBY_COLUMNS,
    _posts.with_only_columns(func.count(Post.id)).label("post_count"),
    _posts.with_only_columns(func.min(Post.created_at)).label("first_post_at"),
    _posts.with_only_columns(func.max(Post.created_at)).label("last_post_at"),
    func.array(_cover_prefixes.scalar_subquery()).label("cover_prefixes"),
).join_from(Project, Hobby)
_listed_product_id = (
    select(Product.id)
    .join(Shop)
    .where(Product.project_id == bindparam("project_id"), is_product_listed_to_viewer())
    .order_by(Product.created_at.desc())
    .limit(1)
    .correlate(None)
)

OWNER_PROJECTS_QUERY = TimeOrderedQuery(
    select(Project.created_at, Project.id).where(Project.owner_id == bindparam("owner_id"), is_project_visible()),
    _summary_rows,
    Project.id,
)
PROJECT_QUERY = (
    _summary_rows.add_columns(
        *USER_SUMMARY_COLUMNS,
        select(func.count()).where(ProjectFollow.project_id == Project.id).label("follower_count"),
        exists().where(ProjectFollow.project_id == Project.id, ProjectFollow.user_id == VIEWER_ID).label("is_followed"),
        select_product_link(_listed_product_id.scalar_subquery()).label("product_link"),
    )
    .join(User, User.id == Project.owner_id)
    .where(Project.id == bindparam("project_id"), is_project_visible())
)
MATERIALS_QUERY = (
    select(
        ProjectMaterial.name,
        ProjectMaterial.product_id,
        select_product_link(ProjectMaterial.product_id).label("product_link"),
    )
    .where(ProjectMaterial.project_id == bindparam("project_id"))
    .order_by(ProjectMaterial.sort_order)
)
TIMELINE_QUERY = TimeOrderedQuery(
    select(Post.created_at, Post.id)
    .join(Project)
    .where(Project.id == bindparam("project_id"), is_project_visible(), is_post_visible()),
    POST_ROWS_QUERY,
    Post.id,
    is_ascending=True,
)


def load_project(viewer: User, project_id: UUID) -> ProjectResponse:
    parameters = {"viewer_id": viewer.id, "project_id": project_id}
    row = db.session.execute(PROJECT_QUERY, parameters).one_or_none()
    if row is None:
        raise NotFoundError("project", project_id)
    return ProjectResponse(
        **dict(_build_summary(row)),
        owner=build_user_summary(row),
        is_followed=row.is_followed,
        follower_count=row.follower_count,
        product=build_product_link(row.product_link),
        materials=[
            MaterialResponse(**material._asdict(), product=build_product_link(material.product_link))
            for material in db.session.execute(MATERIALS_QUERY, parameters)
        ],
    )


def load_owner_projects(viewer: User, owner_id: UUID, page: PageQuery) -> ProjectPageResponse:
    rows, next_cursor = OWNER_PROJECTS_QUERY.fetch_page(page, viewer_id=viewer.id, owner_id=owner_id)
    return ProjectPageResponse(items=[_build_summary(row) for row in rows], next_cursor=next_cursor)


def load_timeline(viewer: User, project_id: UUID, page: PageQuery) -> PostPageResponse:
    return build_post_page(TIMELINE_QUERY.fetch_page(page, viewer_id=viewer.id, project_id=project_id))


def _build_summary(row: AnyRow) -> ProjectSummaryResponse:
    thumbnail_urls = [build_rendition_url(prefix, Rendition.SMALL) for prefix in row.cover_prefixes]
    return ProjectSummaryResponse(**row._asdict(), hobby=build_hobby_response(row), thumbnail_urls=thumbnail_urls)
