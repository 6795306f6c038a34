import pytest

from tests.support.api_user import add_operator, generate_id
from tests.support.example_account import build_payloads, find_referenced_id
from tests.support.openapi import WRITABLE_FIELDS

CREATABLE_ENTITIES = list(build_payloads({}))
REFERENCE_FIELDS = [
    (entity, field)
    for entity, fields in WRITABLE_FIELDS.items()
    for field in fields
    if field.endswith(("Id", "Ids")) and field != "installationId"
]
OPERATOR_READABLE_ENTITIES = {
    "account",
    "asset",
    "boothSession",
    "boothStatus",
    "capture",
    "design",
    "event",
    "printJob",
    "share",
    "soundtrack",
    "survey",
    "user",
    "videoTemplate",
}


@pytest.fixture(scope="module")
def assigned_operator(owner, ids):
    operator = add_operator(owner)
    fields = {
        "operatorIds": [operator.user_id],
        "designId": ids["design"],
        "surveyId": ids["survey"],
    }
    owner.upsert_record("event", ids["event"], fields)
    return operator


def test_another_account_pulls_none_of_the_records(other_owner, ids):
    pulled_ids = {change["entityId"] for change in other_owner.pull_changes()["changes"]}

    assert pulled_ids.isdisjoint(ids.values())


@pytest.mark.parametrize("op", ["upsert", "delete"])
@pytest.mark.parametrize("entity", WRITABLE_FIELDS)
def test_record_of_another_account_is_not_found(other_owner, ids, entity, op):
    result = other_owner.upsert_record(entity, ids[entity], {}, op=op)

    assert (result["error"]["code"], result["change"]) == ("not_found", None)


@pytest.mark.parametrize(("entity", "field"), REFERENCE_FIELDS)
def test_reference_to_another_account_is_refused(other_owner, other_ids, ids, entity, field):
    foreign_id = find_referenced_id(ids, field)
    entity_id = generate_id() if entity in CREATABLE_ENTITIES else other_ids[entity]
    payload = build_payloads(other_ids).get(entity, {})
    payload[field] = [foreign_id] if field.endswith("Ids") else foreign_id

    result = other_owner.upsert_record(entity, entity_id, payload)

    assert result["error"]["message"] == f"{field}={foreign_id} does not exist."


@pytest.mark.parametrize("op", ["upsert", "delete"])
@pytest.mark.parametrize("entity", WRITABLE_FIELDS)
def test_unassigned_operator_changes_nothing(unassigned_operator, ids, entity, op):
    result = unassigned_operator.upsert_record(entity, ids[entity], {}, op=op)

    assert result["error"]["code"] == "forbidden"


@pytest.mark.parametrize(
    "entity", [name for name in CREATABLE_ENTITIES if name != "supportRequest"]
)
def test_unassigned_operator_creates_nothing(unassigned_operator, ids, entity):
    result = unassigned_operator.upsert_record(entity, generate_id(), build_payloads(ids)[entity])

    assert result["error"]["code"] == "forbidden"


def test_assigned_operator_pulls_only_what_the_booth_needs(assigned_operator):
    changes = assigned_operator.pull_changes()["changes"]

    assert {change["entity"] for change in changes} == OPERATOR_READABLE_ENTITIES


@pytest.mark.parametrize("field", sorted(set(WRITABLE_FIELDS["event"]) - {"status"}))
def test_assigned_operator_writes_only_the_status_of_an_event(assigned_operator, ids, field):
    result = assigned_operator.upsert_record("event", ids["event"], {field: None})

    assert result["error"]["code"] == "forbidden"


def test_assigned_operator_cannot_archive_an_event(assigned_operator, ids):
    result = assigned_operator.upsert_record("event", ids["event"], {"status": "archived"})

    assert result["error"]["code"] == "forbidden"


def test_assigned_operator_cannot_moderate_a_capture(assigned_operator, ids):
    result = assigned_operator.upsert_record("capture", ids["capture"], {"approved": False})

    assert result["error"]["code"] == "forbidden"
