"""Rows that were stored under the first schema open after every migration."""

from alembic import command
from sqlalchemy import update

from boothlight.core.database import get_engine, open_transaction
from boothlight.events.models import Event
from dev.database import get_alembic_config
from tests.support.captures import upload_capture
from tests.support.proposals import create_sent_proposal, read_proposal


def upgrade_from_first_schema():
    command.downgrade(get_alembic_config(), "0001")
    command.upgrade(get_alembic_config(), "head")
    # Pooled connections hold statements that were prepared for the dropped tables.
    get_engine().dispose()


def test_existing_proposal_is_pulled_unchanged(owner):
    create_sent_proposal(owner)
    expected = read_proposal(owner)

    upgrade_from_first_schema()

    assert read_proposal(owner) == expected


def test_existing_links_open(client, owner):
    event = owner.create_event()
    urls = [
        f"/c/{upload_capture(owner, event)['guestToken']}",
        f"/g/{event['galleryToken']}",
        f"/g/{event['galleryToken']}/slideshow",
        create_sent_proposal(owner)["pageUrl"],
    ]

    upgrade_from_first_schema()

    assert [client.get(url).status_code for url in urls] == [200] * len(urls)


def test_earlier_cursor_pulls_only_later_changes(owner):
    owner.create_event()
    cursor = owner.pull_changes()["cursor"]
    upgrade_from_first_schema()

    event = owner.create_event()

    changes = owner.pull_changes(cursor)["changes"]
    assert [change["entityId"] for change in changes if change["entity"] == "event"] == [
        event["id"]
    ]


def test_field_write_without_a_received_time_can_be_edited(owner):
    event = owner.create_event()
    field_times = {"name": [1, owner.device_id]}
    with open_transaction() as session:
        session.execute(
            update(Event).filter_by(id=event["id"]).values(field_updated_at=field_times)
        )

    result = owner.upsert_record("event", event["id"], {"name": "Prom"})

    assert result["change"]["payload"]["name"] == "Prom"
