from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.library.access import load_accessible_media
from bobbin.library.schemas import LessonProgressRequest
from bobbin.models.accounts import User
from bobbin.models.library import LessonProgress

_insert = insert(LessonProgress)
UPSERT_PROGRESS = _insert.on_conflict_do_update(
    index_elements=[LessonProgress.content_id, LessonProgress.user_id],
    set_={
        "position_seconds": _insert.excluded.position_seconds,
        "is_completed": or_(LessonProgress.is_completed, _insert.excluded.is_completed),
        "updated_at": _insert.excluded.updated_at,
    },
)


def record_lesson_progress(viewer: User, content_id: UUID, progress: LessonProgressRequest) -> None:
    load_accessible_media(viewer, content_id)
    db.session.execute(
        UPSERT_PROGRESS,
        {
            "content_id": content_id,
            "user_id": viewer.id,
            "position_seconds": progress.position_sec,
            "is_completed": progress.is_completed,
            "updated_at": get_current_time(),
        },
    )
