from blinker import Signal

from bobbin.accounts.schemas import AccountResponse, PendingAvatarResponse, UpdateProfileRequest
from bobbin.content_filter.screening import reject_blocked_text
from bobbin.core.database import flush_unless_duplicate
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.settings import get_settings
from bobbin.hobbies.selection import load_user_hobbies
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.accounts import User

# Sent with the User after a change of their name, handle, bio or avatar.
profile_saved = Signal()


def load_account(user: User) -> AccountResponse:
    return AccountResponse(
        id=user.id,
        handle=user.handle,
        display_name=user.display_name,
        avatar_url=build_thumbnail_url(user.avatar.rendition_prefix) if user.avatar else None,
        email=user.auth_subject,
        bio=user.bio,
        currency=user.currency,
        role=user.role,
        status=user.status,
        moderation_state=user.moderation_state,
        support_email=get_settings().support_email,
        locale=user.locale,
        muted_notifications=user.muted_notifications,
        has_edited_profile=user.has_edited_profile,
        has_public_pages=user.has_public_pages,
        pending_avatar=PendingAvatarResponse.model_validate(user.pending_avatar) if user.pending_avatar else None,
        hobbies=load_user_hobbies(user.id),
    )


def save_profile(user: User, profile: UpdateProfileRequest) -> None:
    reject_blocked_text(profile, "display_name", "handle", "bio")
    user.display_name = profile.display_name
    user.handle = profile.handle
    user.bio = profile.bio
    user.has_edited_profile = True
    message = f"handle={profile.handle} belongs to another user"
    flush_unless_duplicate(ApiError(ErrorCode.HANDLE_TAKEN, message, {"handle": message}))
    profile_saved.send(user)
