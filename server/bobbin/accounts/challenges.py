"""Emailed one-time codes, which prove control of an address for one purpose."""

import hmac
import secrets
import string
from datetime import timedelta
from uuid import UUID, uuid4

from celery import shared_task
from flask_limiter.util import get_remote_address
from sqlalchemy import delete, select

from bobbin.accounts.mail import send_templated_email
from bobbin.accounts.schemas import CODE_LENGTH, ChallengeResponse, CodeSubmission
from bobbin.core.clock import get_current_time
from bobbin.core.database import commit_transaction, db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.languages import format_duration, get_language, mark_translatable, translate_text, use_language
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.core.tasks import REDACTED_ARGUMENT_OPTIONS
from bobbin.models.accounts import Challenge, ChallengePurpose

# The subject and the introduction.
EMAIL_TEXTS = {
    ChallengePurpose.SIGN_IN: (
        mark_translatable("{code} is your Bobbin sign-in code"),
        mark_translatable("Here is your sign-in code."),
    ),
    ChallengePurpose.EMAIL_CHANGE: (
        mark_translatable("{code} is your code to change your Bobbin address"),
        mark_translatable("Enter this code in Bobbin to sign in with this address from now on."),
    ),
    ChallengePurpose.DELETION: (
        mark_translatable("{code} is your code to delete your Bobbin account"),
        mark_translatable("This code deletes your Bobbin account for good. Don’t give it to anyone."),
    ),
}


def start_challenge(email: str, purpose: ChallengePurpose, user_id: UUID | None = None) -> ChallengeResponse:
    """Email a code. This never reads the users table, so it cannot reveal whether an account exists.

    The code works only with the same `user_id`.
    """
    settings = get_settings()
    ip_address = get_remote_address()
    # The narrowest limit comes first: requests that it refuses do not use up the address's own limit.
    enforce_rate_limit(settings.sign_in_rate_limit_per_email_and_ip, f"sign_in:{email}:{ip_address}")
    enforce_rate_limit(settings.sign_in_rate_limit_per_ip, f"sign_in:{ip_address}")
    enforce_rate_limit(settings.sign_in_rate_limit_per_email, f"sign_in:{email}")

    challenge_id = uuid4()
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))
    db.session.add(
        Challenge(
            id=challenge_id,
            email=email,
            purpose=purpose,
            code_hash=_hash_code(challenge_id, code, user_id),
            expires_at=get_current_time() + _get_code_lifetime(),
        )
    )
    # Before the commit, so that the member gets an error while the broker is unreachable.
    send_code.apply_async((email, get_language(), purpose, code), **REDACTED_ARGUMENT_OPTIONS)
    return ChallengeResponse(challenge_id=challenge_id)


def consume_challenge(submission: CodeSubmission, purpose: ChallengePurpose, user_id: UUID | None = None) -> str:
    """Delete the challenge and return its email address if the code is correct."""
    challenge_id = submission.challenge_id
    challenge = db.session.scalar(
        select(Challenge)
        .filter_by(id=challenge_id, purpose=purpose)
        .where(
            Challenge.expires_at > get_current_time(),
            Challenge.attempt_count < get_settings().sign_in_code_max_attempts,
        )
        .with_for_update()
    )
    if challenge is None:
        raise ApiError(ErrorCode.CODE_EXPIRED, f"challengeId={challenge_id} is expired, used or out of attempts")
    if not hmac.compare_digest(challenge.code_hash, _hash_code(challenge_id, submission.code, user_id)):
        challenge.attempt_count += 1
        # The attempt must survive the rollback of this failed request.
        commit_transaction()
        raise ApiError(ErrorCode.CODE_INCORRECT, f"Incorrect code for challengeId={challenge_id}")
    db.session.delete(challenge)
    return challenge.email


@shared_task(autoretry_for=(OSError,), retry_backoff=2, retry_jitter=False, max_retries=6)
def send_code(recipient: str, language: str, purpose: ChallengePurpose, code: str) -> None:
    subject, introduction = EMAIL_TEXTS[purpose]
    with use_language(language):
        send_templated_email(
            recipient=recipient,
            subject=translate_text(subject, code=code),
            template_name="code",
            introduction=translate_text(introduction),
            code=code,
            lifetime=format_duration(_get_code_lifetime()),
        )


@shared_task
def delete_expired_challenges() -> None:
    db.session.execute(delete(Challenge).where(Challenge.expires_at <= get_current_time()))


def _get_code_lifetime() -> timedelta:
    return timedelta(minutes=get_settings().sign_in_code_lifetime_minutes)


def _hash_code(challenge_id: UUID, code: str, user_id: UUID | None) -> str:
    """Keyed with the secret, because a plain hash of six digits can be reversed by enumeration."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), f"{challenge_id}:{code}{user_id or ''}".encode(), "sha256").hex()
