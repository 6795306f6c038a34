import pytest
from fastapi.testclient import TestClient

from boothlight.auth.credentials import password_context
from boothlight.core.database import get_engine
from boothlight.core.redis_client import get_redis
from dev.app import api
from dev.database import prepare_database
from dev.worker import app as celery_app
from tests.support.api_user import add_operator, register_owner
from tests.support.inbox import Inbox, serve_smtp


@pytest.fixture(scope="session", autouse=True)
def database():
    prepare_database(should_reset=True)
    # No test outlives a crash of PostgreSQL, so a commit need not wait for the disk.
    with get_engine().begin() as connection:
        name = connection.dialect.identifier_preparer.quote(connection.engine.url.database)
        connection.exec_driver_sql(f"ALTER DATABASE {name} SET synchronous_commit = off")
    get_engine().dispose()
    password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture
def client():
    get_redis().flushdb()
    with TestClient(api) as test_client:
        yield test_client


@pytest.fixture
def owner(client):
    return register_owner(client)


@pytest.fixture
def other_owner(client):
    return register_owner(client)


@pytest.fixture
def operator(owner):
    return add_operator(owner)


@pytest.fixture(autouse=True)
def run_tasks(monkeypatch):
    """Hold enqueued tasks; calling the fixture runs them in this process."""
    pending_tasks = []
    monkeypatch.setattr(celery_app, "send_task", lambda *task: pending_tasks.append(task))

    def run_pending_tasks():
        while pending_tasks:
            task_name, arguments = pending_tasks.pop(0)
            celery_app.tasks[task_name](*arguments)

    return run_pending_tasks


@pytest.fixture
def inbox():
    with serve_smtp(Inbox()) as running_inbox:
        yield running_inbox
