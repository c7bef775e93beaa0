"""Create photos and routes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "photos",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("key", sa.Text(), sa.ForeignKey("stored_files.key"), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), sa.ForeignKey("stored_files.key"), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("caption_fr", sa.Text(), nullable=False),
        sa.Column("caption_en", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("sector_id", sa.Text(), sa.ForeignKey("sectors.id"), index=True),
        sa.Column("name_fr", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("difficulty", sa.Integer()),
        sa.Column("ates", sa.Text()),
        sa.Column("characteristics_fr", sa.Text(), nullable=False),
        sa.Column("characteristics_en", sa.Text(), nullable=False),
        sa.Column("geometry", JSONB(), nullable=False),
        sa.Column("premium", sa.Boolean(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("edited_cells", JSONB()),
        sa.Column("overhead_cells", JSONB(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("length_km", sa.Double(), nullable=False),
        sa.Column("elevation_gain_m", sa.Integer(), nullable=False),
        sa.Column("elevation_loss_m", sa.Integer(), nullable=False),
        sa.Column("max_slope_deg", sa.Integer()),
        sa.Column("aspect", sa.Text()),
        sa.Column("profile", JSONB(), nullable=False),
        sa.Column("proposed_cells", JSONB(), nullable=False),
        sa.Column("in_forecast_area", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "NOT is_published OR num_nulls(sector_id, difficulty, ates) = 0",
            name="published_is_complete",
        ),
    )
    op.create_table(
        "route_photos",
        sa.Column(
            "route_id", sa.Text(), sa.ForeignKey("routes.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("photo_id", sa.Text(), sa.ForeignKey("photos.id"), primary_key=True, index=True),
        sa.Column("position", sa.Integer(), nullable=False),
    )
    op.create_table(
        "route_changes",
        sa.Column("changed_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("route_id", sa.Text(), primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("route_changes")
    op.drop_table("route_photos")
    op.drop_table("routes")
    op.drop_table("photos")
