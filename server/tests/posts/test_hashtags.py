from bobbin.posts.hashtags import extract_hashtags
from tests.support.text_cases import parametrize_text_cases


@parametrize_text_cases("hashtags")
def test_hashtags_are_extracted_and_normalized(case):
    assert extract_hashtags(case["text"]) == case["normalized"]
