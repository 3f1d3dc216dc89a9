from uuid import UUID, uuid4

from sqlalchemy import update

from bobbin.accounts.mail import enqueue_notice_email, use_member_language
from bobbin.core.database import db
from bobbin.core.encryption import encrypt_text
from bobbin.core.languages import mark_translatable, translate_text
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.integrations.payment_gateway import BankAccount
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import User
from bobbin.models.shops import PayoutStatus, Shop
from bobbin.shops.access import load_own_shop, lock_own_shop
from bobbin.shops.events import emit_shop_updated
from bobbin.shops.schemas import PayoutAccountRequest

VISIBLE_DIGIT_COUNT = 4

# Each change is announced by email, so that the owner also notices one that somebody else made.
EMAIL_TEXTS = {
    PayoutStatus.PENDING: (
        mark_translatable("We’re checking your payout account"),
        mark_translatable("We’ll write again once the account ending in {digits} is verified."),
    ),
    PayoutStatus.VERIFIED: (
        mark_translatable("Your payout account is verified"),
        mark_translatable("Your earnings will go to the account ending in {digits}."),
    ),
    PayoutStatus.REJECTED: (
        mark_translatable("We couldn’t verify your payout account"),
        mark_translatable(
            "The account ending in {digits} wasn’t accepted. Your shop takes no orders until you add another."
        ),
    ),
}


def submit_payout_account(seller: User, details: PayoutAccountRequest) -> None:
    """Replace the shop's payout account. The shop sells nothing until the new one is verified."""
    enforce_rate_limit(get_settings().payout_account_rate_limit, f"payout_account:{seller.id}")
    load_own_shop(seller)
    account_id = uuid4()
    verification = get_integrations().payment_gateway.verify_payout_account(account_id, BankAccount(**dict(details)))

    shop = lock_own_shop(seller)
    shop.payout_status = PayoutStatus(verification.status)
    shop.payout_account_id = account_id
    shop.encrypted_account_ref = encrypt_text(verification.account_ref)
    shop.payout_account_last_digits = details.account_number[-VISIBLE_DIGIT_COUNT:]
    _notify_shop_owner(shop)


def set_payout_status(account_id: UUID, status: PayoutStatus) -> bool:
    """Record the result of a verification. Return False if no shop uses the account any more."""
    shop = db.session.scalar(
        update(Shop).filter_by(payout_account_id=account_id).values(payout_status=status).returning(Shop)
    )
    if shop:
        _notify_shop_owner(shop)
    return shop is not None


def _notify_shop_owner(shop: Shop) -> None:
    heading, message = EMAIL_TEXTS[shop.payout_status]
    with use_member_language(shop.owner_id):
        paragraph = translate_text(message, digits=shop.payout_account_last_digits)
        enqueue_notice_email(shop.owner_id, translate_text(heading), paragraph)
    emit_shop_updated(shop.owner_id)
