"""Groups the pages of this package."""

from flask import Blueprint

from neve.editors import login_views

blueprint = Blueprint("editors", __name__, template_folder="templates")
blueprint.register_blueprint(login_views.blueprint)
