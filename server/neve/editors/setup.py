"""Attaches sign-in to an application."""

from flask import Flask
from flask_login import LoginManager

from neve.editors.oidc import init_oidc
from neve.editors.rate_limits import init_rate_limits
from neve.editors.service import find_editor_by_login_token


def init_accounts(app: Flask) -> None:
    login_manager = LoginManager(app)
    # Session protection binds a login to the client address, which changes on mobile networks.
    login_manager.session_protection = None
    login_manager.user_loader(find_editor_by_login_token)
    init_oidc(app)
    init_rate_limits(app)
