from decimal import Decimal

from bobbin.core.settings import get_settings

# The keys are the product IDs in both stores, which also hold the prices.
TOKEN_COUNT_BY_PACK_ID = {"tokens_100": 100, "tokens_500": 500, "tokens_1200": 1200}

# In the smallest pack.
PURCHASE_DOLLARS_PER_TOKEN = Decimal("0.0149")


def calculate_creator_share(token_count: int) -> int:
    return token_count * get_settings().creator_share_percent // 100
