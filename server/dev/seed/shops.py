from uuid import uuid4

from bobbin.models.accounts import User
from bobbin.products.editing import insert_product
from bobbin.products.schemas import CreateProductRequest
from bobbin.shops.editing import save_shop_details
from bobbin.shops.payout_accounts import submit_payout_account
from bobbin.shops.schemas import PayoutAccountRequest
from bobbin.shops.shipping import add_shipping_option
from dev.seed.data_files import SHOPS, SeedProduct
from dev.seed.media import upload_attachments
from dev.seed.support import backdate_events, get_hobby_id, get_user

SHOP_AGE_HOURS = 2000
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
