from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import allow_suspended, api_operation
from bobbin.core.pagination import PageQuery
from bobbin.core.schemas import SignedUrlResponse
from bobbin.library.access import create_content_url
from bobbin.library.editing import edit_token_product, insert_token_product
from bobbin.library.progress import record_lesson_progress
from bobbin.library.queries import load_library, load_product_contents
from bobbin.library.schemas import (
    CreateTokenProductRequest,
    LessonProgressRequest,
    LibraryPageResponse,
    ProductContentsResponse,
    TokenProductDetails,
    UnlockRequest,
)
from bobbin.library.unlocking import unlock_with_tokens
from bobbin.orders.queries import load_order
from bobbin.orders.schemas import OrderResponse
from bobbin.products.queries import load_product
from bobbin.products.schemas import ProductResponse

blueprint = Blueprint("library", __name__)


@blueprint.post("/seller/token-products")
@api_operation
def create_token_product(json: CreateTokenProductRequest) -> ProductResponse:
    """Add a digital product or a course to the caller's shop."""
    product_id = insert_token_product(get_current_user(), json)
    return load_product(get_current_user(), product_id)


@blueprint.put("/seller/token-products/<uuid:product_id>")
@api_operation
def update_token_product(product_id: UUID, json: TokenProductDetails) -> ProductResponse:
    """Change one of the caller's digital products or courses. `contents` lists the kept and the new ones in order."""
    edit_token_product(get_current_user(), product_id, json)
    return load_product(get_current_user(), product_id)


@blueprint.post("/unlocks")
@api_operation
def unlock_products(json: UnlockRequest) -> OrderResponse:
    """Pay for digital products or courses with tokens, and add them to the caller's library."""
    order_id = unlock_with_tokens(get_current_user(), json)
    return load_order(get_current_user(), order_id)


@blueprint.get("/me/library")
@api_operation
@allow_suspended
def list_library(query: PageQuery) -> LibraryPageResponse:
    """List the products that the caller has unlocked."""
    return load_library(get_current_user(), query)


@blueprint.get("/products/<uuid:product_id>/contents")
@api_operation
@allow_suspended
def get_product_contents(product_id: UUID) -> ProductContentsResponse:
    """List the files or lessons of a product that is listed, unlocked or the caller's own."""
    return load_product_contents(get_current_user(), product_id)


@blueprint.get("/contents/<uuid:content_id>/url")
@api_operation
@allow_suspended
def get_content_url(content_id: UUID) -> SignedUrlResponse:
    """Return a signed URL of a file or lesson to which the caller has access, or which is a free preview."""
    return SignedUrlResponse(url=create_content_url(get_current_user(), content_id))


@blueprint.put("/contents/<uuid:content_id>/progress")
@api_operation
@allow_suspended
def save_lesson_progress(content_id: UUID, json: LessonProgressRequest) -> None:
    """Store the caller's position in a lesson."""
    record_lesson_progress(get_current_user(), content_id, json)
