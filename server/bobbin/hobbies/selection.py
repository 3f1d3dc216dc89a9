"""The hobbies that a member has chosen, in the order of choice."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select

from bobbin.core.database import db
from bobbin.hobbies.catalog import require_known_hobbies
from bobbin.hobbies.schemas import HobbyResponse
from bobbin.models.accounts import User
from bobbin.models.hobbies import Hobby, UserHobby

USER_HOBBIES_QUERY = (
    select(Hobby).join(UserHobby).where(UserHobby.user_id == bindparam("user_id")).order_by(UserHobby.sort_order)
)


def load_user_hobbies(user_id: UUID) -> list[HobbyResponse]:
    hobbies = db.session.scalars(USER_HOBBIES_QUERY, {"user_id": user_id})
    return [HobbyResponse.model_validate(hobby) for hobby in hobbies]


def replace_user_hobbies(user: User, hobby_ids: list[int]) -> None:
    require_known_hobbies(hobby_ids, field_name="hobbyIds")
    # Without the row lock, two concurrent replacements would merge their hobbies.
    db.session.refresh(user, with_for_update={"key_share": True})
    db.session.execute(delete(UserHobby).where(UserHobby.user_id == user.id))
    db.session.add_all(
        UserHobby(user_id=user.id, hobby_id=hobby_id, sort_order=index)
        for index, hobby_id in enumerate(dict.fromkeys(hobby_ids))
    )
