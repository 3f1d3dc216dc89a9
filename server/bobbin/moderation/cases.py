"""Changing a case. Locks are taken in this order: media, the owner, the item, the case."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.encryption import encrypt_text
from bobbin.core.settings import get_settings
from bobbin.models.moderation import (
    CaseQueue,
    ModerationCase,
    ModerationState,
    Report,
    ReportSource,
    ReportStatus,
    TargetType,
)
from bobbin.moderation.snapshots import take_snapshot
from bobbin.moderation.targets import TARGET_TYPE_BY_MODEL, Target, apply_state, find_owner_id, get_target_id


def lock_target_case(target: Target) -> ModerationCase:
    """Return the case of `target`, which is created if there is none."""
    key = {"target_type": TARGET_TYPE_BY_MODEL[type(target)], "target_id": get_target_id(target)}
    db.session.execute(insert(ModerationCase).values(**key, owner_id=find_owner_id(target)).on_conflict_do_nothing())
    query = select(ModerationCase).filter_by(**key).with_for_update(key_share=True)
    return db.session.scalars(query.execution_options(populate_existing=True)).one()


def add_report(case: ModerationCase, target: Target, report: Report) -> None:
    if not case.open_reports and case.state is not ModerationState.HIDDEN:
        case.encrypted_snapshot = encrypt_text(take_snapshot(target).model_dump_json())
    report.status = ReportStatus.OPEN
    case.reports.append(report)
    update_hold(case, target)
    update_queue(case)


def update_hold(case: ModerationCase, target: Target | None) -> None:
    """Hold or release the item according to its open reports, unless a moderator has hidden it."""
    if case.state is not ModerationState.HIDDEN:
        set_case_state(case, target, ModerationState.HELD if _requires_hold(case) else ModerationState.VISIBLE)


def set_case_state(case: ModerationCase, target: Target | None, state: ModerationState) -> None:
    if state is not case.state:
        case.state = state
        apply_state(target, state)


def update_queue(case: ModerationCase) -> None:
    queue = _derive_queue(case)
    # A dispute that is withdrawn and opened again keeps its position.
    if queue not in (None, case.queue, CaseQueue.DISPUTES):
        case.queued_at = get_current_time()
    case.queue = queue


def _derive_queue(case: ModerationCase) -> CaseQueue | None:
    if case.open_reports and case.target_type is TargetType.ORDER:
        return CaseQueue.DISPUTES
    if case.appealed_actions:
        return CaseQueue.APPEALS
    return CaseQueue.REPORTS if case.open_reports else None


def _requires_hold(case: ModerationCase) -> bool:
    if any(report.source in (ReportSource.TEXT_FILTER, ReportSource.IMAGE_CLASSIFIER) for report in case.open_reports):
        return True
    reporter_ids = {report.reporter_id for report in case.open_reports if report.reporter_id}
    dismissed_ids = {report.reporter_id for report in case.reports if report.status is ReportStatus.DISMISSED}
    return len(reporter_ids - dismissed_ids) >= get_settings().report_hold_threshold
