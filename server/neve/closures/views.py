from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.closures.forms import KIND_LABELS, ClosureForm
from neve.closures.models import Closure
from neve.closures.schemas import ClosureSchema
from neve.closures.service import (
    get_new_closure_id,
    list_active_closures,
    publish_closure,
    select_ended_closures,
)
from neve.closures.targets import get_target, list_target_choices, parse_target
from neve.console.formatting import get_local_date, localize_field
from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db

PAGE_SIZE = 15

blueprint = Blueprint("closures", __name__, url_prefix="/closures", template_folder="templates")


@blueprint.get("/")
def list_closures() -> str:
    today = get_local_date()
    target_names = {choice.value: choice.label for choice in list_target_choices()}
    return render_template(
        "closures/list.html",
        today=today,
        closures=list_active_closures(today),
        ended_page=db.paginate(select_ended_closures(today), per_page=PAGE_SIZE),
        get_target_name=lambda closure: target_names[get_target(closure)],
        kind_labels=KIND_LABELS,
    )


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<closure_id>/edit", methods=["GET", "POST"])
def edit_closure(closure_id: str | None = None) -> ResponseReturnValue:
    closure = db.get_or_404(Closure, closure_id) if closure_id else None
    target = get_target(closure) if closure else ""
    form = ClosureForm(obj=closure, target=target, version=ClosureSchema().dump(closure))
    if form.validate_on_submit():
        values = {field.name: field.data for field in form if field is not form.version}
        values |= parse_target(values.pop("target"))
        values["id"] = closure_id or get_new_closure_id(values)
        if publish_closure(Closure(**values)):
            title = localize_field(values, "title")
            record_action("Published the closure “%(title)s”", title=title)
        db.session.commit()
        flash(gettext("The closure is published."))
        return redirect(url_for(".list_closures"))
    return render_form("closures/form.html", form, closure=closure)


@blueprint.post("/<closure_id>/delete")
def delete_closure(closure_id: str) -> ResponseReturnValue:
    closure = db.get_or_404(Closure, closure_id)
    db.session.delete(closure)
    record_action("Deleted the closure “%(title)s”", title=localize_field(closure, "title"))
    db.session.commit()
    flash(gettext("The closure was deleted."))
    return redirect(url_for(".list_closures"))
