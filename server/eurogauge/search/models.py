from datetime import datetime
from enum import IntEnum

from sqlalchemy import Column, DateTime, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlmodel import Field, SQLModel


class Tier(IntEnum):
    """Among equally good matches, a lower tier ranks first."""

    BASKET = 0
    BASKET_COUNTRY = 1
    FEATURED = 2
    OTHER = 3
    SUPERSEDED = 4


def build_word_index(name: str, condition: str | None = None) -> Index:
    return Index(
        name, "words", postgresql_using="gin", postgresql_where=text(condition) if condition else None
    )


class IndexedSeries(SQLModel, table=True):
    __tablename__ = "indexed_series"
    __table_args__ = (
        # Counts the dataset facet of a search without text from the index alone.
        Index("ix_indexed_series_filters", "dataset_id", "frequency", "area_code", "published"),
        build_word_index("ix_indexed_series_words"),
        build_word_index("ix_indexed_series_published_words", "published"),
        build_word_index("ix_indexed_series_basket_words", f"tier <= {Tier.BASKET_COUNTRY}"),
    )

    # With the C collation, the primary key's index also finds the keys that start with a prefix.
    key: str = Field(sa_column=Column(Text(collation="C"), primary_key=True))
    dataset_id: str = Field(sa_type=Text)
    codes: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    frequency: str = Field(sa_type=Text)
    area_code: str | None = Field(sa_type=Text)
    published: bool
    tier: int = Field(sa_type=SmallInteger)
    featured_index: int | None = Field(sa_type=SmallInteger)
    words: str = Field(sa_type=TSVECTOR)
    series_ref_json: str = Field(sa_type=Text)
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class IndexedWord(SQLModel, table=True):
    """A word that an indexed series has or once had."""

    __tablename__ = "indexed_word"

    word: str = Field(sa_column=Column(Text(collation="C"), primary_key=True))


class StoredListing(SQLModel, table=True):
    """The ECB's answer to one request for a list of series."""

    __tablename__ = "stored_listing"

    name: str = Field(sa_type=Text, primary_key=True)
    dataset_id: str = Field(sa_type=Text, index=True)
    segments: list[list[str]] = Field(sa_type=JSONB)
    subset_id: str | None = Field(sa_type=Text)
    is_published: bool
    is_too_large: bool
    # False for an empty answer that may be the result of an outage.
    is_confirmed: bool
    series_count: int
    series_keys: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
