from alembic import context
from sqlmodel import SQLModel

import dewbook.app
import dewbook.worker  # noqa: F401  (both register tables in SQLModel.metadata)
from dewbook.core.database import create_database_engine
from dewbook.core.settings import DatabaseSettings

settings = context.config.attributes.get("settings") or DatabaseSettings()
engine = create_database_engine(settings)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=SQLModel.metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
