import pytest

from bobbin.core.event_schemas import client_event_schemas
from tests.support.clients import connect_socket
from tests.support.messaging import emit_event
from tests.whole_api.access_table import PAYLOAD_BY_EVENT, ROW_BY_OPERATION, Access
from tests.whole_api.scenario import OPERATIONS, PRIVATE_TEXTS

READ_OPERATION_IDS = [name for name, operation in OPERATIONS.items() if operation["method"] == "get"]


def send_valid_request(scenario, role, operation_id):
    row = ROW_BY_OPERATION[operation_id]
    return scenario.send_request(role, operation_id, row.body, row.parameters)


def list_reads_containing(scenario, role, texts):
    responses = {name: send_valid_request(scenario, role, name) for name in READ_OPERATION_IDS}
    return {
        (name, text)
        for name, response in responses.items()
        for text in texts
        if response.status_code == 200 and text in response.text
    }


def test_every_operation_has_a_row():
    assert ROW_BY_OPERATION.keys() == OPERATIONS.keys()


def test_every_socket_event_has_a_row():
    assert PAYLOAD_BY_EVENT.keys() == client_event_schemas.keys()


@pytest.mark.parametrize("operation_id", ROW_BY_OPERATION)
def test_each_caller_gets_the_listed_status(scenario, operation_id):
    statuses = [send_valid_request(scenario, role, operation_id).status_code for role in Access._fields]

    assert [200 if status == 204 else status for status in statuses] == list(ROW_BY_OPERATION[operation_id].access)


@pytest.mark.parametrize("role", ["anonymous", "suspended"])
def test_socket_handshake_is_refused(scenario, role):
    assert not connect_socket(scenario.callers[role]).is_connected()


@pytest.mark.parametrize("event_name", PAYLOAD_BY_EVENT)
@pytest.mark.parametrize(
    ("role", "expected_code"),
    [("member", "not_found"), ("blocked", "not_found"), ("moderator", "not_found"), ("owner", None)],
)
def test_socket_event_needs_membership(scenario, event_name, role, expected_code):
    payload = scenario.fill_placeholders(PAYLOAD_BY_EVENT[event_name])

    acknowledgement = emit_event(scenario.callers[role], event_name, payload)

    assert acknowledgement.get("error", {}).get("code") == expected_code


def test_owner_reads_all_of_their_private_data(scenario):
    reads = list_reads_containing(scenario, "owner", PRIVATE_TEXTS.values())

    assert {text for _, text in reads} == set(PRIVATE_TEXTS.values())


@pytest.mark.parametrize("role", [role for role in Access._fields if role != "owner"])
def test_no_read_reveals_private_data(scenario, role):
    assert list_reads_containing(scenario, role, PRIVATE_TEXTS.values()) == set()


def test_no_read_shows_a_blocked_member_the_owners_content(scenario):
    names = ("userId", "postId", "commentId", "projectId", "channelId", "threadId", "shopId", "productId")

    assert list_reads_containing(scenario, "blocked", [str(scenario.values[name]) for name in names]) == set()
