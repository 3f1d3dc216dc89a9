from uuid import UUID

from babel.dates import format_date

from bobbin.accounts.mail import declare_email_task, send_templated_email
from bobbin.core.database import db
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.orders import Order, OrderAction, OrderEvent, OrderRole, PayMethod
from bobbin.orders.email_texts import EMAIL_TEXTS, TOKEN_EMAIL_TEXTS
from bobbin.orders.links import build_order_url, build_payment_url
from bobbin.orders.parties import get_party_id


@declare_email_task
def send_order_email(event_id: UUID, role: OrderRole) -> None:
    event = db.session.get_one(OrderEvent, event_id)
    order = db.session.get_one(Order, event.order_id)
    token_texts = TOKEN_EMAIL_TEXTS[role] if order.pay_method is PayMethod.TOKENS else {}
    heading, message_template = (EMAIL_TEXTS[role] | token_texts)[event.action]
    message = message_template.format(
        shop=order.shop.name,
        buyer=db.session.get_one(User, order.buyer_id).display_name,
        ship_by=format_date(order.ship_by_date, "EEEE d MMMM", locale="en") if order.ship_by_date else "",
        hours=get_settings().unpaid_order_lifetime_hours,
    )
    is_payment_request = event.action is OrderAction.PLACE
    send_templated_email(
        recipient=db.session.get_one(User, get_party_id(order, role)).auth_subject,
        subject=f"{heading} (order {order.number})",
        template_name="order_event",
        heading=heading,
        message=message,
        order=order,
        shows_address=event.action is OrderAction.PAY,
        shows_tracking=event.action in (OrderAction.SHIP, OrderAction.CORRECT_TRACKING),
        link_label="Pay now" if is_payment_request else "View the order",
        link_url=build_payment_url(order) if is_payment_request else build_order_url(order),
    )
