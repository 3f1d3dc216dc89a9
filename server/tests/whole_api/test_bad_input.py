import json
import re
from base64 import urlsafe_b64encode

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.clients import connect_socket, get_error
from tests.whole_api.access_table import PAYLOAD_BY_EVENT, ROW_BY_OPERATION
from tests.whole_api.scenario import OPENAPI_DOCUMENT, OPERATIONS

BAD_TEXTS = ["a\x00b", "", "%_\\'\"", "\u202e\r\n", "x" * 70_000, "0001-01-01T00:00:00+23:59"]
BAD_NUMBERS = [-1, 2**31 - 1, 2**31, 2**63, 10**90, 1.5]
BAD_JSON_VALUES = [*BAD_TEXTS, *BAD_NUMBERS, "\ud800", None, [], {}]
FORGED_CURSORS = [
    urlsafe_b64encode(
        json.dumps({"row_id": "0" * 32, "time": time, **dict.fromkeys(("rank", "score", "sequence"), number)}).encode()
    ).decode()
    for time, number in [
        ("0001-01-01T00:00:00+23:59", 2**63 - 1),
        ("9999-12-31T23:59:59-23:59", -(10**30)),
        ("2027-01-01T00:00:00Z", 1e308),
    ]
]
GENERATED_CASE_COUNT = 8


def generate_mutations(value):
    """Yield copies of the JSON `value` in which one part, at any depth, is a bad value."""
    yield from BAD_JSON_VALUES
    if isinstance(value, dict):
        yield from ({**value, key: mutation} for key in value for mutation in generate_mutations(value[key]))
    elif isinstance(value, list) and value:
        yield from ([mutation] for mutation in generate_mutations(value[0]))


def get_entitled_role(operation_id):
    access = ROW_BY_OPERATION[operation_id].access
    return "owner" if access.owner == 200 else "moderator"


def list_query_names(operation_id):
    return [parameter["name"] for parameter in OPERATIONS[operation_id]["parameters"] if parameter["in"] == "query"]


@pytest.fixture(scope="module")
def api_schema():
    return schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


@pytest.fixture
def causes_server_error(app, scenario):
    def is_server_error(operation_id, body, parameters):
        app.extensions["rate_limiter"].reset()
        response = scenario.send_request(get_entitled_role(operation_id), operation_id, body, parameters)
        return response.status_code >= 500

    return is_server_error


@pytest.mark.parametrize("operation_id", [name for name, row in ROW_BY_OPERATION.items() if row.body])
def test_bad_value_in_a_valid_body_causes_no_server_error(causes_server_error, operation_id):
    row = ROW_BY_OPERATION[operation_id]

    assert [
        body for body in generate_mutations(row.body) if causes_server_error(operation_id, body, row.parameters)
    ] == []


@pytest.mark.parametrize("operation_id", [name for name in OPERATIONS if list_query_names(name)])
def test_bad_value_in_a_valid_query_causes_no_server_error(causes_server_error, operation_id):
    row = ROW_BY_OPERATION[operation_id]
    queries = [
        {**row.parameters, name: value}
        for name in list_query_names(operation_id)
        for value in (*BAD_TEXTS, *BAD_NUMBERS, *FORGED_CURSORS)
    ]

    assert [query for query in queries if causes_server_error(operation_id, row.body, query)] == []


@pytest.mark.parametrize("event_name", PAYLOAD_BY_EVENT)
def test_bad_value_in_a_valid_event_causes_no_server_error(app, scenario, event_name):
    payloads = generate_mutations(scenario.fill_placeholders(PAYLOAD_BY_EVENT[event_name]))
    socket = connect_socket(scenario.owner)

    def is_server_error(payload):
        app.extensions["rate_limiter"].reset()
        return "internal_error" in str(socket.emit(event_name, payload, callback=True))

    assert [payload for payload in payloads if is_server_error(payload)] == []


@pytest.mark.parametrize("operation_id", [name for name, operation in OPERATIONS.items() if "requestBody" in operation])
def test_deep_json_is_refused(scenario, operation_id):
    body = json.loads("[" * 300 + "]" * 300)

    response = scenario.send_request(get_entitled_role(operation_id), operation_id, body, {})

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_requests_get_documented_responses(app, scenario, api_schema, operation_id):
    operation = api_schema.find_operation_by_id(operation_id)
    headers = {"Authorization": f"Bearer {scenario.callers[get_entitled_role(operation_id)].token}"}

    @settings(max_examples=GENERATED_CASE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(operation.as_strategy(GenerationMode.POSITIVE) | operation.as_strategy(GenerationMode.NEGATIVE))
    def check_case(case):
        # A random ID would stop at a 404.
        case.path_parameters = {name: str(scenario.values[name]) for name in re.findall(r"{(\w+)}", operation.path)}
        response = case.call(app=app, headers=headers)

        assert "internal_error" not in response.text
        case.validate_response(response, checks=[content_type_conformance, response_schema_conformance])

    check_case()
