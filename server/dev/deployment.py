"""Runs the production entry points as processes, for the outage tests and the load benchmark."""

import os
import subprocess
import sys
import time
from collections.abc import Callable
from pathlib import Path

from dev import SERVER_DIRECTORY
from dev.ports import allocate_port, is_listening

CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app=boothlight.worker"]
API_COMMAND = [
    sys.executable,
    "-m",
    "uvicorn",
    "--factory",
    "boothlight.main:create_production_app",
    "--log-level=error",
]


def wait_until(condition: Callable[[], object], timeout: float = 120) -> None:
    deadline = time.monotonic() + timeout
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after timeout={timeout} s.")
        time.sleep(0.1)


class Deployment:
    """Uses DATABASE_URL, and a Redis server of its own."""

    def __init__(self, directory: Path) -> None:
        self.ports = {name: allocate_port() for name in ("redis", "api", "second_api")}
        self.commands = {
            "redis": ["redis-server", "--bind", "127.0.0.1", "--save", "", "--dir", str(directory)],
            "api": API_COMMAND,
            "second_api": API_COMMAND,
            "worker": [*CELERY_COMMAND, "worker", "--queues=default,email", "--pool=threads"],
            # A low priority keeps renders from delaying requests and email.
            "video_worker": [
                "nice",
                "-n19",
                *CELERY_COMMAND,
                "worker",
                "--queues=video",
                "--pool=solo",
                "--hostname=video@%h",
            ],
            "scheduler": [*CELERY_COMMAND, "beat", f"--schedule={directory / 'schedule'}"],
        }
        self.processes: dict[str, subprocess.Popen[bytes]] = {}

    def get_url(self, name: str) -> str:
        return f"http://127.0.0.1:{self.ports[name]}"

    def start_process(self, name: str) -> None:
        port = self.ports.get(name)
        self.processes[name] = subprocess.Popen(
            self.commands[name] + (["--port", str(port)] if port else []),
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"REDIS_URL": f"redis://127.0.0.1:{self.ports['redis']}/0"},
            stdout=subprocess.DEVNULL,
        )
        wait_until(lambda: port is None or is_listening(port))

    def kill_process(self, name: str) -> None:
        process = self.processes.pop(name)
        process.kill()
        process.wait()

    def close(self) -> None:
        for name in reversed(list(self.processes)):
            self.kill_process(name)
