import pytest

from bobbin.models.products import Product, ProductStatus
from tests.support.commerce import submit_product
from tests.support.database import session, update_row
from tests.support.media import upload_photo
from tests.support.posts import submit_post
from tests.support.privacy import delete_account
from tests.support.projects import submit_project


@pytest.fixture
def public_author(author):
    author.put("/me/public-pages", json={"hasPublicPages": True})
    return author


def test_product_page_has_open_graph_tags(anonymous, product_id):
    page = anonymous.get(f"/open/products/{product_id}").text

    assert '<meta property="og:title" content="Moon jar" />' in page
    assert '<meta property="og:image" content="http' in page


def test_product_page_links_to_the_app(anonymous, product_id):
    assert f'href="bobbin://products/{product_id}"' in anonymous.get(f"/open/products/{product_id}").text


def test_shop_page_omits_drafts(anonymous, seller, product_id):
    submit_product(seller, title="Secret teapot")

    page = anonymous.get(f"/open/shops/{seller.shop_id}").text

    assert "Moon jar" in page
    assert "Secret teapot" not in page


def test_post_and_project_are_private_by_default(anonymous, author, post_id):
    paths = [f"/open/posts/{post_id}", f"/open/projects/{submit_project(author).json['id']}"]

    assert [anonymous.get(path).status_code for path in paths] == [404, 404]


def test_private_page_still_links_to_the_app(anonymous, post_id):
    assert f'href="bobbin://posts/{post_id}"' in anonymous.get(f"/open/posts/{post_id}").text


def test_public_project_lists_its_posts(anonymous, public_author):
    project_id = submit_project(public_author).json["id"]
    submit_post(public_author, caption="Thrown", projectId=project_id, media=[{"key": upload_photo(public_author)}])

    assert "Thrown" in anonymous.get(f"/open/projects/{project_id}").text


def test_post_page_marks_a_linked_product_as_sold_out(anonymous, public_author, product_id):
    post_id = submit_post(public_author, productId=product_id).json["id"]
    update_row(session.get(Product, product_id), stock=0, status=ProductStatus.SOLD_OUT)

    assert "Sold out" in anonymous.get(f"/open/posts/{post_id}").text


def test_caption_is_escaped(anonymous, public_author):
    post_id = submit_post(public_author, caption='"><script>{{ 7 * 7 }}').json["id"]

    page = anonymous.get(f"/open/posts/{post_id}").text

    assert "<script>" not in page
    assert "&lt;script&gt;{{ 7 * 7 }}" in page


def test_reported_post_is_not_found(anonymous, public_author, post_id, send_reports):
    send_reports("post", post_id)

    assert anonymous.get(f"/open/posts/{post_id}").status_code == 404


def test_deleted_post_is_not_found(anonymous, public_author, post_id):
    public_author.delete(f"/posts/{post_id}")

    assert anonymous.get(f"/open/posts/{post_id}").status_code == 404


def test_shop_and_product_of_a_deleted_seller_are_not_found(anonymous, seller, product_id):
    delete_account(seller)

    assert anonymous.get(f"/open/shops/{seller.shop_id}").status_code == 404
    assert anonymous.get(f"/open/products/{product_id}").status_code == 404
