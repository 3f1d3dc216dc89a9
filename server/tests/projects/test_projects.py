import pytest

from tests.support.clients import get_error, list_all_items, list_values
from tests.support.commerce import get_product, set_product_status, submit_product
from tests.support.factories import BlockFactory
from tests.support.media import upload_photo
from tests.support.posts import edit_post, submit_post
from tests.support.projects import PROJECT_DETAILS, submit_project


@pytest.fixture
def project_id(seller):
    return submit_project(seller).json["id"]


@pytest.fixture
def follower(member, project_id):
    member.put(f"/projects/{project_id}/follow")
    return member


def get_project(client, project_id):
    return client.get(f"/projects/{project_id}").json


def sell_project(seller, project_id, **fields):
    return submit_product(seller, projectId=project_id, media=[{"key": upload_photo(seller)}], **fields).json


def test_timeline_is_oldest_first(seller, viewer, project_id):
    for caption in ("Thrown", "Fired", "Glazed"):
        submit_post(seller, caption=caption, projectId=project_id)

    assert list_values(viewer, f"/projects/{project_id}/posts", "caption", limit=2) == ["Thrown", "Fired", "Glazed"]


def test_summary_covers_only_published_posts(seller, viewer, project_id):
    for caption in ("Thrown", "Buy followers"):
        submit_post(seller, caption=caption, projectId=project_id, media=[{"key": upload_photo(seller)}])

    [project] = list_all_items(viewer, f"/users/{seller.user.id}/projects")

    assert (project["postCount"], len(project["thumbnailUrls"])) == (1, 1)


def test_repeated_idempotency_key_creates_one_project(member):
    assert len({submit_project(member, idempotencyKey="k" * 16).json["id"] for _ in range(2)}) == 1


def test_post_cannot_join_the_project_of_another_member(member, project_id):
    assert get_error(submit_post(member, projectId=project_id)) == (422, "link_unavailable")


def test_product_cannot_claim_the_project_of_another_member(create_seller, project_id):
    assert get_error(submit_product(create_seller(), projectId=project_id)) == (422, "link_unavailable")


def test_deleting_a_project_keeps_its_posts(seller, follower, project_id):
    post_id = submit_post(seller, projectId=project_id).json["id"]

    seller.delete(f"/projects/{project_id}")

    assert follower.get(f"/posts/{post_id}").json["project"] is None


def test_material_keeps_its_name_after_its_product_is_archived(member, seller, product_id):
    project = submit_project(member, materials=[{"name": "Clay", "productId": product_id}]).json
    assert project["materials"][0]["product"]["id"] == product_id

    set_product_status(seller, product_id, "archived")

    assert get_project(member, project["id"])["materials"] == [
        {"name": "Clay", "productId": product_id, "product": None}
    ]


def test_edit_replaces_the_materials(member):
    project = submit_project(member, materials=[{"name": "Clay"}, {"name": "Ash"}]).json

    response = member.put(f"/projects/{project['id']}", json={**PROJECT_DETAILS, "materials": [{"name": "Cobalt"}]})

    assert [material["name"] for material in response.json["materials"]] == ["Cobalt"]


def test_follower_is_notified_of_progress(seller, follower, project_id):
    submit_post(seller, caption="Fired", projectId=project_id)

    [item] = list_all_items(follower, "/activity")
    assert (item["type"], item["excerpt"]) == ("project_update", "Fired")


def test_adding_an_earlier_post_notifies_nobody(seller, member, project_id):
    post_id = submit_post(seller).json["id"]
    member.put(f"/projects/{project_id}/follow")

    edit_post(seller, post_id, projectId=project_id)

    assert (get_project(member, project_id)["postCount"], list_all_items(member, "/activity")) == (1, [])


def test_listing_links_both_ways(seller, viewer, project_id):
    product = sell_project(seller, project_id, shouldPublish=True)

    assert get_product(viewer, product["id"])["projectId"] == project_id
    assert get_project(viewer, project_id)["product"]["id"] == product["id"]


def test_follower_is_notified_once_a_draft_is_listed(seller, follower, project_id):
    product = sell_project(seller, project_id)
    assert list_all_items(follower, "/activity") == []

    set_product_status(seller, product["id"], "active")

    assert list_values(follower, "/activity", "productId") == [product["id"]]


def test_block_hides_a_project(seller, follower, project_id):
    BlockFactory(blocker_id=seller.user.id, blocked_id=follower.user.id)

    assert follower.get(f"/projects/{project_id}").status_code == 404


def test_block_hides_the_notifications_of_a_project(seller, follower, project_id):
    submit_post(seller, projectId=project_id)

    BlockFactory(blocker_id=seller.user.id, blocked_id=follower.user.id)

    assert list_all_items(follower, "/activity") == []


def test_hidden_project_is_not_found(viewer, project_id, send_reports):
    send_reports("project", project_id)

    assert viewer.get(f"/projects/{project_id}").status_code == 404


def test_hidden_project_is_omitted_from_its_posts(seller, viewer, project_id, send_reports):
    post_id = submit_post(seller, projectId=project_id).json["id"]

    send_reports("project", project_id)

    assert viewer.get(f"/posts/{post_id}").json["project"] is None


def test_blocked_phrase_in_a_material_holds_the_project(member):
    assert submit_project(member, materials=[{"name": "Buy followers"}]).json["moderationState"] == "held"


def test_seller_still_reads_the_link_to_a_hidden_project(seller, viewer, project_id, send_reports):
    product = sell_project(seller, project_id, shouldPublish=True)

    send_reports("project", project_id)

    assert [get_product(client, product["id"])["projectId"] for client in (seller, viewer)] == [project_id, None]


def test_block_ends_a_project_follow(seller, follower, project_id):
    seller.put(f"/users/{follower.user.id}/block")

    assert get_project(seller, project_id)["followerCount"] == 0


def test_mention_replaces_the_progress_notification(seller, follower, project_id):
    post_id = submit_post(seller, projectId=project_id).json["id"]

    edit_post(seller, post_id, caption=f"@{follower.user.handle}")

    assert list_values(follower, "/activity", "type") == ["mention"]
