from bobbin.models.accounts import User, UserRole, UserStatus
from bobbin.models.moderation import ModerationAction, ModerationActionType, ModerationCase, ModerationState, TargetType


def list_case_actions(case: ModerationCase, owner: User, *, is_refunded: bool) -> list[ModerationActionType]:
    """Return the actions that `case` allows now, in the order of their buttons."""
    is_order = case.target_type is TargetType.ORDER
    is_hidden = case.state is ModerationState.HIDDEN
    is_open = bool(case.open_reports)
    has_suspension = any(
        action.type is ModerationActionType.SUSPEND and not action.is_reversed for action in case.actions
    )
    availability_by_type = {
        ModerationActionType.REJECT_APPEAL: bool(case.appealed_actions),
        ModerationActionType.DISMISS: is_open,
        ModerationActionType.REOPEN: not (is_open or is_hidden or is_refunded)
        and find_last_dismissal(case) is not None,
        ModerationActionType.REFUND: is_order and is_open,
        ModerationActionType.HIDE: not is_order and not is_hidden,
        ModerationActionType.RESTORE: is_hidden,
        ModerationActionType.SUSPEND: owner.status is UserStatus.ACTIVE and owner.role is not UserRole.MODERATOR,
        ModerationActionType.UNSUSPEND: owner.status is UserStatus.SUSPENDED or has_suspension,
    }
    return [action_type for action_type, is_available in availability_by_type.items() if is_available]


def find_last_dismissal(case: ModerationCase) -> ModerationAction | None:
    dismissals = [action for action in case.actions if action.type is ModerationActionType.DISMISS]
    is_in_effect = dismissals and any(report.action_id == dismissals[-1].id for report in case.reports)
    return dismissals[-1] if is_in_effect else None
