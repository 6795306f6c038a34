from tests.support.api_user import generate_id


def test_shot_pushed_after_the_delete_of_its_capture_is_deleted(owner):
    capture = owner.create_capture(owner.create_event())
    owner.delete_record("capture", capture["id"])
    payload = {"kind": "original", "eventId": capture["eventId"], "captureId": capture["id"]}

    result = owner.upsert_record("asset", generate_id(), payload)

    assert (result["status"], result["change"]["op"]) == ("applied", "delete")
