from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
from sqlalchemy import DateTime, Engine, Table, Uuid, create_engine, event, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine import ExceptionContext
from sqlmodel import Session, SQLModel

from dewbook.core.change_events import PUBLISHER_OPTION, get_changed_topics
from dewbook.core.settings import DatabaseSettings

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}

# Typed as Any because SQLModel annotates `sa_type` as a class although it accepts instances.
UUID_COLUMN: Any = Uuid(as_uuid=False)
TIMESTAMP_COLUMN: Any = DateTime(timezone=True)
JSON_COLUMN: Any = JSONB(none_as_null=True)


def create_database_engine(settings: DatabaseSettings) -> Engine:
    engine = create_engine(
        make_url(str(settings.database_url)).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Parameters contain customer details, which must not reach the logs.
        hide_parameters=True,
    )
    event.listen(engine, "handle_error", _remove_error_details)
    return engine


def _remove_error_details(context: ExceptionContext) -> None:
    """Keep only PostgreSQL's primary message, because its DETAIL line quotes the failing row."""
    error = context.original_exception
    if isinstance(error, psycopg.Error) and error.diag.message_primary:
        error.args = (error.diag.message_primary,)
        if context.sqlalchemy_exception:
            context.sqlalchemy_exception.args = error.args


@contextmanager
def begin_transaction(engine: Engine) -> Iterator[Session]:
    """Commit on exit and publish the change events, or roll back on an exception.

    Call this inside the route. A session held by a FastAPI dependency keeps its connection while
    the route waits for a worker thread, which deadlocks the pool under load.
    """
    with Session(engine, expire_on_commit=False) as session, session.begin():
        yield session
    if publisher := engine.get_execution_options().get(PUBLISHER_OPTION):
        publisher.publish_topics(get_changed_topics(session))


@contextmanager
def begin_snapshot(engine: Engine) -> Iterator[Session]:
    """Open a transaction whose statements all read the same snapshot."""
    with begin_transaction(engine) as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]
