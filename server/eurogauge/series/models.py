from datetime import datetime
from typing import Any

from sqlalchemy import Column, DateTime, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from eurogauge.observations import Observation


class StoredSeries(SQLModel, table=True):
    """The whole history of one series."""

    __tablename__ = "stored_series"

    key: str = Field(sa_type=Text, primary_key=True)
    series_ref: dict[str, Any] = Field(sa_type=JSONB)
    dataset_name: str = Field(sa_type=Text)
    observations: list[Observation] = Field(sa_type=JSONB)
    # The part of the history that /latest reads. Slicing `observations` in SQL would decompress all of it.
    recent_observations: list[Observation] = Field(sa_type=JSONB)
    updated_at: datetime | None = Field(sa_column=Column(DateTime(timezone=True)))
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class StoredPattern(SQLModel, table=True):
    """The ECB's answer to one normalised key or pattern. `series_keys` is empty if it had no data."""

    __tablename__ = "stored_pattern"

    pattern: str = Field(sa_type=Text, primary_key=True)
    series_keys: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    last_modified: datetime | None = Field(sa_column=Column(DateTime(timezone=True)))
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    requested_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
