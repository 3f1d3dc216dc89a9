from sqlalchemy import select

from bobbin.models.media import Media
from bobbin.models.posts import Post, PostAttachment

# The rendition prefix of the first media item of the enclosing query's post. Null for a text post.
POST_COVER_PREFIX = (
    select(Media.rendition_prefix)
    .join(PostAttachment)
    .where(PostAttachment.post_id == Post.id, PostAttachment.sort_order == 0)
    .correlate(Post)
    .scalar_subquery()
)
