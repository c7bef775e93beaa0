"""The console's test logins."""

import json

from dev.server.environment import DEV_DIRECTORY
from neve.editors.passwords import set_password
from neve.editors.service import add_editor, find_editor_by_email

LOGINS = json.loads((DEV_DIRECTORY / "logins.json").read_bytes())


def seed_editors() -> None:
    for role, login in LOGINS.items():
        if find_editor_by_email(login["email"]) is None:
            is_administrator = role == "administrator"
            editor = add_editor(login["email"], login["name"], is_administrator=is_administrator)
            set_password(editor, login["password"])
