from contextlib import AbstractContextManager
from uuid import UUID

from celery import shared_task
from flask import render_template

from bobbin.core.database import db
from bobbin.core.languages import use_language
from bobbin.integrations.mailer import Email
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import User
from bobbin.outbox import enqueue_durably


def use_member_language(user_id: UUID) -> AbstractContextManager[None]:
    return use_language(db.session.get_one(User, user_id).locale)


def send_templated_email(*, recipient: str | None, subject: str, template_name: str, **context: object) -> None:
    """Send nothing if `recipient` is None, as the address of an erased account is."""
    if recipient is None:
        return
    get_integrations().mailer.send_email(
        Email(
            recipient=recipient,
            subject=subject,
            text=render_template(f"mail/{template_name}.txt", **context),
            html=render_template(f"mail/{template_name}.html", **context),
        )
    )


def enqueue_notice_email(user_id: UUID, heading: str, *paragraphs: str) -> None:
    """Email the member's current address. The caller translates the texts within `use_member_language`."""
    user = db.session.get_one(User, user_id)
    enqueue_durably(send_notice, user.auth_subject, user.locale, heading, list(filter(None, paragraphs)))


@shared_task
def send_notice(recipient: str | None, language: str, heading: str, paragraphs: list[str]) -> None:
    with use_language(language):
        send_templated_email(
            recipient=recipient, subject=heading, template_name="notice", heading=heading, paragraphs=paragraphs
        )
