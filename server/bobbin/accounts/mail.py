from collections.abc import Callable
from contextlib import AbstractContextManager
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from celery import Task, shared_task
from flask import render_template

from bobbin.core.database import db
from bobbin.core.languages import use_language
from bobbin.core.tasks import TaskParameters, enqueue_after_commit
from bobbin.integrations.mailer import Email
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import User

# About a day, since Celery limits the delay to 10 minutes.
MAX_EMAIL_RETRY_COUNT = 150


def declare_email_task(function: Callable[TaskParameters, None]) -> "Task[TaskParameters, None]":
    """Like `shared_task`, for a function that sends one email. It is retried unless the recipient was refused."""
    return shared_task(
        autoretry_for=(OSError,),
        dont_autoretry_for=(SMTPRecipientsRefused,),
        retry_backoff=2,
        retry_jitter=False,
        max_retries=MAX_EMAIL_RETRY_COUNT,
        acks_late=True,
        reject_on_worker_lost=True,
    )(function)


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
    enqueue_after_commit(send_notice, user.auth_subject, user.locale, heading, list(filter(None, paragraphs)))


@declare_email_task
def send_notice(recipient: str | None, language: str, heading: str, paragraphs: list[str]) -> None:
    with use_language(language):
        send_templated_email(
            recipient=recipient, subject=heading, template_name="notice", heading=heading, paragraphs=paragraphs
        )
