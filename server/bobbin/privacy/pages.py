"""The web page that deletes an account without the app. It uses no cookie, and the emailed code authorizes it."""

from collections.abc import Mapping
from http import HTTPStatus

from flask import Response
from pydantic import ValidationError
from sqlalchemy import select

from bobbin.accounts.challenges import consume_challenge, start_challenge
from bobbin.accounts.schemas import CodeSubmission, EmailRequest
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.languages import mark_translatable, translate_text
from bobbin.core.pages import render_page
from bobbin.models.accounts import ChallengePurpose, User
from bobbin.privacy.consequences import list_general_consequences
from bobbin.privacy.deletion import start_deletion

MESSAGE_BY_ERROR_CODE = {
    ErrorCode.CODE_EXPIRED: mark_translatable("That code no longer works. Ask for a new one."),
    ErrorCode.CODE_INCORRECT: mark_translatable("That code isn’t right. Check our newest email and try again."),
    ErrorCode.RATE_LIMITED: mark_translatable("That’s a lot of tries. Wait a little while, then try again."),
}


def render_email_form(email: str = "", error: str = "") -> Response:
    return _render_form("email_form", error, email=email, consequences=list_general_consequences())


def submit_email_form(form: Mapping[str, str]) -> Response:
    email = form.get("email", "")
    try:
        challenge = start_challenge(EmailRequest(email=email).email, ChallengePurpose.DELETION)
    except ValidationError:
        return render_email_form(email, translate_text("Enter an email address, like name@example.com."))
    except ApiError as error:
        return render_email_form(email, translate_text(MESSAGE_BY_ERROR_CODE[error.code]))
    return _render_form("code_form", "", form={"email": email, "challenge_id": challenge.challenge_id})


def submit_code_form(form: Mapping[str, str]) -> Response:
    # People paste codes with spaces, and type them in the digits of their own script.
    code = "".join(str(int(character)) for character in form.get("code", "") if character.isdecimal())
    try:
        submission = CodeSubmission.model_validate({"challenge_id": form["challenge_id"], "code": code})
        email = consume_challenge(submission, ChallengePurpose.DELETION)
    except ValidationError:
        return _render_form("code_form", translate_text(MESSAGE_BY_ERROR_CODE[ErrorCode.CODE_INCORRECT]), form=form)
    except ApiError as error:
        return _render_form("code_form", translate_text(MESSAGE_BY_ERROR_CODE[error.code]), form=form)
    user = db.session.scalar(select(User).filter_by(auth_subject=email))
    if user:
        start_deletion(user, should_delete_posts="should_delete_posts" in form)
    return render_page("deletion/result.html", had_account=user is not None)


def _render_form(template_name: str, error: str, **context: object) -> Response:
    status = HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK
    return render_page(f"deletion/{template_name}.html", status, error=error, **context)
