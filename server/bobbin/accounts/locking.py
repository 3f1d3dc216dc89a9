from sqlalchemy import bindparam, select

from bobbin.core.database import db
from bobbin.models.accounts import User

LOCK_USER_QUERY = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)


def lock_user(user: User) -> None:
    db.session.execute(LOCK_USER_QUERY, {"user_id": user.id})
