"""Follows the backup and restore steps of docs/deployment.md."""

import shutil
import subprocess

from boothlight.core.database import get_engine
from boothlight.core.redis_client import get_redis
from boothlight.core.settings import get_settings
from dev.database import prepare_database
from tests.support.images import build_jpeg


def test_restored_server_has_the_same_records_files_and_sessions(owner, tmp_path):
    photo = build_jpeg()
    reply = owner.upload_file("captures", owner.create_capture(owner.create_event()), photo).json()
    expected_captures = owner.list_records("capture")
    database_option = f"--dbname={get_settings().database_url}"
    media_directory = get_settings().media_root / owner.account_id
    subprocess.run(
        ["pg_dump", "--format=custom", f"--file={tmp_path / 'dump'}", database_option], check=True
    )
    shutil.move(media_directory, tmp_path / "media")
    get_engine().dispose()
    prepare_database(should_reset=True)
    get_redis().flushdb()

    subprocess.run(
        ["pg_restore", "--clean", "--if-exists", "--no-owner", database_option, tmp_path / "dump"],
        check=True,
    )
    shutil.move(tmp_path / "media", media_directory)

    assert owner.list_records("capture") == expected_captures
    assert owner.client.get(reply["remoteUrl"]).content == photo
