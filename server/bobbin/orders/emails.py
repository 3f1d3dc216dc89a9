from datetime import timedelta
from uuid import UUID

from babel.dates import format_date
from celery import shared_task
from sqlalchemy import select

from bobbin.accounts.mail import send_templated_email
from bobbin.accounts.summaries import PUBLIC_NAME, format_display_name
from bobbin.core.database import db
from bobbin.core.languages import format_duration, get_locale, translate_text, use_language
from bobbin.core.pages import build_payment_url
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.orders import Order, OrderAction, OrderEvent, OrderRole, PayMethod
from bobbin.orders.email_texts import EMAIL_TEXTS, TOKEN_EMAIL_TEXTS
from bobbin.orders.links import build_order_url
from bobbin.orders.parties import get_party_id


@shared_task
def send_order_email(event_id: UUID, role: OrderRole) -> None:
    event = db.session.get_one(OrderEvent, event_id)
    order = db.session.get_one(Order, event.order_id)
    recipient = db.session.get_one(User, get_party_id(order, role))
    with use_language(recipient.locale):
        _send_event_email(recipient, order, event.action, role)


def _send_event_email(recipient: User, order: Order, action: OrderAction, role: OrderRole) -> None:
    token_texts = TOKEN_EMAIL_TEXTS[role] if order.pay_method is PayMethod.TOKENS else {}
    heading_text, message_text = (EMAIL_TEXTS[role] | token_texts)[action]
    heading = translate_text(heading_text)
    message = translate_text(
        message_text,
        shop=order.shop.name,
        buyer=format_display_name(db.session.scalars(select(PUBLIC_NAME).where(User.id == order.buyer_id)).one()),
        ship_by=format_date(order.ship_by_date, "full", get_locale()) if order.ship_by_date else "",
        duration=format_duration(timedelta(hours=get_settings().unpaid_order_lifetime_hours)),
    )
    # `role` arrives from the broker as a plain string.
    is_payment_request = action is OrderAction.PLACE and role == OrderRole.BUYER
    send_templated_email(
        recipient=recipient.auth_subject,
        subject=translate_text("{heading} (order {number})", heading=heading, number=order.number),
        template_name="order_event",
        heading=heading,
        message=message,
        order=order,
        shows_address=action is OrderAction.PAY,
        shows_tracking=action in (OrderAction.SHIP, OrderAction.CORRECT_TRACKING),
        link_label=translate_text("Pay now") if is_payment_request else translate_text("View the order"),
        link_url=build_payment_url(order.payment_token) if is_payment_request else build_order_url(order),
    )
