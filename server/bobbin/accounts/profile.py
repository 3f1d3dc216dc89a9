from bobbin.accounts.schemas import AccountResponse, PendingAvatarResponse, UpdateProfileRequest
from bobbin.core.database import flush_unless_duplicate
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.hobbies.selection import load_user_hobbies
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.accounts import User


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
        has_edited_profile=user.has_edited_profile,
        pending_avatar=PendingAvatarResponse.model_validate(user.pending_avatar) if user.pending_avatar else None,
        hobbies=load_user_hobbies(user.id),
    )


def save_profile(user: User, profile: UpdateProfileRequest) -> None:
    user.display_name = profile.display_name
    user.handle = profile.handle
    user.bio = profile.bio
    user.has_edited_profile = True
    message = f"handle={profile.handle} belongs to another user"
    flush_unless_duplicate(ApiError(ErrorCode.HANDLE_TAKEN, message, {"handle": message}))
