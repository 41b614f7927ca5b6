from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import eurogauge.main  # noqa: F401 (registers every table in SQLModel.metadata)
from eurogauge.config import Settings
from eurogauge.database import build_driver_url

database_url = context.config.attributes.get("database_url") or Settings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
