from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.channels.schemas import ChannelListResponse
from bobbin.core.api import api_operation
from bobbin.products.schemas import ProductListResponse
from bobbin.relationships.schemas import UserListResponse
from bobbin.search.queries import find_channels, find_hashtags, find_products, find_related_hobbies, find_users
from bobbin.search.schemas import HashtagListResponse, HobbyListResponse, SearchQuery

blueprint = Blueprint("search", __name__)


@blueprint.get("/search/users")
@api_operation
def search_users(query: SearchQuery) -> UserListResponse:
    """Return the best matches by name or handle."""
    return find_users(get_current_user(), query.text)


@blueprint.get("/search/hashtags")
@api_operation
def search_hashtags(query: SearchQuery) -> HashtagListResponse:
    """Return the best matching hashtags."""
    return find_hashtags(get_current_user(), query.text)


@blueprint.get("/search/channels")
@api_operation
def search_channels(query: SearchQuery) -> ChannelListResponse:
    """Return the best matching channels."""
    return find_channels(get_current_user(), query.text)


@blueprint.get("/search/products")
@api_operation
def search_products(query: SearchQuery) -> ProductListResponse:
    """Return the products for sale with the best matching titles, then those whose description has the words."""
    return find_products(get_current_user(), query.text)


@blueprint.get("/search/related-hobbies")
@api_operation
def list_related_hobbies(query: SearchQuery) -> HobbyListResponse:
    """Return hobbies with a similar name, followed by the caller's own."""
    return find_related_hobbies(get_current_user(), query.text)
