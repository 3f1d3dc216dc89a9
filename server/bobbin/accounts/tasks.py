from smtplib import SMTPRecipientsRefused

from celery import shared_task
from flask import render_template
from sqlalchemy import delete

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.settings import get_settings
from bobbin.integrations.mailer import Email
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import SignInChallenge


@shared_task(autoretry_for=(OSError,), dont_autoretry_for=(SMTPRecipientsRefused,), retry_backoff=2, max_retries=6)
def send_sign_in_code(recipient: str, code: str) -> None:
    context = {"code": code, "lifetime_minutes": get_settings().sign_in_code_lifetime_minutes}
    get_integrations().mailer.send_email(
        Email(
            recipient=recipient,
            subject=f"{code} is your Bobbin sign-in code",
            text=render_template("mail/sign_in_code.txt", **context),
            html=render_template("mail/sign_in_code.html", **context),
        )
    )


@shared_task
def delete_expired_challenges() -> None:
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.expires_at <= get_current_time()))
