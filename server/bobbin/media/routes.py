from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.media.schemas import UploadUrlRequest, UploadUrlResponse
from bobbin.media.uploads import start_upload

blueprint = Blueprint("media", __name__)


@blueprint.post("/media/upload-url")
@api_operation
def create_upload_url(json: UploadUrlRequest) -> UploadUrlResponse:
    """Return a presigned upload URL, and the key that attaches the upload to content."""
    return start_upload(get_current_user(), json)
