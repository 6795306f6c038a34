import pytest

from tests.support.images import build_jpeg


@pytest.fixture
def capture(owner, run_tasks):
    """A capture of `owner` with its file and thumbnail."""
    record = owner.create_capture(owner.create_event())
    owner.upload_file("captures", record, build_jpeg())
    run_tasks()
    return record
