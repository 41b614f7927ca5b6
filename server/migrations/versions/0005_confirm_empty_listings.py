"""Distinguish a listing that has no series from one that was fetched during an outage."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("stored_listing", sa.Column("is_confirmed", sa.Boolean))
    op.execute("UPDATE stored_listing SET is_confirmed = series_count > 0 OR is_too_large")
    op.alter_column("stored_listing", "is_confirmed", nullable=False)


def downgrade() -> None:
    op.drop_column("stored_listing", "is_confirmed")
