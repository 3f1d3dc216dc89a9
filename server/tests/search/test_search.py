import pytest
from sqlalchemy.dialects.postgresql import insert

from bobbin.models.accounts import User
from bobbin.search.matching import MAX_SCANNED_COUNT
from tests.support.channels import create_channel
from tests.support.clients import list_values
from tests.support.commerce import create_listed_product
from tests.support.database import session
from tests.support.factories import UserFactory
from tests.support.posts import submit_post


@pytest.mark.parametrize("text", ["i", "ING", "solheim", "Sólheim", "@fjord_knits", "knits", "ingrid sol", "ingird"])
def test_user_is_found(viewer, text):
    UserFactory(handle="fjord_knits", display_name="Ingrid Sølheim")

    assert list_values(viewer, "/search/users", "handle", text=text) == ["fjord_knits"]


@pytest.mark.parametrize(
    ("display_name", "text"), [("Мария Иванова", "иван"), ("田中愛子", "愛子"), ("نور حداد", "حدا")]
)
def test_user_is_found_in_other_scripts(viewer, display_name, text):
    UserFactory(display_name=display_name)

    assert list_values(viewer, "/search/users", "displayName", text=text) == [display_name]


@pytest.mark.parametrize("text", ["%", "_", "\\", "'; --", "\uff05", "zzz"])
def test_punctuation_and_unknown_text_match_nobody(viewer, text):
    assert list_values(viewer, "/search/users", "handle", text=text) == []


def test_exact_handle_ranks_above_a_more_followed_prefix_match(viewer):
    UserFactory(handle="slowkilnfan", follower_count=500)
    UserFactory(handle="SlowKiln")

    assert list_values(viewer, "/search/users", "handle", text="slowkiln") == ["SlowKiln", "slowkilnfan"]


@pytest.mark.parametrize(("hashtag", "text"), [("macramé", "#MACRAME"), ("macramé", "macrme"), ("बुनाई", "बुन")])
def test_hashtag_is_found(viewer, author, hashtag, text):
    submit_post(author, caption=f"#{hashtag} #unrelated")

    assert list_values(viewer, "/search/hashtags", "name", text=text) == [hashtag]


def test_hashtag_count_omits_a_deleted_post(viewer, author, post_id):
    submit_post(author, caption="#pottery")
    submit_post(author, caption="#pottery")

    author.delete(f"/posts/{post_id}")

    assert list_values(viewer, "/search/hashtags", "postCount", text="pottery") == [2]


def test_related_hobbies_are_similar_ones_followed_by_the_members_own(viewer):
    assert list_values(viewer, "/search/related-hobbies", "name", text="origamy") == ["Origami", "Knitting"]


def test_deleted_misspelling_does_not_hide_the_similar_hashtag(viewer, author, post_id):
    author.delete(f"/posts/{submit_post(author, caption='#potery').json['id']}")

    assert list_values(viewer, "/search/hashtags", "name", text="potery") == ["pottery"]


@pytest.mark.parametrize("text", ["echarpe", "TARTAN", "éch", "tartna", "laine écharpe"])
def test_product_is_found_by_its_title(seller, viewer, product_id, text):
    create_listed_product(seller, title="Écharpe tartan en laine")

    assert list_values(viewer, "/search/products", "title", text=text) == ["Écharpe tartan en laine"]


def test_words_match_in_any_position(seller, viewer):
    for title in ("Blue mug", "Mugs of blue stoneware", "Blue bowl"):
        create_listed_product(seller, title=title)

    assert list_values(viewer, "/search/products", "title", text="blue mug") == ["Blue mug", "Mugs of blue stoneware"]


def test_product_is_found_by_the_words_of_its_title_and_description(seller, viewer):
    create_listed_product(seller, title="Scarf", description="Knitted in MÉRINO wool.")

    assert list_values(viewer, "/search/products", "title", text="wool, merino scarf") == ["Scarf"]


def test_match_in_a_title_ranks_above_one_in_a_description(seller, viewer):
    create_listed_product(seller, title="Blue milk jug", description="Larger than a mug")
    create_listed_product(seller, title="Mugs of blue clay")

    assert list_values(viewer, "/search/products", "title", text="blue mug") == ["Mugs of blue clay", "Blue milk jug"]


def test_match_in_a_description_excludes_similar_spellings(seller, viewer):
    create_listed_product(seller, title="Scarf", description="Merino")
    create_listed_product(seller, title="Meringue tin")

    assert list_values(viewer, "/search/products", "title", text="merino") == ["Scarf"]


def test_long_text_is_found_among_many_that_share_its_first_words(viewer):
    session.execute(
        insert(User), [{"handle": f"other{index}", "display_name": "東京陶芸"} for index in range(MAX_SCANNED_COUNT)]
    )
    UserFactory(handle="expected", display_name="東京陶芸教室")

    assert list_values(viewer, "/search/users", "handle", text="東京陶芸教室")[0] == "expected"


def test_channel_is_found_by_a_word_prefix(owner, viewer):
    create_channel(owner, name="Café colourwork")

    assert list_values(viewer, "/search/channels", "name", text="cafe colo") == ["Café colourwork"]


def test_channel_is_found_by_its_description(owner, viewer):
    create_channel(owner, name="Colourwork", description="Stranded and intarsia")

    assert list_values(viewer, "/search/channels", "name", text="intarsia") == ["Colourwork"]
