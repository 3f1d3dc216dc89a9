"""Content with a blocked phrase is held for a moderator. A name or label cannot be held, so it is refused."""

from blinker import Signal
from pydantic.alias_generators import to_camel

from bobbin.content_filter.phrases import find_blocked_phrases
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.schemas import RequestSchema
from bobbin.models.moderation import ModeratedContent, ModerationState

# Sent with the content and `phrases`, when it has blocked phrases or is held.
text_screened = Signal()


def screen_text(content: ModeratedContent, *texts: str) -> None:
    """Call this with every public text of `content` after creating it, or after editing it under its row lock."""
    phrases = {phrase for text in texts for phrase in find_blocked_phrases(text)}
    if phrases or content.moderation_state is ModerationState.HELD:
        text_screened.send(content, phrases=phrases)


def reject_blocked_text(body: RequestSchema, *field_names: str) -> None:
    """Raise `text_not_allowed` with the blocked phrases of each field that has any."""
    fields = {
        to_camel(name): ", ".join(sorted(phrases))
        for name in field_names
        if (phrases := find_blocked_phrases(getattr(body, name)))
    }
    if fields:
        raise ApiError(ErrorCode.TEXT_NOT_ALLOWED, f"Blocked phrases in fields: {', '.join(fields)}", fields)
