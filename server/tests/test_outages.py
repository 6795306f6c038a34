"""Stops each process of a real deployment in the middle of work."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress

import httpx2
import pytest
from websockets.sync.client import connect

from boothlight.core.database import get_engine
from dev.database import prepare_database
from dev.deployment import Deployment, wait_until
from tests.support.api_user import register_owner
from tests.support.images import build_jpeg
from tests.support.inbox import Inbox, serve_smtp


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    # The scheduler would otherwise deliver the jobs that earlier tests left pending.
    get_engine().dispose()
    prepare_database(should_reset=True)
    with closing(Deployment(tmp_path_factory.mktemp("deployment"))) as running_deployment:
        for name in ("redis", "api", "second_api", "worker", "scheduler"):
            running_deployment.start_process(name)
        yield running_deployment


@pytest.fixture
def owner(deployment):
    with httpx2.Client(base_url=deployment.get_url("api"), timeout=60) as client:
        yield register_owner(client)


def share_new_capture(owner):
    capture = owner.create_capture(owner.create_event())
    owner.upload_file("captures", capture, build_jpeg()).raise_for_status()
    return owner.create_record(
        "share",
        eventId=capture["eventId"],
        captureId=capture["id"],
        channel="email",
        recipient="ana@example.com",
    )


def count_emails(owner, inbox, shares):
    """Wait until no share is queued, then return the number of emails of each of `shares`."""
    wait_until(lambda: all(share["status"] != "queued" for share in owner.list_records("share")))
    return [
        sum(share["id"] in message["Message-ID"] for message in inbox.messages) for share in shares
    ]


def test_socket_on_one_api_process_announces_a_write_on_the_other(deployment, owner):
    with connect(deployment.get_url("second_api").replace("http", "ws") + "/sync/socket") as socket:
        socket.send(owner.tokens["accessToken"])
        socket.recv(timeout=30)

        owner.create_event()

        assert socket.recv(timeout=30) == "pull"


def test_shares_acknowledged_before_the_api_is_killed_are_sent(deployment, owner, inbox):
    shares = []

    def share_until_disconnected():
        with suppress(httpx2.TransportError):
            for _ in range(1000):
                shares.append(share_new_capture(owner))

    with ThreadPoolExecutor() as executor:
        executor.submit(share_until_disconnected)
        wait_until(lambda: len(shares) >= 3)
        deployment.kill_process("api")
    deployment.start_process("api")

    assert set(count_emails(owner, inbox, shares)) == {1}


def test_email_is_sent_after_its_worker_is_killed_during_smtp(deployment, owner, inbox):
    inbox.is_stalled = True
    shares = [share_new_capture(owner), share_new_capture(owner)]
    wait_until(lambda: inbox.recipient_count > 0)

    deployment.kill_process("worker")
    inbox.is_stalled = False
    deployment.start_process("worker")

    assert count_emails(owner, inbox, shares) == [1, 1]


def test_emails_are_sent_after_redis_loses_its_queue(deployment, owner, inbox):
    deployment.kill_process("worker")
    enqueued_share = share_new_capture(owner)

    deployment.kill_process("redis")
    deployment.start_process("worker")
    share_during_outage = share_new_capture(owner)
    deployment.start_process("redis")

    assert count_emails(owner, inbox, [enqueued_share, share_during_outage]) == [1, 1]


def test_email_is_sent_after_the_mail_server_returns(owner):
    share = share_new_capture(owner)
    wait_until(lambda: owner.list_records("share")[0]["error"] == "mail_server_unavailable")

    with serve_smtp(Inbox()) as inbox:
        assert count_emails(owner, inbox, [share]) == [1]
