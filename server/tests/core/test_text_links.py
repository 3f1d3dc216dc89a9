from bobbin.core.text_links import extract_hashtags, extract_mentioned_handles
from tests.support.text_cases import parametrize_text_cases


@parametrize_text_cases("hashtags")
def test_hashtags_are_extracted_and_normalized(case):
    assert extract_hashtags(case["text"]) == case["normalized"]


@parametrize_text_cases("mentions")
def test_mentioned_handles_are_extracted(case):
    assert extract_mentioned_handles(case["text"]) == case["handles"]
