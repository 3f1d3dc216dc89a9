"""Cases that the app's tests read too, so that both sides treat text identically."""

import json
from pathlib import Path

import pytest

TEXT_CASES = json.loads((Path(__file__).parents[1] / "fixtures" / "text_cases.json").read_bytes())


def parametrize_text_cases(group_name):
    return pytest.mark.parametrize("case", TEXT_CASES[group_name], ids=lambda case: case["name"])
