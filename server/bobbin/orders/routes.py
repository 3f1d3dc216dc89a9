from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import allow_suspended, api_operation
from bobbin.core.pagination import PageQuery
from bobbin.models.orders import OrderAction
from bobbin.orders.actions import request_order_action, save_tracking
from bobbin.orders.checkout import place_order
from bobbin.orders.disputes import save_dispute_answer, submit_dispute, withdraw_own_dispute
from bobbin.orders.queries import load_buyer_orders, load_order, load_seller_orders
from bobbin.orders.quotes import load_checkout
from bobbin.orders.schemas import (
    CheckoutQuery,
    CheckoutResponse,
    CreateOrderRequest,
    DisputeAnswerRequest,
    DisputeRequest,
    OrderActionRequest,
    OrderPageResponse,
    OrderResponse,
    SellerOrdersQuery,
    TrackingRequest,
)

blueprint = Blueprint("orders", __name__)


@blueprint.get("/checkout")
@api_operation
def get_checkout(query: CheckoutQuery) -> CheckoutResponse:
    """Quote one shop's part of the cart for an address."""
    return load_checkout(get_current_user(), query)


@blueprint.post("/orders")
@api_operation
def create_order(json: CreateOrderRequest) -> OrderResponse:
    """Order one shop's part of the cart, and reserve its stock."""
    order_id = place_order(get_current_user(), json)
    return load_order(get_current_user(), order_id)


@blueprint.get("/orders")
@api_operation
@allow_suspended
def list_orders(query: PageQuery) -> OrderPageResponse:
    """List the caller's purchases."""
    return load_buyer_orders(get_current_user(), query)


@blueprint.get("/seller/orders")
@api_operation
@allow_suspended
def list_seller_orders(query: SellerOrdersQuery) -> OrderPageResponse:
    """List the orders of the caller's shop."""
    return load_seller_orders(get_current_user(), query)


@blueprint.get("/orders/<uuid:order_id>")
@api_operation
@allow_suspended
def get_order(order_id: UUID) -> OrderResponse:
    """Return an order in which the caller is the buyer or the seller."""
    return load_order(get_current_user(), order_id)


@blueprint.post("/orders/<uuid:order_id>/actions")
@api_operation
@allow_suspended
def perform_order_action(order_id: UUID, json: OrderActionRequest) -> OrderResponse:
    """Perform one of the order's `availableActions`."""
    request_order_action(get_current_user(), order_id, OrderAction(json.action))
    return load_order(get_current_user(), order_id)


@blueprint.put("/orders/<uuid:order_id>/tracking")
@api_operation
@allow_suspended
def set_order_tracking(order_id: UUID, json: TrackingRequest) -> OrderResponse:
    """Ship a paid order, or correct the tracking of a shipped one."""
    save_tracking(get_current_user(), order_id, json)
    return load_order(get_current_user(), order_id)


@blueprint.put("/orders/<uuid:order_id>/dispute")
@api_operation
@allow_suspended
def open_dispute(order_id: UUID, json: DisputeRequest) -> OrderResponse:
    """Report a problem with one of the caller's purchases."""
    submit_dispute(get_current_user(), order_id, json)
    return load_order(get_current_user(), order_id)


@blueprint.delete("/orders/<uuid:order_id>/dispute")
@api_operation
@allow_suspended
def withdraw_dispute(order_id: UUID) -> OrderResponse:
    """Withdraw the caller's open dispute."""
    withdraw_own_dispute(get_current_user(), order_id)
    return load_order(get_current_user(), order_id)


@blueprint.put("/orders/<uuid:order_id>/dispute/answer")
@api_operation
@allow_suspended
def answer_dispute(order_id: UUID, json: DisputeAnswerRequest) -> OrderResponse:
    """Set the seller's answer, which the buyer and the moderators see."""
    save_dispute_answer(get_current_user(), order_id, json.seller_answer)
    return load_order(get_current_user(), order_id)
