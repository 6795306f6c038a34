from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy.event import listen, remove

from boothlight.core.database import get_engine
from tests.support.api_user import ApiUser, build_operation, generate_id


def get_time(minutes_from_now):
    return (datetime.now(UTC) + timedelta(minutes=minutes_from_now)).isoformat()


def get_statuses(results):
    return [result["status"] for result in results]


@pytest.fixture
def tablet(owner):
    return ApiUser(owner.client, owner.email)


@pytest.fixture
def event(owner):
    return owner.create_event()


def test_later_write_wins_when_it_arrives_first(owner, tablet, event):
    owner.upsert_record("event", event["id"], {"venue": "Later"}, createdAt=get_time(-1))

    result = tablet.upsert_record(
        "event", event["id"], {"venue": "Earlier"}, createdAt=get_time(-2)
    )

    assert result["change"]["payload"]["venue"] == "Later"


def test_writes_to_different_fields_both_survive(owner, tablet, event):
    owner.upsert_record("event", event["id"], {"venue": "Barn"}, createdAt=get_time(-1))

    tablet.upsert_record("event", event["id"], {"status": "live"}, createdAt=get_time(-2))

    [stored] = owner.list_records("event")
    assert (stored["venue"], stored["status"]) == ("Barn", "live")


def test_future_time_does_not_block_later_writes(owner, tablet, event):
    tablet.upsert_record("event", event["id"], {"venue": "Skewed"}, createdAt=get_time(1440))

    result = owner.upsert_record("event", event["id"], {"venue": "Corrected"})

    assert result["change"]["payload"]["venue"] == "Corrected"


def test_one_device_keeps_its_order_when_its_clock_goes_back(owner, event):
    owner.upsert_record("event", event["id"], {"venue": "First"})

    result = owner.upsert_record("event", event["id"], {"venue": "Second"}, createdAt=get_time(-60))

    assert result["change"]["payload"]["venue"] == "Second"


def test_repeated_operation_has_no_second_effect(owner, event):
    operation = build_operation("event", event["id"], {"venue": "First"})
    owner.push_operations(operation)
    owner.upsert_record("event", event["id"], {"venue": "Second"})

    [result] = owner.push_operations(operation)

    assert (result["status"], result["change"]["payload"]["venue"]) == ("applied", "Second")


@pytest.mark.parametrize(
    "overrides",
    [
        {"payload": {"name": "x" * 81}},
        {"payload": {"name": "a\x00b"}},
        {"payload": {"name": "Gala", "galleryToken": "chosen"}},
        {"entity": "unknown"},
        {"entityId": "not-a-uuid"},
    ],
)
def test_rejected_operation_blocks_no_other(owner, overrides):
    invalid = build_operation("event", generate_id(), {"name": "Gala"}) | overrides

    results = owner.push_operations(
        invalid, build_operation("event", generate_id(), {"name": "Prom"})
    )

    assert get_statuses(results) == ["rejected", "applied"]
    assert [event["name"] for event in owner.list_records("event")] == ["Prom"]


def test_missing_parent_defers_every_operation_of_the_record(owner):
    capture_id = generate_id()
    payload = {"eventId": generate_id(), "mode": "photo", "guestToken": generate_id()}

    results = owner.push_operations(
        build_operation("capture", capture_id, payload),
        build_operation("capture", capture_id, {"approved": False}),
    )

    assert get_statuses(results) == ["retry", "retry"]


def test_stale_upsert_does_not_restore_a_deleted_record(owner, tablet, event):
    owner.delete_record("event", event["id"])

    result = tablet.upsert_record("event", event["id"], {"venue": "Barn"})

    assert result["change"]["op"] == "delete"


def test_capture_restores_its_deleted_event_as_ended(owner, tablet, event):
    owner.delete_record("event", event["id"])

    tablet.create_capture(event)

    assert [event["status"] for event in owner.list_records("event")] == ["ended"]


def test_delete_that_predates_a_capture_is_rejected(owner, tablet, event):
    tablet.create_capture(event)

    result = owner.delete_record("event", event["id"], createdAt=get_time(-5))

    assert result["error"]["code"] == "event_has_new_captures"


def test_live_event_cannot_be_deleted(owner):
    result = owner.delete_record("event", owner.create_event(status="live")["id"])

    assert result["error"]["code"] == "event_is_live"


def test_deleting_an_event_deletes_its_captures(owner, event):
    owner.create_capture(event)

    owner.delete_record("event", event["id"])

    assert owner.list_records("capture") == []


def count_selects(owner, record_count):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    listen(get_engine(), "before_cursor_execute", record_statement)
    owner.push_operations(
        *(build_operation("event", generate_id(), {"name": "Gala"}) for _ in range(record_count))
    )
    remove(get_engine(), "before_cursor_execute", record_statement)
    return sum(statement.startswith("SELECT") for statement in statements)


def test_new_records_need_no_query_each(owner):
    assert count_selects(owner, 20) == count_selects(owner, 1)


def test_record_is_created_and_edited_in_one_push(owner):
    event_id = generate_id()

    results = owner.push_operations(
        build_operation("event", event_id, {"name": "Gala"}),
        build_operation("event", event_id, {"name": "Prom"}),
    )

    assert results[1]["change"]["payload"]["name"] == "Prom"


def test_push_of_501_operations_names_the_limit(owner):
    operations = [build_operation("event", generate_id(), {"name": "Gala"})] * 501

    response = owner.post("/sync/push", json={"deviceId": owner.device_id, "ops": operations})

    assert response.status_code == 422
    assert "at most 500" in response.json()["error"]["message"]


def test_push_over_5_mb_names_the_limit(owner):
    response = owner.post("/sync/push", content=b" " * (5 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert "5 MB" in response.json()["error"]["message"]
