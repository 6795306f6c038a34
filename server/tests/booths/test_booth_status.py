from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from boothlight.booths.tasks import check_silent_booths
from tests.support.api_user import generate_id

HEALTHY_REPORT = {
    "activity": "open",
    "batteryPercent": 80,
    "isCharging": False,
    "freeBytes": 41_000_000_000,
    "printerState": "ready",
    "sheetsLeft": 400,
    "unsentCount": 0,
}


class Booth:
    def __init__(self, user, event, booth_id=None):
        self.user = user
        self.event = event
        self.id = booth_id or generate_id()

    def send_report(self, **fields):
        body = HEALTHY_REPORT | {"eventId": self.event["id"]} | fields
        return self.user.client.put(f"/booths/{self.id}", json=body, headers=self.user.headers)


@pytest.fixture
def booth(owner):
    return Booth(owner, owner.create_event(dropOffLock=True))


@pytest.fixture
def list_subjects(owner, inbox, run_tasks):
    def list_owner_subjects():
        run_tasks()
        return [message["Subject"] for message in inbox.messages if message["To"] == owner.email]

    return list_owner_subjects


@pytest.fixture
def advance_time():
    with time_machine.travel(datetime.now(UTC)) as traveller:

        def shift_and_check(**duration):
            traveller.shift(timedelta(**duration))
            check_silent_booths()

        yield shift_and_check


def test_owner_pulls_the_latest_report(owner, booth):
    booth.send_report(sheetsLeft=400)
    booth.send_report(sheetsLeft=399)

    assert [status["sheetsLeft"] for status in owner.list_records("boothStatus")] == [399]


def test_assigned_operator_may_report(owner, operator):
    event = owner.create_event(operatorIds=[operator.user_id])

    assert Booth(operator, event).send_report().status_code == 200


def test_unassigned_operator_is_forbidden(operator, booth):
    assert Booth(operator, booth.event).send_report().status_code == 403


def test_report_requires_a_token(client, booth):
    assert client.put(f"/booths/{booth.id}", json={}).status_code == 401


def test_event_of_another_account_is_not_found(other_owner, booth):
    assert Booth(other_owner, booth.event).send_report().status_code == 404


def test_booth_of_another_account_is_not_found(other_owner, booth):
    booth.send_report()

    response = Booth(other_owner, other_owner.create_event(), booth.id).send_report()

    assert response.status_code == 404


def test_battery_above_100_percent_is_invalid(booth):
    assert booth.send_report(batteryPercent=101).status_code == 422


def test_operator_exit_removes_the_booth(owner, operator):
    booth = Booth(operator, owner.create_event(operatorIds=[operator.user_id]))
    booth.send_report()

    operator.delete_record("boothStatus", booth.id)

    assert owner.list_records("boothStatus") == []


def test_late_report_does_not_restore_an_exited_booth(owner, booth):
    booth.send_report()
    owner.delete_record("boothStatus", booth.id)

    booth.send_report()

    assert owner.list_records("boothStatus") == []


def test_new_booth_replaces_the_earlier_one_of_its_device(owner, booth):
    booth.send_report()
    new_booth = Booth(owner, owner.create_event())

    new_booth.send_report()

    assert [status["id"] for status in owner.list_records("boothStatus")] == [new_booth.id]


def test_empty_printer_sends_one_email(booth, list_subjects):
    for printer_state in ["paper_out", "printer_unavailable", "paper_out"]:
        booth.send_report(printerState=printer_state)

    assert list_subjects() == ["The booth at Ava & Noah is out of paper"]


def test_running_out_again_after_a_refill_sends_another_email(booth, list_subjects):
    for printer_state in ["paper_out", "ready", "paper_out"]:
        booth.send_report(printerState=printer_state)

    assert len(list_subjects()) == 2


def test_draining_battery_sends_one_email(booth, list_subjects):
    for battery_percent in [16, 15, 16, 15, 9]:
        booth.send_report(batteryPercent=battery_percent)

    assert list_subjects() == ["The booth at Ava & Noah is nearly out of battery"]


def test_low_battery_that_is_charging_sends_no_email(booth, list_subjects):
    booth.send_report(batteryPercent=5, isCharging=True)

    assert list_subjects() == []


def test_unlocked_booth_sends_no_email(owner, list_subjects):
    Booth(owner, owner.create_event()).send_report(printerState="paper_out")

    assert list_subjects() == []


def test_silence_sends_one_email_after_ten_minutes(booth, advance_time, list_subjects):
    booth.send_report()

    advance_time(minutes=9)
    assert list_subjects() == []
    advance_time(minutes=2)
    advance_time(minutes=30)

    assert list_subjects() == ["The booth at Ava & Noah has gone silent"]


def test_exited_booth_is_not_reported_as_silent(owner, booth, advance_time, list_subjects):
    booth.send_report()
    owner.delete_record("boothStatus", booth.id)

    advance_time(minutes=11)

    assert list_subjects() == []


def test_booth_past_its_last_day_is_not_reported_as_silent(booth, advance_time, list_subjects):
    booth.send_report(activity="finished")

    advance_time(minutes=11)

    assert list_subjects() == []


def test_event_refuses_a_print_limit_of_zero(owner, booth):
    payload = {"printSettings": {"maxSheetsPerEvent": 0}}

    assert owner.upsert_record("event", booth.event["id"], payload)["status"] == "rejected"
