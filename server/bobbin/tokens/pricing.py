from decimal import Decimal

# The keys are the product IDs in both stores, which also hold the prices.
TOKEN_COUNT_BY_PACK_ID = {"tokens_100": 100, "tokens_500": 500, "tokens_1200": 1200}
CREATOR_SHARE_PERCENT = 80

# In the smallest pack.
PURCHASE_DOLLARS_PER_TOKEN = Decimal("0.0149")
PAYOUT_DOLLARS_PER_TOKEN = Decimal("0.01")


def calculate_creator_share(token_count: int) -> int:
    return token_count * CREATOR_SHARE_PERCENT // 100
