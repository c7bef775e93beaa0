"""Create the guidebook."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "guide_chapters",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("title_fr", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
    )
    op.create_table(
        "guide_pages",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column(
            "chapter_id", sa.Text(), sa.ForeignKey("guide_chapters.id"), nullable=False, index=True
        ),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title_fr", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("body_fr", sa.Text(), nullable=False),
        sa.Column("body_en", sa.Text(), nullable=False),
    )
    op.create_table(
        "guide_page_photos",
        sa.Column(
            "page_id",
            sa.Text(),
            sa.ForeignKey("guide_pages.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("photo_id", sa.Text(), sa.ForeignKey("photos.id"), primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("guide_page_photos")
    op.drop_table("guide_pages")
    op.drop_table("guide_chapters")
