from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.projects import Project, ProjectFollow
from bobbin.models.relationships import Block
from bobbin.relationships.follows import delete_follow, lock_user_pair


def add_block(blocker: User, blocked_id: UUID) -> None:
    blocked_user = lock_user_pair(blocker, blocked_id)
    db.session.execute(insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing())
    for follower, followee in ((blocker, blocked_user), (blocked_user, blocker)):
        delete_follow(follower, followee)
        project_ids = select(Project.id).filter_by(owner_id=followee.id)
        db.session.execute(
            delete(ProjectFollow).filter_by(user_id=follower.id).where(ProjectFollow.project_id.in_(project_ids))
        )


def remove_block(blocker: User, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=blocked_id))
