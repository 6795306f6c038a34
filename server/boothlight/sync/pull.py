from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import CompoundSelect, bindparam, literal, select, union_all
from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.core.caller import Caller
from boothlight.core.database import open_transaction
from boothlight.sync.changes import build_change
from boothlight.sync.checkpoints import advance_checkpoint, load_checkpoint
from boothlight.sync.device_activity import record_device_sync
from boothlight.sync.operator_scope import load_pull_scope
from boothlight.sync.registry import ENTITIES_BY_NAME
from boothlight.sync.schemas import Change, PullResponse

PAGE_SIZE = 500


class Page(NamedTuple):
    changes: list[Change]
    last_stamp: int
    has_more: bool


# Building this union of every entity takes longer than running it.
@lru_cache(maxsize=256)
def build_stamp_query(caller: Caller, limit: int) -> CompoundSelect[int, str]:
    queries = [
        select(entity.model.server_updated_at.label("stamp"), literal(name))
        .where(
            entity.build_read_filter(caller), entity.model.server_updated_at > bindparam("since")
        )
        .order_by(entity.model.server_updated_at)
        .limit(limit)
        for name, entity in ENTITIES_BY_NAME.items()
    ]
    return union_all(*queries).order_by("stamp").limit(limit)


def list_next_stamps(session: Session, caller: Caller, since: int) -> list[tuple[int, str]]:
    """Return `server_updated_at` and the entity name of up to PAGE_SIZE + 1 changed rows."""
    rows = session.execute(build_stamp_query(caller, PAGE_SIZE + 1), {"since": since})
    return [(stamp, name) for stamp, name in rows]


def read_page(session: Session, caller: Caller, since: int) -> Page:
    change_clock = session.get_one(Account, caller.account_id).change_clock
    if since >= change_clock:
        return Page([], change_clock, has_more=False)

    stamps = list_next_stamps(session, caller, since)
    has_more = len(stamps) > PAGE_SIZE
    last_stamp = stamps[PAGE_SIZE - 1][0] if has_more else change_clock
    changes = []
    for name in dict.fromkeys(name for _, name in stamps):
        entity = ENTITIES_BY_NAME[name]
        query = select(entity.model).where(
            entity.build_read_filter(caller),
            entity.model.server_updated_at.between(since + 1, last_stamp),
        )
        changes += [build_change(entity, row, caller) for row in session.scalars(query)]
    return Page(changes, last_stamp, has_more)


def pull_changes(caller: Caller, cursor: str, device_checkpoint: int) -> PullResponse:
    """The read has a transaction of its own, because its snapshot cannot also write."""
    with open_transaction() as session:
        record_device_sync(session, caller)
        checkpoint = load_checkpoint(session, caller)
    if checkpoint < device_checkpoint:
        return PullResponse(changes=[], cursor=cursor, has_more=False, checkpoint=str(checkpoint))

    stamp, _, scope_digest = cursor.partition(".")
    with open_transaction() as session:
        # One snapshot for every query, so the cursor describes exactly the rows that were read.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        scope = load_pull_scope(session, caller)
        has_scope_changed = scope_digest != scope.digest
        page = read_page(session, caller, 0 if has_scope_changed else int(stamp))

    if page.last_stamp > checkpoint:
        checkpoint = page.last_stamp
        with open_transaction() as session:
            advance_checkpoint(session, caller, checkpoint)
    return PullResponse(
        changes=page.changes,
        cursor=".".join(filter(None, [str(page.last_stamp), scope.digest])),
        has_more=page.has_more,
        assigned_event_ids=scope.event_ids if has_scope_changed else None,
        checkpoint=str(checkpoint),
    )
