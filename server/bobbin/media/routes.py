from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.media.schemas import MediaCopyRequest, MediaCopyResponse, UploadUrlRequest, UploadUrlResponse
from bobbin.media.uploads import duplicate_photo, start_upload

blueprint = Blueprint("media", __name__)


@blueprint.post("/media/upload-url")
@api_operation
def create_upload_url(json: UploadUrlRequest) -> UploadUrlResponse:
    """Return a presigned upload URL, and the key that attaches the upload to content."""
    return start_upload(get_current_user(), json)


@blueprint.post("/media/copies")
@api_operation
def copy_photo(json: MediaCopyRequest) -> MediaCopyResponse:
    """Make a new upload from one of the caller's processed photos, since a key is attached only once."""
    return MediaCopyResponse(key=duplicate_photo(get_current_user(), json.key))
