from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.relationships.blocks import add_block, remove_block
from bobbin.relationships.follows import add_follow, remove_follow
from bobbin.relationships.lists import load_blocked_users, load_followees, load_followers
from bobbin.relationships.profiles import load_profile
from bobbin.relationships.schemas import FollowStateResponse, ProfileResponse, UserPageResponse

blueprint = Blueprint("relationships", __name__)


@blueprint.get("/users/<uuid:user_id>")
@api_operation
def get_profile(user_id: UUID) -> ProfileResponse:
    """Return a member's profile."""
    return load_profile(get_current_user(), user_id)


@blueprint.get("/users/<uuid:user_id>/followers")
@api_operation
def list_followers(user_id: UUID, query: PageQuery) -> UserPageResponse:
    """List a member's followers."""
    return load_followers(get_current_user(), user_id, query)


@blueprint.get("/users/<uuid:user_id>/following")
@api_operation
def list_followees(user_id: UUID, query: PageQuery) -> UserPageResponse:
    """List the members whom a member follows."""
    return load_followees(get_current_user(), user_id, query)


@blueprint.put("/users/<uuid:user_id>/follow")
@api_operation
def follow_user(user_id: UUID) -> FollowStateResponse:
    """Follow a member."""
    return add_follow(get_current_user(), user_id)


@blueprint.delete("/users/<uuid:user_id>/follow")
@api_operation
def unfollow_user(user_id: UUID) -> FollowStateResponse:
    """Stop following a member."""
    return remove_follow(get_current_user(), user_id)


@blueprint.put("/users/<uuid:user_id>/block")
@api_operation
def block_user(user_id: UUID) -> None:
    """Block a member, which also ends the follows in both directions."""
    add_block(get_current_user(), user_id)


@blueprint.delete("/users/<uuid:user_id>/block")
@api_operation
def unblock_user(user_id: UUID) -> None:
    """Remove the caller's block of a member."""
    remove_block(get_current_user(), user_id)


@blueprint.get("/me/blocks")
@api_operation
def list_blocked_users(query: PageQuery) -> UserPageResponse:
    """List the members whom the caller has blocked."""
    return load_blocked_users(get_current_user(), query)
