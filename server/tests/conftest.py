import os
import tempfile

import pytest

from dev.ports import allocate_port

media_directory = tempfile.TemporaryDirectory(prefix="boothlight-test-")

# Settings are cached on first use, so they are set before the fixtures import the server.
os.environ.update(
    DATABASE_URL=os.environ.get("TEST_DATABASE_URL", "postgresql:///boothlight_test"),
    REDIS_URL=os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/1"),
    SMTP_URL=f"smtp://127.0.0.1:{allocate_port()}",
    MEDIA_ROOT=media_directory.name,
    PUBLIC_BASE_URL="http://testserver",
)

pytest.register_assert_rewrite("tests.support.api_user")
pytest_plugins = ["tests.support.fixtures"]
