from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.models.products import ProductStatus
from bobbin.posts.schemas import BookmarkStateResponse
from bobbin.products.bookmarks import add_product_bookmark, remove_product_bookmark
from bobbin.products.community_posts import load_community_posts
from bobbin.products.editing import (
    change_product_status,
    change_product_stock,
    edit_product,
    insert_product,
    remove_product,
)
from bobbin.products.lists import (
    load_bookmarked_products,
    load_linkable_products,
    load_marketplace_page,
    load_own_products,
    load_shop_products,
)
from bobbin.products.queries import load_product
from bobbin.products.schemas import (
    CommunityPostPageResponse,
    CreateProductRequest,
    MarketplaceQuery,
    ProductListResponse,
    ProductPageResponse,
    ProductResponse,
    ProductStatusRequest,
    SellerProductPageResponse,
    StockChangeRequest,
    UpdateProductRequest,
)

blueprint = Blueprint("products", __name__)


@blueprint.get("/products")
@api_operation
def list_products(query: MarketplaceQuery) -> ProductPageResponse:
    """List the products that can be ordered now."""
    return load_marketplace_page(get_current_user(), query)


@blueprint.get("/products/<uuid:product_id>")
@api_operation
def get_product(product_id: UUID) -> ProductResponse:
    """Return a listed product, or any of the caller's own."""
    return load_product(get_current_user(), product_id)


@blueprint.get("/shops/<uuid:shop_id>/products")
@api_operation
def list_shop_products(shop_id: UUID, query: PageQuery) -> ProductPageResponse:
    """List a shop's products, including those that are sold out."""
    return load_shop_products(get_current_user(), shop_id, query)


@blueprint.put("/products/<uuid:product_id>/bookmark")
@api_operation
def bookmark_product(product_id: UUID) -> BookmarkStateResponse:
    """Save a product."""
    add_product_bookmark(get_current_user(), product_id)
    return BookmarkStateResponse(is_bookmarked=True)


@blueprint.delete("/products/<uuid:product_id>/bookmark")
@api_operation
def unbookmark_product(product_id: UUID) -> BookmarkStateResponse:
    """Remove a product from the caller's saved products."""
    remove_product_bookmark(get_current_user(), product_id)
    return BookmarkStateResponse(is_bookmarked=False)


@blueprint.get("/me/product-bookmarks")
@api_operation
def list_bookmarked_products(query: PageQuery) -> ProductPageResponse:
    """List the caller's saved products."""
    return load_bookmarked_products(get_current_user(), query)


@blueprint.get("/seller/products")
@api_operation
def list_own_products(query: PageQuery) -> SellerProductPageResponse:
    """List the caller's products of every status."""
    return load_own_products(get_current_user(), query)


@blueprint.post("/seller/products")
@api_operation
def create_product(json: CreateProductRequest) -> ProductResponse:
    """Add a physical product to the caller's shop."""
    product_id = insert_product(get_current_user(), json)
    return load_product(get_current_user(), product_id)


@blueprint.put("/seller/products/<uuid:product_id>")
@api_operation
def update_product(product_id: UUID, json: UpdateProductRequest) -> ProductResponse:
    """Change one of the caller's products. `media` lists the kept and the new photos in order."""
    edit_product(get_current_user(), product_id, json)
    return load_product(get_current_user(), product_id)


@blueprint.put("/seller/products/<uuid:product_id>/status")
@api_operation
def set_product_status(product_id: UUID, json: ProductStatusRequest) -> ProductResponse:
    """Publish or archive one of the caller's products."""
    change_product_status(get_current_user(), product_id, ProductStatus(json.status))
    return load_product(get_current_user(), product_id)


@blueprint.put("/seller/products/<uuid:product_id>/stock")
@api_operation
def set_product_stock(product_id: UUID, json: StockChangeRequest) -> ProductResponse:
    """Set the stock of one of the caller's products."""
    change_product_stock(get_current_user(), product_id, json)
    return load_product(get_current_user(), product_id)


@blueprint.delete("/seller/products/<uuid:product_id>")
@api_operation
def delete_product(product_id: UUID) -> None:
    """Delete one of the caller's products that was never listed."""
    remove_product(get_current_user(), product_id)


@blueprint.get("/me/linkable-products")
@api_operation
def list_linkable_products() -> ProductListResponse:
    """List the newest products that the caller sells or has bought, as suggestions for a link."""
    return load_linkable_products(get_current_user())


@blueprint.get("/products/<uuid:product_id>/posts")
@api_operation
def list_community_posts(product_id: UUID, query: PageQuery) -> CommunityPostPageResponse:
    """List the posts that link a product, except its seller's own."""
    return load_community_posts(get_current_user(), product_id, query)
