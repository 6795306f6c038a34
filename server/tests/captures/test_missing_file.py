"""A capture's file can be absent or damaged after a partial restore of MEDIA_ROOT."""

from unittest.mock import Mock
from uuid import UUID

import pytest

from boothlight.captures.models import Capture
from boothlight.captures.tasks import generate_thumbnail
from boothlight.core.database import open_transaction
from boothlight.core.storage import resolve_media_path
from tests.support.captures import upload_capture


@pytest.fixture
def capture(owner):
    return upload_capture(owner, owner.create_event())


def load_capture_row(capture):
    with open_transaction() as session:
        return session.get_one(Capture, UUID(capture["id"]))


@pytest.fixture
def media_path(capture):
    return resolve_media_path(load_capture_row(capture).media_path)


def is_thumbnail_pending(capture):
    return load_capture_row(capture).thumbnail_path is None


def test_thumbnail_of_a_missing_file_is_not_retried(capture, media_path):
    media_path.unlink()

    generate_thumbnail(capture["id"])

    assert not is_thumbnail_pending(capture)


def test_thumbnail_of_an_empty_file_is_not_retried(capture, media_path):
    media_path.write_bytes(b"")

    generate_thumbnail(capture["id"])

    assert not is_thumbnail_pending(capture)


def test_thumbnail_is_retried_after_a_full_disk(capture, monkeypatch):
    error = OSError("No space left on device")
    monkeypatch.setattr("boothlight.captures.tasks.write_thumbnail", Mock(side_effect=error))

    with pytest.raises(OSError, match="No space"):
        generate_thumbnail(capture["id"])

    assert is_thumbnail_pending(capture)


def test_missing_file_is_not_found(client, capture, media_path):
    media_path.unlink()

    assert client.get(f"/c/{capture['guestToken']}/media").status_code == 404
