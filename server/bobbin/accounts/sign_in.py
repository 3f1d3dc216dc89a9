"""Sign-in by emailed one-time code. An account is created when its first code is verified."""

from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bobbin.accounts.challenges import consume_challenge
from bobbin.accounts.email_addresses import release_deleted_email
from bobbin.accounts.generated_names import generate_name
from bobbin.accounts.profile import load_account
from bobbin.accounts.schemas import SessionResponse, VerifyCodeRequest
from bobbin.authentication import create_device_token
from bobbin.core.database import db
from bobbin.core.languages import get_language
from bobbin.models.accounts import DEFAULT_CURRENCY, ChallengePurpose, Device, User
from bobbin.regions.countries import get_countries_by_code


def complete_sign_in(verification: VerifyCodeRequest) -> SessionResponse:
    email = consume_challenge(verification, ChallengePurpose.SIGN_IN)
    release_deleted_email(email)
    country = get_countries_by_code().get(verification.region)
    user = _get_or_create_user(email, country.currencies[0] if country else DEFAULT_CURRENCY)
    device = Device(id=uuid4(), user_id=user.id, name=verification.device_name)
    db.session.add(device)
    return SessionResponse(token=create_device_token(device), account=load_account(user))


def _get_or_create_user(email: str, currency: str) -> User:
    # The insert does nothing if the handle is taken or a concurrent request has created the user.
    while (user := db.session.scalar(select(User).where(User.auth_subject == email))) is None:
        name = generate_name()
        db.session.execute(
            insert(User)
            .values(
                auth_subject=email,
                handle=name.handle,
                display_name=name.display_name,
                locale=get_language().value,
                currency=currency,
            )
            .on_conflict_do_nothing()
        )
    return user
