"""What the route form and the upload pages share."""

from flask import redirect, request, url_for
from werkzeug import Response

from neve.console.formatting import localize_field
from neve.database import JsonObject
from neve.extensions import db
from neve.map_preview.features import create_feature
from neve.routes.changes import lock_routes
from neve.routes.models import Route


def load_route(route_id: str) -> Route:
    """Return the route or raise NotFound. A POST first takes the lock, so it reads no stale row."""
    if request.method == "POST":
        lock_routes()
    return db.get_or_404(Route, route_id)


def redirect_to_route(route: Route) -> Response:
    return redirect(url_for("console.routes.edit_route", route_id=route.id))


def create_route_feature(route: Route) -> JsonObject:
    return create_feature(
        route.geometry, id=route.id, kind=route.kind, name=localize_field(route, "name")
    )
