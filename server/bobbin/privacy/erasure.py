"""Erases a deleted member's personal data and files. Repeating it changes nothing.

Orders, ledgers, store purchases and library entries stay as accounting records, under an ID that names nobody.
"""

from sqlalchemy import Delete, Text, Update, and_, cast, delete, exists, func, or_, select, update

from bobbin.core.database import db
from bobbin.library.versions import has_buyers
from bobbin.media.attachments import delete_media
from bobbin.models.accounts import Device, User, UserRole
from bobbin.models.addresses import Address
from bobbin.models.analytics import PostReferral, ShopVisit
from bobbin.models.hobbies import UserHobby
from bobbin.models.library import LessonProgress, ProductContent
from bobbin.models.media import Media, MediaStatus
from bobbin.models.messaging import Message, MessageType
from bobbin.models.moderation import ModerationAction, ModerationCase, Report
from bobbin.models.notifications import Notification, NotificationType
from bobbin.models.orders import Dispute, DisputeStatus, Order, OrderItem, OrderStatus
from bobbin.models.payouts import Payout, TransferStatus
from bobbin.models.posts import Bookmark, Hashtag, Like, Post
from bobbin.models.privacy import AccountDeletion
from bobbin.models.products import CartItem, Product, ProductBookmark, ProductStatus
from bobbin.models.projects import Project, ProjectFollow
from bobbin.models.reviews import Review
from bobbin.models.shops import PayoutStatus, ShippingOption, Shop
from bobbin.models.tokens import TokenTransfer
from bobbin.privacy.anonymization import anonymize_content, unlink_mentions
from bobbin.privacy.ownership import IS_OWN_ORDER, SHOP_ID
from bobbin.visibility import VIEWER_ID

_own_case_ids = select(ModerationCase.id).where(ModerationCase.owner_id == VIEWER_ID)
_has_unsent_payout = exists().where(
    Payout.shop_id == SHOP_ID, Payout.status.in_([TransferStatus.QUEUED, TransferStatus.SUBMITTED])
)
_is_disputed = Order.dispute_status.is_not_distinct_from(DisputeStatus.OPEN)
_has_open_dispute = exists().where(IS_OWN_ORDER, _is_disputed)
_has_undelivered_sale = exists().where(Order.shop_id == SHOP_ID, Order.status == OrderStatus.SHIPPED)
# Until then the payout account or a dispute's evidence is needed, and the erasure is repeated.
_is_settled = and_(~_has_unsent_payout.correlate(None), ~_has_open_dispute, ~_has_undelivered_sale)

