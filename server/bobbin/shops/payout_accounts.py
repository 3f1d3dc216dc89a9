from uuid import UUID, uuid4

from sqlalchemy import update

from bobbin.core.database import db
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.schemas import EmptyResponse
from bobbin.core.settings import get_settings
from bobbin.integrations.payment_gateway import BankAccount
from bobbin.integrations.registry import get_integrations
from bobbin.models.accounts import User
from bobbin.models.shops import PayoutStatus, Shop
from bobbin.realtime.server_events import ServerEvent
from bobbin.shops.access import load_own_shop, lock_own_shop
from bobbin.shops.schemas import PayoutAccountRequest

VISIBLE_DIGIT_COUNT = 4

SHOP_UPDATED = ServerEvent("shop:updated", EmptyResponse)


def submit_payout_account(seller: User, details: PayoutAccountRequest) -> None:
    """Replace the shop's payout account. The shop sells nothing until the new one is verified."""
    enforce_rate_limit(get_settings().payout_account_rate_limit, f"payout_account:{seller.id}")
    load_own_shop(seller)
    account_id = uuid4()
    verification = get_integrations().payment_gateway.verify_payout_account(account_id, BankAccount(**dict(details)))

    shop = lock_own_shop(seller)
    shop.payout_status = PayoutStatus(verification.status)
    shop.payout_account_id = account_id
    shop.payout_account_ref = verification.account_ref
    shop.payout_account_last_digits = details.account_number[-VISIBLE_DIGIT_COUNT:]


def set_payout_status(account_id: UUID, status: PayoutStatus) -> bool:
    """Record the result of a verification. Return False if no shop uses the account any more."""
    owner_id = db.session.scalar(
        update(Shop).filter_by(payout_account_id=account_id).values(payout_status=status).returning(Shop.owner_id)
    )
    if owner_id:
        SHOP_UPDATED.emit_to_users([owner_id], EmptyResponse())
    return owner_id is not None
