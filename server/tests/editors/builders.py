from neve.editors.models import AuditEntry, Editor
from neve.editors.passwords import set_password
from neve.extensions import db


def create_editor(password=None, **overrides):
    defaults = {"email": "editor@example.org", "name": "Test Editor", "mail_language": "en"}
    editor = Editor(**defaults | overrides)
    if password:
        set_password(editor, password)
    db.session.add(editor)
    db.session.commit()
    return editor


def create_audit_entry(**overrides):
    defaults = {"template": "Invited %(email)s", "values": {"email": "new@example.org"}}
    db.session.add(AuditEntry(**defaults | overrides))
    db.session.commit()
