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
    # Text, so that /series can send it without decoding and encoding thousands of observations.
    observations_json: str = Field(sa_type=Text)
    # The part of the history that /latest reads.
    recent_observations: list[Observation] = Field(sa_type=JSONB)
    updated_at: datetime | None = Field(sa_column=Column(DateTime(timezone=True)))
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class StoredPattern(SQLModel, table=True):
    """The ECB's answer to one normalised key or pattern. `series_keys` is empty if it had no data."""

    __tablename__ = "stored_pattern"

    pattern: str = Field(sa_type=Text, primary_key=True)
    series_keys: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    # The `series_keys` that the latest response lacked, each with the ISO 8601 time of its first absence.
    absent_since_by_key: dict[str, str] = Field(
        default_factory=dict, sa_column=Column(JSONB, nullable=False, server_default="{}")
    )
    last_modified: datetime | None = Field(sa_column=Column(DateTime(timezone=True)))
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    requested_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
