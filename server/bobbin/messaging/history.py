"""Reading messages."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.accounts.summaries import PUBLIC_NAME, USER_SUMMARY_COLUMNS, build_user_summary, format_display_name
from bobbin.core.database import AnyRow, db
from bobbin.core.encryption import decrypt_text
from bobbin.core.errors import NotFoundError
from bobbin.core.pagination import ROW_LIMIT, Cursor, PageQuery
from bobbin.core.schemas import MAX_INTEGER_COLUMN_VALUE
from bobbin.media.urls import build_image_response
from bobbin.messaging.access import IS_MESSAGE_VISIBLE, IS_VIEWER_MEMBERSHIP, load_participation
from bobbin.messaging.schemas import MessagePageResponse, MessageResponse, SequenceNumber
from bobbin.models.accounts import User
from bobbin.models.media import Media, MediaStatus
from bobbin.models.messaging import Conversation, ConversationMember, Message
from bobbin.visibility import is_unmoderated

HIDDEN_MESSAGE_FIELDS = {"text": "", "image_status": None, "image": None, "post_id": None, "product_id": None}


MESSAGE_ROWS_QUERY = (
    select(
        Message.id,
        Message.conversation_id,
        Message.sequence,
        Message.type,
        (~is_unmoderated(Message)).label("is_hidden"),
        Message.encrypted_text,
        Message.post_id,
        Message.product_id,
        Message.idempotency_key,
        Message.created_at,
        *USER_SUMMARY_COLUMNS,
        Media.status.label("image_status"),
        Media.rendition_prefix,
        Media.width,
        Media.height,
        Media.thumbhash,
        select(PUBLIC_NAME).where(User.id == Message.target_user_id).correlate(Message).label("target_public_name"),
    )
    .join_from(Message, User, User.id == Message.sender_id)
    .outerjoin(Media, Media.key == Message.media_key)
)

VISIBLE_MESSAGE_IDS = (
    select(Message.id)
    .join(Conversation)
    .join(ConversationMember, IS_VIEWER_MEMBERSHIP)
    .where(IS_MESSAGE_VISIBLE)
    .correlate(None)
)
_page_ids = (
    VISIBLE_MESSAGE_IDS.where(
        Conversation.id == bindparam("conversation_id"), Message.sequence < bindparam("cursor_sequence")
    )
    .order_by(Message.sequence.desc())
    .limit(ROW_LIMIT)
)

MESSAGE_QUERY = MESSAGE_ROWS_QUERY.where(Message.id == bindparam("message_id"))
MESSAGES_BY_ID_QUERY = MESSAGE_ROWS_QUERY.where(Message.id.in_(bindparam("message_ids")))
MESSAGE_PAGE_QUERY = MESSAGE_ROWS_QUERY.where(Message.id.in_(_page_ids)).order_by(Message.sequence.desc())
VISIBLE_MESSAGE_QUERY = MESSAGE_ROWS_QUERY.where(
    Message.id.in_(VISIBLE_MESSAGE_IDS.where(Message.id == bindparam("message_id")))
)


class SequenceCursor(Cursor):
    sequence: SequenceNumber


def load_message_page(viewer: User, conversation_id: UUID, page: PageQuery) -> MessagePageResponse:
    load_participation(viewer, conversation_id)
    parameters = {
        "viewer_id": viewer.id,
        "conversation_id": conversation_id,
        "cursor_sequence": SequenceCursor.decode(page.cursor).sequence if page.cursor else MAX_INTEGER_COLUMN_VALUE,
        "row_limit": page.limit + 1,
    }
    rows = db.session.execute(MESSAGE_PAGE_QUERY, parameters).all()
    items = [_build_message(row) for row in rows[: page.limit]]
    next_cursor = SequenceCursor(sequence=items[-1].sequence).encode() if len(rows) > page.limit else None
    return MessagePageResponse(items=items, next_cursor=next_cursor)


def load_visible_message(viewer: User, message_id: UUID) -> MessageResponse:
    row = db.session.execute(VISIBLE_MESSAGE_QUERY, {"viewer_id": viewer.id, "message_id": message_id}).one_or_none()
    if row is None:
        raise NotFoundError("message", message_id)
    return _build_message(row)


def load_message(message_id: UUID) -> MessageResponse:
    """The caller checks who may see the message."""
    return _build_message(db.session.execute(MESSAGE_QUERY, {"message_id": message_id}).one())


def load_messages_by_id(message_ids: Collection[UUID]) -> dict[UUID, MessageResponse]:
    """The caller checks who may see the messages."""
    rows = db.session.execute(MESSAGES_BY_ID_QUERY, {"message_ids": list(message_ids)})
    return {row.id: _build_message(row) for row in rows}


def _build_message(row: AnyRow) -> MessageResponse:
    is_image_ready = row.image_status is MediaStatus.READY
    message = MessageResponse(
        **row._asdict(),
        sender=build_user_summary(row),
        target_name=None if row.target_public_name is None else format_display_name(row.target_public_name),
        text=decrypt_text(row.encrypted_text),
        image=(
            build_image_response(row.rendition_prefix, row.width, row.height, row.thumbhash) if is_image_ready else None
        ),
    )
    return message.model_copy(update=HIDDEN_MESSAGE_FIELDS) if message.is_hidden else message
