from collections.abc import Callable
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from celery import Task, shared_task
from flask import render_template

from bobbin.core.database import db
from bobbin.core.tasks import TaskParameters
from bobbin.integrations.mailer import Email
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import User


def declare_email_task(function: Callable[TaskParameters, None]) -> "Task[TaskParameters, None]":
    """Like `shared_task`, for a function that sends one email. It is retried unless the recipient was refused."""
    return shared_task(
        autoretry_for=(OSError,), dont_autoretry_for=(SMTPRecipientsRefused,), retry_backoff=2, max_retries=6
    )(function)


def send_templated_email(*, recipient: str, subject: str, template_name: str, **context: object) -> None:
    get_integrations().mailer.send_email(
        Email(
            recipient=recipient,
            subject=subject,
            text=render_template(f"mail/{template_name}.txt", **context),
            html=render_template(f"mail/{template_name}.html", **context),
        )
    )


@declare_email_task
def send_notice_email(user_id: UUID, heading: str, message: str) -> None:
    recipient = db.session.get_one(User, user_id).auth_subject
    send_templated_email(recipient=recipient, subject=heading, template_name="notice", heading=heading, message=message)
