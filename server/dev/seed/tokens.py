from uuid import uuid4

from bobbin.library.schemas import UnlockItemRequest, UnlockRequest
from bobbin.library.unlocking import unlock_with_tokens
from bobbin.models.accounts import User
from bobbin.reviews.schemas import CreateReviewRequest
from bobbin.reviews.writing import submit_review
from bobbin.tokens.receipts import redeem_receipt
from bobbin.tokens.schemas import TokenTransferRequest
from bobbin.tokens.transfers import transfer_tokens
from dev.sandbox_store import build_sandbox_receipt
from dev.seed.data_files import WALLETS, SeedUnlock
from dev.seed.support import backdate_events, get_user, load_product_by_title


def create_token_activity() -> None:
    for wallet in WALLETS:
        member = get_user(wallet.owner)
        with backdate_events(wallet.age_hours):
            for pack_id in wallet.pack_ids:
                redeem_receipt(member, build_sandbox_receipt(member.id, pack_id))
        with backdate_events(wallet.age_hours - 1):
            for unlock in wallet.unlocks:
                _unlock_product(member, unlock)
        with backdate_events(wallet.age_hours / 2):
            for transfer in wallet.transfers:
                request = TokenTransferRequest(
                    idempotency_key=uuid4().hex,
                    recipient_id=get_user(transfer.recipient).id,
                    token_count=transfer.token_count,
                    note=transfer.note,
                )
                transfer_tokens(member, request)


def _unlock_product(buyer: User, unlock: SeedUnlock) -> None:
    product = load_product_by_title(unlock.title)
    item = UnlockItemRequest(product_id=product.id, token_price=product.token_price or 0)
    order_id = unlock_with_tokens(buyer, UnlockRequest(idempotency_key=uuid4().hex, items=[item]))
    if review := unlock.review:
        submit_review(
            buyer, order_id, CreateReviewRequest(product_id=product.id, rating=review.rating, body=review.body)
        )
