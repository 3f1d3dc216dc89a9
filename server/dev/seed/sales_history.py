"""Two months of visits, orders and payouts of the sample seller, for the Analytics and Payouts screens."""

from random import Random
from secrets import token_hex

from sqlalchemy import select

from bobbin.accounts.generated_names import generate_name
from bobbin.analytics.visits import record_shop_visit
from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.orders import OrderStatus
from bobbin.models.payouts import Payout
from bobbin.payouts.scheduling import create_due_payout
from bobbin.payouts.sending import submit_payout
from bobbin.products.stock import adjust_stock
from dev.seed.data_files import MEMBERS, SeedOrder
from dev.seed.orders import create_order
from dev.seed.support import backdate_events, get_user, load_product_by_title

HISTORY_DAY_COUNT = 60
# More recent orders would have a delivery time in the future.
MIN_ORDER_AGE_DAYS = 7
DAILY_ORDER_PROBABILITY = 0.6
MAX_DAILY_VISITOR_COUNT = 10
PRODUCT_TITLE = "Everyday mug"
TEST_LOGIN_HANDLES = {"alexmakes", "slowkiln", "samatbobbin"}


def create_sales_history() -> None:
    random = Random(3)
    product = load_product_by_title(PRODUCT_TITLE)
    members = [get_user(member.handle) for member in MEMBERS if member.handle not in TEST_LOGIN_HANDLES]

    for age_days in reversed(range(HISTORY_DAY_COUNT)):
        buyer = random.choice(members)
        with backdate_events(age_days * 24):
            create_due_payout.run(product.shop_id)
            record_shop_visit(buyer, product.id)
            for _ in range(random.randint(0, MAX_DAILY_VISITOR_COUNT)):
                record_shop_visit(_create_visitor(), product.id)
        if age_days >= MIN_ORDER_AGE_DAYS and random.random() < DAILY_ORDER_PROBABILITY:
            qty = random.randint(1, 4)
            adjust_stock(product, qty)
            create_order(
                SeedOrder(
                    buyer=buyer.handle,
                    items={PRODUCT_TITLE: qty},
                    status=OrderStatus.DELIVERED,
                    age_hours=age_days * 24,
                )
            )


def submit_seeded_payouts() -> None:
    for payout_id in db.session.scalars(select(Payout.id)):
        submit_payout(payout_id)


def _create_visitor() -> User:
    name = generate_name()
    handle = f"visitor{token_hex(6)}"
    visitor = User(auth_subject=f"{handle}@example.com", handle=handle, display_name=name.display_name)
    db.session.add(visitor)
    db.session.flush()
    return visitor
