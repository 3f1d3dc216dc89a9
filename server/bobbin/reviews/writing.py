from uuid import UUID

from sqlalchemy import select, update

from bobbin.content_filter.screening import reject_blocked_text, screen_text
from bobbin.core.database import db, flush_unless_duplicate
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.models.accounts import User
from bobbin.models.notifications import NotificationType
from bobbin.models.orders import OrderRole, OrderStatus, PayMethod
from bobbin.models.products import Product
from bobbin.models.reviews import Review
from bobbin.notifications.recording import record_notification
from bobbin.orders.parties import lock_order_as
from bobbin.reviews.schemas import CreateReviewRequest, ReviewReplyRequest
from bobbin.shops.access import load_own_shop


def submit_review(author: User, order_id: UUID, draft: CreateReviewRequest) -> UUID:
    order = lock_order_as(author, order_id, OrderRole.BUYER)
    if order.status is not OrderStatus.DELIVERED:
        message = f"Expected status delivered for order_id={order_id}, got {order.status}"
        raise ApiError(ErrorCode.INVALID_ORDER_STATUS, message)
    if all(item.product_id != draft.product_id for item in order.items):
        raise NotFoundError("order item", draft.product_id)
    # A refunded unlock can be repeated at no cost.
    own_reviews = select(Review).filter_by(product_id=draft.product_id, author_id=author.id)
    if order.pay_method is PayMethod.TOKENS and db.session.scalar(own_reviews.exists().select()):
        raise ApiError(ErrorCode.ALREADY_REVIEWED, f"The caller has reviewed product_id={draft.product_id}")

    review = Review(
        **dict(draft),
        order_id=order_id,
        shop_id=order.shop_id,
        author_id=author.id,
        verified=order.buyer_id == author.id,
    )
    db.session.add(review)
    flush_unless_duplicate(ApiError(ErrorCode.ALREADY_REVIEWED, f"This item of order_id={order_id} has a review"))

    adjust_rating_count(review, 1)
    record_notification(NotificationType.REVIEW, order.shop.owner_id, actor_id=author.id, review_id=review.id)
    screen_text(review, review.body)
    return review.id


def adjust_rating_count(review: Review, delta: int) -> None:
    rating_count = Product.rating_counts[review.rating]
    db.session.execute(
        update(Product).filter_by(id=review.product_id).values({rating_count: rating_count + delta}),
        execution_options={"synchronize_session": False},
    )


def set_seller_reply(seller: User, review_id: UUID, reply: ReviewReplyRequest) -> None:
    reject_blocked_text(reply, "seller_reply")
    review = db.session.scalar(select(Review).filter_by(id=review_id, shop_id=load_own_shop(seller).id))
    if review is None:
        raise NotFoundError("review", review_id)
    review.seller_reply = reply.seller_reply or None
    if review.seller_reply:
        record_notification(NotificationType.REVIEW_REPLY, review.author_id, actor_id=seller.id, review_id=review.id)
