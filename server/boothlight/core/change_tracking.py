"""Stamps every changed `SyncedRow` with a value that strictly increases within its account."""

import logging
from datetime import datetime
from functools import partial
from typing import Any, ClassVar, Self
from uuid import UUID, uuid4

from redis import RedisError
from sqlalchemy import BigInteger, ForeignKey, Index, Select, column, event, select, table, update
from sqlalchemy.orm import Mapped, Mapper, Session, mapped_column

from boothlight.core.clock import get_current_time, to_microseconds
from boothlight.core.database import Base, call_after_commit
from boothlight.core.redis_client import get_redis

logger = logging.getLogger(__name__)

accounts_table = table("accounts", column("id"), column("change_clock", BigInteger))


class SyncedRow(Base):
    """A row that devices pull. Change it through the ORM: a bulk UPDATE is not stamped."""

    __abstract__ = True

    # Attributes that `mark_deleted` sets to None.
    personal_fields: ClassVar[tuple[str, ...]] = ()

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]
    server_updated_at: Mapped[int] = mapped_column(BigInteger)
    # Attribute name to the time, in microseconds, and the device id of its last pushed write.
    field_updated_at: Mapped[dict[str, Any]] = mapped_column(default=dict)

    @classmethod
    def select_active(cls, account_id: UUID) -> Select[Self]:
        """Start a query that is restricted to `account_id` and excludes tombstones."""
        return select(cls).where(cls.account_id == account_id, cls.deleted_at.is_(None))

    def mark_deleted(self) -> None:
        self.deleted_at = get_current_time()
        for field_name in self.personal_fields:
            setattr(self, field_name, None)


@event.listens_for(SyncedRow, "after_mapper_constructed", propagate=True)
def add_pull_index(mapper: Mapper[SyncedRow], _model: type[SyncedRow]) -> None:
    Index(None, mapper.local_table.c.account_id, mapper.local_table.c.server_updated_at)


def get_change_channel(account_id: UUID) -> str:
    return f"changes:{account_id}"


def publish_change(account_id: UUID) -> None:
    try:
        get_redis().publish(get_change_channel(account_id), "pull")
    except RedisError:
        logger.warning("Change of account_id=%s was not published; devices poll", account_id)


def get_change_clocks(session: Session) -> dict[UUID, int]:
    clocks: dict[UUID, int] = session.info.setdefault("change_clocks", {})
    return clocks


def lock_account(session: Session, account_id: UUID) -> None:
    """Serialize the account's writers. Call it before reading the rows to change."""
    clocks = get_change_clocks(session)
    if account_id in clocks:
        return
    query = (
        select(accounts_table.c.change_clock)
        .where(accounts_table.c.id == account_id)
        .with_for_update(key_share=True)
    )
    stored_clock = session.connection().scalar(query) or 0
    clocks[account_id] = max(stored_clock, to_microseconds(get_current_time()))


def lock_and_refresh(session: Session, row: SyncedRow) -> None:
    """Lock the account of a `row` that was found without the lock, and read the row again."""
    lock_account(session, row.account_id)
    session.refresh(row)


def stamp_row(session: Session, row: SyncedRow) -> None:
    """Deliver `row` in the next pull. A flush calls this for every modified row."""
    lock_account(session, row.account_id)
    clocks = get_change_clocks(session)
    clocks[row.account_id] += 1
    row.server_updated_at = clocks[row.account_id]
    session.info.setdefault("changed_account_ids", set()).add(row.account_id)


@event.listens_for(Session, "before_flush")
def stamp_changed_rows(session: Session, *_arguments: object) -> None:
    for row in [*session.new, *filter(session.is_modified, session.dirty)]:
        if isinstance(row, SyncedRow):
            stamp_row(session, row)


@event.listens_for(Session, "before_commit")
def store_change_clocks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    session.flush()
    for account_id in session.info.pop("changed_account_ids", ()):
        session.execute(
            update(accounts_table)
            .where(accounts_table.c.id == account_id)
            .values(change_clock=get_change_clocks(session)[account_id])
        )
        call_after_commit(session, partial(publish_change, account_id))
    get_change_clocks(session).clear()
