"""Lost changes are built directly here; test/simulation/restore.test.js restores a real dump."""

import pytest
from sqlalchemy import update

from boothlight.core.clock import get_current_time, to_microseconds
from boothlight.core.database import open_transaction
from boothlight.sync.models import SyncCheckpoint
from tests.support.api_user import build_operation, generate_id
from tests.support.example_account import create_every_record
from tests.support.proposals import create_sent_proposal


def generate_stamp():
    return str(to_microseconds(get_current_time()))


def build_lost(**fields):
    return {"id": generate_id(), **fields, "serverUpdatedAt": generate_stamp()}


def build_lost_capture(event, **fields):
    return build_lost(eventId=event["id"], mode="photo", guestToken=generate_id(), **fields)


def resend(user, entity, record, op="upsert"):
    stamp = record["serverUpdatedAt"]
    return user.upsert_record(entity, record["id"], record, op=op, lostStamp=stamp)


def rewind_checkpoint(user):
    with open_transaction() as session:
        session.execute(update(SyncCheckpoint).filter_by(user_id=user.user_id).values(stamp=7))


@pytest.fixture
def event(owner):
    return owner.create_event()


def test_record_of_every_entity_is_accepted_again(owner):
    create_every_record(owner)

    results = [
        resend(owner, change["entity"], build_lost(**change["payload"]))
        for change in owner.pull_changes()["changes"]
        if change["op"] == "upsert"
    ]

    assert [result["error"] for result in results if result["status"] != "applied"] == []


class TestCheckpoint:
    def test_pull_reports_a_restore_after_later_writes(self, owner, operator):
        checkpoint = operator.pull_changes()["checkpoint"]
        rewind_checkpoint(operator)
        owner.create_event(operatorIds=[operator.user_id])

        page = operator.get("/sync/pull", params={"checkpoint": checkpoint}).json()

        assert (page["checkpoint"], page["changes"]) == ("7", [])

    def test_push_has_no_effect_after_a_restore(self, owner):
        checkpoint = owner.pull_changes()["checkpoint"]
        rewind_checkpoint(owner)
        operation = build_operation("event", generate_id(), {"name": "Gala"})
        body = {"deviceId": owner.device_id, "checkpoint": checkpoint, "ops": [operation]}

        reply = owner.post("/sync/push", json=body).json()

        assert (reply["checkpoint"], owner.list_records("event")) == ("7", [])

    def test_push_covers_the_stamp_of_its_result(self, owner, event):
        page = owner.get("/sync/pull", params={"checkpoint": event["serverUpdatedAt"]}).json()

        assert page["changes"] != []


class TestEdit:
    def test_lost_edit_replaces_the_backup(self, owner, event):
        result = resend(owner, "event", build_lost(**event | {"venue": "Barn"}))

        assert result["change"]["payload"]["venue"] == "Barn"

    def test_edit_received_after_the_restore_wins(self, owner, event):
        lost = build_lost(**event | {"name": "Lost", "venue": "Barn"})
        owner.upsert_record("event", event["id"], {"name": "Newer"}, createdAt=event["createdAt"])

        stored = resend(owner, "event", lost)["change"]["payload"]

        assert (stored["name"], stored["venue"]) == ("Newer", "Barn")

    @pytest.mark.parametrize("step", [1, -1])
    def test_later_lost_version_wins_in_either_order(self, owner, step):
        event_id = generate_id()
        versions = [build_lost(id=event_id, name=name) for name in ("Earlier", "Later")]

        for version in versions[::step]:
            resend(owner, "event", version)

        assert [event["name"] for event in owner.list_records("event")] == ["Later"]

    def test_operator_that_the_backup_lacks_is_dropped(self, owner, operator):
        lost = build_lost(name="Gala", operatorIds=[generate_id(), operator.user_id])

        result = resend(owner, "event", lost)

        assert result["change"]["payload"]["operatorIds"] == [operator.user_id]

    def test_approval_survives_in_a_moderated_event(self, owner):
        lost = build_lost_capture(owner.create_event(autoApprove=False), approved=True)

        assert resend(owner, "capture", lost)["change"]["payload"]["approved"] is True


def test_sent_proposal_returns_as_a_draft(owner):
    lost = build_lost(**create_sent_proposal(owner) | {"id": generate_id()})

    assert resend(owner, "proposal", lost)["change"]["payload"]["status"] == "draft"


class TestDeletion:
    def test_lost_deletion_is_applied(self, owner, event):
        capture = owner.create_capture(event)

        resend(owner, "capture", build_lost(id=capture["id"]), "delete")

        assert owner.list_records("capture") == []

    @pytest.mark.parametrize("step", [1, -1])
    def test_stale_device_does_not_revive_a_record(self, owner, event, step):
        capture = build_lost_capture(event)
        changes = [(capture, "upsert"), (build_lost(id=capture["id"]), "delete")]

        for record, op in changes[::step]:
            resend(owner, "capture", record, op)

        assert owner.list_records("capture") == []

    def test_lost_capture_does_not_revive_an_event_deleted_later(self, owner, event):
        capture = build_lost_capture(event)
        owner.delete_record("event", event["id"])

        resend(owner, "capture", capture)

        assert owner.list_records("event") + owner.list_records("capture") == []

    def test_lost_deletion_spares_an_event_with_another_capture(self, owner, event):
        deletion = build_lost(id=event["id"])
        owner.create_capture(event)

        assert resend(owner, "event", deletion, "delete")["change"]["op"] == "upsert"


class TestEmail:
    @pytest.fixture
    def share_fields(self, owner, event):
        capture = owner.create_capture(event)
        fields = {"channel": "email", "recipient": "ana@example.com"}
        return fields | {"eventId": event["id"], "captureId": capture["id"]}

    @pytest.mark.parametrize(("status", "expected"), [("sent", "sent"), ("queued", "failed")])
    def test_lost_share_sends_no_email(
        self, owner, share_fields, inbox, run_tasks, status, expected
    ):
        result = resend(owner, "share", build_lost(**share_fields, status=status))
        run_tasks()

        assert (result["change"]["payload"]["status"], inbox.messages) == (expected, [])

    def test_lost_delivery_cancels_the_queued_email(self, owner, share_fields, inbox, run_tasks):
        share = owner.create_record("share", **share_fields)

        resend(owner, "share", build_lost(**share | {"status": "sent"}))
        run_tasks()

        assert inbox.messages == []


class TestAccess:
    def test_operator_recovers_a_capture(self, owner, operator):
        event = owner.create_event(operatorIds=[operator.user_id])

        resend(operator, "capture", build_lost_capture(event))

        assert len(owner.list_records("capture")) == 1

    def test_unassigned_operator_waits_for_the_assignment(self, operator, event):
        assert resend(operator, "capture", build_lost_capture(event))["status"] == "retry"

    @pytest.mark.parametrize("op", ["upsert", "delete"])
    def test_operator_changes_no_existing_record(self, owner, operator, op):
        event = owner.create_event(operatorIds=[operator.user_id])

        resend(operator, "event", build_lost(**event | {"name": "Renamed"}), op)

        assert owner.list_records("event") == [event]

    def test_record_of_another_account_is_not_found(self, other_owner, event):
        assert resend(other_owner, "event", build_lost(**event))["error"]["code"] == "not_found"
