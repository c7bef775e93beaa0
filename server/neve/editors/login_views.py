"""Password sign-in, sign-out and the language switch."""

from flask import Blueprint, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_login import current_user, logout_user
from flask_wtf.csrf import generate_csrf

from neve.console.forms import render_form
from neve.console.security import allow_anonymous
from neve.editors.forms import SignInForm
from neve.editors.login import get_redirect_path, start_login_session
from neve.editors.passwords import authenticate_editor
from neve.extensions import db

blueprint = Blueprint("login", __name__)


@blueprint.route("/sign-in", methods=["GET", "POST"])
@allow_anonymous
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if form.validate_on_submit():
        editor = authenticate_editor(form.email.data, form.password.data)
        if editor:
            start_login_session(editor)
            db.session.commit()
            return redirect(get_redirect_path(request.args.get("next")))
        form.add_error(gettext("The email or the password is incorrect."))
    return render_form("editors/sign_in.html", form)


@blueprint.post("/sign-out")
@allow_anonymous
def sign_out() -> ResponseReturnValue:
    logout_user()
    return redirect(url_for(".sign_in"))


@blueprint.get("/session")
@allow_anonymous
def get_session() -> ResponseReturnValue:
    """Let a page check its login and renew its CSRF token before it submits a form."""
    return {"is_signed_in": current_user.is_authenticated, "csrf_token": generate_csrf()}


@blueprint.post("/language/<any(fr, en):language>")
@allow_anonymous
def set_language(language: str) -> ResponseReturnValue:
    session["language"] = language
    return redirect(get_redirect_path(request.args.get("next")))
