from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.feed.following import load_following_page
from bobbin.feed.pages import load_feed_page
from bobbin.feed.schemas import FeedQuery
from bobbin.posts.schemas import PostPageResponse

blueprint = Blueprint("feed", __name__)


@blueprint.get("/feed")
@api_operation
def get_feed(query: FeedQuery) -> PostPageResponse:
    """Return a page of the ranked feed. Scores change between pages, so clients deduplicate by post ID."""
    return load_feed_page(get_current_user(), query)


@blueprint.get("/feed/following")
@api_operation
def get_following_feed(query: PageQuery) -> PostPageResponse:
    """List the posts of followed authors, newest first."""
    return load_following_page(get_current_user(), query)
