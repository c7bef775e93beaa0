"""The console's list of routes and route form."""

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.formatting import localize_field
from neve.console.forms import render_form
from neve.database import JsonObject
from neve.editors.audit import record_action
from neve.extensions import db
from neve.photos.models import Photo
from neve.routes import service, upload_views
from neve.routes.forms import RouteForm, create_caption_form
from neve.routes.geometry import compute_sector_coverage
from neve.routes.labels import KIND_LABELS, STATUS_LABELS
from neve.routes.listing import paginate_routes
from neve.routes.models import Route
from neve.routes.pages import create_route_feature, load_route, redirect_to_route
from neve.routes.profile_chart import build_profile_chart
from neve.sectors.service import list_sectors

blueprint = Blueprint("routes", __name__, url_prefix="/routes", template_folder="templates")
blueprint.register_blueprint(upload_views.blueprint)


@blueprint.context_processor
def get_labels() -> JsonObject:
    return {"KIND_LABELS": KIND_LABELS, "STATUS_LABELS": STATUS_LABELS}


@blueprint.get("/")
def list_routes() -> str:
    filters = {name: request.args.get(name, "") for name in ("query", "sector_id", "status")}
    return render_template(
        "routes/list.html",
        page=paginate_routes(**filters),
        filters=filters,
        sector_names={sector.id: sector.name for sector in list_sectors()},
    )


@blueprint.route("/<route_id>/edit", methods=["GET", "POST"])
def edit_route(route_id: str) -> ResponseReturnValue:
    route = load_route(route_id)
    sectors = list_sectors()
    form = RouteForm(route, sectors)
    if form.validate_on_submit():
        with form.catch_input_error():
            was_published = route.is_published
            with service.edit_routes([route]):
                form.populate_obj(route)
            _commit_route(route, was_published)
            return redirect_to_route(route)
    return render_form(
        "routes/edit.html",
        form,
        route=route,
        feature=create_route_feature(route),
        chart=build_profile_chart(route.profile),
        coverages={
            sector.id: compute_sector_coverage(route.geometry, sector) for sector in sectors
        },
    )


@blueprint.post("/<route_id>/unpublish")
def unpublish_route(route_id: str) -> ResponseReturnValue:
    route = load_route(route_id)
    was_published = route.is_published
    with service.edit_routes([route]):
        route.is_published = False
    _commit_route(route, was_published)
    return redirect_to_route(route)


def _commit_route(route: Route, was_published: bool) -> None:
    name = localize_field(route, "name")
    if route.is_published == was_published:
        record_action("Edited the route “%(name)s”", name=name)
        message = gettext("The route is saved.")
    elif route.is_published:
        record_action("Published the route “%(name)s”", name=name)
        message = gettext("The route is published.")
    else:
        record_action("Unpublished the route “%(name)s”", name=name)
        message = gettext("The route is unpublished. Phones remove it at their next connection.")
    db.session.commit()
    flash(message)


@blueprint.post("/<route_id>/delete")
def delete_route(route_id: str) -> ResponseReturnValue:
    route = load_route(route_id)
    service.delete_route(route)
    record_action("Deleted the route “%(name)s”", name=localize_field(route, "name"))
    db.session.commit()
    flash(gettext("The route is deleted."))
    return redirect(url_for(".list_routes"))


@blueprint.get("/photo-fields")
def show_photo_fields() -> str:
    """Return the fragment that the form appends for an uploaded or chosen photo."""
    photo = db.get_or_404(Photo, request.args["photo_id"])
    return render_template(
        "routes/photo_fields.html", photo=photo, caption_form=create_caption_form(photo)
    )
