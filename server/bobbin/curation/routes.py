from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user, require_moderator
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.curation.editing import (
    add_post_to_collection,
    edit_collection,
    insert_collection,
    remove_collection,
    remove_post_from_collection,
)
from bobbin.curation.queries import load_collection, load_collection_posts, load_collections
from bobbin.curation.schemas import CollectionPageResponse, CollectionRequest, CollectionResponse, CollectionsQuery
from bobbin.posts.schemas import PostPageResponse

blueprint = Blueprint("curation", __name__)


@blueprint.get("/collections")
@api_operation
def list_collections(query: CollectionsQuery) -> CollectionPageResponse:
    """List collections, newest first. Only moderators see empty ones."""
    return load_collections(get_current_user(), query)


@blueprint.get("/collections/<uuid:collection_id>")
@api_operation
def get_collection(collection_id: UUID) -> CollectionResponse:
    """Return one collection."""
    return load_collection(get_current_user(), collection_id)


@blueprint.get("/collections/<uuid:collection_id>/posts")
@api_operation
def list_collection_posts(collection_id: UUID, query: PageQuery) -> PostPageResponse:
    """List a collection's posts, most recently added first."""
    return load_collection_posts(get_current_user(), collection_id, query)


@blueprint.post("/collections")
@api_operation
def create_collection(json: CollectionRequest) -> CollectionResponse:
    """Create a collection. Moderators only."""
    require_moderator()
    return load_collection(get_current_user(), insert_collection(json))


@blueprint.put("/collections/<uuid:collection_id>")
@api_operation
def update_collection(collection_id: UUID, json: CollectionRequest) -> CollectionResponse:
    """Change a collection's title and description. Moderators only."""
    require_moderator()
    edit_collection(collection_id, json)
    return load_collection(get_current_user(), collection_id)


@blueprint.delete("/collections/<uuid:collection_id>")
@api_operation
def delete_collection(collection_id: UUID) -> None:
    """Delete a collection. Moderators only."""
    require_moderator()
    remove_collection(collection_id)


@blueprint.put("/collections/<uuid:collection_id>/posts/<uuid:post_id>")
@api_operation
def add_collection_post(collection_id: UUID, post_id: UUID) -> None:
    """Add a post to a collection. Moderators only."""
    require_moderator()
    add_post_to_collection(get_current_user(), collection_id, post_id)


@blueprint.delete("/collections/<uuid:collection_id>/posts/<uuid:post_id>")
@api_operation
def remove_collection_post(collection_id: UUID, post_id: UUID) -> None:
    """Remove a post from a collection. Moderators only."""
    require_moderator()
    remove_post_from_collection(collection_id, post_id)
