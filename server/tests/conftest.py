import os
import socket
import tempfile

import pytest


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


media_directory = tempfile.TemporaryDirectory(prefix="boothlight-test-")

# Settings are cached on first use, so they are set before the fixtures import the server.
os.environ.update(
    DATABASE_URL=os.environ.get("TEST_DATABASE_URL", "postgresql:///boothlight_test"),
    REDIS_URL=os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/1"),
    SMTP_URL=f"smtp://127.0.0.1:{find_free_port()}",
    MEDIA_ROOT=media_directory.name,
    PUBLIC_BASE_URL="http://testserver",
)

pytest.register_assert_rewrite("tests.support")
pytest_plugins = ["tests.support.fixtures"]
