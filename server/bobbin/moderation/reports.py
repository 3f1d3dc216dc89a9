from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.moderation import Report, ReportSource, TargetType
from bobbin.moderation.cases import add_report, lock_target_case
from bobbin.moderation.schemas import CreateReportRequest
from bobbin.moderation.targets import lock_reportable_target


def submit_report(reporter: User, draft: CreateReportRequest) -> None:
    """A member has at most one open report of an item, so repeating the request changes nothing."""
    enforce_rate_limit(get_settings().report_rate_limit, f"report:{reporter.id}")
    target = lock_reportable_target(reporter, TargetType(draft.target_type), draft.target_id)
    case = lock_target_case(target)
    if case.owner_id == reporter.id:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"targetId={draft.target_id} belongs to the caller")
    if all(report.reporter_id != reporter.id for report in case.open_reports):
        add_report(
            case,
            target,
            Report(source=ReportSource.MEMBER, reporter_id=reporter.id, reason=draft.reason, note=draft.note),
        )
