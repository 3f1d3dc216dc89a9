"""Proxy, CORS and security headers."""

from datetime import timedelta

from flask import Flask, Response
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from bobbin.core.settings import Settings

# A response keeps any of these that it has set itself.
DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    # The URL of a payment page contains a secret.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}
HTTPS_HEADERS = {"Strict-Transport-Security": "max-age=31536000"}


def init_headers(app: Flask, settings: Settings) -> None:
    default_headers = DEFAULT_HEADERS | (HTTPS_HEADERS if settings.public_base_url.startswith("https:") else {})

    def add_default_headers(response: Response) -> Response:
        for name, value in default_headers.items():
            response.headers.setdefault(name, value)
        return response

    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    CORS(app, origins=settings.cors_origins, max_age=timedelta(hours=1))
    app.after_request(add_default_headers)
