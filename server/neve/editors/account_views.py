"""The signed-in editor's own profile and password."""

from flask import Blueprint, flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_login import current_user

from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.editors.forms import AccountForm, PasswordChangeForm
from neve.editors.login import replace_own_password
from neve.editors.passwords import authenticate_editor
from neve.extensions import db

blueprint = Blueprint("account", __name__, url_prefix="/account")


@blueprint.route("/", methods=["GET", "POST"])
def edit_account() -> ResponseReturnValue:
    form = AccountForm(obj=current_user)
    if form.validate_on_submit():
        # The audit log shows current names, so it must also show where a name came from.
        if form.name.data != current_user.name:
            record_action(
                "Changed their name from %(old_name)s to %(new_name)s",
                old_name=current_user.name,
                new_name=form.name.data,
            )
        form.populate_obj(current_user)
        db.session.commit()
        flash(gettext("Your account is saved."))
        return redirect(url_for(".edit_account"))
    return render_form("editors/account.html", form)


@blueprint.route("/password", methods=["GET", "POST"])
def change_password() -> ResponseReturnValue:
    form = PasswordChangeForm()
    if form.validate_on_submit():
        if editor := authenticate_editor(current_user.email, form.current_password.data):
            with form.catch_input_error(form.new_password):
                replace_own_password(editor, form.new_password.data)
                db.session.commit()
                flash(gettext("Your password is changed. Your other devices are signed out."))
                return redirect(url_for(".edit_account"))
        else:
            form.add_error(gettext("This is not your current password."), form.current_password)
    return render_form("editors/change_password.html", form)
