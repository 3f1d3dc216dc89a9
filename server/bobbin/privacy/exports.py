"""Preparing a member's export in the background, and deleting it when it expires."""

from datetime import timedelta
from tempfile import TemporaryFile
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from bobbin.accounts.locking import lock_user
from bobbin.accounts.mail import enqueue_notice_email
from bobbin.core.clock import get_current_time
from bobbin.core.database import acquire_advisory_lock, db
from bobbin.core.errors import NotFoundError
from bobbin.core.languages import format_duration, translate_text, use_language
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.registry import get_integrations
from bobbin.media.urls import PRIVATE_URL_LIFETIME
from bobbin.models.accounts import User
from bobbin.models.privacy import DataExport, ExportStatus
from bobbin.privacy.archives import write_archive
from bobbin.privacy.schemas import DataExportResponse, ExportStateResponse

EXPORT_PREFIX = "exports"
PREPARATION_TIMEOUT = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 5


def start_export(user: User) -> None:
    """Replace the member's export, unless one is being prepared."""
    lock_user(user)
    export = db.session.get(DataExport, user.id, with_for_update=True) or DataExport(user_id=user.id)
    if export.status is ExportStatus.PREPARING:
        return
    enforce_rate_limit(get_settings().export_rate_limit, f"export:{user.id}")
    export.status, export.byte_size, export.attempt_count = ExportStatus.PREPARING, None, 0
    export.requested_at = get_current_time()
    _enqueue_preparation(export)
    db.session.add(export)


def load_export_state(user: User) -> ExportStateResponse:
    export = db.session.get(DataExport, user.id)
    return ExportStateResponse(export=DataExportResponse.model_validate(export) if export else None)


def create_archive_url(user: User) -> str:
    export = db.session.get(DataExport, user.id)
    if export is None or export.status is not ExportStatus.READY:
        raise NotFoundError("ready export of the user", user.id)
    return get_integrations().storage.create_download_url(_get_archive_key(user.id), PRIVATE_URL_LIFETIME)


@shared_task
def enqueue_due_exports() -> None:
    due_exports = select(DataExport).where(DataExport.due_at <= get_current_time()).with_for_update(skip_locked=True)
    for export in db.session.scalars(due_exports):
        if export.status is not ExportStatus.PREPARING:
            enqueue_after_commit(delete_expired_export, export.user_id)
        elif export.attempt_count < MAX_ATTEMPT_COUNT:
            _enqueue_preparation(export)
        else:
            _finish_export(export, ExportStatus.FAILED)


@shared_task
def prepare_export(user_id: UUID) -> None:
    export = _lock_archive(user_id)
    if export is None or export.status is not ExportStatus.PREPARING:
        return
    user = db.session.get_one(User, user_id)
    with TemporaryFile() as archive_file:
        write_archive(user, archive_file)
        byte_size = archive_file.tell()
        archive_file.seek(0)
        get_integrations().storage.write_object(_get_archive_key(user_id), archive_file, "application/zip")
    export.byte_size = byte_size
    _finish_export(export, ExportStatus.READY)
    with use_language(user.locale):
        message = translate_text(
            "You can download it in Bobbin for {duration}. If you didn’t ask for it, check your signed-in devices in "
            "Settings.",
            duration=format_duration(_get_retention()),
        )
        enqueue_notice_email(user_id, translate_text("Your Bobbin data is ready"), message)


@shared_task
def delete_expired_export(user_id: UUID) -> None:
    export = _lock_archive(user_id)
    if export and export.due_at <= get_current_time():
        get_integrations().storage.delete_objects(f"{EXPORT_PREFIX}/{user_id}")
        # The member may have requested a new export during the deletion.
        db.session.execute(delete(DataExport).filter_by(user_id=user_id, requested_at=export.requested_at))


def _lock_archive(user_id: UUID) -> DataExport | None:
    acquire_advisory_lock(_get_archive_key(user_id))
    return db.session.get(DataExport, user_id)


def _enqueue_preparation(export: DataExport) -> None:
    export.attempt_count += 1
    export.due_at = get_current_time() + PREPARATION_TIMEOUT
    enqueue_after_commit(prepare_export, export.user_id)


def _finish_export(export: DataExport, status: ExportStatus) -> None:
    export.status = status
    export.due_at = get_current_time() + _get_retention()


def _get_retention() -> timedelta:
    return timedelta(days=get_settings().export_retention_days)


def _get_archive_key(user_id: UUID) -> str:
    return f"{EXPORT_PREFIX}/{user_id}/bobbin-data.zip"
