from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from bobbin.core.languages import Language
from bobbin.core.money import CurrencyCode
from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.hobbies.schemas import HobbyResponse
from bobbin.media.schemas import MediaKey
from bobbin.models.accounts import UserRole, UserStatus
from bobbin.models.media import MediaFailureCode, MediaStatus
from bobbin.models.moderation import ModerationState
from bobbin.models.notifications import NotificationCategory

CODE_LENGTH = 6

MentionsResponse = Annotated[dict[str, UUID], Field(description="User IDs by the lowercase handles in the text.")]


def normalize_email(email: str) -> str:
    """Return `email` in lowercase with an ASCII domain, or raise ValueError."""
    address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


class EmailRequest(RequestSchema):
    email: Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]


class ChallengeResponse(ResponseSchema):
    challenge_id: UUID


class CodeSubmission(RequestSchema):
    challenge_id: UUID
    code: str = Field(pattern=r"^[0-9]+$", min_length=CODE_LENGTH, max_length=CODE_LENGTH)


class VerifyCodeRequest(CodeSubmission):
    device_name: Annotated[str, UserText(max_graphemes=60, is_required=True)]
    region: str = Field(
        default="", max_length=2, description="The device's country, which selects a new member's currency."
    )


class UserSummaryResponse(ResponseSchema):
    id: UUID
    handle: str
    display_name: str
    avatar_url: str | None
    is_deleted: bool = Field(default=False, description="If so, there is no profile, and the handle is random.")


class PendingAvatarResponse(ResponseSchema):
    status: MediaStatus
    failure_code: MediaFailureCode | None


class AccountResponse(UserSummaryResponse):
    email: str
    bio: str
    role: UserRole
    status: UserStatus
    moderation_state: ModerationState = Field(description="Unless it is `visible`, others see only the handle.")
    support_email: str
    locale: Language
    muted_notifications: list[NotificationCategory]
    currency: str = Field(description="The currency of approximate prices.")
    has_edited_profile: bool
    has_public_pages: bool
    pending_avatar: PendingAvatarResponse | None = Field(description="A new avatar that has not passed processing.")
    hobbies: list[HobbyResponse]


class SessionResponse(ResponseSchema):
    token: str
    account: AccountResponse


class UpdateProfileRequest(RequestSchema):
    display_name: Annotated[str, UserText(max_graphemes=50, is_required=True)]
    handle: str = Field(pattern=r"^[A-Za-z0-9_]+$", min_length=3, max_length=24)
    bio: Annotated[str, UserText(max_graphemes=160, is_multiline=True)]


class SetAvatarRequest(RequestSchema):
    key: MediaKey


class SetCurrencyRequest(RequestSchema):
    currency: CurrencyCode


class PublicPagesRequest(RequestSchema):
    has_public_pages: bool


class SetLocaleRequest(RequestSchema):
    locale: Language


class MutedNotificationsRequest(RequestSchema):
    categories: list[NotificationCategory] = Field(max_length=len(NotificationCategory))


class DeviceResponse(ResponseSchema):
    id: UUID
    name: str
    is_current: bool
    created_at: datetime


class DeviceListResponse(ResponseSchema):
    items: list[DeviceResponse]
