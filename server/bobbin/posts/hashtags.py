import unicodedata

import regex

# The first alternative consumes a URL, so that its fragment is not a hashtag. A tag includes combining marks
# and zero-width joiners, which Indic and Arabic scripts need inside a word. src/utils/hashtags.ts has the same
# pattern, and both are tested against tests/fixtures/text_cases.json.
URL_OR_HASHTAG_PATTERN = regex.compile(
    r"(?:https?://|\bwww\.|\.[a-z]{2,24}/)\S+|[#\uff03](?P<tag>[\p{L}\p{N}_][\p{L}\p{M}\p{N}_\u200c\u200d]*)",
    regex.IGNORECASE,
)
LETTER_PATTERN = regex.compile(r"\p{L}")
MAX_HASHTAG_LENGTH = 100


def extract_hashtags(text: str) -> list[str]:
    """Return the distinct normalized hashtags of `text`, in order of appearance."""
    tags = URL_OR_HASHTAG_PATTERN.findall(text)
    valid_tags = (tag for tag in tags if LETTER_PATTERN.search(tag) and len(tag) <= MAX_HASHTAG_LENGTH)
    return list(dict.fromkeys(map(normalize_hashtag, valid_tags)))


def normalize_hashtag(tag: str) -> str:
    # Case folding can decompose a character, so the text is normalized again afterwards.
    return unicodedata.normalize("NFKC", unicodedata.normalize("NFKC", tag).casefold())
