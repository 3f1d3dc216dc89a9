from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bobbin.core.clock import get_current_time
from bobbin.core.database import commit_transaction, db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.registry import get_integrations
from bobbin.models.tokens import Store, StorePurchase
from bobbin.tokens.purchases import record_store_refund

# After this, Google Play refunds a purchase that has not been consumed.
CONSUMPTION_DEADLINE = timedelta(days=3)


@shared_task
def consume_purchase(purchase_id: UUID) -> None:
    purchase = db.session.get_one(StorePurchase, purchase_id)
    if google_play := get_integrations().google_play:
        google_play.consume_purchase(purchase.pack_id, purchase.transaction_id)
        purchase.needs_consumption = False


@shared_task
def requeue_unconsumed_purchases() -> None:
    unconsumed_ids_query = select(StorePurchase.id).where(
        StorePurchase.needs_consumption, StorePurchase.created_at > get_current_time() - CONSUMPTION_DEADLINE
    )
    for purchase_id in db.session.scalars(unconsumed_ids_query):
        enqueue_after_commit(consume_purchase, purchase_id)


@shared_task
def poll_google_play_refunds() -> None:
    if google_play := get_integrations().google_play:
        for event in google_play.list_refunds():
            record_store_refund(Store.GOOGLE_PLAY, event)
            # No wallet stays locked during the request for the next page.
            commit_transaction()
