"""The sync protocol's rules hold after any short sequence of operations by any roles."""

from datetime import UTC, datetime, timedelta

from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    precondition,
    rule,
    run_state_machine_as_test,
)

from boothlight.sync.registry import ENTITIES_BY_NAME
from tests.support.api_user import build_operation, generate_id
from tests.support.example_counts import scale_example_count
from tests.support.example_operations import build_creation_payload, draw_payload, get_editable_id

user_names = st.sampled_from(
    [*["owner", "owner's second device", "operator"] * 2, "unassigned operator", "other owner"]
)
clock_offsets = st.sampled_from(
    [timedelta(0), timedelta(minutes=-1), timedelta(days=-400), timedelta(hours=1)]
)


def index_changes(changes):
    return {(change["entity"], change["entityId"]): change for change in changes}


class SyncMachine(RuleBasedStateMachine):
    """Writes two records of one entity, one existing and one new, and deletes their references."""

    def __init__(self, business, assert_changes_are_usable):
        super().__init__()
        business.reset_state()
        self.business = business
        self.assert_changes_are_usable = assert_changes_are_usable
        self.cursor = business.cursor
        # What the owner's device holds after pulling each change.
        self.replica = index_changes(business.initial_changes)
        self.applied_operations = []

    @initialize(entity=st.sampled_from(list(ENTITIES_BY_NAME)))
    def select_entity(self, entity):
        self.entity = entity
        self.record_ids = [get_editable_id(self.business, entity), generate_id()]

    def pull_changes(self):
        page = self.business.owner.pull_changes(self.cursor)
        self.cursor = page["cursor"]
        changes = index_changes(page["changes"])
        for key, change in changes.items():
            is_restored = (
                change["op"] == "upsert" and self.replica.get(key, change)["op"] == "delete"
            )
            assert key[0] == "event" or not is_restored, f"The tombstone of {key} was restored."
        self.replica |= changes
        # A pull changes its own device's lastSyncAt.
        return [change for change in page["changes"] if change["entity"] != "device"]

    def push_operation(self, user_name, operation, clock_offset):
        operation["createdAt"] = (datetime.now(UTC) + clock_offset).isoformat()
        user = self.business.users[user_name]
        (result,) = user.push_operations(operation)
        changes = self.pull_changes()
        if result["status"] == "applied":
            self.applied_operations.append((user, operation))
        if result["status"] != "applied" or user_name == "other owner":
            assert changes == []
        if user_name == "unassigned operator":
            assert {change["entity"] for change in changes} <= {"supportRequest"}

    @rule(data=st.data(), user_name=user_names, index=st.integers(0, 1), offset=clock_offsets)
    def upsert_record(self, data, user_name, index, offset):
        record_id = self.record_ids[index]
        record = self.replica.get((self.entity, record_id))
        payload = {} if record else build_creation_payload(self.business, self.entity)
        if record or data.draw(st.booleans()):
            payload = draw_payload(data.draw, self.business, self.entity, payload)
        base = data.draw(st.sampled_from([self.cursor, "1", None]))
        operation = build_operation(self.entity, record_id, payload, baseUpdatedAt=base)
        self.push_operation(user_name, operation, offset)

    @rule(user_name=user_names, index=st.integers(0, 1), offset=clock_offsets)
    def delete_record(self, user_name, index, offset):
        operation = build_operation(self.entity, self.record_ids[index], op="delete")
        self.push_operation(user_name, operation, offset)

    @precondition(lambda self: self.list_referenced_entities())
    @rule(data=st.data(), offset=clock_offsets)
    def delete_referenced_record(self, data, offset):
        entity = data.draw(st.sampled_from(self.list_referenced_entities()))
        operation = build_operation(entity, self.business.ids[entity], op="delete")
        self.push_operation("owner", operation, offset)

    @precondition(lambda self: self.applied_operations)
    @rule(data=st.data())
    def replay_operation(self, data):
        index = data.draw(st.integers(0, len(self.applied_operations) - 1))
        user, operation = self.applied_operations[index]

        (result,) = user.push_operations(operation)

        assert (result["status"], self.pull_changes()) == ("applied", [])

    def list_referenced_entities(self):
        definition = ENTITIES_BY_NAME[self.entity]
        models = {*definition.parents.values(), *definition.references.values()}
        return [name for name, entity in ENTITIES_BY_NAME.items() if entity.model in models]

    def teardown(self):
        self.pull_changes()
        assert index_changes(self.business.owner.pull_changes()["changes"]) == self.replica
        operator_changes = self.business.users["operator"].pull_changes()["changes"]
        assert {change["entity"] for change in operator_changes}.isdisjoint({"contact", "proposal"})
        self.assert_changes_are_usable()


def test_operation_sequence_keeps_the_sync_rules(business, assert_changes_are_usable):
    run_state_machine_as_test(
        lambda: SyncMachine(business, assert_changes_are_usable), settings=scale_example_count(2)
    )
