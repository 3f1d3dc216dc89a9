"""What moderators do. Each action is logged, and each but a refund has one that reverses it."""

from uuid import UUID

from sqlalchemy import select, update

from bobbin.accounts.events import emit_account_updated
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.media.attachments import lock_media
from bobbin.media.relocation import set_media_private
from bobbin.models.accounts import User, UserStatus
from bobbin.models.media import Media
from bobbin.models.messaging import Message
from bobbin.models.moderation import (
    AppealStatus,
    ModerationAction,
    ModerationActionType,
    ModerationCase,
    ModerationState,
    Report,
    ReportStatus,
)
from bobbin.models.orders import DisputeStatus, Order, OrderAction, OrderStatus
from bobbin.models.privacy import AccountDeletion
from bobbin.moderation.access import load_assignable_case
from bobbin.moderation.available_actions import find_last_dismissal, list_case_actions
from bobbin.moderation.cases import set_case_state, update_hold, update_queue
from bobbin.moderation.notices import notify_owner
from bobbin.moderation.schemas import ModerationActionRequest
from bobbin.moderation.snapshots import take_snapshot
from bobbin.moderation.targets import Target, find_target
from bobbin.orders.disputes import set_dispute_status
from bobbin.orders.events import record_order_event
from bobbin.orders.lifecycle import apply_order_action


def decide_case(moderator: User, case_id: UUID, request: ModerationActionRequest) -> None:
    case = load_assignable_case(moderator, case_id)
    lock_media(Media.key.in_(take_snapshot(find_target(case.target_type, case.target_id)).media_keys))
    owner = db.session.get_one(User, case.owner_id, with_for_update={"key_share": True}, populate_existing=True)
    target = find_target(case.target_type, case.target_id, should_lock=True)
    db.session.refresh(case, with_for_update={"key_share": True})
    is_refunded = isinstance(target, Order) and target.status is OrderStatus.REFUNDED
    if request.type not in list_case_actions(case, owner, is_refunded=is_refunded):
        raise ApiError(ErrorCode.CASE_CHANGED, f"type={request.type} is not available for case_id={case_id}")

    # Otherwise the item that caused a suspension would return with the account.
    has_shown_content = case.state is not ModerationState.HIDDEN and not isinstance(target, User | Order)
    if request.type is ModerationActionType.SUSPEND and has_shown_content:
        _perform_action(moderator, case, owner, target, request.model_copy(update={"type": ModerationActionType.HIDE}))
    _perform_action(moderator, case, owner, target, request)


def _perform_action(
    moderator: User, case: ModerationCase, owner: User, target: Target | None, request: ModerationActionRequest
) -> None:
    action = ModerationAction(moderator_id=moderator.id, **dict(request))
    case.actions.append(action)
    db.session.flush()
    match action.type:
        case ModerationActionType.DISMISS:
            _close_reports(case.open_reports, ReportStatus.DISMISSED, action)
        case ModerationActionType.REOPEN:
            _reopen_reports(case)
        case ModerationActionType.HIDE:
            _close_reports(case.open_reports, ReportStatus.ACTIONED, action)
            _set_hidden(case, target, is_hidden=True)
        case ModerationActionType.RESTORE:
            _close_reports(case.reports, ReportStatus.DISMISSED, action)
            _reverse_actions(case, ModerationActionType.HIDE)
            _set_hidden(case, target, is_hidden=False)
        case ModerationActionType.SUSPEND:
            # A dispute still needs its own decision.
            _close_reports([] if isinstance(target, Order) else case.open_reports, ReportStatus.ACTIONED, action)
            _set_account_status(owner, UserStatus.SUSPENDED)
        case ModerationActionType.UNSUSPEND:
            _reverse_suspension(owner)
            _set_account_status(owner, UserStatus.ACTIVE)
        case ModerationActionType.REJECT_APPEAL:
            for appealed_action in case.appealed_actions:
                appealed_action.appeal_status = AppealStatus.REJECTED
    if isinstance(target, Order):
        _decide_dispute(target, action.type)
    update_hold(case, target)
    update_queue(case)
    notify_owner(case, action)


def _close_reports(reports: list[Report], status: ReportStatus, action: ModerationAction) -> None:
    for report in reports:
        report.status, report.action_id = status, action.id


def _reopen_reports(case: ModerationCase) -> None:
    if dismissal := find_last_dismissal(case):
        dismissal.is_reversed = True
        for report in case.reports:
            if report.action_id == dismissal.id:
                report.status, report.action_id = ReportStatus.OPEN, None


def _set_hidden(case: ModerationCase, target: Target | None, *, is_hidden: bool) -> None:
    set_case_state(case, target, ModerationState.HIDDEN if is_hidden else ModerationState.VISIBLE)
    # The photo of a message is always private, and held media moves according to its status.
    if not isinstance(target, Message | Media):
        set_media_private(take_snapshot(target).media_keys, is_private=is_hidden)


def _reverse_actions(case: ModerationCase, action_type: ModerationActionType) -> None:
    for action in case.actions:
        if action.type is action_type and not action.is_reversed:
            action.is_reversed = True
            action.appeal_status = action.appeal_status and AppealStatus.GRANTED


def _reverse_suspension(owner: User) -> None:
    """The suspension may belong to another of the owner's cases."""
    cases_query = (
        select(ModerationCase)
        .filter_by(owner_id=owner.id)
        .join(ModerationAction)
        .filter_by(type=ModerationActionType.SUSPEND, is_reversed=False)
        .with_for_update(key_share=True, of=ModerationCase)
    )
    for case in db.session.scalars(cases_query):
        _reverse_actions(case, ModerationActionType.SUSPEND)
        update_queue(case)


def _set_account_status(user: User, status: UserStatus) -> None:
    if user.status is UserStatus.DELETED:
        db.session.execute(
            update(AccountDeletion).filter_by(user_id=user.id).values(was_suspended=status is UserStatus.SUSPENDED)
        )
        return
    user.status = status
    emit_account_updated(user.id)


def _decide_dispute(order: Order, action_type: ModerationActionType) -> None:
    match action_type:
        case ModerationActionType.REFUND:
            apply_order_action(order, OrderAction.UPHOLD_DISPUTE)
        case ModerationActionType.DISMISS:
            set_dispute_status(order, DisputeStatus.REJECTED)
            record_order_event(order, OrderAction.REJECT_DISPUTE)
        case ModerationActionType.REOPEN:
            set_dispute_status(order, DisputeStatus.OPEN)
            record_order_event(order, OrderAction.REOPEN_DISPUTE)
