from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.relationships import Block
from bobbin.relationships.follows import delete_follow, lock_user_pair


def add_block(blocker: User, blocked_id: UUID) -> None:
    blocked_user = lock_user_pair(blocker, blocked_id)
    db.session.execute(insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing())
    delete_follow(blocker, blocked_user)
    delete_follow(blocked_user, blocker)


def remove_block(blocker: User, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=blocked_id))
