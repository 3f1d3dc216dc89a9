"""The rows that a member's export contains. None of them names who reported or blocked the member."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select

from bobbin.core.database import AnySelect, Model
from bobbin.messaging.history import VISIBLE_MESSAGE_IDS
from bobbin.models.accounts import Device, User
from bobbin.models.addresses import Address
from bobbin.models.analytics import PostReferral, ShopVisit
from bobbin.models.channels import Channel, ChannelMember, Thread, ThreadAttachment
from bobbin.models.comments import Comment
from bobbin.models.hobbies import Hobby, UserHobby
from bobbin.models.library import LessonProgress, LibraryEntry, ProductContent
from bobbin.models.media import Media
from bobbin.models.messaging import Conversation, ConversationMember, Message
from bobbin.models.moderation import ModerationAction, ModerationCase, Report
from bobbin.models.notifications import Notification
from bobbin.models.orders import Dispute, Order, OrderEvent, OrderItem
from bobbin.models.payments import Payment, Refund, ShopLedgerEntry
from bobbin.models.payouts import Payout
from bobbin.models.posts import Bookmark, Like, Post, PostAttachment
from bobbin.models.privacy import DataExport
from bobbin.models.products import CartItem, Product, ProductAttachment, ProductBookmark
from bobbin.models.projects import Project, ProjectFollow, ProjectMaterial
from bobbin.models.relationships import Block, Follow
from bobbin.models.reviews import Review
from bobbin.models.shops import ShippingOption, Shop
from bobbin.models.tokens import PackOrder, StorePurchase, StoreRefund, TokenLedgerEntry, TokenTransfer, Wallet
from bobbin.moderation.notices import HEADING_BY_TYPE
from bobbin.privacy.ownership import IS_OWN_ORDER, SHOP_ID
from bobbin.visibility import VIEWER_ID, is_unmoderated

# Secrets, and values that only serve the database.
OMITTED_COLUMN_NAMES = {"idempotency_key", "payment_token", "push_token", "rendition_prefix", "external_id"}


def _select_rows(
    model: type[Model], *conditions: ColumnElement[bool], omitted_names: Collection[str] = ()
) -> AnySelect:
    columns = [
        column
        for column in model.__table__.columns
        if column.computed is None and column.name not in {*OMITTED_COLUMN_NAMES, *omitted_names}
    ]
    return select(*columns).where(*conditions)


_post_ids = select(Post.id).where(Post.author_id == VIEWER_ID)
_project_ids = select(Project.id).where(Project.owner_id == VIEWER_ID)
_thread_ids = select(Thread.id).where(Thread.author_id == VIEWER_ID)
_product_ids = select(Product.id).where(Product.shop_id == SHOP_ID)
_purchase_ids = select(Order.id).where(Order.buyer_id == VIEWER_ID)
_order_ids = select(Order.id).where(IS_OWN_ORDER)
_pack_order_ids = select(PackOrder.id).where(PackOrder.user_id == VIEWER_ID)
_is_own_payment = or_(Payment.order_id.in_(_purchase_ids), Payment.pack_order_id.in_(_pack_order_ids))
_payment_refs = select(Payment.ref).where(_is_own_payment)
_conversation_ids = select(ConversationMember.conversation_id).where(ConversationMember.user_id == VIEWER_ID)
_transaction_ids = select(StorePurchase.transaction_id).where(StorePurchase.user_id == VIEWER_ID)


def _select_handle(user_id: SQLColumnExpression[UUID]) -> ColumnElement[str]:
    return select(User.handle).where(User.id == user_id).label("handle")


QUERY_BY_FILE_NAME: dict[str, AnySelect] = {
    "account": _select_rows(User, User.id == VIEWER_ID),
    "devices": _select_rows(Device, Device.user_id == VIEWER_ID),
    "hobbies": select(Hobby.id, Hobby.name).join(UserHobby).where(UserHobby.user_id == VIEWER_ID),
    "addresses": _select_rows(Address, Address.user_id == VIEWER_ID),
    "following": _select_rows(Follow, Follow.follower_id == VIEWER_ID).add_columns(_select_handle(Follow.followee_id)),
    "followers": _select_rows(Follow, Follow.followee_id == VIEWER_ID).add_columns(_select_handle(Follow.follower_id)),
    "blocked": _select_rows(Block, Block.blocker_id == VIEWER_ID).add_columns(_select_handle(Block.blocked_id)),
    "notifications": _select_rows(Notification, Notification.recipient_id == VIEWER_ID),
    "media": _select_rows(Media, Media.uploader_id == VIEWER_ID),
    "posts": _select_rows(Post, Post.author_id == VIEWER_ID),
    "post_media": _select_rows(PostAttachment, PostAttachment.post_id.in_(_post_ids)),
    "projects": _select_rows(Project, Project.owner_id == VIEWER_ID),
    "project_materials": _select_rows(ProjectMaterial, ProjectMaterial.project_id.in_(_project_ids)),
    "followed_projects": _select_rows(ProjectFollow, ProjectFollow.user_id == VIEWER_ID),
    "products_opened_from_posts": _select_rows(PostReferral, PostReferral.user_id == VIEWER_ID),
    "comments": _select_rows(Comment, Comment.author_id == VIEWER_ID),
    "likes": _select_rows(Like, Like.user_id == VIEWER_ID),
    "saved_posts": _select_rows(Bookmark, Bookmark.user_id == VIEWER_ID),
    "owned_channels": _select_rows(Channel, Channel.owner_id == VIEWER_ID),
    "joined_channels": _select_rows(ChannelMember, ChannelMember.user_id == VIEWER_ID)
    .join(Channel)
    .add_columns(Channel.name),
    "threads": _select_rows(Thread, Thread.author_id == VIEWER_ID),
    "thread_media": _select_rows(ThreadAttachment, ThreadAttachment.thread_id.in_(_thread_ids)),
    "conversations": _select_rows(Conversation, Conversation.id.in_(_conversation_ids)),
    "conversation_settings": _select_rows(ConversationMember, ConversationMember.user_id == VIEWER_ID),
    "sent_messages": _select_rows(Message, Message.sender_id == VIEWER_ID),
    "received_messages": _select_rows(
        Message, Message.id.in_(VISIBLE_MESSAGE_IDS), Message.sender_id != VIEWER_ID, is_unmoderated(Message)
    ),
    "cart": _select_rows(CartItem, CartItem.user_id == VIEWER_ID),
    "saved_products": _select_rows(ProductBookmark, ProductBookmark.user_id == VIEWER_ID),
    "shop_visits": _select_rows(ShopVisit, ShopVisit.viewer_id == VIEWER_ID),
    "purchases": _select_rows(Order, Order.buyer_id == VIEWER_ID),
    "sales": _select_rows(Order, Order.shop_id == SHOP_ID, omitted_names=["shipping_address", "payment_ref"]),
    "order_items": _select_rows(OrderItem, OrderItem.order_id.in_(_order_ids)),
    "order_events": _select_rows(OrderEvent, OrderEvent.order_id.in_(_order_ids)),
    "disputes": _select_rows(Dispute, Dispute.order_id.in_(_order_ids)),
    "payments": _select_rows(Payment, _is_own_payment),
    "refunds": _select_rows(Refund, Refund.payment_ref.in_(_payment_refs)),
    "reviews": _select_rows(Review, Review.author_id == VIEWER_ID),
    "shop_reviews": _select_rows(Review, Review.shop_id == SHOP_ID, is_unmoderated(Review)),
    "library": _select_rows(LibraryEntry, LibraryEntry.user_id == VIEWER_ID),
    "lesson_progress": _select_rows(LessonProgress, LessonProgress.user_id == VIEWER_ID),
    "wallet": _select_rows(Wallet, Wallet.user_id == VIEWER_ID),
    "token_history": _select_rows(TokenLedgerEntry, TokenLedgerEntry.user_id == VIEWER_ID),
    "token_transfers": _select_rows(
        TokenTransfer, or_(TokenTransfer.sender_id == VIEWER_ID, TokenTransfer.recipient_id == VIEWER_ID)
    ),
    "token_orders": _select_rows(PackOrder, PackOrder.user_id == VIEWER_ID),
    "token_purchases": _select_rows(StorePurchase, StorePurchase.user_id == VIEWER_ID),
    "token_refunds": _select_rows(StoreRefund, StoreRefund.transaction_id.in_(_transaction_ids)),
    "shop": _select_rows(Shop, Shop.owner_id == VIEWER_ID),
    "shipping_options": _select_rows(ShippingOption, ShippingOption.shop_id == SHOP_ID),
    "products": _select_rows(Product, Product.shop_id == SHOP_ID),
    "product_media": _select_rows(ProductAttachment, ProductAttachment.product_id.in_(_product_ids)),
    "product_contents": _select_rows(ProductContent, ProductContent.product_id.in_(_product_ids)),
    "shop_earnings": _select_rows(ShopLedgerEntry, ShopLedgerEntry.shop_id == SHOP_ID),
    "payouts": _select_rows(Payout, Payout.shop_id == SHOP_ID),
    "exports": _select_rows(DataExport, DataExport.user_id == VIEWER_ID),
    "sent_reports": _select_rows(Report, Report.reporter_id == VIEWER_ID, omitted_names=["action_id"]),
    "moderation_notices": _select_rows(
        ModerationAction, ModerationAction.type.in_(HEADING_BY_TYPE), omitted_names=["moderator_id"]
    )
    .join(ModerationCase)
    .add_columns(ModerationCase.target_type, ModerationCase.target_id)
    .where(ModerationCase.owner_id == VIEWER_ID),
}
