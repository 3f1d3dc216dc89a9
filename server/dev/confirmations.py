from uuid import uuid4

from bobbin.orders.schemas import CheckoutResponse, ConfirmedItemRequest, CreateOrderRequest


def confirm_checkout(checkout: CheckoutResponse) -> CreateOrderRequest:
    """Accept `checkout` with its cheapest shipping, as a buyer would. For the seed, tests and benchmarks."""
    if checkout.address is None:
        raise ValueError("Expected a checkout with an address")
    return CreateOrderRequest(
        idempotency_key=uuid4().hex,
        shop_id=checkout.shop.id,
        address_id=checkout.address.id,
        shipping_option_id=checkout.shipping_quotes[0].id,
        total_minor=checkout.shipping_quotes[0].total_minor,
        currency=checkout.shop.currency,
        items=[
            ConfirmedItemRequest(product_id=item.product.id, qty=item.qty, unit_minor=item.product.price_minor)
            for item in checkout.items
            if item.qty
        ],
    )
