"""Sign-in with the organization's identity provider."""

from authlib.common.errors import AuthlibBaseError
from flask import Blueprint, current_app, flash, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from requests import RequestException

from neve.console.i18n import translate_error
from neve.console.mail import build_public_url
from neve.console.security import allow_anonymous
from neve.editors.login import get_redirect_path, start_login_session
from neve.editors.oidc import authenticate_oidc_callback, get_oidc_client
from neve.errors import InputError
from neve.extensions import db

blueprint = Blueprint("oidc", __name__, url_prefix="/oidc")


@blueprint.get("/start")
@allow_anonymous
def start_sign_in() -> ResponseReturnValue:
    session["next_path"] = get_redirect_path(request.args.get("next"))
    callback_url = build_public_url("console.editors.oidc.finish_sign_in")
    return get_oidc_client().authorize_redirect(callback_url)


@blueprint.get("/callback")
@allow_anonymous
def finish_sign_in() -> ResponseReturnValue:
    start_login_session(authenticate_oidc_callback())
    db.session.commit()
    return redirect(get_redirect_path(session.pop("next_path", None)))


@blueprint.errorhandler(InputError)
def handle_refused_identity(error: InputError) -> ResponseReturnValue:
    return _return_to_sign_in(translate_error(error))


@blueprint.errorhandler(AuthlibBaseError)
@blueprint.errorhandler(RequestException)
def handle_provider_error(error: Exception) -> ResponseReturnValue:
    current_app.logger.warning("OpenID Connect sign-in failed: %r", error)
    return _return_to_sign_in(
        gettext("Sign-in with your organization failed. Try again, or use your password.")
    )


def _return_to_sign_in(message: str) -> ResponseReturnValue:
    flash(message, "error")
    return redirect(url_for("console.editors.login.sign_in", next=session.pop("next_path", None)))
