from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.reviews.queries import load_product_reviews, load_review, load_shop_rating, load_shop_reviews
from bobbin.reviews.schemas import (
    CreateReviewRequest,
    RatingSummaryResponse,
    ReviewPageResponse,
    ReviewReplyRequest,
    ReviewResponse,
)
from bobbin.reviews.writing import set_seller_reply, submit_review

blueprint = Blueprint("reviews", __name__)


@blueprint.post("/orders/<uuid:order_id>/reviews")
@api_operation
def create_review(order_id: UUID, json: CreateReviewRequest) -> ReviewResponse:
    """Review an item of a delivered order, once."""
    return load_review(submit_review(get_current_user(), order_id, json))


@blueprint.put("/reviews/<uuid:review_id>/reply")
@api_operation
def reply_to_review(review_id: UUID, json: ReviewReplyRequest) -> ReviewResponse:
    """Set the seller's reply to a review of the caller's shop."""
    set_seller_reply(get_current_user(), review_id, json)
    return load_review(review_id)


@blueprint.get("/products/<uuid:product_id>/reviews")
@api_operation
def list_product_reviews(product_id: UUID, query: PageQuery) -> ReviewPageResponse:
    """List a product's reviews, newest first."""
    return load_product_reviews(get_current_user(), product_id, query)


@blueprint.get("/shops/<uuid:shop_id>/reviews")
@api_operation
def list_shop_reviews(shop_id: UUID, query: PageQuery) -> ReviewPageResponse:
    """List the reviews of all of a shop's products, newest first."""
    return load_shop_reviews(get_current_user(), shop_id, query)


@blueprint.get("/shops/<uuid:shop_id>/rating")
@api_operation
def get_shop_rating(shop_id: UUID) -> RatingSummaryResponse:
    """Count the ratings of all of a shop's products."""
    return load_shop_rating(get_current_user(), shop_id)
