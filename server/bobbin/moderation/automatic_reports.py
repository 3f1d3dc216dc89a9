"""The reports that other packages cause through their signals."""

from bobbin.accounts.profile import profile_saved
from bobbin.content_filter.screening import text_screened
from bobbin.core.database import db
from bobbin.media.results import media_processed
from bobbin.models.accounts import User
from bobbin.models.media import Media, MediaStatus
from bobbin.models.moderation import ModerationState, Report, ReportReason, ReportSource, ReportStatus
from bobbin.models.orders import DisputeStatus, Order
from bobbin.models.tokens import Wallet
from bobbin.moderation.cases import add_report, lock_target_case, update_hold, update_queue
from bobbin.moderation.targets import Target
from bobbin.orders.disputes import dispute_changed
from bobbin.tokens.purchases import balance_overdrawn


def connect_automatic_reports() -> None:
    text_screened.connect(_report_blocked_phrases)
    media_processed.connect(_report_held_media)
    balance_overdrawn.connect(_report_overdrawn_wallet)
    profile_saved.connect(_report_hidden_profile_edit)
    dispute_changed.connect(_sync_dispute_report)


def _report_blocked_phrases(target: Target, phrases: set[str]) -> None:
    """An edit replaces the filter's open report, so removing the phrases releases the item."""
    case = lock_target_case(target)
    note = ", ".join(sorted(phrases))
    filter_reports = [report for report in case.reports if report.source is ReportSource.TEXT_FILTER]
    for report in filter_reports:
        if report.status is ReportStatus.OPEN:
            case.reports.remove(report)
    has_decision = any(report.note == note and report.status is not ReportStatus.OPEN for report in filter_reports)
    if phrases and not has_decision:
        add_report(case, target, Report(source=ReportSource.TEXT_FILTER, reason=ReportReason.OTHER, note=note))
    else:
        update_hold(case, target)
        update_queue(case)


def _report_held_media(media: Media) -> None:
    if media.status is MediaStatus.HELD:
        _report_once(media, Report(source=ReportSource.IMAGE_CLASSIFIER, reason=ReportReason.NSFW, note=""))


def _report_overdrawn_wallet(wallet: Wallet) -> None:
    user = db.session.get_one(User, wallet.user_id)
    _report_once(user, Report(source=ReportSource.STORE_REFUND, reason=ReportReason.FRAUD, note=str(wallet.balance)))


def _report_hidden_profile_edit(user: User) -> None:
    if user.moderation_state is ModerationState.HIDDEN:
        _report_once(user, Report(source=ReportSource.PROFILE_EDIT, reason=ReportReason.OTHER, note=""))


def _sync_dispute_report(order: Order) -> None:
    if order.dispute_status is DisputeStatus.OPEN:
        _report_once(
            order, Report(source=ReportSource.MEMBER, reporter_id=order.buyer_id, reason=ReportReason.OTHER, note="")
        )
        return
    case = lock_target_case(order)
    for report in case.open_reports:
        report.status = (
            ReportStatus.ACTIONED if order.dispute_status is DisputeStatus.REFUNDED else ReportStatus.DISMISSED
        )
    update_queue(case)


def _report_once(target: Target, report: Report) -> None:
    case = lock_target_case(target)
    if all((other.source, other.note) != (report.source, report.note) for other in case.open_reports):
        add_report(case, target, report)
