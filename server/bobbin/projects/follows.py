from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.projects import ProjectFollow
from bobbin.projects.queries import load_project
from bobbin.relationships.follows import enforce_follow_rate_limit
from bobbin.relationships.schemas import FollowStateResponse


def set_project_follow(user: User, project_id: UUID, *, is_followed: bool) -> FollowStateResponse:
    load_project(user, project_id)
    key = {"project_id": project_id, "user_id": user.id}
    if is_followed:
        enforce_follow_rate_limit(user)
        db.session.execute(insert(ProjectFollow).values(**key).on_conflict_do_nothing())
    else:
        db.session.execute(delete(ProjectFollow).filter_by(**key))
    follower_count = db.session.scalars(select(func.count()).where(ProjectFollow.project_id == project_id)).one()
    return FollowStateResponse(is_followed=is_followed, follower_count=follower_count)
