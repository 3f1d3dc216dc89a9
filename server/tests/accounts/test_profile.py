import pytest

from tests.support.clients import get_error
from tests.support.factories import UserFactory

PROFILE = {"displayName": "Ingrid Solheim", "handle": "FjordKnits", "bio": "Colourwork.\nBergen."}


def update_profile(client, **fields):
    return client.put("/me/profile", json={**PROFILE, **fields})


def test_profile_is_saved(member):
    update_profile(member)

    assert member.get("/me").json.items() >= {**PROFILE, "hasEditedProfile": True}.items()


def test_handle_is_unique_ignoring_case(member):
    UserFactory(handle="fjordknits")

    assert get_error(update_profile(member, handle="FjordKnits")) == (409, "handle_taken")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("handle", "ab"),
        ("handle", "a" * 25),
        ("handle", "two words"),
        ("handle", "newline\n"),
        ("displayName", "   "),
        ("displayName", "\u200b\u3164"),
        ("displayName", "a" * 51),
        ("bio", "a" * 161),
        ("role", "moderator"),
    ],
)
def test_invalid_value_is_a_field_error(member, field_name, value):
    assert list(update_profile(member, **{field_name: value}).json["fields"]) == [field_name]
