from uuid import UUID

from sqlalchemy import bindparam, func, select

from bobbin.core.database import db
from bobbin.core.errors import NotFoundError
from bobbin.hobbies.selection import load_user_hobbies
from bobbin.models.accounts import User
from bobbin.models.posts import Post, PostStatus
from bobbin.models.shops import Shop
from bobbin.relationships.queries import USER_CARDS_QUERY, build_user_card
from bobbin.relationships.schemas import ProfileResponse, ShopLinkResponse
from bobbin.visibility import is_user_visible

PROFILE_QUERY = (
    USER_CARDS_QUERY.add_columns(
        User.following_count,
        Shop.id.label("shop_id"),
        Shop.name.label("shop_name"),
        select(func.count()).where(Post.author_id == User.id, Post.status == PostStatus.PUBLISHED).label("post_count"),
    )
    .outerjoin_from(User, Shop)
    .where(User.id == bindparam("user_id"), is_user_visible(User.id))
)


def load_profile(viewer: User, user_id: UUID) -> ProfileResponse:
    row = db.session.execute(PROFILE_QUERY, {"viewer_id": viewer.id, "user_id": user_id}).one_or_none()
    if row is None:
        raise NotFoundError("user", user_id)
    return ProfileResponse(
        **dict(build_user_card(row)),
        shop=ShopLinkResponse(id=row.shop_id, name=row.shop_name) if row.shop_id else None,
        post_count=row.post_count,
        following_count=row.following_count,
        hobbies=load_user_hobbies(user_id),
    )
