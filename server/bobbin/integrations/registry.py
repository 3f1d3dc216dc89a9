"""The external systems that an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import Literal, cast

from flask import current_app

from bobbin.integrations.exchange_rates import ExchangeRateSource
from bobbin.integrations.image_classifier import ImageClassifier
from bobbin.integrations.mailer import Mailer
from bobbin.integrations.object_storage import ObjectStorage
from bobbin.integrations.payment_gateway import PaymentGateway
from bobbin.integrations.push_sender import PushSender
from bobbin.integrations.stores import AppStore, GooglePlay


@dataclass(kw_only=True)
class Integrations:
    storage: ObjectStorage
    mailer: Mailer
    image_classifier: ImageClassifier
    push_sender: PushSender | None
    payment_gateway: PaymentGateway
    exchange_rate_source: ExchangeRateSource | None
    app_store: AppStore | None
    google_play: GooglePlay | None
    broker_url: str
    rate_limit_storage_url: str
    # Carries socket events between processes. None if the API and the worker are one process.
    socket_queue_url: str | None
    socket_async_mode: Literal["gevent", "threading"]


def get_integrations() -> Integrations:
    return cast(Integrations, current_app.extensions["integrations"])
