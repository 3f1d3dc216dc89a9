import re

import pytest
from sqlalchemy import select

from bobbin.core.languages import Language
from bobbin.hobbies.names import load_hobby_names
from bobbin.legal.schemas import LegalDocumentName
from bobbin.models.hobbies import Category, Hobby
from dev.translations import TRANSLATED_LANGUAGES, extract_source_catalog, read_catalog
from tests.support.commerce import pay_order
from tests.support.database import session

GERMAN_HEADERS = {"Accept-Language": "de-AT, en;q=0.5"}


def list_placeholders(text):
    return set(re.findall(r"{\w*}", text))


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_every_source_text_is_translated_with_its_placeholders(language):
    catalog = read_catalog(language)

    def is_translated(message):
        translation = catalog.get(message.id)
        if translation is None or message.pluralizable:
            return translation is not None and all(translation.string)
        return translation.string and list_placeholders(translation.string) == list_placeholders(message.id)

    missing_texts = [message.id for message in extract_source_catalog() if message.id and not is_translated(message)]
    assert missing_texts == [], "Run `python -m dev update-translations`, then translate the new texts"


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_every_hobby_and_category_is_translated(language):
    english_names = {*session.scalars(select(Hobby.name)), *session.scalars(select(Category.name))}

    assert load_hobby_names(language).keys() == english_names


def test_hobby_name_follows_the_request(viewer, post_id):
    assert viewer.get(f"/posts/{post_id}", headers=GERMAN_HEADERS).json["hobby"]["name"] == "Stricken"


def test_unsupported_language_gets_english(member):
    assert member.get("/me", headers={"Accept-Language": "fr"}).json["hobbies"][0]["name"] == "Knitting"


def test_official_channel_is_found_by_its_translated_name(member):
    channels = member.get("/search/channels?text=stricke", headers=GERMAN_HEADERS).json["items"]

    assert "Stricken" in [channel["name"] for channel in channels]


def test_country_name_follows_the_request(buyer, seller):
    assert buyer.get(f"/shops/{seller.shop_id}", headers=GERMAN_HEADERS).json["countryName"] == "Spanien"


def test_arabic_sign_in_email_is_right_to_left(anonymous, inbox):
    anonymous.post("/auth/code", json={"email": "new@example.com"}, headers={"Accept-Language": "ar"})

    assert '<html lang="ar" dir="rtl">' in inbox.emails[0].html


def test_each_party_gets_an_order_email_in_their_own_language(app, buyer, seller, unpaid_order, inbox):
    buyer.put("/me/locale", json={"locale": "de"})

    pay_order(app, unpaid_order)

    text_by_recipient = {email.recipient: email.text for email in list(inbox.emails)[:2]}
    assert "129,00\u00a0€" in text_by_recipient[buyer.user.auth_subject]
    assert "€129.00" in text_by_recipient[seller.user.auth_subject]


def test_payment_page_is_in_the_language_of_the_buyer(anonymous, buyer, unpaid_order):
    buyer.put("/me/locale", json={"locale": "es"})

    assert '<html lang="es"' in anonymous.get(unpaid_order["paymentUrl"]).text


@pytest.mark.parametrize("name", list(LegalDocumentName))
@pytest.mark.parametrize("language", list(Language))
def test_legal_page_has_the_address_of_the_operator(anonymous, settings, name, language):
    assert settings.support_email in anonymous.get(f"/legal/{name}", headers={"Accept-Language": language}).text


def test_latin_name_is_isolated_in_an_arabic_sentence(app, buyer, unpaid_order):
    buyer.put("/me/locale", json={"locale": "ar"})
    pay_order(app, unpaid_order)

    assert f"\u2068{unpaid_order['shopName']}\u2069" in buyer.get(unpaid_order["paymentUrl"]).text
