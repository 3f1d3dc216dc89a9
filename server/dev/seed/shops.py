from uuid import uuid4

from bobbin.library.editing import insert_token_product
from bobbin.library.schemas import ContentRequest, CreateTokenProductRequest
from bobbin.models.accounts import User
from bobbin.products.editing import insert_product
from bobbin.products.schemas import CreateProductRequest
from bobbin.shops.editing import save_shop_details
from bobbin.shops.payout_accounts import submit_payout_account
from bobbin.shops.schemas import PayoutAccountRequest
from bobbin.shops.shipping import add_shipping_option
from dev.seed.data_files import SHOPS, SeedProduct, SeedTokenProduct
from dev.seed.media import upload_attachments, upload_image_as_pdf, upload_seed_file
from dev.seed.support import backdate_events, get_hobby_id, get_user

SHOP_AGE_HOURS = 2000
LESSON_FILE_NAME = "pottery-painted-bowl.mp4"
SAMPLE_IBAN = "DE89370400440532013000"


def create_shops() -> None:
    for shop in SHOPS:
        seller = get_user(shop.owner)
        account = PayoutAccountRequest(holder_name=seller.display_name, account_number=SAMPLE_IBAN, bank_code="")
        with backdate_events(SHOP_AGE_HOURS):
            save_shop_details(seller, shop.details)
            submit_payout_account(seller, account)
            for option in shop.shipping_options:
                add_shipping_option(seller, option)
        for product in shop.products:
            _create_product(seller, product, shop.details.currency)
        for token_product in shop.token_products:
            _create_token_product(seller, token_product)


def _create_product(seller: User, product: SeedProduct, currency: str) -> None:
    draft = CreateProductRequest(
        idempotency_key=uuid4().hex,
        hobby_id=get_hobby_id(product.hobby),
        title=product.title,
        description=product.description,
        price_minor=product.price_minor,
        currency=currency,
        stock=product.stock,
        media=upload_attachments(seller, product.media),
        should_publish=not product.is_draft,
    )
    with backdate_events(product.age_hours):
        insert_product(seller, draft)


def _create_token_product(seller: User, product: SeedTokenProduct) -> None:
    has_preview = len(product.content_titles) > 1
    draft = CreateTokenProductRequest(
        idempotency_key=uuid4().hex,
        type=product.type,
        hobby_id=get_hobby_id(product.hobby),
        title=product.title,
        description=product.description,
        token_price=product.token_price,
        media=upload_attachments(seller, product.media),
        contents=[
            ContentRequest(
                title=title, is_preview=has_preview and index == 0, media_key=_upload_content(seller, product)
            )
            for index, title in enumerate(product.content_titles)
        ],
        should_publish=True,
    )
    with backdate_events(product.age_hours):
        insert_token_product(seller, draft)


def _upload_content(seller: User, product: SeedTokenProduct) -> str:
    if product.type == "course":
        return upload_seed_file(seller, LESSON_FILE_NAME, is_lesson=True)
    return upload_image_as_pdf(seller, product.media[0])
