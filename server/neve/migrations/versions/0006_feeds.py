"""Create the polled feeds."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def _create_parent_column(name: str, target: str) -> sa.Column[str]:
    return sa.Column(name, sa.Text(), sa.ForeignKey(target, ondelete="CASCADE"), primary_key=True)


def _create_point_columns() -> list[sa.Column[float]]:
    return [sa.Column(name, sa.Double(), nullable=False) for name in ("longitude", "latitude")]


def _create_image_columns() -> list[sa.Column[str]]:
    return [
        sa.Column(name, sa.Text(), sa.ForeignKey("stored_files.key"), nullable=False)
        for name in ("key", "thumbnail_key")
    ]


def upgrade() -> None:
    op.create_table(
        "sources",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_success_at", sa.DateTime(timezone=True)),
        sa.Column("latest_data_at", sa.DateTime(timezone=True)),
        sa.Column("failing_since", sa.DateTime(timezone=True)),
        sa.Column("error_details", JSONB()),
    )
    op.create_table(
        "forecast_sources",
        _create_parent_column("id", "sources.id"),
        sa.Column("forecast", JSONB()),
    )
    op.create_table("webcams", _create_parent_column("id", "sources.id"), *_create_point_columns())
    op.create_table(
        "webcam_frames",
        _create_parent_column("webcam_id", "webcams.id"),
        sa.Column("taken_at", sa.DateTime(timezone=True), primary_key=True),
        *_create_image_columns(),
    )
    op.create_table(
        "stations",
        _create_parent_column("id", "sources.id"),
        *_create_point_columns(),
        sa.Column("elevation_m", sa.Integer(), nullable=False),
        sa.Column("columns", JSONB(), nullable=False),
        sa.Column("units", JSONB(), nullable=False),
        sa.Column("utc_offset_hours", sa.Double()),
        sa.Column("date_order", sa.Text()),
    )
    op.create_table(
        "station_readings",
        _create_parent_column("station_id", "stations.id"),
        sa.Column("time", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("temp_c", sa.Double()),
        sa.Column("wind_kmh", sa.Double()),
        sa.Column("gust_kmh", sa.Double()),
        sa.Column("wind_dir_deg", sa.Double()),
        sa.Column("snow_depth_cm", sa.Double()),
    )
    op.create_table(
        "report_sources",
        _create_parent_column("id", "sources.id"),
        sa.Column("api_key", sa.Text(), nullable=False),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column(
            "source_id",
            sa.Text(),
            sa.ForeignKey("report_sources.id", ondelete="CASCADE"),
            nullable=False,
        ),
        *_create_point_columns(),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("observed_on", sa.Date(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "report_photos",
        _create_parent_column("report_id", "reports.id"),
        sa.Column("source_url", sa.Text(), primary_key=True),
        sa.Column("position", sa.Integer(), nullable=False),
        *_create_image_columns(),
    )


def downgrade() -> None:
    for table_name in (
        "report_photos",
        "reports",
        "report_sources",
        "station_readings",
        "stations",
        "webcam_frames",
        "webcams",
        "forecast_sources",
        "sources",
    ):
        op.drop_table(table_name)
