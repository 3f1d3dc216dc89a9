"""The tests in this directory share one set of rows, because none of their requests is committed."""

import pytest

from bobbin.core.database import db
from tests.support.fakes import FakeImageClassifier
from tests.whole_api.scenario import Scenario


@pytest.fixture(scope="module")
def scenario(app, delete_all_rows):
    delete_all_rows()
    app.extensions["rate_limiter"].reset()
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(app.extensions["integrations"], "image_classifier", FakeImageClassifier())
        return Scenario(app)


@pytest.fixture(autouse=True)
def reset_state(app, scenario, worker, monkeypatch):
    app.extensions["rate_limiter"].reset()
    worker.stop()
    monkeypatch.setattr(db.session, "commit", db.session.flush)
