"""The pages that request and accept a single-use link."""

from contextlib import suppress

from flask import (
    Blueprint,
    copy_current_request_context,
    flash,
    redirect,
    render_template,
    request,
    url_for,
)
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.forms import render_form
from neve.console.mail import MailError
from neve.console.security import allow_anonymous
from neve.editors.forms import EmailForm, NewPasswordForm
from neve.editors.links import RESET_LIFETIME, issue_link, send_reset_link
from neve.editors.login import replace_own_password
from neve.editors.passwords import find_editor_by_link_token
from neve.editors.rate_limits import RESET_LIMITS, count_attempt
from neve.editors.service import find_editor_by_email
from neve.extensions import db

blueprint = Blueprint("passwords", __name__, url_prefix="/password")


@blueprint.route("/reset", methods=["GET", "POST"])
@allow_anonymous
def request_reset() -> ResponseReturnValue:
    form = EmailForm()
    if not form.validate_on_submit():
        return render_form("editors/request_reset.html", form)
    count_attempt(RESET_LIMITS, form.email.data)
    flash(gettext("If %(email)s has an account, a link is on its way.", email=form.email.data))
    response = redirect(url_for("console.editors.login.sign_in"))
    # Sent after the response, whose duration would otherwise reveal which accounts exist.
    response.call_on_close(copy_current_request_context(lambda: _mail_reset_link(form.email.data)))
    return response


@blueprint.route("/new", methods=["GET", "POST"])
@allow_anonymous
def choose_password() -> ResponseReturnValue:
    editor = find_editor_by_link_token(request.args.get("token", ""))
    if editor is None:
        return render_template("editors/invalid_link.html"), 410
    form = NewPasswordForm()
    if form.validate_on_submit():
        with form.catch_input_error(form.new_password):
            replace_own_password(editor, form.new_password.data)
            db.session.commit()
            flash(gettext("Your password is saved."))
            return redirect(url_for("console.dashboard.show_dashboard"))
    return render_form("editors/choose_password.html", form, editor=editor)


def _mail_reset_link(email: str) -> None:
    editor = find_editor_by_email(email)
    if editor and editor.is_active:
        # send_mail logs the failure. Without the commit, an earlier link stays valid.
        with suppress(MailError):
            send_reset_link(editor, issue_link(editor, RESET_LIFETIME))
            db.session.commit()
