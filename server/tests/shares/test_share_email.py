from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from boothlight.erasure.tasks import purge_recipients
from boothlight.shares.tasks import send_share_email


@pytest.fixture
def capture(owner):
    return owner.create_capture(owner.create_event())


def create_share(owner, capture, **payload):
    defaults = {"channel": "email", "recipient": "ana@example.com"}
    return owner.create_record(
        "share", eventId=capture["eventId"], captureId=capture["id"], **defaults | payload
    )


def test_email_links_to_the_capture_page(owner, capture, inbox, run_tasks):
    create_share(owner, capture)

    run_tasks()

    text = inbox.messages[0].get_body(["plain"]).get_content()
    assert f"http://testserver/c/{capture['guestToken']}" in text


def test_repeated_task_sends_one_email(owner, capture, inbox, run_tasks):
    share = create_share(owner, capture)

    run_tasks()
    send_share_email(share["id"])

    assert len(inbox.messages) == 1


def test_send_route_does_not_repeat_a_sent_email(owner, capture, inbox, run_tasks):
    share = create_share(owner, capture)
    run_tasks()

    owner.post(f"/shares/{share['id']}/send")
    run_tasks()

    assert len(inbox.messages) == 1


@pytest.mark.parametrize(("has_consent", "expected"), [(False, None), (True, "ana@example.com")])
def test_recipient_outlives_delivery_only_with_consent(
    owner, capture, inbox, run_tasks, has_consent, expected
):
    create_share(owner, capture, hasConsent=has_consent)

    run_tasks()

    assert owner.list_records("share")[0]["recipient"] == expected


def test_refused_recipient_fails_the_share(owner, capture, inbox, run_tasks):
    inbox.recipient_reply = "550 No such user"
    create_share(owner, capture)

    run_tasks()

    share = owner.list_records("share")[0]
    assert (share["status"], share["error"]) == ("failed", "recipient_refused")


def test_send_route_retries_a_failed_share(owner, capture, inbox, run_tasks):
    inbox.recipient_reply = "550 No such user"
    share = create_share(owner, capture)
    run_tasks()
    inbox.recipient_reply = "250 OK"

    owner.post(f"/shares/{share['id']}/send")
    run_tasks()

    assert owner.list_records("share")[0]["status"] == "sent"


@pytest.mark.parametrize(("attempt_count", "expected"), [(9, "queued"), (10, "failed")])
def test_unreachable_mail_server_fails_the_tenth_attempt(owner, capture, attempt_count, expected):
    share = create_share(owner, capture)

    with time_machine.travel(datetime.now(UTC)) as clock:
        for _ in range(attempt_count):
            send_share_email(share["id"])
            clock.shift(timedelta(minutes=5))

    assert owner.list_records("share")[0]["status"] == expected


def test_device_cannot_mark_an_email_as_sent(owner, capture):
    share = create_share(owner, capture)

    result = owner.upsert_record("share", share["id"], {"status": "sent"})

    assert result["status"] == "rejected"


def test_line_break_in_the_event_name_adds_no_header(owner, inbox, run_tasks):
    event = owner.create_event(name="Gala\r\nBcc: other@example.com")
    create_share(owner, owner.create_capture(event))

    run_tasks()

    assert inbox.messages[0]["Subject"] == "Your photos from Gala Bcc: other@example.com"


def test_email_is_in_the_language_of_the_event(owner, inbox, run_tasks):
    create_share(owner, owner.create_capture(owner.create_event(language="de")))

    run_tasks()

    assert inbox.messages[0]["Subject"] == "Deine Fotos von Ava & Noah"


def test_failed_share_without_consent_is_erased_after_a_week(owner, capture, inbox, run_tasks):
    inbox.recipient_reply = "550 No such user"
    create_share(owner, capture)
    run_tasks()

    with time_machine.travel(timedelta(days=8)):
        purge_recipients()

    assert "ana@example.com" not in str(owner.pull_changes())
