from pydantic_core import from_json, to_json
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 3

SessionFactory = async_sessionmaker[AsyncSession]


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Replaces the connections that a database restart closed.
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        json_serializer=to_json,
        json_deserializer=from_json,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    """The lock applies across instances, and is held until the transaction ends."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(name))))
