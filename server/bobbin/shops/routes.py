from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import allow_suspended, api_operation
from bobbin.shops.editing import save_shop_details, set_shop_paused
from bobbin.shops.payout_accounts import submit_payout_account
from bobbin.shops.queries import find_seller_shop, load_seller_shop, load_shop
from bobbin.shops.schemas import (
    OptionalSellerShopResponse,
    PauseShopRequest,
    PayoutAccountRequest,
    SellerShopResponse,
    ShippingOptionRequest,
    ShopRequest,
    ShopResponse,
)
from bobbin.shops.shipping import add_shipping_option, edit_shipping_option, remove_shipping_option

blueprint = Blueprint("shops", __name__)


@blueprint.get("/shops/<uuid:shop_id>")
@api_operation
def get_shop(shop_id: UUID) -> ShopResponse:
    """Return a shop's public details."""
    return load_shop(get_current_user(), shop_id)


@blueprint.get("/seller/shop")
@api_operation
@allow_suspended
def get_own_shop() -> OptionalSellerShopResponse:
    """Return the caller's shop, if there is one."""
    return OptionalSellerShopResponse(shop=find_seller_shop(get_current_user()))


@blueprint.put("/seller/shop")
@api_operation
def save_shop(json: ShopRequest) -> SellerShopResponse:
    """Create or change the caller's shop. A new currency turns its listed products into drafts."""
    save_shop_details(get_current_user(), json)
    return load_seller_shop(get_current_user())


@blueprint.put("/seller/shop/pause")
@api_operation
def pause_shop(json: PauseShopRequest) -> SellerShopResponse:
    """Stop or resume taking orders."""
    set_shop_paused(get_current_user(), is_paused=json.is_paused)
    return load_seller_shop(get_current_user())


@blueprint.put("/seller/payout-account")
@api_operation
def set_payout_account(json: PayoutAccountRequest) -> SellerShopResponse:
    """Submit a bank account to the payment gateway for verification."""
    submit_payout_account(get_current_user(), json)
    return load_seller_shop(get_current_user())


@blueprint.post("/seller/shipping-options")
@api_operation
def create_shipping_option(json: ShippingOptionRequest) -> SellerShopResponse:
    """Add a shipping option."""
    add_shipping_option(get_current_user(), json)
    return load_seller_shop(get_current_user())


@blueprint.put("/seller/shipping-options/<uuid:option_id>")
@api_operation
def update_shipping_option(option_id: UUID, json: ShippingOptionRequest) -> SellerShopResponse:
    """Change a shipping option."""
    edit_shipping_option(get_current_user(), option_id, json)
    return load_seller_shop(get_current_user())


@blueprint.delete("/seller/shipping-options/<uuid:option_id>")
@api_operation
def delete_shipping_option(option_id: UUID) -> SellerShopResponse:
    """Delete a shipping option."""
    remove_shipping_option(get_current_user(), option_id)
    return load_seller_shop(get_current_user())
