"""The administrators' page: invitations, roles and deactivation."""

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_login import current_user
from werkzeug.exceptions import Conflict

from neve.console.forms import render_form
from neve.console.mail import MailError
from neve.console.security import require_administrator
from neve.editors import service
from neve.editors.audit import record_action
from neve.editors.forms import InvitationForm
from neve.editors.links import INVITATION_LIFETIME, issue_link, send_invitation
from neve.editors.models import Editor
from neve.extensions import db

blueprint = Blueprint("team", __name__, url_prefix="/editors")
blueprint.before_request(require_administrator)


@blueprint.route("/", methods=["GET", "POST"])
def manage_editors() -> ResponseReturnValue:
    form = InvitationForm()
    if form.validate_on_submit():
        with form.catch_input_error(form.email):
            return _invite_editor(service.add_editor(**form.data))
    return render_form("editors/editors.html", form, editors=service.list_editors())


@blueprint.post("/<int:editor_id>/invitation")
def repeat_invitation(editor_id: int) -> ResponseReturnValue:
    editor = db.get_or_404(Editor, editor_id)
    if editor.status != "invited":
        raise Conflict
    return _invite_editor(editor)


@blueprint.post("/<int:editor_id>/deactivate")
def deactivate_editor(editor_id: int) -> ResponseReturnValue:
    editor = db.get_or_404(Editor, editor_id)
    service.set_access(editor, is_active=False, is_administrator=False)
    record_action("Deactivated %(email)s", email=editor.email)
    return _commit_change(gettext("%(name)s is deactivated and signed out.", name=editor.name))


@blueprint.post("/<int:editor_id>/role/<any(editor, administrator):role>")
def assign_role(editor_id: int, role: str) -> ResponseReturnValue:
    editor = db.get_or_404(Editor, editor_id)
    service.set_access(editor, is_active=True, is_administrator=role == "administrator")
    if editor.is_administrator:
        record_action("Gave %(email)s administrator access", email=editor.email)
        return _commit_change(gettext("%(name)s now has administrator access.", name=editor.name))
    record_action("Gave %(email)s editor access", email=editor.email)
    return _commit_change(gettext("%(name)s now has editor access.", name=editor.name))


def _invite_editor(editor: Editor) -> ResponseReturnValue:
    link = issue_link(editor, INVITATION_LIFETIME)
    record_action("Invited %(email)s", email=editor.email)
    db.session.commit()
    try:
        send_invitation(editor, link, inviter=current_user)
    except MailError:
        return render_template("editors/unsent_invitation.html", editor=editor, link=link)
    flash(gettext("The invitation was sent to %(email)s.", email=editor.email))
    return redirect(url_for(".manage_editors"))


def _commit_change(message: str) -> ResponseReturnValue:
    db.session.commit()
    flash(message)
    return redirect(url_for(".manage_editors"))
