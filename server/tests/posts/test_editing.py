from tests.support.clients import get_error, list_values
from tests.support.factories import POTTERY_ID
from tests.support.posts import create_photo_post, edit_post


def test_author_changes_caption_hobby_and_alt_text(author):
    post_id = create_photo_post(author)["id"]

    post = edit_post(author, post_id, caption="Glazed", hobbyId=POTTERY_ID, altTexts=["A jar"]).json

    assert (post["caption"], post["hobby"]["id"], post["media"][0]["altText"]) == ("Glazed", POTTERY_ID, "A jar")


def test_changed_caption_is_marked_as_edited(author, post_id):
    assert edit_post(author, post_id).json["isEdited"]


def test_only_the_author_edits_a_post(viewer, post_id):
    assert edit_post(viewer, post_id).status_code == 404


def test_text_post_needs_a_caption(author, post_id):
    assert get_error(edit_post(author, post_id, caption="")) == (422, "invalid_request")


def test_alt_texts_must_match_the_media(author, post_id):
    assert get_error(edit_post(author, post_id, altTexts=["Extra"])) == (422, "invalid_request")


def test_edited_post_moves_between_hashtag_pages(author, post_id):
    edit_post(author, post_id, caption="#Ceramics")

    assert list_values(author, "/posts", "id", hashtag="pottery") == []
    assert list_values(author, "/posts", "id", hashtag="CERAMICS") == [post_id]
