from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.clock import get_current_time
from bobbin.core.database import CreationTime, Model, UuidPrimaryKey
from bobbin.models.moderation import ModeratedContent


class Conversation(Model):
    """Its row lock serializes the messages and membership changes of a conversation."""

    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("num_nonnulls(name, owner_id) = CASE WHEN is_group THEN 2 ELSE 0 END", name="group_columns"),
    )

    id: Mapped[UuidPrimaryKey]
    # Makes creation idempotent: the two user IDs, or a group's creator and idempotency key.
    external_id: Mapped[str] = mapped_column(unique=True)
    is_group: Mapped[bool]
    name: Mapped[str | None]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[CreationTime]


class ConversationMember(Model):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # Messages up to this sequence number predate the membership, and are hidden from the member.
    joined_sequence: Mapped[int] = mapped_column(default=0)
    read_sequence: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class MessageType(StrEnum):
    # What a member sent: text, an image or a card.
    CONTENT = auto()
    DELETED = auto()
    # The other types record a change of a group.
    GROUP_CREATED = auto()
    GROUP_RENAMED = auto()
    MEMBER_ADDED = auto()
    MEMBER_REMOVED = auto()
    MEMBER_LEFT = auto()


class Message(ModeratedContent):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "sequence"), UniqueConstraint("sender_id", "idempotency_key"))

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    # Counts from 1 in each conversation, in commit order.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[MessageType]
    # A Fernet token. See core/encryption.py.
    encrypted_text: Mapped[bytes | None]
    media_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), unique=True)
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"))
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"))
    # The member who was added or removed.
    target_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    created_at: Mapped[CreationTime]


# Deleting a draft product checks this foreign key.
Index("ix_messages_product_id", Message.product_id, postgresql_where=Message.product_id.is_not(None))
