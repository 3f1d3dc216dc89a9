"""The posts that link a product."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.orders import Order, OrderItem, OrderStatus
from bobbin.models.posts import Post
from bobbin.posts.queries import POST_ROWS_QUERY, build_post_response
from bobbin.products.access import load_listing
from bobbin.products.schemas import CommunityPostPageResponse, CommunityPostResponse
from bobbin.visibility import is_block_between, is_post_published_to_viewer

_is_verified_buyer = exists().where(
    Order.buyer_id == Post.author_id,
    Order.status == OrderStatus.DELIVERED,
    OrderItem.order_id == Order.id,
    OrderItem.product_id == Post.product_id,
)
COMMUNITY_POSTS_QUERY = TimeOrderedQuery(
    select(Post.created_at, Post.id).where(
        Post.product_id == bindparam("product_id"),
        Post.author_id != bindparam("seller_id"),
        is_post_published_to_viewer(),
        # The seller could neither see nor report such a post.
        ~is_block_between(Post.author_id, bindparam("seller_id")),
    ),
    POST_ROWS_QUERY.add_columns(_is_verified_buyer.label("is_verified_buyer")),
    Post.id,
)


def load_community_posts(viewer: User, product_id: UUID, page: PageQuery) -> CommunityPostPageResponse:
    seller_id = load_listing(viewer, product_id).owner_id
    rows, next_cursor = COMMUNITY_POSTS_QUERY.fetch_page(
        page, viewer_id=viewer.id, product_id=product_id, seller_id=seller_id
    )
    posts = [
        CommunityPostResponse(**dict(build_post_response(row)), is_verified_buyer=row.is_verified_buyer) for row in rows
    ]
    return CommunityPostPageResponse(items=posts, next_cursor=next_cursor)
