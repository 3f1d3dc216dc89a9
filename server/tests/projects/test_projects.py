import pytest

from tests.support.clients import get_error, list_all_items, list_values
from tests.support.commerce import get_product, submit_product
from tests.support.factories import POTTERY_ID, BlockFactory
from tests.support.media import download_image, upload_photo
from tests.support.posts import create_photo_post, submit_post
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

    seller.put(f"/seller/products/{product_id}/status", json={"status": "archived"})

    assert get_project(member, project["id"])["materials"] == [
        {"name": "Clay", "productId": product_id, "product": None}
    ]


def test_edit_replaces_the_materials(member):
    project = submit_project(member, materials=[{"name": "Clay"}, {"name": "Ash"}]).json

    response = member.put(f"/projects/{project['id']}", json={**PROJECT_DETAILS, "materials": [{"name": "Cobalt"}]})

    assert [material["name"] for material in response.json["materials"]] == ["Cobalt"]


def test_follower_is_notified_of_progress(seller, follower, project_id):
    submit_post(seller, caption="Fired", projectId=project_id)

    assert [(item["type"], item["excerpt"]) for item in list_all_items(follower, "/activity")] == [
        ("project_update", "Fired")
    ]


def test_adding_an_earlier_post_notifies_nobody(seller, member, project_id):
    post_id = submit_post(seller).json["id"]
    member.put(f"/projects/{project_id}/follow")

    seller.put(
        f"/posts/{post_id}", json={"hobbyId": POTTERY_ID, "caption": "Thrown", "altTexts": [], "projectId": project_id}
    )

    assert (get_project(member, project_id)["postCount"], list_all_items(member, "/activity")) == (1, [])


def test_listing_links_both_ways(seller, viewer, project_id):
    product = sell_project(seller, project_id, shouldPublish=True)

    assert get_product(viewer, product["id"])["projectId"] == project_id
    assert get_project(viewer, project_id)["product"]["id"] == product["id"]


def test_follower_is_notified_once_a_draft_is_listed(seller, follower, project_id):
    product = sell_project(seller, project_id)
    assert list_all_items(follower, "/activity") == []

    seller.put(f"/seller/products/{product['id']}/status", json={"status": "active"})

    assert list_values(follower, "/activity", "productId") == [product["id"]]


def test_block_hides_a_project_and_its_notifications(seller, follower, project_id):
    submit_post(seller, projectId=project_id)

    BlockFactory(blocker_id=seller.user.id, blocked_id=follower.user.id)

    assert follower.get(f"/projects/{project_id}").status_code == 404
    assert list_all_items(follower, "/activity") == []


def test_hidden_project_is_omitted_from_its_posts(seller, viewer, project_id, send_reports):
    post_id = submit_post(seller, projectId=project_id).json["id"]

    send_reports("project", project_id)

    assert viewer.get(f"/projects/{project_id}").status_code == 404
    assert viewer.get(f"/posts/{post_id}").json["project"] is None


def test_blocked_phrase_in_a_material_holds_the_project(member):
    assert submit_project(member, materials=[{"name": "Buy followers"}]).json["moderationState"] == "held"


def test_copied_photo_remains_after_its_post_is_deleted(seller):
    post = create_photo_post(seller)
    copy = seller.post("/media/copies", json={"key": post["media"][0]["key"]}).json
    product = submit_product(seller, media=[copy]).json

    seller.delete(f"/posts/{post['id']}")

    assert download_image(seller, get_product(seller, product["id"])["cover"]["largeUrl"]).size == (400, 300)


def test_photo_of_another_member_cannot_be_copied(author, member):
    key = create_photo_post(author)["media"][0]["key"]

    assert member.post("/media/copies", json={"key": key}).status_code == 404


def test_seller_still_reads_the_link_to_a_hidden_project(seller, viewer, project_id, send_reports):
    product = sell_project(seller, project_id, shouldPublish=True)

    send_reports("project", project_id)

    assert [get_product(client, product["id"])["projectId"] for client in (seller, viewer)] == [project_id, None]


def test_block_ends_a_project_follow(seller, follower, project_id):
    seller.put(f"/users/{follower.user.id}/block")

    assert get_project(seller, project_id)["followerCount"] == 0


def test_mention_replaces_the_progress_notification(seller, follower, project_id):
    post_id = submit_post(seller, projectId=project_id).json["id"]

    seller.put(f"/posts/{post_id}", json={"hobbyId": POTTERY_ID, "caption": f"@{follower.user.handle}", "altTexts": []})

    assert list_values(follower, "/activity", "type") == ["mention"]
