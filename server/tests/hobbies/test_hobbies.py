from functools import partial

import pytest

from bobbin.core.text import count_graphemes
from tests.support.clients import run_concurrently


def list_catalog_hobbies(client):
    return [hobby for category in client.get("/hobbies").json["categories"] for hobby in category["hobbies"]]


def set_hobbies(client, hobby_ids):
    return client.put("/me/hobbies", json={"hobbyIds": list(hobby_ids)})


def get_hobby_ids(client):
    return [hobby["id"] for hobby in client.get("/me").json["hobbies"]]


def test_catalog_has_five_ordered_categories(member):
    names = [category["name"] for category in member.get("/hobbies").json["categories"]]

    assert names == ["Crafts", "Arts", "Collecting", "Living", "Play"]


def test_catalog_has_at_least_170_distinct_hobbies(member):
    assert len({hobby["name"] for hobby in list_catalog_hobbies(member)}) >= 170


def test_every_hobby_has_one_emoji(member):
    assert {count_graphemes(hobby["emoji"]) for hobby in list_catalog_hobbies(member)} == {1}


def test_selection_replaces_the_previous_one_in_the_given_order(member):
    set_hobbies(member, [7, 3, 5])

    assert get_hobby_ids(member) == [7, 3, 5]


def test_repeated_id_is_stored_once(member):
    set_hobbies(member, [3, 3])

    assert get_hobby_ids(member) == [3]


@pytest.mark.parametrize(("hobby_count", "expected_status"), [(0, 422), (1, 200), (30, 200), (31, 422)])
def test_selection_has_1_to_30_hobbies(member, hobby_count, expected_status):
    assert set_hobbies(member, range(1, hobby_count + 1)).status_code == expected_status


@pytest.mark.parametrize("unknown_id", [9999, 2**63])
def test_unknown_hobby_is_refused(member, unknown_id):
    assert set_hobbies(member, [2, unknown_id]).status_code == 422


def test_concurrent_selections_do_not_merge(member):
    selections = [[2, 3], [4, 5], [6, 7], [8, 9]]

    run_concurrently([partial(set_hobbies, member, selection) for selection in selections])

    assert get_hobby_ids(member) in selections
