import pytest

from bobbin.models.accounts import UserRole, UserStatus
from tests.support.clients import get_error
from tests.support.commerce import ship_order
from tests.support.database import update_row
from tests.support.moderation import decide_case, get_case, list_cases, list_notices, submit_appeal
from tests.support.posts import submit_post


@pytest.fixture
def suspended_author(author, moderator, post_case):
    decide_case(moderator, post_case, "suspend")
    return author


def test_suspended_member_cannot_post(suspended_author):
    assert get_error(submit_post(suspended_author)) == (403, "account_suspended")


def test_suspended_member_is_hidden(suspended_author, viewer):
    assert viewer.get(f"/users/{suspended_author.user.id}").status_code == 404


@pytest.mark.parametrize("path", ["/me", "/me/library", "/orders", "/me/export", "/me/deletion"])
def test_suspended_member_keeps_their_own_data(suspended_author, path):
    assert suspended_author.get(path).status_code == 200


def test_suspended_seller_can_ship_an_open_order(seller, paid_order):
    update_row(seller.user, status=UserStatus.SUSPENDED)

    assert ship_order(seller, paid_order).json["status"] == "shipped"


def test_unsuspend_restores_the_account_without_the_reported_post(suspended_author, viewer, moderator, post_case):
    decide_case(moderator, post_case, "unsuspend")

    assert viewer.get(f"/users/{suspended_author.user.id}").json["postCount"] == 0


def test_moderator_cannot_be_suspended(author, moderator, post_case):
    update_row(author.user, role=UserRole.MODERATOR)

    assert get_case(moderator, post_case)["availableActions"] == ["dismiss", "hide"]


def test_appeal_reaches_the_queue(suspended_author, moderator):
    submit_appeal(suspended_author, "Please look again")

    [case] = list_cases(moderator, "appeals")
    assert [action["appealText"] for action in case["appealedActions"]] == ["Please look again"]


@pytest.mark.parametrize(("action_type", "expected_status"), [("unsuspend", "granted"), ("reject_appeal", "rejected")])
def test_decision_closes_the_appeal(suspended_author, moderator, post_case, action_type, expected_status):
    submit_appeal(suspended_author)

    decide_case(moderator, post_case, action_type)

    assert list_notices(suspended_author)[1]["appealStatus"] == expected_status
    assert list_cases(moderator, "appeals") == []


def test_second_appeal_is_refused(suspended_author, moderator, post_case):
    submit_appeal(suspended_author)
    decide_case(moderator, post_case, "reject_appeal")

    assert get_error(submit_appeal(suspended_author, "Once more")) == (409, "case_changed")


def test_notice_of_another_member_cannot_be_appealed(suspended_author, member):
    notice_id = list_notices(suspended_author)[0]["id"]

    assert member.put(f"/me/moderation-notices/{notice_id}/appeal", json={"text": "No"}).status_code == 404
