"""Create the editor accounts, the audit log and the record of sent alerts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "editors",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mail_language", sa.Text(), nullable=False),
        sa.Column("receives_alerts", sa.Boolean(), nullable=False),
        sa.Column("is_administrator", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text()),
        sa.Column("login_token", sa.Text(), nullable=False, unique=True),
        sa.Column("link_token_hash", sa.Text(), unique=True),
        sa.Column("link_expires_at", sa.DateTime(timezone=True)),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("editor_id", sa.Integer(), sa.ForeignKey("editors.id"), index=True),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("values", JSONB(), nullable=False),
    )
    op.create_table(
        "sent_alerts",
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("editor_id", sa.Integer(), sa.ForeignKey("editors.id"), primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("sent_alerts")
    op.drop_table("audit_entries")
    op.drop_table("editors")
