from functools import lru_cache

from sqlalchemy import CompoundSelect, bindparam, literal, select, union_all
from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.core.caller import Caller
from boothlight.sync.changes import build_change
from boothlight.sync.operator_scope import load_pull_scope
from boothlight.sync.registry import ENTITIES_BY_NAME
from boothlight.sync.schemas import PullResponse

PAGE_SIZE = 500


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


def pull_changes(session: Session, caller: Caller, cursor: str) -> PullResponse:
    # One snapshot for every query, so the cursor describes exactly the rows that were read.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    stamp, _, scope_digest = cursor.partition(".")
    scope = load_pull_scope(session, caller)
    has_scope_changed = scope_digest != scope.digest
    page = read_page(session, caller, 0 if has_scope_changed else int(stamp))
    page.cursor = ".".join(filter(None, [page.cursor, scope.digest]))
    page.assigned_event_ids = scope.event_ids if has_scope_changed else None
    return page


def read_page(session: Session, caller: Caller, since: int) -> PullResponse:
    change_clock = session.get_one(Account, caller.account_id).change_clock
    if since >= change_clock:
        return PullResponse(changes=[], cursor=str(change_clock), has_more=False)

    stamps = list_next_stamps(session, caller, since)
    has_more = len(stamps) > PAGE_SIZE
    cursor = stamps[PAGE_SIZE - 1][0] if has_more else change_clock
    changes = []
    for name in dict.fromkeys(name for _, name in stamps):
        entity = ENTITIES_BY_NAME[name]
        query = select(entity.model).where(
            entity.build_read_filter(caller),
            entity.model.server_updated_at.between(since + 1, cursor),
        )
        changes += [build_change(entity, row, caller) for row in session.scalars(query)]
    return PullResponse(changes=changes, cursor=str(cursor), has_more=has_more)
