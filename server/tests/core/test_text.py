import pytest
from hypothesis import given
from hypothesis import strategies as st

from bobbin.core.text import UserText, count_graphemes
from tests.support.text_cases import parametrize_text_cases

SINGLE_LINE = UserText(max_graphemes=50)
MULTILINE = UserText(max_graphemes=50, is_multiline=True)


@parametrize_text_cases("graphemes")
def test_length_counts_user_perceived_characters(case):
    assert count_graphemes(case["text"]) == case["count"]


def test_single_line_text_collapses_whitespace():
    assert SINGLE_LINE.validate_text("  Ingrid \n\u00a0Solheim ") == "Ingrid Solheim"


def test_multiline_text_normalizes_line_endings():
    assert MULTILINE.validate_text("one\r\ntwo\rthree\n") == "one\ntwo\nthree"


def test_control_characters_are_removed():
    assert MULTILINE.validate_text("a\x00b\u202ec") == "abc"


def test_stacked_combining_marks_exceed_the_byte_limit():
    with pytest.raises(ValueError, match="800 bytes"):
        SINGLE_LINE.validate_text("a" + "\u0301" * 500)


@given(st.text(max_size=50))
def test_normalization_is_idempotent(text):
    normalized_text = MULTILINE.validate_text(text)

    assert MULTILINE.validate_text(normalized_text) == normalized_text
