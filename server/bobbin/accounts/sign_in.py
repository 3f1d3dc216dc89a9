"""Sign-in by emailed one-time code. An account is created when its first code is verified."""

import hmac
import secrets
import string
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from bobbin.accounts.generated_names import generate_name
from bobbin.accounts.profile import load_account
from bobbin.accounts.schemas import CODE_LENGTH, SessionResponse, SignInChallengeResponse, VerifyCodeRequest
from bobbin.accounts.tasks import send_sign_in_code
from bobbin.authentication import create_device_token, require_active_user
from bobbin.core.clock import get_current_time
from bobbin.core.database import commit_transaction, db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.core.tasks import enqueue_after_commit
from bobbin.models.accounts import Device, SignInChallenge, User


def start_sign_in(email: str, ip_address: str) -> SignInChallengeResponse:
    """Email a code. This never reads the users table, so it cannot reveal whether an account exists."""
    settings = get_settings()
    # The narrowest limit comes first: requests that it refuses do not use up the address's own limit.
    enforce_rate_limit(settings.sign_in_rate_limit_per_email_and_ip, f"sign_in:{email}:{ip_address}")
    enforce_rate_limit(settings.sign_in_rate_limit_per_ip, f"sign_in:{ip_address}")
    enforce_rate_limit(settings.sign_in_rate_limit_per_email, f"sign_in:{email}")

    challenge_id = uuid4()
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))
    expires_at = get_current_time() + timedelta(minutes=settings.sign_in_code_lifetime_minutes)
    db.session.add(
        SignInChallenge(id=challenge_id, email=email, code_hash=_hash_code(challenge_id, code), expires_at=expires_at)
    )
    enqueue_after_commit(send_sign_in_code, email, code)
    return SignInChallengeResponse(challenge_id=challenge_id)


def complete_sign_in(verification: VerifyCodeRequest) -> SessionResponse:
    email = _consume_challenge(verification.challenge_id, verification.code)
    user = _get_or_create_user(email)
    require_active_user(user)
    device = Device(id=uuid4(), user_id=user.id, name=verification.device_name)
    db.session.add(device)
    return SessionResponse(token=create_device_token(device), account=load_account(user))


def revoke_device(device_id: UUID) -> None:
    db.session.execute(delete(Device).where(Device.id == device_id))


def _consume_challenge(challenge_id: UUID, code: str) -> str:
    """Delete the challenge and return its email address if `code` is correct."""
    challenge = db.session.scalar(
        select(SignInChallenge)
        .where(
            SignInChallenge.id == challenge_id,
            SignInChallenge.expires_at > get_current_time(),
            SignInChallenge.attempt_count < get_settings().sign_in_code_max_attempts,
        )
        .with_for_update()
    )
    if challenge is None:
        raise ApiError(ErrorCode.CODE_EXPIRED, f"challengeId={challenge_id} is expired, used or out of attempts")

    if not hmac.compare_digest(challenge.code_hash, _hash_code(challenge_id, code)):
        challenge.attempt_count += 1
        # The attempt must survive the rollback of this failed request.
        commit_transaction()
        raise ApiError(ErrorCode.CODE_INCORRECT, f"Incorrect code for challengeId={challenge_id}")

    db.session.delete(challenge)
    return challenge.email


def _get_or_create_user(email: str) -> User:
    # The insert does nothing if the handle is taken or a concurrent request has created the user.
    while (user := db.session.scalar(select(User).where(User.auth_subject == email))) is None:
        name = generate_name()
        db.session.execute(
            insert(User)
            .values(auth_subject=email, handle=name.handle, display_name=name.display_name)
            .on_conflict_do_nothing()
        )
    return user


def _hash_code(challenge_id: UUID, code: str) -> str:
    """Keyed with the secret, because a plain hash of six digits can be reversed by enumeration."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), f"{challenge_id}:{code}".encode(), "sha256").hex()
