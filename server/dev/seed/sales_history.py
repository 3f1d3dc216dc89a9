"""Two months of visits, orders and payouts of the sample seller, for the Analytics and Payouts screens."""

from random import Random

from bobbin.analytics.visits import record_shop_visit
from bobbin.models.orders import OrderStatus
from bobbin.payouts.scheduling import create_due_payout
from bobbin.products.stock import adjust_stock
from dev.seed.data_files import MEMBERS, SeedOrder
from dev.seed.orders import create_order
from dev.seed.support import backdate_events, get_product, get_user

HISTORY_DAY_COUNT = 60
# More recent orders would still be on their way.
MIN_ORDER_AGE_DAYS = 7
DAILY_ORDER_PROBABILITY = 0.6
PRODUCT_TITLE = "Everyday mug"
TEST_LOGIN_HANDLES = {"alexmakes", "slowkiln", "samatbobbin"}


def create_sales_history() -> None:
    random = Random(3)
    product = get_product(PRODUCT_TITLE)
    members = [get_user(member.handle) for member in MEMBERS if member.handle not in TEST_LOGIN_HANDLES]

    for age_days in reversed(range(HISTORY_DAY_COUNT)):
        buyer, other_viewer = random.sample(members, 2)
        with backdate_events(age_days * 24):
            create_due_payout.run(product.shop_id)
            record_shop_visit(buyer, product.id)
            record_shop_visit(other_viewer, product.id)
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
