"""What one shop's physical products in the cart would cost now."""

from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.addresses.address_book import load_addresses
from bobbin.addresses.schemas import AddressResponse
from bobbin.cart.queries import load_cart
from bobbin.cart.schemas import CartGroupResponse
from bobbin.core.database import db, inline_enum
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.addresses import Address
from bobbin.models.orders import Order, OrderStatus
from bobbin.models.shops import ShippingZone
from bobbin.orders.schemas import CheckoutQuery, CheckoutResponse, ShippingQuoteResponse
from bobbin.shops.queries import load_shop
from bobbin.shops.schemas import ShopResponse

UNPAID_ORDERS_QUERY = select(Order.shop_id, Order.id).where(
    Order.buyer_id == bindparam("buyer_id"), Order.status == inline_enum(OrderStatus.PENDING_PAYMENT)
)


def load_checkout(buyer: User, query: CheckoutQuery) -> CheckoutResponse:
    shop = load_shop(buyer, query.shop_id)
    group = load_cart_group(buyer, shop)
    addresses = load_addresses(buyer)
    default_address = addresses[0] if addresses else None
    address = next((address for address in addresses if address.id == query.address_id), default_address)
    return CheckoutResponse(
        shop=shop,
        items=group.items,
        subtotal_minor=group.subtotal_minor,
        address=AddressResponse.model_validate(address) if address else None,
        shipping_quotes=quote_shipping(shop, group, address) if address else [],
        unpaid_order_id=load_unpaid_order_ids(buyer).get(shop.id),
        reservation_hours=get_settings().unpaid_order_lifetime_hours,
    )


def load_cart_group(buyer: User, shop: ShopResponse) -> CartGroupResponse:
    empty_group = CartGroupResponse(shop=shop, items=[], subtotal_minor=0, currency=shop.currency)
    groups_by_key = {(group.shop.id, group.currency): group for group in load_cart(buyer).groups}
    return groups_by_key.get((shop.id, shop.currency), empty_group)


def load_unpaid_order_ids(buyer: User) -> dict[UUID, UUID]:
    """Return the order IDs by shop ID."""
    return {row.shop_id: row.id for row in db.session.execute(UNPAID_ORDERS_QUERY, {"buyer_id": buyer.id})}


def quote_shipping(shop: ShopResponse, group: CartGroupResponse, address: Address) -> list[ShippingQuoteResponse]:
    zone = ShippingZone.DOMESTIC if address.country_code == shop.country_code else ShippingZone.INTERNATIONAL
    additional_item_count = max(sum(item.qty for item in group.items) - 1, 0)
    quotes = []
    for option in shop.shipping_options:
        if option.zone is zone:
            shipping_minor = option.first_item_minor + option.additional_item_minor * additional_item_count
            total_minor = group.subtotal_minor + shipping_minor
            quotes.append(
                ShippingQuoteResponse(
                    id=option.id, name=option.name, shipping_minor=shipping_minor, total_minor=total_minor
                )
            )
    return sorted(quotes, key=lambda quote: quote.shipping_minor)
