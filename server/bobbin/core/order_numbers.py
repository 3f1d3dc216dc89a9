"""Order numbers, such as "7K3MX-9QPD2"."""

import re
import secrets

# Without characters that look alike, and without the vowels that could spell a word.
ALPHABET = "23456789BCDFGHJKMNPQRSTVWXZ"
GROUP_LENGTH = 5
PAYMENT_TOKEN_BYTES = 16


def generate_order_number() -> str:
    return normalize_order_number("".join(secrets.choice(ALPHABET) for _ in range(2 * GROUP_LENGTH)))


def normalize_order_number(text: str) -> str:
    """Restore the case and hyphen that a bank statement may have lost."""
    characters = re.sub(r"[\s-]", "", text).upper()
    return f"{characters[:GROUP_LENGTH]}-{characters[GROUP_LENGTH:]}"


def generate_payment_token() -> str:
    """Return the secret of an order's payment page."""
    return secrets.token_hex(PAYMENT_TOKEN_BYTES)
