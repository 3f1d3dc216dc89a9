from sqlalchemy import update

from bobbin.accounts.challenges import consume_challenge
from bobbin.accounts.mail import enqueue_notice_email, use_member_language
from bobbin.accounts.schemas import ChallengeAnswer
from bobbin.core.database import db, flush_unless_duplicate
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.languages import translate_text
from bobbin.core.settings import get_settings
from bobbin.models.accounts import ChallengePurpose, User, UserStatus


def replace_email(user: User, answer: ChallengeAnswer) -> None:
    """Move the account to the address that received the code, and tell the previous address."""
    email = consume_challenge(answer, ChallengePurpose.EMAIL_CHANGE)
    if email == user.auth_subject:
        return
    release_deleted_email(email)
    with use_member_language(user.id):
        enqueue_notice_email(
            user.id,
            translate_text("Your Bobbin address has changed"),
            translate_text(
                "You now sign in as {email}. If this wasn’t you, write to {support_email} straight away.",
                email=email,
                support_email=get_settings().support_email,
            ),
        )
    user.auth_subject = email
    flush_unless_duplicate(ApiError(ErrorCode.EMAIL_TAKEN, "Another account has this email address"))


def release_deleted_email(email: str) -> None:
    """A deleted account keeps `email` for its last orders and payouts, unless another account needs it."""
    db.session.execute(update(User).filter_by(auth_subject=email, status=UserStatus.DELETED).values(auth_subject=None))
