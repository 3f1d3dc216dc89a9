import pytest

from bobbin.models.accounts import UserStatus
from bobbin.privacy.deletion import enqueue_due_deletions
from tests.support.accounts import read_latest_code, sign_in_with_email
from tests.support.clients import create_device_client, get_error, list_all_items
from tests.support.commerce import get_product
from tests.support.database import update_row
from tests.support.posts import create_photo_post
from tests.support.privacy import advance_days, delete_account
from tests.support.tokens import buy_and_unlock, buy_tokens, create_token_product


def test_deletion_signs_out_every_device(app, member):
    other_device = create_device_client(app, member.user)

    delete_account(member)

    assert other_device.get("/me").status_code == 401


def test_deletion_hides_the_profile_and_posts_at_once(author, viewer, post_id):
    delete_account(author)

    assert viewer.get(f"/users/{author.user.id}").status_code == 404
    assert list_all_items(viewer, "/feed") == []


def test_sign_in_code_deletes_nothing(member):
    challenge = member.post("/auth/code", json={"email": member.user.auth_subject}).json

    assert get_error(delete_account(member, **challenge, code=read_latest_code(member))) == (422, "code_expired")


def test_code_of_another_member_deletes_nothing(member, viewer):
    challenge = viewer.post("/me/deletion/code").json

    assert get_error(delete_account(member, **challenge, code=read_latest_code(viewer))) == (422, "code_expired")


def test_address_can_start_a_new_account(member, anonymous):
    delete_account(member)

    response = sign_in_with_email(anonymous, member.user.auth_subject)

    assert response.json["account"]["id"] != str(member.user.id)


def test_preview_counts_what_the_member_loses(buyer, paid_order):
    buy_tokens(buyer)

    preview = buyer.get("/me/deletion").json

    assert (preview["unshippedOrderCount"], preview["lostTokenCount"]) == (1, 100)


@pytest.mark.parametrize("role", ["buyer", "seller"])
def test_unshipped_order_is_refunded(request, paid_order, gateway, role):
    delete_account(request.getfixturevalue(role))

    assert gateway.list_refunded_amounts() == [12900]


def test_unpaid_order_releases_its_stock(buyer, seller, product_id, unpaid_order):
    delete_account(buyer)

    assert get_product(seller, product_id)["stock"] == 1


def test_final_payout_has_no_minimum(create_seller, buyer, gateway):
    seller = create_seller(currency="USD")
    buy_and_unlock(buyer, create_token_product(seller))

    delete_account(seller)

    assert gateway.list_payout_amounts() == [80]


def test_order_in_transit_is_paid_out_after_its_delivery(seller, shipped_order, gateway, time_machine):
    delete_account(seller)

    advance_days(time_machine, 30)

    assert gateway.list_payout_amounts() == [12300]


def test_deletion_does_not_release_the_payouts_of_a_suspended_seller(seller, delivered_order, gateway, time_machine):
    update_row(seller.user, status=UserStatus.SUSPENDED)

    assert delete_account(seller).status_code == 204
    advance_days(time_machine, 40)

    assert gateway.payout_requests == []


def test_follower_count_drops(member, viewer):
    member.put(f"/users/{viewer.user.id}/follow")
    assert viewer.get(f"/users/{viewer.user.id}").json["followerCount"] == 1

    delete_account(member)

    assert viewer.get(f"/users/{viewer.user.id}").json["followerCount"] == 0


def test_channel_ownership_is_transferred_to_the_next_member(owner, author, channel_id):
    delete_account(owner)

    assert author.get(f"/channels/{channel_id}").json["ownerId"] == str(author.user.id)


def test_lost_closing_is_enqueued_again(buyer, paid_order, gateway, worker):
    challenge = buyer.post("/me/deletion/code").json
    worker.stop()
    delete_account(buyer, **challenge)
    worker.start()

    enqueue_due_deletions()

    assert gateway.list_refunded_amounts() == [12900]


def test_public_url_of_a_photo_stops_at_once(author, anonymous):
    url = create_photo_post(author)["media"][0]["image"]["largeUrl"]

    delete_account(author)

    assert anonymous.get(url).status_code == 404


def test_address_of_a_suspended_account_starts_no_new_one(create_member, anonymous):
    member = create_member(status=UserStatus.SUSPENDED)
    delete_account(member)

    response = sign_in_with_email(anonymous, member.user.auth_subject)

    assert get_error(response) == (403, "account_suspended")
