from sqlalchemy import Text, and_, bindparam, func, or_, select

from bobbin.channels.queries import CHANNEL_ROWS_QUERY, build_channel_list
from bobbin.channels.schemas import ChannelListResponse
from bobbin.core.database import db, inline_enum
from bobbin.core.text_links import normalize_hashtag
from bobbin.hobbies.names import TRANSLATED_HOBBY_NAME
from bobbin.hobbies.schemas import HobbyResponse
from bobbin.models.accounts import User
from bobbin.models.channels import Channel
from bobbin.models.hobbies import Hobby, UserHobby
from bobbin.models.posts import Hashtag
from bobbin.models.products import PRODUCT_WORDS, Product, ProductStatus
from bobbin.products.queries import PRODUCT_CARDS_QUERY, build_product_list
from bobbin.products.schemas import ProductListResponse
from bobbin.relationships.queries import USER_CARDS_QUERY, build_user_list
from bobbin.relationships.schemas import UserListResponse
from bobbin.search.matching import NORMALIZED_TEXT, has_similar_word, measure_similarity, select_best_matches
from bobbin.search.schemas import HashtagListResponse, HashtagResponse, HobbyListResponse
from bobbin.visibility import (
    VIEWER_ID,
    is_channel_visible,
    is_hashtag_visible,
    is_product_for_sale,
    is_unmoderated,
    is_user_visible,
)

MAX_RELATED_HOBBY_COUNT = 8

USERS_QUERY = select_best_matches(
    USER_CARDS_QUERY,
    key=User.id,
    search_text=User.search_text,
    popularity=User.follower_count,
    is_exact_match=func.lower(User.handle) == bindparam("handle"),
    is_eligible=and_(is_user_visible(User.id), is_unmoderated(User)),
)
HASHTAGS_QUERY = select_best_matches(
    select(Hashtag.name, Hashtag.post_count).where(is_hashtag_visible(Hashtag.name)),
    key=Hashtag.name,
    search_text=Hashtag.search_text,
    popularity=Hashtag.post_count,
    is_exact_match=Hashtag.name == bindparam("hashtag"),
    is_eligible=Hashtag.post_count > 0,
)
_hobby_text = func.normalize_search_text(TRANSLATED_HOBBY_NAME, type_=Text)
# An official channel is stored under its English name.
_official_channel_ids = select(Channel.id).join(Hobby).where(Channel.is_official, _hobby_text.contains(NORMALIZED_TEXT))
CHANNELS_QUERY = select_best_matches(
    CHANNEL_ROWS_QUERY,
    key=Channel.id,
    search_text=Channel.search_text,
    popularity=Channel.member_count,
    is_exact_match=func.lower(Channel.name) == func.lower(bindparam("text", type_=Text)),
    is_eligible=is_channel_visible(),
    extra_candidates=[_official_channel_ids.correlate(None)],
)
_is_product_active = Product.status == inline_enum(ProductStatus.ACTIVE)
_has_every_word = PRODUCT_WORDS.bool_op("@@")(select(func.plainto_tsquery("simple", NORMALIZED_TEXT)).scalar_subquery())
PRODUCTS_QUERY = select_best_matches(
    PRODUCT_CARDS_QUERY.where(is_product_for_sale()),
    key=Product.id,
    search_text=Product.search_text,
    popularity=Product.rating_rank,
    is_exact_match=Product.search_text == NORMALIZED_TEXT,
    is_eligible=_is_product_active,
    is_secondary_match=_has_every_word,
)

RELATED_HOBBIES_QUERY = (
    select(Hobby)
    .where(or_(has_similar_word(_hobby_text), Hobby.id.in_(select(UserHobby.hobby_id).filter_by(user_id=VIEWER_ID))))
    .order_by(measure_similarity(_hobby_text).desc(), Hobby.id)
    .limit(MAX_RELATED_HOBBY_COUNT)
)


def find_users(viewer: User, text: str) -> UserListResponse:
    parameters = {"viewer_id": viewer.id, "text": text, "handle": text.removeprefix("@").lower()}
    return build_user_list(db.session.execute(USERS_QUERY, parameters))


def find_hashtags(viewer: User, text: str) -> HashtagListResponse:
    parameters = {"viewer_id": viewer.id, "text": text, "hashtag": normalize_hashtag(text.removeprefix("#"))}
    rows = db.session.execute(HASHTAGS_QUERY, parameters)
    return HashtagListResponse(items=[HashtagResponse.model_validate(row) for row in rows])


def find_channels(viewer: User, text: str) -> ChannelListResponse:
    return build_channel_list(db.session.execute(CHANNELS_QUERY, {"viewer_id": viewer.id, "text": text}))


def find_products(viewer: User, text: str) -> ProductListResponse:
    return build_product_list(db.session.execute(PRODUCTS_QUERY, {"viewer_id": viewer.id, "text": text}))


def find_related_hobbies(viewer: User, text: str) -> HobbyListResponse:
    hobbies = db.session.scalars(RELATED_HOBBIES_QUERY, {"viewer_id": viewer.id, "text": text})
    return HobbyListResponse(items=[HobbyResponse.model_validate(hobby) for hobby in hobbies])
