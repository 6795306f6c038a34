from concurrent.futures import ThreadPoolExecutor

from boothlight.sync import pull
from tests.support.api_user import generate_id


def list_ids(page, entity):
    return [change["entityId"] for change in page["changes"] if change["entity"] == entity]


def test_pull_after_the_cursor_is_empty(owner):
    owner.create_event()

    page = owner.pull_changes(owner.pull_changes()["cursor"])

    assert page["changes"] == []


def test_pages_deliver_each_row_once(owner, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 3)
    event = owner.create_event()
    expected_ids = [owner.create_capture(event)["id"] for _ in range(7)]

    pages = [owner.pull_changes()]
    while pages[-1]["hasMore"]:
        pages.append(owner.pull_changes(pages[-1]["cursor"]))

    pulled_ids = [capture_id for page in pages for capture_id in list_ids(page, "capture")]
    assert sorted(pulled_ids) == sorted(expected_ids)


def test_cursor_skips_no_row_of_concurrent_writers(owner):
    pages = [owner.pull_changes()]

    with ThreadPoolExecutor(4) as executor:
        writes = [executor.submit(owner.create_event) for _ in range(40)]
        while not all(write.done() for write in writes):
            pages.append(owner.pull_changes(pages[-1]["cursor"]))
    pages.append(owner.pull_changes(pages[-1]["cursor"]))

    assert sum(len(list_ids(page, "event")) for page in pages) == 40


def test_operator_pulls_only_assigned_events(owner, operator):
    owner.create_event()
    assigned = owner.create_event(operatorIds=[operator.user_id])

    assert list_ids(operator.pull_changes(), "event") == [assigned["id"]]


def test_operator_receives_no_recipient(owner, operator):
    event = owner.create_event(operatorIds=[operator.user_id])
    capture = owner.create_capture(event)
    owner.create_record(
        "share",
        eventId=event["id"],
        captureId=capture["id"],
        channel="sms",
        recipient="+14155550123",
    )

    [share] = operator.list_records("share")

    assert "recipient" not in share


def test_assignment_delivers_rows_older_than_the_cursor(owner, operator):
    event = owner.create_event()
    capture = owner.create_capture(event)
    cursor = operator.pull_changes()["cursor"]

    owner.upsert_record("event", event["id"], {"operatorIds": [operator.user_id]})

    page = operator.pull_changes(cursor)
    assert list_ids(page, "capture") == [capture["id"]]
    assert operator.pull_changes(page["cursor"])["changes"] == []


def test_unassignment_lists_the_remaining_events(owner, operator):
    event = owner.create_event(operatorIds=[operator.user_id])
    cursor = operator.pull_changes()["cursor"]

    owner.upsert_record("event", event["id"], {"operatorIds": []})

    assert operator.pull_changes(cursor)["assignedEventIds"] == []


def test_capture_is_accepted_after_its_operator_was_unassigned(owner, operator):
    event = owner.create_event(operatorIds=[operator.user_id])
    owner.upsert_record("event", event["id"], {"operatorIds": []})
    payload = {"eventId": event["id"], "mode": "photo", "guestToken": generate_id()}

    operator.upsert_record("capture", generate_id(), payload)

    assert len(owner.list_records("capture")) == 1
