"""The audit log's page."""

from flask import Blueprint, render_template, request

from neve.editors.audit import select_audit_entries
from neve.editors.service import list_editors
from neve.extensions import db

PAGE_SIZE = 50

blueprint = Blueprint("audit", __name__, url_prefix="/audit-log")


@blueprint.get("/")
def list_entries() -> str:
    editors = {str(editor.id): editor for editor in list_editors()}
    selected_editor = editors.get(request.args.get("editor", ""))
    query = select_audit_entries()
    if selected_editor:
        query = query.filter_by(editor=selected_editor)
    return render_template(
        "editors/audit_log.html",
        page=db.paginate(query, per_page=PAGE_SIZE),
        editors=editors.values(),
        selected_editor=selected_editor,
    )
