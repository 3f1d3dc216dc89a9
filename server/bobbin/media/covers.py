"""The rendition prefix of the first media item of the enclosing query's row. It is null without media."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, select

from bobbin.models.channels import Thread, ThreadAttachment
from bobbin.models.media import Attachment, Media
from bobbin.models.posts import Post, PostAttachment
from bobbin.models.products import Product
from bobbin.visibility import is_unmoderated


def select_cover_prefix(
    attachment_model: type[Attachment], is_attached: ColumnElement[bool]
) -> ScalarSelect[str | None]:
    return (
        select(Media.rendition_prefix)
        .join(attachment_model)
        .where(is_attached, attachment_model.sort_order == 0)
        .correlate_except(attachment_model, Media)
        .scalar_subquery()
    )


def select_product_cover_prefix(product_id: SQLColumnExpression[UUID]) -> ScalarSelect[str | None]:
    return (
        select(Media.rendition_prefix)
        .join(Product, Product.cover_key == Media.key)
        .where(Product.id == product_id, is_unmoderated(Product))
        .correlate_except(Product, Media)
        .scalar_subquery()
    )


POST_COVER_PREFIX = select_cover_prefix(PostAttachment, PostAttachment.post_id == Post.id)
THREAD_COVER_PREFIX = select_cover_prefix(ThreadAttachment, ThreadAttachment.thread_id == Thread.id)
