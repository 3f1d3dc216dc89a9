from flask import Blueprint, Response, request

from bobbin.accounts.challenges import consume_challenge, start_challenge
from bobbin.accounts.profile import load_account
from bobbin.accounts.schemas import ChallengeResponse
from bobbin.authentication import get_current_user
from bobbin.core.api import allow_anonymous, allow_suspended, api_operation
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.schemas import SignedUrlResponse
from bobbin.models.accounts import ChallengePurpose
from bobbin.privacy.consequences import load_deletion_preview
from bobbin.privacy.deletion import start_deletion
from bobbin.privacy.exports import create_archive_url, load_export_state, start_export
from bobbin.privacy.pages import render_email_form, submit_code_form, submit_email_form
from bobbin.privacy.schemas import DeleteAccountRequest, DeletionPreviewResponse, ExportStateResponse

blueprint = Blueprint("privacy", __name__)


@blueprint.get("/me/export")
@api_operation
@allow_suspended
def get_data_export() -> ExportStateResponse:
    """Return the caller's latest export."""
    return load_export_state(get_current_user())


@blueprint.post("/me/export")
@api_operation
@allow_suspended
def request_data_export() -> ExportStateResponse:
    """Start a ZIP archive of everything that is stored about the caller."""
    start_export(get_current_user())
    return load_export_state(get_current_user())


@blueprint.get("/me/export/url")
@api_operation
@allow_suspended
def get_data_export_url() -> SignedUrlResponse:
    """Return a signed URL of the caller's ready export."""
    return SignedUrlResponse(url=create_archive_url(get_current_user()))


@blueprint.get("/me/deletion")
@api_operation
@allow_suspended
def get_deletion_preview() -> DeletionPreviewResponse:
    """List what deleting the caller's account would do."""
    return load_deletion_preview(get_current_user())


@blueprint.post("/me/deletion/code")
@api_operation
@allow_suspended
def request_deletion_code() -> ChallengeResponse:
    """Email the one-time code that deletes the caller's account."""
    return start_challenge(load_account(get_current_user()).email, ChallengePurpose.DELETION)


@blueprint.post("/me/deletion")
@api_operation
@allow_suspended
def delete_account(json: DeleteAccountRequest) -> None:
    """Delete the caller's account."""
    if consume_challenge(json, ChallengePurpose.DELETION) != get_current_user().auth_subject:
        raise ApiError(ErrorCode.CODE_EXPIRED, f"challengeId={json.challenge_id} belongs to another address")
    start_deletion(get_current_user(), should_delete_posts=json.should_delete_posts)


@blueprint.get("/account/delete")
@allow_anonymous
def show_deletion_page() -> Response:
    return render_email_form()


@blueprint.post("/account/delete")
@allow_anonymous
def submit_deletion_page() -> Response:
    return submit_code_form(request.form) if "challenge_id" in request.form else submit_email_form(request.form)
