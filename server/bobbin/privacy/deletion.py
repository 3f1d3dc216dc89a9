"""Deleting an account: it is hidden at once, closed by a task, and erased once its last orders have been paid out."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bobbin.accounts.avatars import clear_avatar
from bobbin.accounts.devices import revoke_devices
from bobbin.accounts.generated_names import generate_anonymous_handle
from bobbin.accounts.mail import enqueue_notice_email, use_member_language
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.languages import translate_text
from bobbin.core.settings import get_settings
from bobbin.core.tasks import enqueue_after_commit
from bobbin.models.accounts import DELETED_DISPLAY_NAME, User, UserStatus
from bobbin.models.privacy import AccountDeletion
from bobbin.privacy.closing import close_account
from bobbin.privacy.erasure import erase_account

UNSETTLED_RETRY_INTERVAL = timedelta(days=1)


def start_deletion(user: User, *, should_delete_posts: bool) -> None:
    """The caller has checked a deletion code."""
    clear_avatar(user)
    if user.status is UserStatus.DELETED:
        return
    was_suspended = user.status is UserStatus.SUSPENDED
    db.session.add(
        AccountDeletion(user_id=user.id, should_delete_posts=should_delete_posts, was_suspended=was_suspended)
    )
    user.status = UserStatus.DELETED
    user.handle, user.display_name, user.bio = generate_anonymous_handle(), DELETED_DISPLAY_NAME, ""
    revoke_devices(user)
    with use_member_language(user.id):
        enqueue_notice_email(
            user.id,
            translate_text("Your Bobbin account has been deleted"),
            translate_text(
                "We’ll erase your personal data and files within 30 days. Until then, we may write to you about a last "
                "order or payout."
            ),
        )
    enqueue_after_commit(advance_deletion, user.id)


@shared_task
def enqueue_due_deletions() -> None:
    for user_id in db.session.scalars(
        select(AccountDeletion.user_id).where(AccountDeletion.due_at <= get_current_time())
    ):
        enqueue_after_commit(advance_deletion, user_id)


@shared_task
def advance_deletion(user_id: UUID) -> None:
    deletion = db.session.get(AccountDeletion, user_id, with_for_update={"skip_locked": True})
    if deletion is None or deletion.due_at > get_current_time():
        return
    user = db.session.get_one(User, user_id)
    close_account(user)
    if not deletion.is_closed:
        deletion.is_closed = True
        deletion.due_at += timedelta(days=get_settings().erasure_delay_days)
        return
    deletion.due_at = get_current_time() + UNSETTLED_RETRY_INTERVAL
    erase_account(user, should_delete_posts=deletion.should_delete_posts)
