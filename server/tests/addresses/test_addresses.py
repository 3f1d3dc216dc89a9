import pytest

from bobbin.addresses.address_book import MAX_ADDRESS_COUNT
from bobbin.addresses.postal_codes import normalize_postal_code
from bobbin.addresses.rules import build_address_rules
from bobbin.regions.countries import get_countries_by_code
from tests.support.clients import get_error, list_values
from tests.support.commerce import ADDRESS, submit_address


def test_label_follows_the_countrys_format(member):
    address = submit_address(member, countryCode="DE", city="Köln", postalCode="50667").json

    assert address["label"] == "Alex Rivers\n18 Alder Street\n50667 KÖLN\nGERMANY"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"postalCode": ""}, {"postalCode": "required"}),
        ({"postalCode": "10001"}, {"postalCode": "invalid"}),
        ({"name": " ", "countryArea": ""}, {"name": "required", "countryArea": "required"}),
    ],
)
def test_invalid_address_names_its_fields(member, fields, expected_errors):
    assert submit_address(member, **fields).json["fields"] == expected_errors


@pytest.mark.parametrize(
    "fields",
    [
        {"countryCode": "GB", "city": "London", "postalCode": " sw1a1aa "},
        {"countryCode": "IE", "city": "Galway", "countryArea": "", "postalCode": ""},
        {"countryCode": "BR", "city": "Sao Paulo", "countryArea": "SP", "postalCode": "01310100"},
        {"countryCode": "JP", "countryArea": "東京都", "postalCode": "\uff11\uff15\uff14-0023"},
    ],
    ids=lambda fields: fields["countryCode"],
)
def test_address_is_accepted_in_a_non_canonical_format(member, fields):
    assert submit_address(member, **fields).status_code == 200


def test_every_country_has_a_street_field():
    field_names_by_code = {
        code: [field.name for field in build_address_rules(code).fields] for code in get_countries_by_code()
    }

    assert [code for code, field_names in field_names_by_code.items() if "streetAddress" not in field_names] == []


def test_rules_offer_the_countrys_areas(member):
    rules = member.get("/address-rules?countryCode=JP").json

    assert {"value": "東京都", "label": "Tokyo"} in rules["countryAreas"]


def test_same_address_is_saved_once(member):
    assert len({submit_address(member).json["id"] for _ in range(2)}) == 1


def test_latest_address_is_listed_first(member):
    for name in ("First", "Second"):
        submit_address(member, name=name)

    assert list_values(member, "/me/addresses", "name") == ["Second", "First"]


def test_address_beyond_the_limit_is_refused(member):
    for index in range(MAX_ADDRESS_COUNT):
        submit_address(member, name=f"Recipient {index}")

    assert get_error(submit_address(member)) == (422, "limit_reached")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_members_address_is_not_found(member, viewer, method):
    address_id = submit_address(member).json["id"]

    assert viewer.open(f"/me/addresses/{address_id}", method=method, json=ADDRESS).status_code == 404


@pytest.mark.parametrize(
    ("country_code", "expected_label"), [("CA", "Nova Scotia"), ("ES", "Navarra"), ("JP", "Tokyo")]
)
def test_areas_have_their_latin_name_in_the_main_language(country_code, expected_label):
    assert expected_label in [area.label for area in build_address_rules(country_code).country_areas]


@pytest.mark.parametrize(
    ("country_code", "text", "expected_code"),
    [
        ("IN", "110 001", "110001"),
        ("LU", "L-1234", "1234"),
        ("LV", "1050", "LV-1050"),
        ("PL", "00950", "00-950"),
        ("BR", "01.310-100", "01310100"),
        ("GB", "ls1 4ap", "LS1 4AP"),
    ],
)
def test_postal_code_is_normalized(country_code, text, expected_code):
    assert normalize_postal_code(text, country_code) == expected_code


def test_label_has_the_latin_name_of_the_area(member):
    address = submit_address(member, countryCode="JP", countryArea="東京都", postalCode="150-0001").json

    assert "TOKYO" in address["label"]


@pytest.mark.parametrize(
    ("fields", "expected_line"),
    [
        ({"countryCode": "TR", "city": "Ankara", "postalCode": "06000"}, "06000 ANKARA"),
        ({"countryCode": "HR", "city": "Zagreb", "postalCode": ""}, "ZAGREB"),
    ],
)
def test_empty_optional_field_leaves_no_punctuation(member, fields, expected_line):
    assert expected_line in submit_address(member, countryArea="", **fields).json["label"].splitlines()
