import pytest

from bobbin.models.products import ProductStatus
from bobbin.products.price_ranking import refresh_exchange_rates
from tests.support.clients import get_error, list_values
from tests.support.commerce import create_listed_product, get_product
from tests.support.factories import KNITTING_ID, POTTERY_ID


def list_titles(client, path="/products", **query):
    return list_values(client, path, "title", **query)


@pytest.fixture
def priced_products(seller, create_seller, monkeypatch):
    monkeypatch.setattr("bobbin.products.price_ranking.RANKING_BATCH_SIZE", 2)
    create_listed_product(create_seller(currency="KWD"), title="No rate", price_minor=1)
    create_listed_product(seller, title="20 euros", price_minor=2000)
    create_listed_product(create_seller(currency="JPY"), title="25 euros", price_minor=4000)
    create_listed_product(seller, title="30 euros", price_minor=3000)
    refresh_exchange_rates()


def test_newest_product_is_first(seller, viewer):
    for title in ("Older", "Newer"):
        create_listed_product(seller, title=title)

    assert list_titles(viewer, limit=1) == ["Newer", "Older"]


@pytest.mark.parametrize(
    ("sort", "expected_titles"),
    [
        ("lowest_price", ["20 euros", "25 euros", "30 euros", "No rate"]),
        ("highest_price", ["30 euros", "25 euros", "20 euros", "No rate"]),
    ],
)
def test_price_sort_compares_across_currencies(viewer, priced_products, sort, expected_titles):
    assert list_titles(viewer, sort=sort, limit=1) == expected_titles


def test_many_good_reviews_outrank_one_perfect_review(seller, viewer):
    for title, rating_counts in {"Many": [0, 0, 0, 2, 18], "One": [0, 0, 0, 0, 1], "None": [0] * 5}.items():
        create_listed_product(seller, title=title, rating_counts=rating_counts)

    assert list_titles(viewer, sort="top_rated", limit=1) == ["Many", "One", "None"]


def test_cursor_of_another_sort_is_refused(seller, viewer, product_id):
    create_listed_product(seller)
    cursor = viewer.get("/products?limit=1").json["nextCursor"]

    assert get_error(viewer.get(f"/products?sort=top_rated&cursor={cursor}")) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({"hobbyId": POTTERY_ID}, ["Mug"]),
        ({"ownHobbies": True}, ["Scarf"]),
        ({"type": "physical"}, ["Mug", "Scarf"]),
        ({"type": "digital"}, []),
    ],
)
def test_filters_restrict_the_marketplace(seller, viewer, query, expected_titles):
    create_listed_product(seller, title="Scarf", hobby_id=KNITTING_ID)
    create_listed_product(seller, title="Mug", hobby_id=POTTERY_ID)

    assert list_titles(viewer, **query) == expected_titles


def test_sold_out_product_is_in_its_shop_but_not_in_the_marketplace(seller, viewer):
    create_listed_product(seller, title="Gone", stock=0, status=ProductStatus.SOLD_OUT)

    assert (list_titles(viewer, f"/shops/{seller.shop_id}/products"), list_titles(viewer)) == (["Gone"], [])


@pytest.mark.parametrize("path", ["/products", "/search/products?text=moon"])
def test_paused_shops_products_are_not_offered(seller, viewer, product_id, path):
    seller.put("/seller/shop/pause", json={"isPaused": True})

    assert viewer.get(path).json["items"] == []


def test_saved_product_is_listed(viewer, product_id):
    viewer.put(f"/products/{product_id}/bookmark")

    assert list_values(viewer, "/me/product-bookmarks", "id") == [product_id]


def test_saving_can_be_undone(viewer, product_id):
    viewer.put(f"/products/{product_id}/bookmark")

    viewer.delete(f"/products/{product_id}/bookmark")

    assert not get_product(viewer, product_id)["isBookmarked"]
