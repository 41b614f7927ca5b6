"""Record since when the ECB's responses to a pattern have lacked each of its series."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "stored_pattern", sa.Column("absent_since_by_key", JSONB, nullable=False, server_default="{}")
    )


def downgrade() -> None:
    op.drop_column("stored_pattern", "absent_since_by_key")
