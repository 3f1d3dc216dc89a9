from uuid import UUID

from flask import Blueprint

from bobbin.accounts.avatars import clear_avatar, set_pending_avatar
from bobbin.accounts.challenges import start_challenge
from bobbin.accounts.devices import load_devices, revoke_devices
from bobbin.accounts.email_addresses import replace_email
from bobbin.accounts.events import emit_account_updated
from bobbin.accounts.profile import load_account, profile_saved, save_profile
from bobbin.accounts.schemas import (
    AccountResponse,
    ChallengeResponse,
    CodeSubmission,
    DeviceListResponse,
    EmailRequest,
    MutedNotificationsRequest,
    PublicPagesRequest,
    SessionResponse,
    SetAvatarRequest,
    SetCurrencyRequest,
    SetLocaleRequest,
    UpdateProfileRequest,
    VerifyCodeRequest,
)
from bobbin.accounts.sign_in import complete_sign_in
from bobbin.authentication import get_current_device_id, get_current_user
from bobbin.core.api import allow_anonymous, allow_suspended, api_operation
from bobbin.hobbies.schemas import HobbySelectionRequest
from bobbin.hobbies.selection import replace_user_hobbies
from bobbin.models.accounts import ChallengePurpose, Device

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/code")
@api_operation
@allow_anonymous
def request_sign_in_code(json: EmailRequest) -> ChallengeResponse:
    """Email a one-time code."""
    return start_challenge(json.email, ChallengePurpose.SIGN_IN)


@blueprint.post("/auth/verify")
@api_operation
@allow_anonymous
def verify_sign_in_code(json: VerifyCodeRequest) -> SessionResponse:
    """Exchange a code for a bearer token."""
    return complete_sign_in(json)


@blueprint.delete("/auth/session")
@api_operation
@allow_suspended
def delete_session() -> None:
    """Revoke the caller's bearer token."""
    revoke_devices(get_current_user(), Device.id == get_current_device_id())


@blueprint.get("/me/devices")
@api_operation
@allow_suspended
def list_devices() -> DeviceListResponse:
    """List the devices on which the caller is signed in."""
    return load_devices(get_current_user(), get_current_device_id())


@blueprint.delete("/me/devices")
@api_operation
@allow_suspended
def delete_other_devices() -> None:
    """Revoke every bearer token of the caller but this request's."""
    revoke_devices(get_current_user(), Device.id != get_current_device_id())


@blueprint.delete("/me/devices/<uuid:device_id>")
@api_operation
@allow_suspended
def delete_device(device_id: UUID) -> None:
    """Revoke the bearer token of one of the caller's devices."""
    revoke_devices(get_current_user(), Device.id == device_id)


@blueprint.get("/me")
@api_operation
@allow_suspended
def get_account() -> AccountResponse:
    """Return the caller's account."""
    return load_account(get_current_user())


@blueprint.put("/me/profile")
@api_operation
def update_profile(json: UpdateProfileRequest) -> AccountResponse:
    """Set the caller's name, handle and bio."""
    save_profile(get_current_user(), json)
    return _emit_and_load_account()


@blueprint.put("/me/avatar")
@api_operation
def set_avatar(json: SetAvatarRequest) -> AccountResponse:
    """Attach an upload as the caller's pending avatar."""
    set_pending_avatar(get_current_user(), json.key)
    profile_saved.send(get_current_user())
    return _emit_and_load_account()


@blueprint.delete("/me/avatar")
@api_operation
def delete_avatar() -> AccountResponse:
    """Delete the caller's avatar."""
    clear_avatar(get_current_user())
    profile_saved.send(get_current_user())
    return _emit_and_load_account()


@blueprint.put("/me/hobbies")
@api_operation
def set_hobbies(json: HobbySelectionRequest) -> AccountResponse:
    """Replace the caller's hobbies."""
    replace_user_hobbies(get_current_user(), json.hobby_ids)
    return _emit_and_load_account()


@blueprint.put("/me/currency")
@api_operation
def set_currency(json: SetCurrencyRequest) -> AccountResponse:
    """Choose the currency in which the caller sees approximate prices."""
    get_current_user().currency = json.currency
    return _emit_and_load_account()


@blueprint.put("/me/locale")
@api_operation
@allow_suspended
def set_locale(json: SetLocaleRequest) -> AccountResponse:
    """Choose the language of the caller's emails and payment pages."""
    get_current_user().locale = json.locale.value
    return _emit_and_load_account()


@blueprint.put("/me/muted-notifications")
@api_operation
def set_muted_notifications(json: MutedNotificationsRequest) -> AccountResponse:
    """Choose the categories that cause no notification on the caller's devices. Activity still lists them."""
    get_current_user().muted_notifications = sorted({category.value for category in json.categories})
    return _emit_and_load_account()


@blueprint.put("/me/public-pages")
@api_operation
def set_public_pages(json: PublicPagesRequest) -> AccountResponse:
    """Choose whether anyone with a link can see the caller's posts and projects."""
    get_current_user().has_public_pages = json.has_public_pages
    return _emit_and_load_account()


@blueprint.post("/me/email/code")
@api_operation
def request_email_change_code(json: EmailRequest) -> ChallengeResponse:
    """Email a one-time code to a new address."""
    return start_challenge(json.email, ChallengePurpose.EMAIL_CHANGE, get_current_user().id)


@blueprint.put("/me/email")
@api_operation
def change_email(json: CodeSubmission) -> AccountResponse:
    """Replace the caller's address with the one that received the code."""
    replace_email(get_current_user(), json)
    return _emit_and_load_account()


def _emit_and_load_account() -> AccountResponse:
    """Tell the caller's devices that the account has changed, and return it."""
    emit_account_updated(get_current_user().id)
    return load_account(get_current_user())
