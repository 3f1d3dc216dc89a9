from sqlalchemy import select

from bobbin.accounts.challenges import consume_challenge
from bobbin.accounts.mail import enqueue_notice_email, use_member_language
from bobbin.accounts.schemas import CodeSubmission
from bobbin.core.database import db, flush_unless_duplicate
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.languages import translate_text
from bobbin.core.settings import get_settings
from bobbin.models.accounts import ChallengePurpose, User, UserStatus
from bobbin.models.privacy import AccountDeletion


def replace_email(user: User, submission: CodeSubmission) -> None:
    """Move the account to the address that received the code, and tell the previous address."""
    email = consume_challenge(submission, ChallengePurpose.EMAIL_CHANGE, user.id)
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
    user = db.session.scalar(select(User).filter_by(auth_subject=email, status=UserStatus.DELETED))
    if user is None:
        return
    if db.session.scalar(select(AccountDeletion.was_suspended).filter_by(user_id=user.id)):
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, "The address belongs to a suspended account that awaits erasure")
    user.auth_subject = None
    db.session.flush()
