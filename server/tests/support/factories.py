from uuid import uuid4

import factory
from factory.alchemy import SQLAlchemyModelFactory

from bobbin.core.clock import get_current_time
from bobbin.models.accounts import Device, User
from bobbin.models.hobbies import UserHobby
from bobbin.models.media import Media, MediaStatus, MediaType
from bobbin.models.posts import Post, PostStatus
from bobbin.models.products import Product, ProductStatus
from bobbin.models.relationships import Block, Follow
from tests.support.database import session

KNITTING_ID = 1
POTTERY_ID = 2
SEWING_ID = 3


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = session
        sqlalchemy_session_persistence = "commit"


class UserFactory(BaseFactory):
    class Meta:
        model = User

    handle = factory.Sequence(lambda index: f"member{index}")
    auth_subject = factory.LazyAttribute(lambda user: f"{user.handle.lower()}@example.com")
    display_name = "Test Member"


class DeviceFactory(BaseFactory):
    class Meta:
        model = Device

    name = "Test phone"


class UserHobbyFactory(BaseFactory):
    class Meta:
        model = UserHobby

    sort_order = factory.Sequence(int)


class FollowFactory(BaseFactory):
    class Meta:
        model = Follow


class BlockFactory(BaseFactory):
    class Meta:
        model = Block


class PostFactory(BaseFactory):
    class Meta:
        model = Post

    author_id = factory.LazyFunction(lambda: UserFactory().id)
    hobby_id = KNITTING_ID
    caption = "A caption"
    hashtags = factory.LazyFunction(list)
    status = PostStatus.PUBLISHED
    idempotency_key = factory.LazyFunction(lambda: uuid4().hex)


class MediaFactory(BaseFactory):
    class Meta:
        model = Media

    key = factory.LazyFunction(lambda: uuid4().hex)
    type = MediaType.IMAGE
    status = MediaStatus.READY
    rendition_prefix = factory.LazyAttribute(lambda media: f"public/{media.key}/run")
    width = 400
    height = 300
    thumbhash = "hash"


class ProductFactory(BaseFactory):
    class Meta:
        model = Product

    hobby_id = POTTERY_ID
    title = "Moon jar"
    description = ""
    price_minor = 12000
    stock = 1
    status = ProductStatus.ACTIVE
    idempotency_key = factory.LazyFunction(lambda: uuid4().hex)
    first_listed_at = factory.LazyFunction(get_current_time)
