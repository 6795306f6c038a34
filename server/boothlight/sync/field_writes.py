from typing import NamedTuple

from boothlight.core.change_tracking import SyncedRow


class FieldWrite(NamedTuple):
    """An item of `SyncedRow.field_updated_at`. Times are in microseconds."""

    # When the user made the edit.
    written_at: int = 0
    device_id: str | None = None
    # When the server received it. Rows from before this item existed lack it.
    received_at: int = 0


def get_field_write(row: SyncedRow, name: str) -> FieldWrite:
    return FieldWrite(*row.field_updated_at.get(name, ()))
