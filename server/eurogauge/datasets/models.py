from datetime import datetime
from typing import Any

from sqlalchemy import Column, DateTime, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel


class StoredDataset(SQLModel, table=True):
    """One entry of the catalog, which is the ECB's list of datasets."""

    __tablename__ = "stored_dataset"

    id: str = Field(sa_type=Text, primary_key=True)
    agency_id: str = Field(sa_type=Text)
    ecb_name: str = Field(sa_type=Text)
    subset_ids: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class StoredStructure(SQLModel, table=True):
    """The dimensions of one dataset."""

    __tablename__ = "stored_structure"

    dataset_id: str = Field(sa_type=Text, primary_key=True)
    dimensions: list[dict[str, Any]] = Field(sa_type=JSONB)
    # Apart from `dimensions`, so that /datasets does not read megabytes of codes.
    codes_by_dimension: dict[str, list[dict[str, str]]] = Field(sa_type=JSONB)
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


Catalog = dict[str, StoredDataset]
