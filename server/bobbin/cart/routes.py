from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.cart.editing import remove_cart_items, set_cart_quantity
from bobbin.cart.queries import load_cart
from bobbin.cart.schemas import CartItemRequest, CartResponse
from bobbin.core.api import api_operation

blueprint = Blueprint("cart", __name__)


@blueprint.get("/cart")
@api_operation
def get_cart() -> CartResponse:
    """Return the caller's cart. The socket event `cart:updated` announces each change."""
    return load_cart(get_current_user())


@blueprint.put("/cart/items/<uuid:product_id>")
@api_operation
def set_cart_item(product_id: UUID, json: CartItemRequest) -> CartResponse:
    """Add a product to the cart, or set its quantity."""
    return set_cart_quantity(get_current_user(), product_id, json.qty)


@blueprint.delete("/cart/items/<uuid:product_id>")
@api_operation
def delete_cart_item(product_id: UUID) -> CartResponse:
    """Remove a product from the cart."""
    remove_cart_items(get_current_user(), [product_id])
    return load_cart(get_current_user())
