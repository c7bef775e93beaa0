"""Attaches sign-in to an application."""

from flask import Flask
from flask_login import LoginManager, current_user

from neve.editors.oidc import init_oidc
from neve.editors.rate_limits import init_rate_limits
from neve.editors.service import find_editor_by_login_token


def init_accounts(app: Flask) -> None:
    # The context processor would query the database for every template, error pages included.
    login_manager = LoginManager(app, add_context_processor=False)
    app.jinja_env.globals["current_user"] = current_user
    # Session protection binds a login to the client address, which changes on mobile networks.
    login_manager.session_protection = None
    login_manager.user_loader(find_editor_by_login_token)
    init_oidc(app)
    init_rate_limits(app)
