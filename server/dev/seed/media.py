import os
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image
from sqlalchemy import select

from bobbin.core.database import db
from bobbin.integrations.registry import get_integrations
from bobbin.media.object_keys import get_upload_key
from bobbin.media.schemas import AttachmentRequest, UploadUrlRequest
from bobbin.media.tasks import PROCESSING_TASK_BY_TYPE
from bobbin.media.uploads import start_upload
from bobbin.models.accounts import User
from bobbin.models.media import Media, MediaStatus
from dev.seed.data_files import ALT_TEXT_BY_FILE_NAME, read_seed_file


def upload_seed_file(uploader: User, file_name: str, *, is_lesson: bool = False) -> str:
    is_video = file_name.endswith(".mp4")
    content = read_seed_file(f"{'videos' if is_video else 'images'}/{file_name}")
    request = UploadUrlRequest(
        content_type="video/mp4" if is_video else "image/webp", byte_size=len(content), is_lesson=is_lesson
    )
    return _upload_content(uploader, request, content)


def upload_image_as_pdf(uploader: User, file_name: str) -> str:
    output = BytesIO()
    Image.open(BytesIO(read_seed_file(f"images/{file_name}"))).save(output, "PDF")
    request = UploadUrlRequest(content_type="application/octet-stream", byte_size=len(output.getvalue()))
    return _upload_content(uploader, request, output.getvalue())


def _upload_content(uploader: User, request: UploadUrlRequest, content: bytes) -> str:
    upload = start_upload(uploader, request)
    get_integrations().storage.write_object(get_upload_key(upload.key), BytesIO(content), request.content_type)
    return upload.key


def upload_attachments(uploader: User, file_names: list[str]) -> list[AttachmentRequest]:
    return [
        AttachmentRequest(key=upload_seed_file(uploader, name), alt_text=ALT_TEXT_BY_FILE_NAME[name])
        for name in file_names
    ]


def process_pending_media() -> None:
    """Run the processing tasks of all committed media on every core, and wait for them."""
    pending_media = db.session.scalars(select(Media).where(Media.status == MediaStatus.PROCESSING))
    with ThreadPoolExecutor(os.cpu_count()) as executor:
        futures = [executor.submit(PROCESSING_TASK_BY_TYPE[media.type], media.key) for media in pending_media]
    for future in futures:
        future.result()
