from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar, Concatenate, Literal, ParamSpec, TypeVar

from fastapi import Depends
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session
from starlette.concurrency import run_in_threadpool

from boothlight.core.settings import get_settings

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        list[str]: JSONB,
        list[dict[str, Any]]: JSONB,
    }


@cache
def get_engine() -> Engine:
    url = make_url(get_settings().database_url).set(drivername="postgresql+psycopg")
    return create_engine(
        url,
        pool_pre_ping=True,
        pool_size=5,
        max_overflow=35,
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
    )


def call_after_commit(session: Session, callback: Callable[[], None]) -> None:
    session.info.setdefault("after_commit", []).append(callback)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit once on success, then run the callbacks given to `call_after_commit`."""
    with Session(get_engine(), expire_on_commit=False) as session:
        with session.begin():
            yield session
        for callback in session.info.get("after_commit", []):
            callback()


async def run_transaction(
    function: Callable[Concatenate[Session, ParametersT], ResultT],
    *arguments: ParametersT.args,
    **keyword_arguments: ParametersT.kwargs,
) -> ResultT:
    """From async code, call `function(session, ...)` in a thread and its own transaction."""

    def call_function() -> ResultT:
        with open_transaction() as session:
            return function(session, *arguments, **keyword_arguments)

    return await run_in_threadpool(call_function)


def provide_session() -> Iterator[Session]:
    with open_transaction() as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
