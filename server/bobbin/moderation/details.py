"""One case, with what a moderator needs in order to decide it."""

from uuid import UUID

from sqlalchemy import select

from bobbin.core.database import db
from bobbin.messaging.history import load_messages_by_id
from bobbin.messaging.schemas import MessageResponse
from bobbin.models.accounts import User
from bobbin.models.messaging import Message
from bobbin.models.orders import Order
from bobbin.moderation.access import load_assignable_case
from bobbin.moderation.queues import build_cases, build_snapshot_responses
from bobbin.moderation.schemas import CaseDetailsResponse
from bobbin.moderation.snapshots import load_snapshot, take_snapshot
from bobbin.moderation.targets import find_target
from bobbin.orders.queries import load_order
from bobbin.orders.schemas import OrderResponse

CONTEXT_MESSAGE_COUNT = 5


def load_case_details(moderator: User, case_id: UUID) -> CaseDetailsResponse:
    case = load_assignable_case(moderator, case_id)
    target = find_target(case.target_type, case.target_id)
    current_snapshot = take_snapshot(target)
    [summary] = build_cases([case])
    [current_content] = build_snapshot_responses([current_snapshot])
    return CaseDetailsResponse(
        **dict(summary),
        current_content=None if current_snapshot == load_snapshot(case) else current_content,
        previous_messages=_load_previous_messages(target) if isinstance(target, Message) else [],
        order=_load_disputed_order(target) if isinstance(target, Order) else None,
    )


def _load_previous_messages(message: Message) -> list[MessageResponse]:
    message_ids = db.session.scalars(
        select(Message.id)
        .where(Message.conversation_id == message.conversation_id, Message.sequence < message.sequence)
        .order_by(Message.sequence.desc())
        .limit(CONTEXT_MESSAGE_COUNT)
    )
    return sorted(load_messages_by_id(message_ids.all()).values(), key=lambda previous: previous.sequence)


def _load_disputed_order(order: Order) -> OrderResponse:
    buyer_view = load_order(db.session.get_one(User, order.buyer_id), order.id)
    return buyer_view.model_copy(update={"shipping_address": None, "available_actions": []})
