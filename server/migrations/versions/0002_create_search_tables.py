"""Create the tables of datasets, their structures, listings and the series index."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR

revision = "0002"
down_revision = "0001"

WORD_INDEX_CONDITIONS = {
    "ix_indexed_series_words": None,
    "ix_indexed_series_published_words": sa.text("published"),
    "ix_indexed_series_basket_words": sa.text("tier <= 1"),
}


def upgrade() -> None:
    op.create_table(
        "stored_dataset",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("agency_id", sa.Text, nullable=False),
        sa.Column("ecb_name", sa.Text, nullable=False),
        sa.Column("subset_ids", ARRAY(sa.Text), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "stored_structure",
        sa.Column("dataset_id", sa.Text, primary_key=True),
        sa.Column("dimensions", JSONB, nullable=False),
        sa.Column("codes_by_dimension", JSONB, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "stored_listing",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("dataset_id", sa.Text, nullable=False, index=True),
        sa.Column("segments", JSONB, nullable=False),
        sa.Column("subset_id", sa.Text),
        sa.Column("is_published", sa.Boolean, nullable=False),
        sa.Column("is_too_large", sa.Boolean, nullable=False),
        sa.Column("series_count", sa.Integer, nullable=False),
        sa.Column("series_keys", ARRAY(sa.Text), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "indexed_series",
        sa.Column("key", sa.Text(collation="C"), primary_key=True),
        sa.Column("dataset_id", sa.Text, nullable=False),
        sa.Column("codes", ARRAY(sa.Text), nullable=False),
        sa.Column("frequency", sa.Text, nullable=False),
        sa.Column("area_code", sa.Text),
        sa.Column("published", sa.Boolean, nullable=False),
        sa.Column("tier", sa.SmallInteger, nullable=False),
        sa.Column("featured_index", sa.SmallInteger),
        sa.Column("words", TSVECTOR, nullable=False),
        sa.Column("series_ref_json", sa.Text, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table("indexed_word", sa.Column("word", sa.Text(collation="C"), primary_key=True))
    op.create_index(
        "ix_indexed_series_filters", "indexed_series", ["dataset_id", "frequency", "area_code", "published"]
    )
    for name, condition in WORD_INDEX_CONDITIONS.items():
        op.create_index(name, "indexed_series", ["words"], postgresql_using="gin", postgresql_where=condition)


def downgrade() -> None:
    for table in ("indexed_word", "indexed_series", "stored_listing", "stored_structure", "stored_dataset"):
        op.drop_table(table)
