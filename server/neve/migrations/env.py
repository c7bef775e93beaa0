"""Alembic environment. Flask-Migrate runs it inside an application context."""

from typing import Any, Literal

from alembic import context

from neve.cli import report_failures
from neve.database import UtcDateTime
from neve.extensions import db


def render_item(item_type: str, item: Any, autogen_context: Any) -> str | Literal[False]:
    """Render UtcDateTime as its SQL type, so that migrations import no application code."""
    if item_type == "type" and isinstance(item, UtcDateTime):
        return "sa.DateTime(timezone=True)"
    return False


with report_failures(), db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
