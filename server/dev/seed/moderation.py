"""Creates at least one open case in each moderation queue, and a suspended member."""

from uuid import UUID, uuid4

from sqlalchemy import select

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.moderation import ModerationActionType, ModerationCase, ReportReason
from bobbin.models.orders import DisputeReason, Order, OrderItem
from bobbin.moderation.decisions import decide_case
from bobbin.moderation.notices import submit_appeal
from bobbin.moderation.reports import submit_report
from bobbin.moderation.schemas import CreateReportRequest, ModerationActionRequest
from bobbin.orders.disputes import save_dispute_answer, submit_dispute
from bobbin.orders.schemas import DisputeRequest
from bobbin.posts.publishing import submit_post
from bobbin.posts.schemas import CreatePostRequest
from dev.seed.support import backdate_events, get_hobby_id, get_user, load_product_by_title


def create_moderation_cases() -> None:
    spammer = User(auth_subject="dealsdaily@example.com", handle="dealsdaily", display_name="Deals Daily")
    db.session.add(spammer)
    _create_appeal(spammer)
    with backdate_events(age_hours=2):
        post_id = _publish_text(spammer, "Ten thousand new fans for a fiver. Link in my bio, today only!")
        for handle, note in [("ninepatch", ""), ("offcut", ""), ("fjordknits", "Same link on six hobbies.")]:
            report = CreateReportRequest(target_type="post", target_id=post_id, reason=ReportReason.SPAM, note=note)
            submit_report(get_user(handle), report)
    with backdate_events(age_hours=0.7):
        report = CreateReportRequest(
            target_type="product",
            target_id=load_product_by_title("Poppies print").id,
            reason=ReportReason.FRAUD,
            note="I think I’ve seen this painting in a book.",
        )
        submit_report(get_user("ridgewalker"), report)
    _create_dispute()
    _create_suspended_member()


def _publish_text(author: User, caption: str) -> UUID:
    return submit_post(
        author, CreatePostRequest(idempotency_key=uuid4().hex, hobby_id=get_hobby_id("knitting"), caption=caption)
    )


def _create_spam_case(author: User, action_type: ModerationActionType) -> ModerationCase:
    post_id = _publish_text(author, "Cheap followers for your craft shop. Message me!")
    case = db.session.scalars(select(ModerationCase).filter_by(target_id=post_id)).one()
    decide_case(get_user("samatbobbin"), case.id, ModerationActionRequest(type=action_type, reason=ReportReason.SPAM))
    return case


def _create_suspended_member() -> None:
    member = User(auth_subject="suspended@example.com", handle="fastfans", display_name="Fast Fans")
    db.session.add(member)
    with backdate_events(age_hours=50):
        _create_spam_case(member, ModerationActionType.SUSPEND)


def _create_appeal(author: User) -> None:
    with backdate_events(age_hours=30):
        case = _create_spam_case(author, ModerationActionType.HIDE)
    with backdate_events(age_hours=5):
        submit_appeal(author, case.actions[0].id, "I’m only trying to help small shops get noticed.")


def _create_dispute() -> None:
    buyer = get_user("mudlark")
    order_query = select(Order).filter_by(buyer_id=buyer.id).join(OrderItem).filter_by(title="Celadon teapot")
    order = db.session.scalars(order_query).one()
    with backdate_events(age_hours=20):
        submit_dispute(
            buyer,
            order.id,
            DisputeRequest(reason=DisputeReason.DAMAGED, description="A hairline crack has opened along the handle."),
        )
    with backdate_events(age_hours=16):
        save_dispute_answer(get_user("slowkiln"), order.id, "I’m sorry. I can send another after the next firing.")
