import pytest
from PIL import Image
from sqlalchemy import select

from bobbin.media.conversion import ConvertedMedia
from bobbin.media.processing import CONVERTER_BY_TYPE
from bobbin.models.accounts import User
from bobbin.models.media import MediaType
from dev.seed.community import seed_empty_database
from tests.support.clients import create_device_client
from tests.support.database import session

LIST_PATHS = [
    "/feed",
    "/feed/following",
    "/me/bookmarks",
    "/activity",
    "/collections",
    "/trending/creators",
    "/me/channels",
    "/channels/suggested",
    "/conversations",
    "/products",
    "/me/product-bookmarks",
    "/orders",
    "/me/library",
    "/tokens/history",
]


@pytest.fixture(autouse=True)
def skip_image_conversion(monkeypatch):
    monkeypatch.setitem(CONVERTER_BY_TYPE, MediaType.IMAGE, lambda _: ConvertedMedia(image=Image.new("RGB", (8, 8))))


def test_seed_fills_every_list_of_the_test_member(app):
    seed_empty_database(app)

    member = create_device_client(app, session.scalar(select(User).filter_by(auth_subject="member@example.com")))
    assert [path for path in LIST_PATHS if not member.get(path).json["items"]] == []
