"""A job whose input can never be processed stops retrying or lets the other jobs run."""

from uuid import UUID

from boothlight.assets.models import Asset
from boothlight.captures.tasks import enqueue_missing_thumbnails
from boothlight.core.database import open_transaction
from boothlight.core.storage import resolve_media_path
from tests.support.captures import upload_capture
from tests.support.clips import build_tone, encode_music


def upload_soundtrack(owner, title):
    asset = owner.create_record("asset", kind="music")
    owner.create_record("soundtrack", title=title, assetId=asset["id"])
    owner.upload_file("assets", asset, encode_music(build_tone(440, 4))).raise_for_status()
    with open_transaction() as session:
        return resolve_media_path(session.get_one(Asset, UUID(asset["id"])).upload_path)


def test_email_to_an_unencodable_address_fails_without_a_retry(owner, run_tasks):
    capture = owner.create_capture(owner.create_event())
    parent_ids = {"eventId": capture["eventId"], "captureId": capture["id"]}
    owner.create_record("share", **parent_ids, channel="email", recipient="=?utf-8?q??=@a.example")

    run_tasks()

    assert [share["status"] for share in owner.list_records("share")] == ["failed"]


def test_thumbnail_of_a_photo_with_damaged_metadata_is_not_retried(owner, run_tasks, monkeypatch):
    attempted_ids = []

    def raise_metadata_error(source_path, _output_path):
        attempted_ids.append(source_path.parent.name)
        raise SyntaxError("not a TIFF file")

    monkeypatch.setattr("boothlight.captures.tasks.write_thumbnail", raise_metadata_error)
    capture = upload_capture(owner, owner.create_event())
    run_tasks()

    enqueue_missing_thumbnails()
    run_tasks()

    assert attempted_ids.count(capture["id"]) == 1


def test_unreadable_soundtrack_does_not_block_another(owner, run_tasks):
    upload_soundtrack(owner, "Missing").unlink()
    upload_soundtrack(owner, "Readable")

    run_tasks()

    durations = {item["title"]: item["durationS"] for item in owner.list_records("soundtrack")}
    assert durations == {"Missing": None, "Readable": 4}
