import os
import socket
import subprocess
import sys
import time

from dev import SERVER_DIRECTORY
from tests.support.ports import find_free_port


def wait_until(condition, timeout=120):
    deadline = time.monotonic() + timeout
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after timeout={timeout} s.")
        time.sleep(0.1)


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class Deployment:
    """Its own Redis, two API processes, a worker and the scheduler, on the test database."""

    def __init__(self, directory):
        self.ports = {name: find_free_port() for name in ("redis", "api", "second_api")}
        celery = [sys.executable, "-m", "celery", "--quiet", "--app", "boothlight.worker"]
        uvicorn = [
            sys.executable,
            "-m",
            "uvicorn",
            "--factory",
            "boothlight.main:create_production_app",
            "--log-level",
            "error",
        ]
        self.commands = {
            "redis": ["redis-server", "--bind", "127.0.0.1", "--save", "", "--dir", directory],
            "api": uvicorn,
            "second_api": uvicorn,
            "worker": [*celery, "worker", "--queues", "default,email", "--pool", "solo"],
            "scheduler": [*celery, "beat", "--schedule", directory / "schedule"],
        }
        self.processes = {}

    def get_url(self, name):
        return f"http://127.0.0.1:{self.ports[name]}"

    def start_process(self, name):
        port = self.ports.get(name)
        self.processes[name] = subprocess.Popen(
            self.commands[name] + (["--port", str(port)] if port else []),
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"REDIS_URL": f"redis://127.0.0.1:{self.ports['redis']}/0"},
            stdout=subprocess.DEVNULL,
        )
        wait_until(lambda: port is None or is_listening(port))

    def kill_process(self, name):
        process = self.processes.pop(name)
        process.kill()
        process.wait()

    def __enter__(self):
        for name in self.commands:
            self.start_process(name)
        return self

    def __exit__(self, *_exception):
        for name in reversed(list(self.processes)):
            self.kill_process(name)
