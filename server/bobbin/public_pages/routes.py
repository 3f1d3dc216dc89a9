"""The pages that shared links open. They show what a member without blocks or follows would see."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response, request
from sqlalchemy import select

from bobbin.core.api import allow_anonymous
from bobbin.core.database import db
from bobbin.core.errors import NotFoundError
from bobbin.core.pages import APP_LINK_PREFIX, render_page
from bobbin.core.pagination import PageQuery
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.posts.queries import load_post
from bobbin.products.lists import load_shop_products
from bobbin.products.queries import load_product
from bobbin.projects.queries import load_project, load_timeline
from bobbin.shops.queries import load_shop

PRODUCT_COUNT = 12
TIMELINE_LENGTH = 50

blueprint = Blueprint("public_pages", __name__, url_prefix="/open")


@blueprint.get("/posts/<uuid:post_id>")
@allow_anonymous
def show_post_page(post_id: UUID) -> Response:
    post = load_post(_build_anonymous_viewer(), post_id)
    _require_public_pages(post.author.id)
    return _render_public_page("post", post=post)


@blueprint.get("/projects/<uuid:project_id>")
@allow_anonymous
def show_project_page(project_id: UUID) -> Response:
    project = load_project(_build_anonymous_viewer(), project_id)
    _require_public_pages(project.owner.id)
    return _render_public_page(
        "project",
        project=project,
        posts=load_timeline(_build_anonymous_viewer(), project_id, PageQuery(limit=TIMELINE_LENGTH)).items,
    )


@blueprint.get("/products/<uuid:product_id>")
@allow_anonymous
def show_product_page(product_id: UUID) -> Response:
    return _render_public_page("product", product=load_product(_build_anonymous_viewer(), product_id))


@blueprint.get("/shops/<uuid:shop_id>")
@allow_anonymous
def show_shop_page(shop_id: UUID) -> Response:
    shop = load_shop(_build_anonymous_viewer(), shop_id)
    return _render_public_page(
        "shop",
        shop=shop,
        products=load_shop_products(_build_anonymous_viewer(), shop_id, PageQuery(limit=PRODUCT_COUNT)).items,
    )


@blueprint.errorhandler(NotFoundError)
def show_not_found_page(_error: NotFoundError) -> Response:
    """Private, hidden and deleted content look alike. The page still links to the app, where a member may see it."""
    return _render_public_page("not_found", HTTPStatus.NOT_FOUND)


def _build_anonymous_viewer() -> User:
    return User(id=UUID(int=0))


def _require_public_pages(user_id: UUID) -> None:
    if not db.session.scalar(select(User.has_public_pages).filter_by(id=user_id)):
        raise NotFoundError("public user", user_id)


def _render_public_page(template_name: str, status: HTTPStatus = HTTPStatus.OK, **context: object) -> Response:
    settings = get_settings()
    app_path = request.path.removeprefix("/open/")
    return render_page(
        f"public/{template_name}.html",
        status,
        page_url=settings.public_base_url + request.path,
        app_url=APP_LINK_PREFIX + app_path,
        web_app_url=settings.web_app_url and f"{settings.web_app_url}/{app_path}",
        **context,
    )
