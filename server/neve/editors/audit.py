"""The audit log."""

from flask import Response, after_this_request, has_request_context
from flask_login import current_user
from sqlalchemy import Select, select

from neve.console.live import emit_event
from neve.editors.models import AuditEntry
from neve.extensions import db

ACTIVITY_TOPIC = "activity"


def record_action(template: str, /, **values: object) -> None:
    """Add an entry for the current editor to the transaction.

    `template` is a string literal with `%(name)s` placeholders, so that Babel can extract it.
    """
    entry = AuditEntry(template=template, values={name: str(values[name]) for name in values})
    if has_request_context():
        entry.editor_id = current_user.id
        after_this_request(_announce_activity)
    db.session.add(entry)


def select_audit_entries() -> Select[AuditEntry]:
    return select(AuditEntry).order_by(AuditEntry.id.desc())


def _announce_activity(response: Response) -> Response:
    emit_event(ACTIVITY_TOPIC, "changed")
    return response
