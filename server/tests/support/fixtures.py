from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from boothlight.auth.credentials import password_context
from boothlight.core.redis_client import get_redis
from boothlight.core.settings import get_settings
from dev.app import api
from dev.database import prepare_database
from dev.worker import app as celery_app
from tests.support.api_user import add_operator, register_owner


@pytest.fixture(scope="session", autouse=True)
def database():
    prepare_database(should_reset=True)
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


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def inbox():
    """An SMTP server at SMTP_URL."""
    handler = Inbox()
    controller = Controller(
        handler, "127.0.0.1", get_settings().smtp_url.port, server_hostname="localhost"
    )
    controller.start()
    yield handler
    controller.stop()
