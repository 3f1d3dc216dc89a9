import pytest

from tests.support.moderation import list_cases, submit_report


@pytest.fixture
def send_reports(create_member):
    """Returns a function that has several new members report one item, and returns those members."""

    def report_item(target_type, target_id, reporter_count=3):
        reporters = [create_member() for _ in range(reporter_count)]
        for reporter in reporters:
            submit_report(reporter, target_type, target_id)
        return reporters

    return report_item


@pytest.fixture
def post_case(moderator, viewer, post_id):
    """The case of the post of `author`, which `viewer` has reported."""
    submit_report(viewer, "post", post_id, note="Same link everywhere")
    return list_cases(moderator)[0]
