from pathlib import Path

import pytest
from sqlalchemy import select, update

from bobbin.models.products import Product
from bobbin.product_import.schemas import MAX_IMPORT_BYTES
from tests.support.clients import get_error
from tests.support.commerce import create_listed_product
from tests.support.database import count_rows, session
from tests.support.factories import POTTERY_ID
from tests.support.media import upload_file

ETSY_EXPORT = (Path(__file__).parents[1] / "fixtures" / "etsy_listings.csv").read_text()


def upload_csv(seller, content):
    return upload_file(seller, content.encode() if isinstance(content, str) else content, "application/octet-stream")


def preview_csv(seller, content):
    return seller.post("/seller/imports/preview", json={"key": upload_csv(seller, content)})


def import_csv(seller, content):
    return seller.post("/seller/imports", json={"key": upload_csv(seller, content), "hobbyId": POTTERY_ID}).json


def test_etsy_export_becomes_drafts(seller):
    import_csv(seller, ETSY_EXPORT)

    query = select(Product.title, Product.description, Product.price_minor, Product.stock, Product.status).order_by(
        Product.stock
    )
    assert session.execute(query).all() == [
        ('Salt & pepper pots, 3"', "Wheel-thrown.\n\nIt's glazed inside.", 2450, 3, "draft"),
        ("Café bowl", "For pins&notions", 125000, 12, "draft"),
    ]


def test_preview_creates_nothing(seller):
    assert (preview_csv(seller, ETSY_EXPORT).json["newCount"], count_rows(Product)) == (2, 0)


def test_second_import_creates_no_duplicates_after_a_rename(seller):
    import_csv(seller, ETSY_EXPORT)
    session.execute(update(Product).values(title="Renamed"))

    assert (import_csv(seller, ETSY_EXPORT)["duplicateCount"], count_rows(Product)) == (2, 2)


def test_existing_product_with_the_same_title_is_skipped(seller, product_id):
    assert import_csv(seller, "TITLE,PRICE\nMOON JAR,5")["duplicateCount"] == 1


def test_two_rows_with_one_title_are_two_products(seller):
    assert import_csv(seller, "TITLE,PRICE\nMug,5\nMug,6")["newCount"] == 2


@pytest.mark.parametrize(
    "content",
    [
        "\ufeffTITLE,PRICE,QUANTITY\r\nMug,1234.5,2\r\n",
        "Title;Price;Quantity\nMug;1.234,50 €;2,0",
        'My listings,,\n\n title , price ,Qty\n,,\nMug,"EUR 1,234.50",2\n\n',
        "sep=\t\nquantity\tprice\ttitle\r2\t1\u202f234,5\tMug",
    ],
)
def test_each_csv_dialect_gives_the_same_product(seller, content):
    [row] = preview_csv(seller, content).json["rows"]

    assert (row["title"], row["priceMinor"], row["stock"]) == ("Mug", 123450, 2)


@pytest.mark.parametrize(
    ("line", "expected_status"),
    [
        (",5,EUR,1", "missing_title"),
        (f"{'x' * 141},5,EUR,1", "title_too_long"),
        ("Mug,1.234,EUR,1", "invalid_price"),
        ("Mug,$5,,1", "invalid_price"),
        ("Mug,,EUR,1", "invalid_price"),
        ("Mug,5,USD,1", "other_currency"),
        ("Mug,5,EUR,1.5", "invalid_quantity"),
        ("Mug,5,50,EUR,1", "extra_cells"),
    ],
)
def test_invalid_row_is_listed_first_with_its_cause(seller, line, expected_status):
    rows = import_csv(seller, f'TITLE,PRICE,CURRENCY_CODE,QUANTITY\n"Two\nlines",5,EUR,1\n{line}')["rows"]

    assert [(row["rowNumber"], row["status"]) for row in rows] == [(3, expected_status), (2, "new")]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param("TITLE,PRICE\nCafé,5".encode("cp1252"), "import_not_utf8", id="encoding"),
        pytest.param("NAME,COST\nMug,5", "import_header_missing", id="header"),
        pytest.param("TITLE,PRICE,PRICE\nMug,5,6", "import_header_missing", id="repeated_column"),
        pytest.param('TITLE,PRICE\n"Mug,5\nBowl,6', "import_malformed", id="unclosed_quote"),
        pytest.param("TITLE,PRICE\n" + "Mug,5\n" * 5001, "import_too_large", id="row_count"),
        pytest.param("x" * (MAX_IMPORT_BYTES + 1), "import_too_large", id="byte_size"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(seller, content, expected_code):
    assert get_error(preview_csv(seller, content)) == (422, expected_code)


def test_filled_in_template_is_imported(seller):
    assert import_csv(seller, seller.get("/import-template.csv").data + b"Mug,,5,,")["newCount"] == 1


def test_upload_of_another_member_cannot_be_read(seller, member):
    response = seller.post("/seller/imports/preview", json={"key": upload_csv(member, ETSY_EXPORT)})

    assert get_error(response) == (422, "upload_not_found")


def test_corrected_row_is_imported_beside_another_with_its_title(seller):
    content = 'TITLE,PRICE\n"Cup &amp; saucer",{}\n"Cup &amp; saucer",20'
    import_csv(seller, content.format("ten"))

    import_csv(seller, content.format("10"))

    assert sorted(session.scalars(select(Product.price_minor))) == [1000, 2000]


def test_total_row_is_not_a_product(seller):
    rows = preview_csv(seller, "TITLE,PRICE\nMug,28\nTotal,28").json["rows"]

    assert [row["status"] for row in rows] == ["total", "new"]


def test_imported_and_manually_added_products_with_one_title_match_one_row_each(seller):
    import_csv(seller, "TITLE,PRICE\nMug,5")
    create_listed_product(seller, title="Mug")

    summary = import_csv(seller, "TITLE,PRICE\nMug,5\nMug,6\nMug,7")

    assert (summary["duplicateCount"], summary["newCount"]) == (2, 1)
