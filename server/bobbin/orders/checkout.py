"""Placing an order, which reserves its stock until it is paid or cancelled."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.accounts.locking import lock_user
from bobbin.addresses.address_book import load_own_address
from bobbin.cart.editing import remove_cart_items
from bobbin.cart.schemas import CartGroupResponse
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.order_numbers import generate_order_number, generate_payment_token
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.addresses import Address
from bobbin.models.orders import Order, OrderAction, OrderItem, OrderStatus
from bobbin.orders.events import record_order_event
from bobbin.orders.quotes import load_cart_group, load_unpaid_order_ids, quote_shipping
from bobbin.orders.schemas import CreateOrderRequest, ShippingQuoteResponse
from bobbin.products.referrals import is_referred_by_post
from bobbin.products.stock import adjust_stock, lock_products
from bobbin.shops.queries import build_shop, load_shop_row
from bobbin.shops.schemas import ShopResponse

PLACED_ORDER_ID_QUERY = select(Order.id).where(
    Order.buyer_id == bindparam("buyer_id"), Order.idempotency_key == bindparam("idempotency_key")
)


def place_order(buyer: User, confirmation: CreateOrderRequest) -> UUID:
    """Create an unpaid order and return its ID. A repeated idempotency key returns the ID of the first order."""
    # The buyer's row lock serializes their checkouts, so the next two checks hold until the commit.
    lock_user(buyer)
    if first_id := find_placed_order_id(buyer, confirmation.idempotency_key):
        return first_id
    _require_unpaid_order_capacity(buyer, confirmation.shop_id)
    enforce_rate_limit(get_settings().order_rate_limit, f"order:{buyer.id}")

    # Stock and prices are read only after their rows are locked.
    products_by_id = lock_products(item.product_id for item in confirmation.items)
    shop_row = load_shop_row(buyer, confirmation.shop_id)
    shop = build_shop(shop_row)
    if not shop.is_open:
        raise ApiError(ErrorCode.SHOP_CLOSED, f"shop_id={shop.id} takes no orders")
    group = load_cart_group(buyer, shop)
    address = load_own_address(buyer, confirmation.address_id)
    _require_confirmed_items(confirmation, group)
    quote = _get_confirmed_quote(confirmation, shop, quote_shipping(shop, group, address))

    order = _build_order(shop, group, quote, address)
    order.shop = shop_row.Shop
    order.idempotency_key = confirmation.idempotency_key
    for item in order.items:
        adjust_stock(products_by_id[item.product_id], -item.qty)
    address.last_used_at = get_current_time()
    order.is_from_post = is_referred_by_post(order)
    db.session.add(order)
    db.session.flush()

    remove_cart_items(buyer, products_by_id)
    record_order_event(order, OrderAction.PLACE)
    return order.id


def find_placed_order_id(buyer: User, idempotency_key: str) -> UUID | None:
    return db.session.scalar(PLACED_ORDER_ID_QUERY, {"buyer_id": buyer.id, "idempotency_key": idempotency_key})


def _require_unpaid_order_capacity(buyer: User, shop_id: UUID) -> None:
    unpaid_order_ids = load_unpaid_order_ids(buyer)
    if shop_id in unpaid_order_ids:
        raise ApiError(ErrorCode.UNPAID_ORDER_EXISTS, f"order_id={unpaid_order_ids[shop_id]} from this shop is unpaid")
    if len(unpaid_order_ids) >= get_settings().max_unpaid_order_count:
        raise ApiError(ErrorCode.TOO_MANY_UNPAID_ORDERS, f"The caller has {len(unpaid_order_ids)} unpaid orders")


def _require_confirmed_items(confirmation: CreateOrderRequest, group: CartGroupResponse) -> None:
    confirmed_qty_by_product_id = {item.product_id: item.qty for item in confirmation.items}
    shortages = {
        str(item.product.id): f"stock is {item.product.stock}"
        for item in group.items
        if (item.product.stock or 0) < confirmed_qty_by_product_id.get(item.product.id, 0)
    }
    if shortages:
        raise ApiError(ErrorCode.SOLD_OUT, f"Not enough stock of products {', '.join(shortages)}", shortages)

    confirmed_lines = sorted((item.product_id, item.qty, item.unit_minor) for item in confirmation.items)
    current_lines = sorted((item.product.id, item.qty, item.product.price_minor) for item in group.items if item.qty)
    if confirmed_lines != current_lines:
        raise ApiError(ErrorCode.CHECKOUT_CHANGED, "The cart's products, quantities or prices differ from items")


def _get_confirmed_quote(
    confirmation: CreateOrderRequest, shop: ShopResponse, quotes: list[ShippingQuoteResponse]
) -> ShippingQuoteResponse:
    confirmed_values = (confirmation.shipping_option_id, confirmation.total_minor, confirmation.currency)
    for quote in quotes:
        if (quote.id, quote.total_minor, shop.currency) == confirmed_values:
            return quote
    raise ApiError(ErrorCode.CHECKOUT_CHANGED, "No current quote has this shippingOptionId, totalMinor and currency")


def _build_order(shop: ShopResponse, group: CartGroupResponse, quote: ShippingQuoteResponse, address: Address) -> Order:
    settings = get_settings()
    return Order(
        number=generate_order_number(),
        buyer_id=address.user_id,
        shop_id=shop.id,
        status=OrderStatus.PENDING_PAYMENT,
        currency=shop.currency,
        subtotal_minor=group.subtotal_minor,
        shipping_minor=quote.shipping_minor,
        total_minor=quote.total_minor,
        fee_minor=group.subtotal_minor * settings.sale_fee_percent // 100,
        shipping_option_name=quote.name,
        shipping_address={"country_code": address.country_code, "label": address.label},
        processing_days=shop.processing_days,
        payment_token=generate_payment_token(),
        due_at=get_current_time() + timedelta(hours=settings.unpaid_order_lifetime_hours),
        items=[
            OrderItem(
                product_id=item.product.id,
                sort_order=index,
                title=item.product.title,
                unit_minor=item.product.price_minor,
                qty=item.qty,
            )
            for index, item in enumerate(group.items)
            if item.qty
        ],
    )
