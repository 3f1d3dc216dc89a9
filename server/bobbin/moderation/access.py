"""A moderator never gets a case about their own content, account or order."""

from uuid import UUID

from sqlalchemy import and_, exists, select

from bobbin.core.database import db
from bobbin.core.errors import NotFoundError
from bobbin.models.accounts import User
from bobbin.models.moderation import ModerationCase
from bobbin.models.orders import Order
from bobbin.visibility import VIEWER_ID

IS_CASE_ASSIGNABLE = and_(
    ModerationCase.owner_id != VIEWER_ID,
    ~exists().where(Order.id == ModerationCase.target_id, Order.buyer_id == VIEWER_ID),
)


def load_assignable_case(moderator: User, case_id: UUID) -> ModerationCase:
    query = select(ModerationCase).where(ModerationCase.id == case_id, IS_CASE_ASSIGNABLE)
    case = db.session.scalar(query, {"viewer_id": moderator.id})
    if case is None:
        raise NotFoundError("case", case_id)
    return case
