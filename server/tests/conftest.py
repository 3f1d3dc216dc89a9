import os

import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete, text
from sqlalchemy.schema import sort_tables

from bobbin.core.database import db
from bobbin.models.accounts import UserRole
from bobbin.models.channels import Channel
from dev.app import create_app
from dev.databases import create_database_if_missing, derive_database_url, drop_database, migrate_database
from dev.settings import DevSettings
from tests.support.channels import create_channel, submit_thread
from tests.support.clients import create_member_client
from tests.support.database import session
from tests.support.fakes import EagerWorker, FakeImageClassifier
from tests.support.messaging import open_conversation
from tests.support.posts import submit_post

pytest_plugins = ["tests.support.commerce_fixtures", "tests.support.moderation_fixtures"]

REFERENCE_TABLES = {"categories", "hobbies"}

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    """The dev app on a database of its own, with tasks that run as soon as they are enqueued."""
    database_url = derive_database_url(DevSettings().database_url, f"test_{os.getpid()}")
    create_database_if_missing(database_url)
    app = create_app(
        DevSettings(
            _env_file=None,
            database_url=database_url,
            storage_directory=tmp_path_factory.mktemp("storage"),
            public_base_url="http://localhost",
        )
    )
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    migrate_database(app)
    with app.app_context():
        session.configure(bind=db.engine.execution_options(isolation_level="AUTOCOMMIT"))
    yield app
    drop_database(database_url)


@pytest.fixture(scope="session")
def delete_all_rows(app):
    tables = [
        table for table in reversed(sort_tables(db.metadata.tables.values())) if table.name not in REFERENCE_TABLES
    ]
    statements = [
        delete(table).where(~Channel.is_official) if table.name == "channels" else delete(table) for table in tables
    ]
    # One round trip and one commit.
    script = text(";".join([*map(str, statements), "UPDATE channels SET member_count = 0 WHERE member_count > 0"]))

    def delete_rows():
        session.remove()
        session.execute(script)

    return delete_rows


@pytest.fixture(autouse=True)
def reset_state(app, delete_all_rows, inbox):
    delete_all_rows()
    inbox.emails.clear()
    app.extensions["rate_limiter"].reset()


@pytest.fixture
def settings(app, monkeypatch):
    """A copy of the settings that the test may change."""
    monkeypatch.setitem(app.extensions, "settings", app.extensions["settings"].model_copy())
    return app.extensions["settings"]


@pytest.fixture
def inbox(app):
    return app.extensions["integrations"].mailer


@pytest.fixture
def storage(app):
    return app.extensions["integrations"].storage


@pytest.fixture(autouse=True)
def image_classifier(app, monkeypatch):
    classifier = FakeImageClassifier()
    monkeypatch.setattr(app.extensions["integrations"], "image_classifier", classifier)
    return classifier


@pytest.fixture
def worker(app):
    worker = EagerWorker(app.extensions["celery"])
    yield worker
    worker.start()


@pytest.fixture
def anonymous(app):
    return app.test_client()


@pytest.fixture
def create_member(app):
    return lambda **user_attributes: create_member_client(app, **user_attributes)


@pytest.fixture
def member(create_member):
    return create_member()


@pytest.fixture
def author(create_member):
    return create_member()


@pytest.fixture
def moderator(create_member):
    return create_member(role=UserRole.MODERATOR)


@pytest.fixture
def post_id(author):
    return submit_post(author, caption="Out of the kiln #pottery").json["id"]


@pytest.fixture
def viewer(create_member):
    return create_member()


@pytest.fixture
def owner(create_member):
    return create_member()


@pytest.fixture
def channel_id(owner, author):
    """A channel of `owner` that `author` has joined."""
    return create_channel(owner, author)


@pytest.fixture
def thread_id(author, channel_id):
    return submit_thread(author, channel_id, title="Catching floats").json["id"]


@pytest.fixture
def sender(create_member):
    return create_member(display_name="Sender")


@pytest.fixture
def recipient(create_member):
    return create_member(display_name="Recipient")


@pytest.fixture
def conversation_id(sender, recipient):
    return open_conversation(sender, recipient)
