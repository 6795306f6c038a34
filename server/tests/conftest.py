import os
import tempfile

import pytest
from hypothesis import HealthCheck, settings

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

# Each example makes requests, and resets the state of the fixtures that it shares.
settings.register_profile(
    "seeded",
    derandomize=True,
    max_examples=3,
    stateful_step_count=8,
    deadline=None,
    report_multiple_bugs=False,
    suppress_health_check=list(HealthCheck),
)
settings.register_profile(
    "deep", settings.get_profile("seeded"), derandomize=False, max_examples=100, print_blob=True
)
settings.load_profile("seeded")

pytest.register_assert_rewrite("tests.support.api_user")
pytest_plugins = ["tests.support.fixtures"]
