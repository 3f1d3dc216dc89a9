from flask import Blueprint
from flask_limiter.util import get_remote_address

from bobbin.accounts.avatars import clear_avatar, set_pending_avatar
from bobbin.accounts.profile import load_account, save_profile
from bobbin.accounts.schemas import (
    AccountResponse,
    SessionResponse,
    SetAvatarRequest,
    SetCurrencyRequest,
    SignInChallengeResponse,
    SignInCodeRequest,
    UpdateProfileRequest,
    VerifyCodeRequest,
)
from bobbin.accounts.sign_in import complete_sign_in, revoke_device, start_sign_in
from bobbin.authentication import get_current_device_id, get_current_user
from bobbin.core.api import allow_anonymous, api_operation
from bobbin.hobbies.schemas import HobbySelectionRequest
from bobbin.hobbies.selection import replace_user_hobbies

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/code")
@api_operation
@allow_anonymous
def request_sign_in_code(json: SignInCodeRequest) -> SignInChallengeResponse:
    """Email a one-time code."""
    return start_sign_in(json.email, get_remote_address())


@blueprint.post("/auth/verify")
@api_operation
@allow_anonymous
def verify_sign_in_code(json: VerifyCodeRequest) -> SessionResponse:
    """Exchange a code for a bearer token."""
    return complete_sign_in(json)


@blueprint.delete("/auth/session")
@api_operation
def delete_session() -> None:
    """Revoke the caller's bearer token."""
    revoke_device(get_current_device_id())


@blueprint.get("/me")
@api_operation
def get_account() -> AccountResponse:
    """Return the caller's account."""
    return load_account(get_current_user())


@blueprint.put("/me/profile")
@api_operation
def update_profile(json: UpdateProfileRequest) -> AccountResponse:
    """Set the caller's name, handle and bio."""
    save_profile(get_current_user(), json)
    return load_account(get_current_user())


@blueprint.put("/me/avatar")
@api_operation
def set_avatar(json: SetAvatarRequest) -> AccountResponse:
    """Attach an upload as the caller's pending avatar."""
    set_pending_avatar(get_current_user(), json.key)
    return load_account(get_current_user())


@blueprint.delete("/me/avatar")
@api_operation
def delete_avatar() -> AccountResponse:
    """Delete the caller's avatar."""
    clear_avatar(get_current_user())
    return load_account(get_current_user())


@blueprint.put("/me/hobbies")
@api_operation
def set_hobbies(json: HobbySelectionRequest) -> AccountResponse:
    """Replace the caller's hobbies."""
    replace_user_hobbies(get_current_user(), json.hobby_ids)
    return load_account(get_current_user())


@blueprint.put("/me/currency")
@api_operation
def set_currency(json: SetCurrencyRequest) -> AccountResponse:
    """Choose the currency in which the caller sees approximate prices."""
    get_current_user().currency = json.currency
    return load_account(get_current_user())
