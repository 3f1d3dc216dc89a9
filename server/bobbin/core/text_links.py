"""Hashtags and mentions in members' text."""

import unicodedata

import regex

# The first alternative consumes a URL, so that nothing inside it matches. A tag includes combining marks and
# zero-width joiners, which Indic and Arabic scripts need inside a word. `\B` excludes the "@" of an email address.
# src/utils/textLinks.ts has the same pattern, and both are tested against tests/fixtures/text_cases.json.
TEXT_LINK_PATTERN = regex.compile(
    r"(?:https?://|\bwww\.|\.[a-z]{2,24}/)\S+"
    r"|[#\uff03](?P<tag>[\p{L}\p{N}_][\p{L}\p{M}\p{N}_\u200c\u200d]*)"
    r"|(?a:\B@(?P<handle>\w{3,24})\b)",
    regex.IGNORECASE,
)
LETTER_PATTERN = regex.compile(r"\p{L}")
MAX_HASHTAG_LENGTH = 100


def extract_hashtags(text: str) -> list[str]:
    """Return the distinct normalized hashtags of `text`, in order of appearance."""
    tags = (match["tag"] for match in TEXT_LINK_PATTERN.finditer(text) if match["tag"])
    normalized_tags = (normalize_hashtag(tag) for tag in tags if LETTER_PATTERN.search(tag))
    return list(dict.fromkeys(tag for tag in normalized_tags if len(tag) <= MAX_HASHTAG_LENGTH))


def extract_mentioned_handles(text: str) -> list[str]:
    """Return the distinct lowercase handles that follow an "@" in `text`, in order of appearance."""
    return list(dict.fromkeys(match["handle"].lower() for match in TEXT_LINK_PATTERN.finditer(text) if match["handle"]))


def normalize_hashtag(tag: str) -> str:
    # Case folding can decompose a character, so the text is normalized again afterwards.
    return unicodedata.normalize("NFKC", unicodedata.normalize("NFKC", tag).casefold())
