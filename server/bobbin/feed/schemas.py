from pydantic import Field

from bobbin.core.pagination import PageQuery
from bobbin.core.schemas import IntegerId


class FeedQuery(PageQuery):
    hobby_id: IntegerId | None = Field(default=None, description="Limits the feed to one hobby.")
