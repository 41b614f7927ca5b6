"""Create the tables of series histories and fetched patterns."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "stored_series",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("series_ref", JSONB, nullable=False),
        sa.Column("dataset_name", sa.Text, nullable=False),
        sa.Column("observations", JSONB, nullable=False),
        sa.Column("recent_observations", JSONB, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True)),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "stored_pattern",
        sa.Column("pattern", sa.Text, primary_key=True),
        sa.Column("series_keys", ARRAY(sa.Text), nullable=False),
        sa.Column("last_modified", sa.DateTime(timezone=True)),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("stored_pattern")
    op.drop_table("stored_series")
