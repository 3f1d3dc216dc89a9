"""Finds blocked words and phrases. Only whole words match, ignoring case, accents, width and punctuation."""

from collections import defaultdict
from functools import cache
from pathlib import Path
from unicodedata import normalize

import regex

from bobbin.core.settings import get_settings

DEFAULT_BLOCKLIST_PATH = Path(__file__).with_name("blocklist.txt")
DEFAULT_ALLOWLIST_PATH = Path(__file__).with_name("allowlist.txt")
# Invisible characters, Latin accents, and Arabic vowel marks and elongation.
IGNORED_CHARACTER_PATTERN = regex.compile(r"[\p{Default_Ignorable_Code_Point}\u0300-\u036f\u0640\u064b-\u065f]")
# In a script that is written without spaces, each character counts as a word.
UNSPACED_SCRIPTS = r"\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}"
WORD_PATTERN = regex.compile(rf"[{UNSPACED_SCRIPTS}]|[^\W_{UNSPACED_SCRIPTS}]+")

Phrase = tuple[str, ...]
PhrasesByFirstWord = dict[str, list[Phrase]]


def find_blocked_phrases(text: str) -> set[str]:
    settings = get_settings()
    words = _split_words(text)
    allowed_spans = _find_spans(words, _load_phrases(DEFAULT_ALLOWLIST_PATH, settings.allowlist_path))
    return {
        " ".join(words[start:end])
        for start, end in _find_spans(words, _load_phrases(DEFAULT_BLOCKLIST_PATH, settings.blocklist_path))
        if not any(allowed_start <= start and end <= allowed_end for allowed_start, allowed_end in allowed_spans)
    }


def _split_words(text: str) -> Phrase:
    return tuple(WORD_PATTERN.findall(IGNORED_CHARACTER_PATTERN.sub("", normalize("NFKD", text).casefold())))


def _find_spans(words: Phrase, phrases_by_first_word: PhrasesByFirstWord) -> list[tuple[int, int]]:
    return [
        (start, start + len(phrase))
        for start, word in enumerate(words)
        for phrase in phrases_by_first_word.get(word, [])
        if words[start : start + len(phrase)] == phrase
    ]


@cache
def _load_phrases(default_path: Path, operator_path: Path | None) -> PhrasesByFirstWord:
    phrases_by_first_word = defaultdict(list)
    for path in filter(None, [default_path, operator_path]):
        for line in path.read_text(encoding="utf-8-sig").splitlines():
            if not line.startswith("# ") and (phrase := _split_words(line)):
                phrases_by_first_word[phrase[0]].append(phrase)
    return phrases_by_first_word
