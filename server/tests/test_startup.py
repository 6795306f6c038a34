"""The production entry point stops with one line that names the setting to correct."""

import os
import subprocess

import pytest

from dev import SERVER_DIRECTORY
from dev.deployment import API_COMMAND
from dev.ports import allocate_port


def run_failing_api(environment):
    """Return the lines that the API process prints before it exits with a failure status."""
    result = subprocess.run(
        [*API_COMMAND, "--port", str(allocate_port())],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=120,
    )
    assert result.returncode != 0
    return result.stderr.splitlines()


def test_missing_secret_key_prevents_startup():
    environment = {name: value for name, value in os.environ.items() if name != "SECRET_KEY"}

    assert run_failing_api(environment) == ["Invalid settings. SECRET_KEY: Field required"]


@pytest.mark.parametrize(
    ("setting_name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_unreachable_service_prints_one_line_that_names_its_setting(setting_name, scheme):
    closed_port_url = f"{scheme}://127.0.0.1:{allocate_port()}/0"

    (line,) = run_failing_api(os.environ | {setting_name: closed_port_url})

    assert f"check {setting_name}" in line
