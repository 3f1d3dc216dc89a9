import pytest

from bobbin.models.orders import OrderAction, OrderRole
from bobbin.orders.email_texts import EMAIL_TEXTS, TOKEN_EMAIL_TEXTS
from tests.support.clients import list_values
from tests.support.commerce import create_listed_product, ship_order, submit_order


def list_activity_actions(client):
    return [order["action"] for order in list_values(client, "/activity", "order")]


def list_emails(inbox, client):
    return [email for email in inbox.emails if email.recipient == client.user.auth_subject and "order" in email.subject]


def test_events_reach_the_activity_of_both_parties(buyer, seller, shipped_order):
    assert [list_activity_actions(client) for client in (buyer, seller)] == [["ship", "pay", "place"]] * 2


def test_events_reach_both_parties_by_email(buyer, seller, inbox, shipped_order):
    assert [len(list_emails(inbox, client)) for client in (buyer, seller)] == [3, 3]


def test_activity_shows_the_ordered_product(buyer, unpaid_order):
    [item] = buyer.get("/activity").json["items"]

    assert (item["excerpt"], item["thumbnailUrl"]) == ("Moon jar", unpaid_order["items"][0]["thumbnailUrl"])


def test_event_reaches_activity_after_a_block(buyer, seller, paid_order):
    buyer.put(f"/users/{seller.user.id}/block")

    ship_order(seller, paid_order)

    assert list_activity_actions(buyer)[0] == "ship"


@pytest.mark.parametrize("role", OrderRole)
def test_every_event_has_an_email_text(role):
    assert {*EMAIL_TEXTS[role], *TOKEN_EMAIL_TEXTS[role]} == set(OrderAction)


def test_first_email_links_to_the_payment_page(buyer, inbox, unpaid_order):
    assert unpaid_order["paymentUrl"] in list_emails(inbox, buyer)[0].text


def test_seller_is_not_sent_the_payment_link(seller, inbox, unpaid_order):
    [email] = list_emails(inbox, seller)

    assert unpaid_order["paymentUrl"] not in email.text + email.html


def test_seller_is_not_sent_the_address_of_an_unpaid_order(seller, inbox, unpaid_order):
    [email] = list_emails(inbox, seller)

    assert unpaid_order["shippingAddress"].splitlines()[1] not in email.text + email.html


def test_shipping_email_has_the_tracking_number(buyer, inbox, shipped_order):
    assert "Correos PK 4417" in list_emails(inbox, buyer)[0].text


def test_email_link_opens_the_order_in_the_app(buyer, anonymous, inbox, paid_order):
    link_url = list_emails(inbox, buyer)[0].text.split()[-1]

    assert f"bobbin://orders/{paid_order['id']}" in anonymous.get(link_url).text


def test_title_is_escaped_in_an_email(buyer, seller, inbox):
    submit_order(buyer, seller, create_listed_product(seller, title="<b>{shop}</b>"))

    assert "&lt;b&gt;{shop}&lt;/b&gt;" in list_emails(inbox, buyer)[0].html


def test_buyer_gets_a_corrected_tracking_number(buyer, seller, inbox, shipped_order):
    ship_order(seller, shipped_order, tracking_no="PK 9999")

    assert "Correos PK 9999" in list_emails(inbox, buyer)[0].text
