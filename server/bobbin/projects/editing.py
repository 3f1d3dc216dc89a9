from uuid import UUID

from sqlalchemy import select

from bobbin.accounts.locking import lock_user
from bobbin.content_filter.screening import screen_text
from bobbin.content_links import require_listed_products
from bobbin.core.database import db
from bobbin.core.errors import NotFoundError
from bobbin.hobbies.catalog import require_known_hobbies
from bobbin.models.accounts import User
from bobbin.models.projects import Project, ProjectMaterial
from bobbin.posts.publishing import enforce_post_rate_limit
from bobbin.projects.schemas import CreateProjectRequest, ProjectRequest


def insert_project(owner: User, draft: CreateProjectRequest) -> UUID:
    """Create a project and return its ID. A repeated idempotency key returns the ID of the first project."""
    lock_user(owner)
    key = {"owner_id": owner.id, "idempotency_key": draft.idempotency_key}
    if first_id := db.session.scalar(select(Project.id).filter_by(**key)):
        return first_id
    project = Project(**key)
    _save_details(owner, project, draft)
    return project.id


def edit_project(owner: User, project_id: UUID, details: ProjectRequest) -> None:
    _save_details(owner, _lock_own_project(owner, project_id), details)


def remove_project(owner: User, project_id: UUID) -> None:
    """Its posts and products stay."""
    db.session.delete(_lock_own_project(owner, project_id))


def _save_details(owner: User, project: Project, details: ProjectRequest) -> None:
    enforce_post_rate_limit(owner)
    require_known_hobbies([details.hobby_id], field_name="hobbyId")
    linked_ids = {material.product_id for material in project.materials}
    require_listed_products(owner, {material.product_id for material in details.materials} - linked_ids)
    project.title, project.hobby_id, project.status = details.title, details.hobby_id, details.status
    project.materials = [
        ProjectMaterial(sort_order=index, **dict(material)) for index, material in enumerate(details.materials)
    ]
    db.session.add(project)
    db.session.flush()
    screen_text(project, project.title, *(material.name for material in project.materials))


def _lock_own_project(owner: User, project_id: UUID) -> Project:
    project = db.session.scalar(
        select(Project).filter_by(id=project_id, owner_id=owner.id).with_for_update(key_share=True)
    )
    if project is None:
        raise NotFoundError("project", project_id)
    return project
