"""Creates draft products from an uploaded file. A draft is screened like any product once its seller edits it."""

from collections import Counter
from collections.abc import Collection, Iterable, Iterator
from hashlib import sha256
from itertools import count
from unicodedata import normalize

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.hobbies.catalog import require_known_hobbies
from bobbin.media.object_keys import get_upload_key
from bobbin.media.uploads import read_small_object
from bobbin.models.accounts import User
from bobbin.models.media import Media, MediaStatus
from bobbin.models.products import Product
from bobbin.models.shops import Shop
from bobbin.product_import.csv_file import CsvRecord, read_records
from bobbin.product_import.rows import ImportRow, convert_record
from bobbin.product_import.schemas import (
    MAX_IMPORT_BYTES,
    MAX_PREVIEW_ROW_COUNT,
    ImportRequest,
    ImportRowResponse,
    ImportRowStatus,
    ImportSummaryResponse,
)
from bobbin.shops.access import load_own_shop, lock_own_shop

VALID_STATUSES = (ImportRowStatus.NEW, ImportRowStatus.DUPLICATE)


def summarize_import(seller: User, media_key: str) -> ImportSummaryResponse:
    shop = load_own_shop(seller)
    return _build_summary(shop, _plan_import(shop, _read_upload(seller, media_key)).values())


def run_import(seller: User, request: ImportRequest) -> ImportSummaryResponse:
    """Create the new rows and skip the others, so repeating the request creates nothing."""
    require_known_hobbies([request.hobby_id], field_name="hobbyId")
    records = _read_upload(seller, request.key)
    shop = lock_own_shop(seller)
    rows_by_key = _plan_import(shop, records)
    products = [
        {
            "shop_id": shop.id,
            "hobby_id": request.hobby_id,
            "idempotency_key": key,
            "title": row.title,
            "description": row.description,
            "price_minor": row.price_minor,
            "stock": row.stock,
        }
        for key, row in rows_by_key.items()
        if row.status is ImportRowStatus.NEW
    ]
    if products:
        db.session.execute(insert(Product), products)
    return _build_summary(shop, rows_by_key.values())


def _read_upload(seller: User, media_key: str) -> list[CsvRecord]:
    enforce_rate_limit(get_settings().import_rate_limit, f"import:{seller.id}")
    byte_size = db.session.scalar(
        select(Media.byte_size).filter_by(key=media_key, uploader_id=seller.id, status=MediaStatus.UNATTACHED)
    )
    if byte_size is None:
        raise ApiError(ErrorCode.UPLOAD_NOT_FOUND, f"The caller has no unattached upload with key={media_key}")
    if byte_size > MAX_IMPORT_BYTES:
        raise ApiError(ErrorCode.IMPORT_TOO_LARGE, f"The file has more than {MAX_IMPORT_BYTES} bytes")
    return read_records(read_small_object(get_upload_key(media_key)))


def _plan_import(shop: Shop, records: list[CsvRecord]) -> dict[str, ImportRow]:
    """Return the rows by idempotency key. A product matches by its current title, or by its imported title."""
    existing_keys = _load_existing_keys(shop)
    rows = [convert_record(record, shop.currency) for record in records]
    rows_by_key = dict(zip(_generate_keys(row.title for row in rows), rows, strict=True))
    for key, row in rows_by_key.items():
        if row.status is ImportRowStatus.NEW and key in existing_keys:
            row.status = ImportRowStatus.DUPLICATE
    return rows_by_key


def _load_existing_keys(shop: Shop) -> set[str]:
    products = db.session.execute(select(Product.idempotency_key, Product.title).filter_by(shop_id=shop.id)).all()
    keys = {key for key, _ in products}
    for key, title in products:
        title_hash = _hash_title(title)
        if not key.startswith(title_hash):
            occurrence = next(number for number in count(1) if f"{title_hash}:{number}" not in keys)
            keys.add(f"{title_hash}:{occurrence}")
    return keys


def _generate_keys(titles: Iterable[str]) -> Iterator[str]:
    """Different listings can share a title, so a key also counts the title's occurrences."""
    occurrence_counts: Counter[str] = Counter()
    for title in titles:
        title_hash = _hash_title(title)
        occurrence_counts[title_hash] += 1
        yield f"{title_hash}:{occurrence_counts[title_hash]}"


def _hash_title(title: str) -> str:
    return "import:" + sha256(normalize("NFKC", title).casefold().encode()).hexdigest()


def _build_summary(shop: Shop, rows: Collection[ImportRow]) -> ImportSummaryResponse:
    counts = Counter(row.status for row in rows)
    preview_rows = sorted(rows, key=lambda row: (row.status in VALID_STATUSES, row.status is ImportRowStatus.DUPLICATE))
    return ImportSummaryResponse(
        currency=shop.currency,
        new_count=counts[ImportRowStatus.NEW],
        duplicate_count=counts[ImportRowStatus.DUPLICATE],
        invalid_count=sum(row.status not in VALID_STATUSES for row in rows),
        rows=[ImportRowResponse.model_validate(row) for row in preview_rows[:MAX_PREVIEW_ROW_COUNT]],
    )
