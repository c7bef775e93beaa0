"""The OpenID Connect client. It signs in existing editors and never creates one."""

from authlib.integrations.flask_client import FlaskOAuth2App, OAuth
from flask import Flask, current_app
from werkzeug.exceptions import NotFound

from neve.editors.models import Editor
from neve.editors.service import find_editor_by_email
from neve.errors import InputError

PROVIDER_TIMEOUT_S = 10


def init_oidc(app: Flask) -> None:
    if issuer := app.config["OIDC_ISSUER"]:
        app.extensions["oidc"] = OAuth(app).register(
            "oidc",
            client_id=app.config["OIDC_CLIENT_ID"],
            client_secret=app.config["OIDC_CLIENT_SECRET"],
            server_metadata_url=f"{issuer.rstrip('/')}/.well-known/openid-configuration",
            client_kwargs={
                "scope": "openid email",
                "code_challenge_method": "S256",
                "default_timeout": PROVIDER_TIMEOUT_S,
            },
        )


def get_oidc_client() -> FlaskOAuth2App:
    if "oidc" not in current_app.extensions:
        raise NotFound
    return current_app.extensions["oidc"]


def authenticate_oidc_callback() -> Editor:
    """Exchange the request's authorization code, and return the editor that it identifies."""
    client = get_oidc_client()
    claims = client.authorize_access_token().get("userinfo") or {}
    # A provider may omit the claims of the `email` scope from the ID token.
    if claims and "email_verified" not in claims and "userinfo_endpoint" in client.server_metadata:
        claims = client.userinfo()
    email = str(claims.get("email"))
    if claims.get("email_verified") is not True:
        raise InputError("Your organization has not verified your email address.")
    # Lowercasing maps some non-ASCII letters to ASCII, and so to another person's address.
    editor = find_editor_by_email(email) if email.isascii() else None
    if editor is None or not editor.is_active:
        raise InputError(
            "%(email)s has no access. Ask an administrator to invite you.", email=email
        )
    return editor
