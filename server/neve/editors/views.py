"""Groups the pages of this package."""

from flask import Blueprint

from neve.editors import (
    account_views,
    audit_views,
    login_views,
    oidc_views,
    password_views,
    team_views,
)

blueprint = Blueprint("editors", __name__, template_folder="templates")
for module in (account_views, audit_views, login_views, oidc_views, password_views, team_views):
    blueprint.register_blueprint(module.blueprint)
