"""The external systems that an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from bobbin.integrations.image_classifier import ImageClassifier
from bobbin.integrations.mailer import Mailer
from bobbin.integrations.object_storage import ObjectStorage


@dataclass(kw_only=True)
class Integrations:
    storage: ObjectStorage
    mailer: Mailer
    image_classifier: ImageClassifier
    broker_url: str
    rate_limit_storage_url: str


def get_integrations() -> Integrations:
    return cast(Integrations, current_app.extensions["integrations"])
