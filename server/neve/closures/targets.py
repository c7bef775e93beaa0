"""What a closure can apply to. A target is "sector:<id>" or "route:<id>"."""

from flask_babel import gettext
from sqlalchemy import select
from wtforms import SelectChoice

from neve.closures.models import Closure
from neve.console.formatting import localize_field
from neve.database import JsonObject
from neve.extensions import db
from neve.routes.models import Route
from neve.sectors.models import Sector


def get_target(closure: Closure) -> str:
    return f"sector:{closure.sector_id}" if closure.sector_id else f"route:{closure.route_id}"


def parse_target(target: str) -> JsonObject:
    kind, _, target_id = target.partition(":")
    return {"sector_id": None, "route_id": None} | {f"{kind}_id": target_id}


def list_target_choices() -> list[SelectChoice]:
    """Return the sectors, then the routes grouped by sector."""
    sectors = db.session.execute(select(Sector.id, Sector.name).order_by(Sector.name))
    routes = db.session.execute(
        select(Route.id, Route.name_fr, Route.name_en, Sector.name.label("sector_name")).outerjoin(
            Sector
        )
    )
    sector_choices = [
        SelectChoice(f"sector:{sector.id}", sector.name, optgroup=gettext("Whole sector"))
        for sector in sectors
    ]
    route_choices = [
        SelectChoice(
            f"route:{route.id}",
            localize_field(route, "name"),
            optgroup=route.sector_name or gettext("Routes without a sector"),
        )
        for route in routes
    ]
    return sector_choices + sorted(
        route_choices, key=lambda choice: (choice.optgroup, choice.label)
    )