ERASURE_STATEMENTS: list[Update | Delete] = [
    update(User).where(User.id == VIEWER_ID).values(auth_subject=None, muted_notifications=[], role=UserRole.MEMBER),
    delete(Device).where(Device.user_id == VIEWER_ID),
    delete(UserHobby).where(UserHobby.user_id == VIEWER_ID),
    delete(Address).where(Address.user_id == VIEWER_ID),
    delete(Bookmark).where(Bookmark.user_id == VIEWER_ID),
    delete(ProductBookmark).where(ProductBookmark.user_id == VIEWER_ID),
    delete(Project).where(Project.owner_id == VIEWER_ID),
    delete(ProjectFollow).where(ProjectFollow.user_id == VIEWER_ID),
    delete(PostReferral).where(PostReferral.user_id == VIEWER_ID),
    delete(CartItem).where(CartItem.user_id == VIEWER_ID),
    delete(ShopVisit).where(ShopVisit.viewer_id == VIEWER_ID),
    delete(LessonProgress).where(LessonProgress.user_id == VIEWER_ID),
    delete(Notification).where(Notification.recipient_id == VIEWER_ID),
    # These would tie the account to its anonymous content.
    delete(Notification).where(
        Notification.actor_id == VIEWER_ID, Notification.type.not_in([NotificationType.ORDER, NotificationType.LIKE])
    ),
    update(Message).where(Message.sender_id == VIEWER_ID).values(encrypted_text=None),
    update(Message)
    .where(Message.sender_id == VIEWER_ID, Message.type == MessageType.CONTENT)
    .values(type=MessageType.DELETED, media_key=None, post_id=None, product_id=None),
    update(TokenTransfer)
    .where(or_(TokenTransfer.sender_id == VIEWER_ID, TokenTransfer.recipient_id == VIEWER_ID))
    .values(note=""),
    update(Order)
    .where(Order.buyer_id == VIEWER_ID)
    .values(shipping_address=Order.shipping_address.concat({"label": ""})),
    # A carrier shows the address to anyone who has the tracking number.
    update(Order).where(Order.buyer_id == VIEWER_ID, ~_is_disputed).values(tracking_no=None),
    update(Dispute)
    .where(Dispute.order_id == Order.id, Order.buyer_id == VIEWER_ID, ~_is_disputed)
    .values(description=""),
    update(Dispute).where(Dispute.order_id == Order.id, IS_OWN_ORDER, ~_is_disputed).values(seller_answer=""),
    update(Report).where(or_(Report.reporter_id == VIEWER_ID, Report.case_id.in_(_own_case_ids))).values(note=""),
    update(ModerationAction).where(ModerationAction.case_id.in_(_own_case_ids)).values(note="", appeal_text=""),
    update(ModerationCase).where(ModerationCase.owner_id == VIEWER_ID).values(encrypted_snapshot=None),
    update(Review).where(Review.shop_id == SHOP_ID).values(seller_reply=None),
    delete(ShippingOption).where(ShippingOption.shop_id == SHOP_ID),
    update(Shop)
    .where(Shop.owner_id == VIEWER_ID)
    .values(name="#" + func.right(cast(Shop.id, Text), 12), description="", return_policy="", is_paused=True),
    update(Shop)
    .where(Shop.owner_id == VIEWER_ID, _is_settled)
    .values(
        payout_status=PayoutStatus.NONE,
        payout_account_id=None,
        encrypted_account_ref=None,
        payout_account_last_digits=None,
    ),
    update(Payout)
    .where(Payout.shop_id == SHOP_ID, _is_settled)
    .values(encrypted_account_ref=None, account_last_digits=None),
    delete(AccountDeletion).where(AccountDeletion.user_id == VIEWER_ID, _is_settled),
]

# The files and lessons that buyers have in their libraries.
_sold_media_keys = (
    select(ProductContent.media_key)
    .join(Product)
    .where(Product.shop_id == SHOP_ID, ProductContent.media_key.is_not(None))
)
ERASABLE_MEDIA_KEYS_QUERY = select(Media.key).where(
    Media.uploader_id == VIEWER_ID, Media.status != MediaStatus.DELETED, Media.key.not_in(_sold_media_keys)
)


def erase_account(user: User, *, should_delete_posts: bool) -> None:
    parameters = {"viewer_id": user.id}
    unlink_mentions(user)
    _delete_likes(user)
    _erase_products(user)
    for statement in ERASURE_STATEMENTS:
        db.session.execute(statement, parameters, execution_options={"synchronize_session": False})
    anonymize_content(user, should_delete=should_delete_posts)
    db.session.execute(delete(Hashtag).filter_by(post_count=0))
    delete_media(db.session.scalars(ERASABLE_MEDIA_KEYS_QUERY, parameters).all())


def _delete_likes(user: User) -> None:
    liked_post_ids = delete(Like).filter_by(user_id=user.id).returning(Like.post_id).cte()
    db.session.execute(update(Post).where(Post.id.in_(select(liked_post_ids))).values(like_count=Post.like_count - 1))


def _erase_products(user: User) -> None:
    """A product that has been ordered keeps its title, as its orders do."""
    is_ordered = exists().where(OrderItem.product_id == Product.id)
    rows = db.session.execute(select(Product, is_ordered).where(Product.shop_id == SHOP_ID), {"viewer_id": user.id})
    for product, has_orders in rows.all():
        product.status = ProductStatus.ARCHIVED
        product.title = product.title if has_orders else ""
        product.description, product.cover_key, product.attachments = "", None, []
        product.contents = (
            [content for content in product.contents if content.media_key] if has_buyers(product.id) else []
        )
        for content in product.contents:
            content.pending_media_key = None
