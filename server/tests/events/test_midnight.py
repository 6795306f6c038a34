from datetime import datetime, timedelta

import pytest
import time_machine

from boothlight.events.tasks import end_past_events

# A time zone, an event date, and the first instant of the next local day.
MIDNIGHTS = [
    ("UTC", "2025-06-14", "2025-06-15T00:00Z"),
    ("America/Los_Angeles", "2025-06-14", "2025-06-15T07:00Z"),
    ("Asia/Kathmandu", "2025-06-14", "2025-06-14T18:15Z"),
    ("Pacific/Kiritimati", "2024-12-31", "2024-12-31T10:00Z"),
    ("Pacific/Pago_Pago", "2024-02-28", "2024-02-29T11:00Z"),
    # Days of 23 and 25 hours.
    ("America/New_York", "2025-03-09", "2025-03-10T04:00Z"),
    ("America/New_York", "2025-11-02", "2025-11-03T05:00Z"),
    # The clock skips 00:00, and later goes back from 24:00 to 23:00.
    ("America/Santiago", "2024-09-07", "2024-09-08T04:00Z"),
    ("America/Santiago", "2025-04-05", "2025-04-06T04:00Z"),
]


def create_event(owner, **payload):
    with time_machine.travel(datetime.fromisoformat("2024-01-01T12:00Z")):
        return owner.create_event(**{"date": "2025-06-14", **payload})


def start_event(owner, event, instant):
    owner.upsert_record("event", event["id"], {"status": "live"}, createdAt=instant)


def get_status_after_run(owner, instant, offset_seconds=0):
    run_at = datetime.fromisoformat(instant) + timedelta(seconds=offset_seconds)
    with time_machine.travel(run_at, tick=False):
        end_past_events()
    return owner.list_records("event")[0]["status"]


def get_statuses_around(owner, instant):
    return [get_status_after_run(owner, instant, offset_seconds) for offset_seconds in (-1, 0)]


@pytest.mark.parametrize(("time_zone", "date", "midnight"), MIDNIGHTS)
def test_live_event_ends_at_local_midnight(owner, time_zone, date, midnight):
    owner.upsert_record("account", owner.account_id, {"timeZone": time_zone})
    create_event(owner, date=date, status="live")

    assert get_statuses_around(owner, midnight) == ["live", "ended"]


def test_event_that_was_never_started_ends(owner):
    create_event(owner)

    assert get_statuses_around(owner, "2025-06-15T00:00Z") == ["scheduled", "ended"]


def test_multi_day_event_ends_after_its_last_date(owner):
    create_event(owner, lastDate="2025-06-16", status="live")

    assert get_statuses_around(owner, "2025-06-17T00:00Z") == ["live", "ended"]


def test_event_that_is_started_early_lasts_through_its_date(owner):
    start_event(owner, create_event(owner), "2025-06-12T15:00Z")

    assert get_statuses_around(owner, "2025-06-15T00:00Z") == ["live", "ended"]


def test_restarted_event_lasts_until_the_next_local_midnight(owner):
    owner.upsert_record("account", owner.account_id, {"timeZone": "America/Los_Angeles"})
    start_event(owner, create_event(owner, status="ended"), "2025-06-20T19:00-07:00")

    assert get_statuses_around(owner, "2025-06-21T07:00Z") == ["live", "ended"]


def test_started_event_with_no_date_ends_that_night(owner):
    start_event(owner, create_event(owner, date=None), "2025-06-20T19:00Z")

    assert get_statuses_around(owner, "2025-06-21T00:00Z") == ["live", "ended"]


def test_start_that_syncs_after_midnight_is_ended_again(owner):
    event = create_event(owner)
    get_status_after_run(owner, "2025-06-15T00:00Z")

    start_event(owner, event, "2025-06-14T18:00Z")

    assert get_status_after_run(owner, "2025-06-15T09:00Z") == "ended"


@pytest.mark.parametrize("payload", [{"status": "archived"}, {"status": "draft", "date": None}])
def test_other_statuses_do_not_change(owner, payload):
    create_event(owner, **payload)

    assert get_status_after_run(owner, "2025-07-01T00:00Z") == payload["status"]


def test_devices_pull_the_ended_status(owner):
    create_event(owner)
    cursor = owner.pull_changes()["cursor"]

    end_past_events()

    changes = owner.pull_changes(cursor)["changes"]
    assert [item["payload"]["status"] for item in changes if item["entity"] == "event"] == ["ended"]
