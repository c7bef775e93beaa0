"""The pages that take a line from a file, for a new route or for the route `route_id`."""

from flask import Blueprint, flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from wtforms import SelectChoice

from neve.console.formatting import localize_field
from neve.console.forms import render_form
from neve.console.i18n import translate_error
from neve.database import JsonObject
from neve.editors.audit import record_action
from neve.extensions import db
from neve.geodata.limits import MAX_POINT_COUNT, MAX_UNPACKED_SIZE_MB
from neve.map_preview.features import create_feature
from neve.maps.service import find_range_map
from neve.routes.forms import LineChoiceForm, LineUploadForm
from neve.routes.importer import create_draft, replace_line
from neve.routes.lines import RouteLine
from neve.routes.models import Route
from neve.routes.pages import load_route, redirect_to_route
from neve.routes.uploads import read_line_candidates, read_upload, store_upload

blueprint = Blueprint("uploads", __name__)


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<route_id>/line", methods=["GET", "POST"])
def upload_file(route_id: str | None = None) -> ResponseReturnValue:
    route = load_route(route_id) if route_id else None
    form = LineUploadForm()
    if form.validate_on_submit():
        with form.catch_input_error(form.file):
            content, file_name = form.file.data.read(), form.file.data.filename
            candidates = read_line_candidates(content, file_name)
            if route is None and len(candidates.usable_lines) == 1 and not candidates.refused_lines:
                return _create_route(candidates.usable_lines[0])
            key = store_upload(content)
            db.session.commit()
            return redirect(
                url_for(".choose_line", route_id=route_id, key=key, file_name=file_name)
            )
    return render_form(
        "routes/upload.html",
        form,
        route=route,
        has_terrain=find_range_map() is not None,
        max_point_count=MAX_POINT_COUNT,
        max_unpacked_size_mb=MAX_UNPACKED_SIZE_MB,
    )


@blueprint.route("/line-choice", methods=["GET", "POST"])
@blueprint.route("/<route_id>/line-choice", methods=["GET", "POST"])
def choose_line(route_id: str | None = None) -> ResponseReturnValue:
    file_name = request.args["file_name"]
    candidates = read_line_candidates(read_upload(request.args["key"]), file_name)
    lines = candidates.usable_lines
    route = load_route(route_id) if route_id else None
    form = LineChoiceForm(line_index=0)
    form.line_index.choices = [
        SelectChoice(str(index), line.name) for index, line in enumerate(lines)
    ]
    if form.validate_on_submit():
        with form.catch_input_error():
            line = lines[form.line_index.data]
            return _replace_route_line(route, line) if route else _create_route(line)
    return render_form(
        "routes/line_choice.html",
        form,
        route=route,
        file_name=file_name,
        lines=lines,
        refusals=[(line.name, translate_error(error)) for line, error in candidates.refused_lines],
        features=_list_features(lines, route),
    )


def _create_route(line: RouteLine) -> ResponseReturnValue:
    route = create_draft(line)
    record_action("Created the route “%(name)s”", name=localize_field(route, "name"))
    db.session.commit()
    flash(gettext("The draft is created. Describe it, rate it, then publish it."))
    return redirect_to_route(route)


def _replace_route_line(route: Route, line: RouteLine) -> ResponseReturnValue:
    was_published = route.is_published
    replace_line(route, line)
    name = localize_field(route, "name")
    record_action("Replaced the line of the route “%(name)s”", name=name)
    message = gettext("The line is replaced. Check its aspects and elevations.")
    if was_published and not route.is_published:
        record_action("Unpublished the route “%(name)s”", name=name)
        message = gettext(
            "The new line crosses other terrain, so the route is a draft again. "
            "Check its ratings, then publish it."
        )
    db.session.commit()
    flash(message, "info")
    return redirect_to_route(route)


def _list_features(lines: list[RouteLine], route: Route | None) -> list[JsonObject]:
    """Draw the file's lines solid, like descents, and the route's line dashed, like an ascent."""
    features = [
        create_feature(line.simplified_geometry, id=str(index), kind="descent", name=line.name)
        for index, line in enumerate(lines)
    ]
    if route:
        features.append(create_feature(route.geometry, kind="ascent", name=gettext("Current line")))
    return features
