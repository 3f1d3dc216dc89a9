"""The HTML pages that members open in their browser."""

from http import HTTPStatus

from flask import Flask, Response, render_template

from bobbin.core.languages import format_day, format_duration, get_locale, translate_text
from bobbin.core.money import format_money
from bobbin.core.settings import get_settings

APP_LINK_PREFIX = "bobbin://"
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src * data:; media-src *; frame-ancestors 'none'"
    ),
}


def init_templates(app: Flask) -> None:
    app.add_template_filter(format_day)
    app.add_template_filter(format_duration)
    app.add_template_filter(format_money)
    app.add_template_global(get_locale)
    app.add_template_global(translate_text, "_")


def render_page(template_name: str, status: HTTPStatus = HTTPStatus.OK, **context: object) -> Response:
    return Response(render_template(template_name, **context), status, PAGE_HEADERS)


def build_payment_url(payment_token: str | None) -> str:
    return f"{get_settings().public_base_url}/pay/{payment_token}"
