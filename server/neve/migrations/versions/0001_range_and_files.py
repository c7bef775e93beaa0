"""Create the range settings and stored files."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "mountain_range",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("bounds", JSONB(), nullable=False),
        sa.Column("treeline_elevation_m", sa.Integer(), nullable=False),
        sa.Column("alpine_elevation_m", sa.Integer(), nullable=False),
        sa.Column("forecast_area", JSONB()),
        sa.Column("emergency_contacts", JSONB(), nullable=False),
        sa.Column("attributions", JSONB(), nullable=False),
        sa.CheckConstraint("id = 1", name="single_row"),
    )
    op.create_table(
        "stored_files",
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("md5", sa.Text(), nullable=False),
        sa.Column("last_referenced_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("stored_files")
    op.drop_table("mountain_range")
