from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.posts.schemas import PostPageResponse
from bobbin.projects.editing import edit_project, insert_project, remove_project
from bobbin.projects.follows import set_project_follow
from bobbin.projects.queries import load_owner_projects, load_project, load_timeline
from bobbin.projects.schemas import CreateProjectRequest, ProjectPageResponse, ProjectRequest, ProjectResponse
from bobbin.relationships.schemas import FollowStateResponse

blueprint = Blueprint("projects", __name__)


@blueprint.post("/projects")
@api_operation
def create_project(json: CreateProjectRequest) -> ProjectResponse:
    """Create a project."""
    project_id = insert_project(get_current_user(), json)
    return load_project(get_current_user(), project_id)


@blueprint.get("/users/<uuid:user_id>/projects")
@api_operation
def list_user_projects(user_id: UUID, query: PageQuery) -> ProjectPageResponse:
    """List a member's projects, newest first."""
    return load_owner_projects(get_current_user(), user_id, query)


@blueprint.get("/projects/<uuid:project_id>")
@api_operation
def get_project(project_id: UUID) -> ProjectResponse:
    """Return a project."""
    return load_project(get_current_user(), project_id)


@blueprint.put("/projects/<uuid:project_id>")
@api_operation
def update_project(project_id: UUID, json: ProjectRequest) -> ProjectResponse:
    """Change one of the caller's projects."""
    edit_project(get_current_user(), project_id, json)
    return load_project(get_current_user(), project_id)


@blueprint.delete("/projects/<uuid:project_id>")
@api_operation
def delete_project(project_id: UUID) -> None:
    """Delete one of the caller's projects. Its posts stay."""
    remove_project(get_current_user(), project_id)


@blueprint.get("/projects/<uuid:project_id>/posts")
@api_operation
def list_project_posts(project_id: UUID, query: PageQuery) -> PostPageResponse:
    """List a project's posts, oldest first."""
    return load_timeline(get_current_user(), project_id, query)


@blueprint.put("/projects/<uuid:project_id>/follow")
@api_operation
def follow_project(project_id: UUID) -> FollowStateResponse:
    """Get notified of a project's new posts and listings."""
    return set_project_follow(get_current_user(), project_id, is_followed=True)


@blueprint.delete("/projects/<uuid:project_id>/follow")
@api_operation
def unfollow_project(project_id: UUID) -> FollowStateResponse:
    """Stop following a project."""
    return set_project_follow(get_current_user(), project_id, is_followed=False)
