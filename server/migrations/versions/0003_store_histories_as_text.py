"""Store each history as JSON text, which /series sends without decoding it."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.alter_column("stored_series", "observations", type_=sa.Text, new_column_name="observations_json")


def downgrade() -> None:
    op.alter_column(
        "stored_series",
        "observations_json",
        type_=JSONB,
        postgresql_using="observations_json::jsonb",
        new_column_name="observations",
    )
