import re
from uuid import uuid4

import pytest

from bobbin.core.openapi import build_openapi_document
from bobbin.models.accounts import UserStatus
from tests.support.clients import create_device_client, get_error
from tests.support.clock import advance_clock

PUBLIC_OPERATIONS = {
    "checkLiveness",
    "checkReadiness",
    "getLegalDocument",
    "receiveAppStoreNotification",
    "receiveGatewayNotification",
    "requestSignInCode",
    "verifySignInCode",
}


def test_only_the_public_operations_work_without_a_token(app, anonymous):
    with app.app_context():
        paths = build_openapi_document()["paths"]

    reachable_operations = {
        operation["operationId"]
        for path, operations in paths.items()
        for method, operation in operations.items()
        if anonymous.open(re.sub(r"{\w+}", str(uuid4()), path), method=method).status_code != 401
    }

    assert reachable_operations == PUBLIC_OPERATIONS


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer not.a.token", "Basic YTpi", "Bearer a, "])
def test_malformed_authorization_is_unauthorized(anonymous, header):
    assert get_error(anonymous.get("/me", headers={"Authorization": header})) == (401, "unauthorized")


def test_expired_token_is_unauthorized(member, settings, time_machine):
    advance_clock(time_machine, days=settings.session_lifetime_days + 1)

    assert member.get("/me").status_code == 401


def test_sign_out_revokes_the_token(member):
    member.delete("/auth/session")

    assert member.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(app, member):
    second_device = create_device_client(app, member.user)

    member.delete("/auth/session")

    assert second_device.get("/me").status_code == 200


def test_token_of_a_deleted_member_is_unauthorized(create_member):
    assert create_member(status=UserStatus.DELETED).get("/me").status_code == 401


def test_token_of_a_suspended_member_is_forbidden(create_member):
    assert get_error(create_member(status=UserStatus.SUSPENDED).get("/feed")) == (403, "account_suspended")


def test_suspended_member_can_sign_out(create_member):
    assert create_member(status=UserStatus.SUSPENDED).delete("/auth/session").status_code == 204
