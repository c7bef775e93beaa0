"""Create terrain, sectors and ATES zones."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def create_key_column(name: str, nullable: bool = False) -> sa.Column:
    return sa.Column(name, sa.Text(), sa.ForeignKey("stored_files.key"), nullable=nullable)


def create_archive_columns() -> list[sa.Column]:
    return [
        create_key_column("elevation_key"),
        create_key_column("slope_key"),
        create_key_column("vector_key"),
        sa.Column("archive_properties", JSONB(), nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "range_map",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("bounds", JSONB(), nullable=False),
        sa.Column("resolution_m", sa.Double(), nullable=False),
        create_key_column("model_key"),
        create_key_column("osm_key", nullable=True),
        *create_archive_columns(),
        sa.CheckConstraint("id = 1", name="single_row"),
    )
    op.create_table(
        "map_builds",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        create_key_column("source_key", nullable=True),
        create_key_column("osm_key", nullable=True),
        sa.Column("progress_pct", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("error_fr", sa.Text(), nullable=False),
        sa.Column("error_en", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sectors",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("bbox", JSONB(), nullable=False),
    )
    op.create_table(
        "sector_maps",
        sa.Column(
            "sector_id",
            sa.Text(),
            sa.ForeignKey("sectors.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        create_key_column("image_key"),
        create_key_column("thumbnail_key"),
        *create_archive_columns(),
    )
    op.create_table(
        "ates_areas",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("outline", JSONB(), nullable=False),
    )
    op.create_table(
        "ates_zones",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column(
            "area_id",
            sa.Text(),
            sa.ForeignKey("ates_areas.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("rating", sa.Text(), nullable=False),
        sa.Column("geometry", JSONB(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("ates_zones")
    op.drop_table("ates_areas")
    op.drop_table("sector_maps")
    op.drop_table("sectors")
    op.drop_table("map_builds")
    op.drop_table("range_map")
