"""The moderators' lists of cases, longest waiting first."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.accounts.summaries import load_user_summaries
from bobbin.core.database import db
from bobbin.core.pagination import TimeOrderedQuery
from bobbin.media.items import load_media_items
from bobbin.models.accounts import User
from bobbin.models.moderation import PENALTY_TYPES, CaseQueue, ModerationAction, ModerationCase, Report
from bobbin.models.orders import Dispute, Order, OrderStatus
from bobbin.moderation.access import IS_CASE_ASSIGNABLE
from bobbin.moderation.available_actions import list_case_actions
from bobbin.moderation.schemas import (
    MAX_SHOWN_REPORT_COUNT,
    ActionResponse,
    CaseDisputeResponse,
    CasePageResponse,
    CaseQueueQuery,
    CaseResponse,
    QueueCountsResponse,
    ReportResponse,
    SnapshotResponse,
)
from bobbin.moderation.snapshots import Snapshot, load_snapshot

_queued_keys = select(ModerationCase.queued_at, ModerationCase.id).where(
    ModerationCase.queue == bindparam("queue"), IS_CASE_ASSIGNABLE
)
QUEUE_QUERY = TimeOrderedQuery(_queued_keys, select(ModerationCase), ModerationCase.id, is_ascending=True)
QUEUE_COUNTS_QUERY = select(
    *(func.count().filter(ModerationCase.queue == queue).label(queue.value) for queue in CaseQueue)
).where(ModerationCase.queue.is_not(None), IS_CASE_ASSIGNABLE)

_penalty_count = (
    select(func.count())
    .join_from(ModerationAction, ModerationCase)
    .where(ModerationCase.owner_id == User.id, ModerationAction.type.in_(PENALTY_TYPES), ~ModerationAction.is_reversed)
)
OWNERS_QUERY = select(User, _penalty_count.label("penalty_count")).where(User.id.in_(bindparam("user_ids")))
DISPUTES_QUERY = (
    select(
        Order.id,
        Order.total_minor,
        Order.currency,
        (Order.status == OrderStatus.REFUNDED).label("is_refunded"),
        Dispute.reason,
        Dispute.description,
        Dispute.seller_answer,
    )
    .join_from(Order, Dispute)
    .where(Order.id.in_(bindparam("order_ids")))
)


def load_queue(moderator: User, query: CaseQueueQuery) -> CasePageResponse:
    rows, next_cursor = QUEUE_QUERY.fetch_page(query, viewer_id=moderator.id, queue=query.queue)
    return CasePageResponse(items=build_cases([row.ModerationCase for row in rows]), next_cursor=next_cursor)


def count_queued_cases(moderator: User) -> QueueCountsResponse:
    return QueueCountsResponse.model_validate(db.session.execute(QUEUE_COUNTS_QUERY, {"viewer_id": moderator.id}).one())


def build_cases(cases: list[ModerationCase]) -> list[CaseResponse]:
    owner_ids = [case.owner_id for case in cases]
    reporter_ids = [report.reporter_id for case in cases for report in _list_shown_reports(case) if report.reporter_id]
    users_by_id = load_user_summaries(owner_ids + reporter_ids)
    owners_by_id = {row.User.id: row for row in db.session.execute(OWNERS_QUERY, {"user_ids": owner_ids})}
    disputes_by_order_id = {
        row.id: CaseDisputeResponse.model_validate(row)
        for row in db.session.execute(DISPUTES_QUERY, {"order_ids": [case.target_id for case in cases]})
    }
    refunded_order_ids = {order_id for order_id, dispute in disputes_by_order_id.items() if dispute.is_refunded}
    snapshots = build_snapshot_responses([load_snapshot(case) for case in cases])
    return [
        CaseResponse(
            id=case.id,
            target_type=case.target_type,
            state=case.state,
            queue=case.queue,
            queued_at=case.queued_at,
            owner=users_by_id[case.owner_id],
            owner_status=owners_by_id[case.owner_id].User.status,
            owner_joined_at=owners_by_id[case.owner_id].User.created_at,
            penalty_count=owners_by_id[case.owner_id].penalty_count,
            snapshot=snapshot,
            open_report_count=len(case.open_reports),
            reports=[_build_report(report, users_by_id) for report in _list_shown_reports(case)],
            appealed_actions=[ActionResponse.model_validate(action) for action in case.appealed_actions],
            dispute=disputes_by_order_id.get(case.target_id),
            available_actions=list_case_actions(
                case, owners_by_id[case.owner_id].User, is_refunded=case.target_id in refunded_order_ids
            ),
        )
        for case, snapshot in zip(cases, snapshots, strict=True)
    ]


def build_snapshot_responses(snapshots: list[Snapshot]) -> list[SnapshotResponse]:
    items_by_key = load_media_items([key for snapshot in snapshots for key in snapshot.media_keys])
    return [
        SnapshotResponse(
            title=snapshot.title,
            text=snapshot.text,
            media=[items_by_key[key] for key in snapshot.media_keys if key in items_by_key],
        )
        for snapshot in snapshots
    ]


def _list_shown_reports(case: ModerationCase) -> list[Report]:
    return case.reports[::-1][:MAX_SHOWN_REPORT_COUNT]


def _build_report(report: Report, users_by_id: dict[UUID, UserSummaryResponse]) -> ReportResponse:
    return ReportResponse(
        id=report.id,
        source=report.source,
        reporter=users_by_id[report.reporter_id] if report.reporter_id else None,
        reason=report.reason,
        note=report.note,
        status=report.status,
        created_at=report.created_at,
    )
