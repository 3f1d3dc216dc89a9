from blinker import Signal
from sqlalchemy import update

from bobbin.core.database import db
from bobbin.models.media import Media, MediaFailureCode, MediaStatus

# Sent with the Media row, in each transaction that makes it ready, held or failed. A moderator can change that result.
media_processed = Signal()


def record_failure(media_key: str, failure_code: MediaFailureCode) -> None:
    record_result(media_key, status=MediaStatus.FAILED, failure_code=failure_code)


def record_result(media_key: str, **column_values: object) -> None:
    """Update the row, unless it was deleted or another worker processed it during this run."""
    updated_media = db.session.scalar(
        update(Media)
        .where(Media.key == media_key, Media.status == MediaStatus.PROCESSING)
        .values(**column_values)
        .returning(Media)
        .execution_options(populate_existing=True)
    )
    if updated_media is not None:
        media_processed.send(updated_media)
