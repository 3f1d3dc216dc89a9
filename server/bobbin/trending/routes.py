from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.relationships.schemas import UserListResponse
from bobbin.trending.creators import load_suggested_creators
from bobbin.trending.queries import load_trending
from bobbin.trending.schemas import TrendingResponse

blueprint = Blueprint("trending", __name__)


@blueprint.get("/trending")
@api_operation
def get_trending() -> TrendingResponse:
    """Return the trending hobbies and hashtags."""
    return load_trending(get_current_user())


@blueprint.get("/trending/creators")
@api_operation
def list_suggested_creators() -> UserListResponse:
    """List authors in the caller's hobbies whom the caller does not follow."""
    return load_suggested_creators(get_current_user())
