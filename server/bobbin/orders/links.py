from bobbin.core.settings import get_settings
from bobbin.models.orders import Order


def build_order_url(order: Order) -> str:
    """Return the URL of a page that opens the order in the app."""
    return f"{get_settings().public_base_url}/open/orders/{order.id}"
