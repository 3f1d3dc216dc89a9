"""Keeps `Product.price_euro_micros`, by which prices in different currencies are sorted, at the daily rates."""

from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from celery import shared_task
from sqlalchemy import select, update

from bobbin.content_links import PRICE_COLUMNS
from bobbin.core.database import db
from bobbin.core.money import TOKEN_CURRENCY, convert_to_major_units
from bobbin.core.pagination import MIN_UUID
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.registry import get_integrations
from bobbin.models.products import LISTED_STATUSES, Product
from bobbin.models.shops import Shop
from bobbin.regions.currencies import MICROS_PER_UNIT, load_current_rates, store_rates
from bobbin.tokens.pricing import PURCHASE_DOLLARS_PER_TOKEN

RANKING_BATCH_SIZE = 200

PRICES_QUERY = select(Product.id, *PRICE_COLUMNS).join_from(Product, Shop)


def convert_to_euro_micros(amount_minor: int, currency: str, rates: Mapping[str, Decimal]) -> int | None:
    amount = convert_to_major_units(amount_minor, currency)
    if currency == TOKEN_CURRENCY:
        amount, currency = amount * PURCHASE_DOLLARS_PER_TOKEN, "USD"
    return round(amount * MICROS_PER_UNIT / rates[currency]) if currency in rates else None


def rank_price(product: Product) -> None:
    price = db.session.execute(PRICES_QUERY.where(Product.id == product.id)).one()
    product.price_euro_micros = convert_to_euro_micros(price.price_minor, price.currency, load_current_rates())


@shared_task
def refresh_exchange_rates() -> None:
    source = get_integrations().exchange_rate_source
    if source is None:
        return
    daily_rates = source.fetch_rates()
    previous_rates = load_current_rates()
    store_rates(daily_rates)
    if load_current_rates() != previous_rates:
        enqueue_after_commit(rank_prices, MIN_UUID)


@shared_task
def rank_prices(after_product_id: UUID) -> None:
    """Update one batch and enqueue the next, so that a checkout never waits long for a row lock."""
    rates = load_current_rates()
    rows = db.session.execute(
        PRICES_QUERY.where(Product.id > after_product_id, Product.status.in_(LISTED_STATUSES))
        .order_by(Product.id)
        .limit(RANKING_BATCH_SIZE)
        .with_for_update(key_share=True, of=Product)
    ).all()
    if rows:
        changes = [
            {"id": row.id, "price_euro_micros": convert_to_euro_micros(row.price_minor, row.currency, rates)}
            for row in rows
        ]
        db.session.execute(update(Product), changes)
        enqueue_after_commit(rank_prices, rows[-1].id)
