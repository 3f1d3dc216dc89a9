from celery import shared_task
from sqlalchemy import delete

from bobbin.accounts.mail import declare_email_task, send_templated_email
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.settings import get_settings
from bobbin.models.accounts import SignInChallenge


@declare_email_task
def send_sign_in_code(recipient: str, code: str) -> None:
    send_templated_email(
        recipient=recipient,
        subject=f"{code} is your Bobbin sign-in code",
        template_name="sign_in_code",
        code=code,
        lifetime_minutes=get_settings().sign_in_code_lifetime_minutes,
    )


@shared_task
def delete_expired_challenges() -> None:
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.expires_at <= get_current_time()))
