from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, Integer, UniqueConstraint, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bobbin.core.database import CreationTime, MinorAmount, Model, UuidPrimaryKey
from bobbin.models.library import ProductContent
from bobbin.models.media import Attachment
from bobbin.models.moderation import ModeratedContent
from bobbin.models.search_columns import create_search_column, create_search_index

RATINGS = range(1, 6)

_review_count_sql = " + ".join(f"rating_counts[{rating}]" for rating in RATINGS)
_rating_total_sql = " + ".join(f"{rating} * rating_counts[{rating}]" for rating in RATINGS)


class ProductType(StrEnum):
    PHYSICAL = auto()
    DIGITAL = auto()
    COURSE = auto()


class ProductStatus(StrEnum):
    DRAFT = auto()
    ACTIVE = auto()
    SOLD_OUT = auto()
    ARCHIVED = auto()


LISTED_STATUSES = (ProductStatus.ACTIVE, ProductStatus.SOLD_OUT)


class ProductAttachment(Attachment):
    __tablename__ = "product_attachments"

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"), primary_key=True)


class Product(ModeratedContent):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("shop_id", "idempotency_key"),
        CheckConstraint("stock >= 0", name="non_negative_stock"),
        CheckConstraint("price_minor > 0", name="positive_price"),
        CheckConstraint("token_price >= 0", name="non_negative_token_price"),
        CheckConstraint(
            "(type = 'physical') = ALL (ARRAY[price_minor IS NOT NULL, stock IS NOT NULL, token_price IS NULL])",
            name="price_matches_type",
        ),
        CheckConstraint(
            "status NOT IN ('active', 'sold_out') OR (status = 'active') = (stock > 0)", name="status_matches_stock"
        ),
        Index(None, "shop_id", "created_at", "id"),
        create_search_index(),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    hobby_id: Mapped[int] = mapped_column(ForeignKey("hobbies.id"))
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="SET NULL"))
    type: Mapped[ProductType] = mapped_column(default=ProductType.PHYSICAL)
    title: Mapped[str]
    description: Mapped[str]
    # A physical product has a price in the shop's currency and a stock. Any other has a token price.
    price_minor: Mapped[MinorAmount | None]
    token_price: Mapped[int | None]
    # The units that can still be ordered. Those in orders, paid or not, have been subtracted.
    stock: Mapped[int | None]
    # The files or lessons that have passed the media pipeline.
    content_count: Mapped[int] = mapped_column(server_default="0")
    # False while a product without buyers has a file or lesson that has not passed it.
    are_contents_ready: Mapped[bool] = mapped_column(server_default="true")
    status: Mapped[ProductStatus] = mapped_column(default=ProductStatus.DRAFT)
    # The first photo that has passed the media pipeline. Buyers see no product without one.
    cover_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    # The number of reviews with 1 to 5 stars.
    rating_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer), server_default="{0,0,0,0,0}")
    idempotency_key: Mapped[str]
    first_listed_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    # Compares prices across currencies. Null without an exchange rate.
    price_euro_micros: Mapped[int | None] = mapped_column(BigInteger)
    # The ranks order the marketplace, highest first. A product without an exchange rate is last by either price.
    high_price_rank: Mapped[int] = mapped_column(
        BigInteger, Computed("coalesce(price_euro_micros, -1)", persisted=True)
    )
    low_price_rank: Mapped[int] = mapped_column(
        BigInteger, Computed(f"-coalesce(price_euro_micros, {2**62})", persisted=True)
    )
    # The average, in thousandths, with two extra ratings of 3, so that one review does not outrank many.
    rating_rank: Mapped[int] = mapped_column(
        BigInteger, Computed(f"1000::bigint * ({_rating_total_sql} + 6) / ({_review_count_sql} + 2)", persisted=True)
    )
    search_text: Mapped[str] = create_search_column("title")

    attachments: Mapped[list[ProductAttachment]] = relationship(cascade="all, delete-orphan")
    contents: Mapped[list[ProductContent]] = relationship(cascade="all, delete-orphan")


_is_active = Product.status == ProductStatus.ACTIVE
Index("ix_products_hobby", Product.hobby_id, Product.first_listed_at, Product.id, postgresql_where=_is_active)
Index(
    "ix_products_hobby_high_price", Product.hobby_id, Product.high_price_rank, Product.id, postgresql_where=_is_active
)
Index("ix_products_hobby_low_price", Product.hobby_id, Product.low_price_rank, Product.id, postgresql_where=_is_active)
Index("ix_products_hobby_rating", Product.hobby_id, Product.rating_rank, Product.id, postgresql_where=_is_active)
Index("ix_products_newest", Product.first_listed_at, Product.id, postgresql_where=_is_active)
Index("ix_products_high_price", Product.high_price_rank, Product.id, postgresql_where=_is_active)
Index("ix_products_low_price", Product.low_price_rank, Product.id, postgresql_where=_is_active)
Index("ix_products_rating", Product.rating_rank, Product.id, postgresql_where=_is_active)
Index("ix_products_exact_title", Product.search_text, postgresql_using="hash")
# The "simple" configuration does no stemming, because shops write in any language.
PRODUCT_WORDS = func.to_tsvector(
    text("'simple'"), func.normalize_search_text(Product.title.op("||")(text("' '")).op("||")(Product.description))
)
Index(
    "ix_products_words",
    PRODUCT_WORDS,
    postgresql_using="gin",
    postgresql_with={"fastupdate": "off"},
    postgresql_where=_is_active,
)
Index("ix_products_project_id", Product.project_id, postgresql_where=Product.project_id.is_not(None))
Index("ix_products_type", Product.type, postgresql_where=_is_active)


class ProductBookmark(Model):
    __tablename__ = "product_bookmarks"
    __table_args__ = (Index(None, "user_id", "created_at", "product_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    created_at: Mapped[CreationTime]


class CartItem(Model):
    __tablename__ = "cart_items"
    __table_args__ = (CheckConstraint("qty > 0", name="positive_qty"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True, index=True)
    qty: Mapped[int]
    created_at: Mapped[CreationTime]
