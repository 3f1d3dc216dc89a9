from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from bobbin.core.money import CurrencyCode
from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.hobbies.schemas import HobbyResponse
from bobbin.media.schemas import MediaKey
from bobbin.models.accounts import UserRole
from bobbin.models.media import MediaFailureCode, MediaStatus

CODE_LENGTH = 6

MentionsResponse = Annotated[dict[str, UUID], Field(description="User IDs by the lowercase handles in the text.")]


def normalize_email(email: str) -> str:
    """Return `email` in lowercase with an ASCII domain, or raise ValueError."""
    address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


class SignInCodeRequest(RequestSchema):
    email: Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]


class SignInChallengeResponse(ResponseSchema):
    challenge_id: UUID


class VerifyCodeRequest(RequestSchema):
    challenge_id: UUID
    code: str = Field(pattern=r"^[0-9]+$", min_length=CODE_LENGTH, max_length=CODE_LENGTH)
    device_name: Annotated[str, UserText(max_graphemes=60, is_required=True)]


class UserSummaryResponse(ResponseSchema):
    id: UUID
    handle: str
    display_name: str
    avatar_url: str | None


class PendingAvatarResponse(ResponseSchema):
    status: MediaStatus
    failure_code: MediaFailureCode | None


class AccountResponse(UserSummaryResponse):
    email: str
    bio: str
    role: UserRole
    currency: str = Field(description="The currency of approximate prices.")
    has_edited_profile: bool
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
