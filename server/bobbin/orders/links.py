from bobbin.core.settings import get_settings
from bobbin.models.orders import Order


def build_payment_url(order: Order) -> str:
    return f"{get_settings().public_base_url}/pay/{order.payment_token}"


def build_order_url(order: Order) -> str:
    """Return the URL of a page that opens the order in the app."""
    return f"{get_settings().public_base_url}/open/orders/{order.id}"
