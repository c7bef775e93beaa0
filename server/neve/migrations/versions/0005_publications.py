"""Create bulletins, alpine forecasts, snow reports and closures."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "bulletin_revisions",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("bulletin_id", sa.Text(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("publish_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_update_at", sa.DateTime(timezone=True)),
        sa.Column("content", JSONB(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.UniqueConstraint("bulletin_id", "number"),
        sa.CheckConstraint("issued_at < valid_until", name="validity_order"),
    )
    op.execute("""
        CREATE FUNCTION reject_revision_update() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'Rows of bulletin_revisions are immutable.';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER reject_update BEFORE UPDATE ON bulletin_revisions
        FOR EACH ROW EXECUTE FUNCTION reject_revision_update()
    """)
    op.create_table(
        "bulletin_drafts",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("origin", sa.Text(), nullable=False),
        sa.Column("base_revision_id", sa.Integer(), sa.ForeignKey("bulletin_revisions.id")),
        sa.Column(
            "published_revision_id",
            sa.Integer(),
            sa.ForeignKey("bulletin_revisions.id"),
            unique=True,
        ),
        sa.Column("scheduled_at", sa.DateTime(timezone=True)),
        sa.Column("valid_until", sa.DateTime(timezone=True)),
        sa.Column("next_update_at", sa.DateTime(timezone=True)),
        sa.Column("content", JSONB(), nullable=False),
        sa.Column("initial_content", JSONB(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("saved_by", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("client_sequence", sa.Integer(), nullable=False),
    )
    op.create_table(
        "season_ends", sa.Column("ended_at", sa.DateTime(timezone=True), primary_key=True)
    )
    op.create_table(
        "advice_phrases",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("text_fr", sa.Text(), nullable=False),
        sa.Column("text_en", sa.Text(), nullable=False),
        sa.UniqueConstraint("text_fr", "text_en"),
    )
    op.create_table(
        "alpine_forecasts",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("summary_fr", sa.Text(), nullable=False),
        sa.Column("summary_en", sa.Text(), nullable=False),
        sa.Column("text_fr", sa.Text(), nullable=False),
        sa.Column("text_en", sa.Text(), nullable=False),
        sa.Column("freezing_level_m", sa.Integer()),
        sa.Column("ridge_wind_direction", sa.Text()),
        sa.Column("ridge_wind_kmh", sa.Integer()),
    )
    op.create_table(
        "snow_reports",
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("new24_cm", sa.Integer()),
        sa.Column("new72_cm", sa.Integer()),
        sa.Column("base_cm", sa.Integer()),
        sa.Column("surface_fr", sa.Text(), nullable=False),
        sa.Column("surface_en", sa.Text(), nullable=False),
        sa.Column("notes_fr", sa.Text(), nullable=False),
        sa.Column("notes_en", sa.Text(), nullable=False),
    )
    op.create_table(
        "closures",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title_fr", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("text_fr", sa.Text(), nullable=False),
        sa.Column("text_en", sa.Text(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date()),
        sa.Column("sector_id", sa.Text(), sa.ForeignKey("sectors.id", ondelete="CASCADE")),
        sa.Column("route_id", sa.Text(), sa.ForeignKey("routes.id", ondelete="CASCADE")),
        sa.CheckConstraint("num_nonnulls(sector_id, route_id) = 1", name="single_target"),
        sa.CheckConstraint("starts_on <= ends_on", name="date_order"),
    )


def downgrade() -> None:
    op.drop_table("closures")
    op.drop_table("snow_reports")
    op.drop_table("alpine_forecasts")
    op.drop_table("advice_phrases")
    op.drop_table("season_ends")
    op.drop_table("bulletin_drafts")
    op.drop_table("bulletin_revisions")
    op.execute("DROP FUNCTION reject_revision_update")
