from neve.api.blueprint import ApiBlueprint
from neve.clock import get_current_time
from neve.closures.schemas import ClosuresResponseSchema
from neve.closures.service import list_active_closures
from neve.database import JsonObject
from neve.mountain_range.service import find_range

blueprint = ApiBlueprint("closures_api", __name__)


@blueprint.get("/closures")
@blueprint.cached_response(ClosuresResponseSchema)
def get_closures() -> JsonObject:
    """Return the current and upcoming closures."""
    mountain_range = find_range()
    if mountain_range is None:
        return {"closures": []}
    today = get_current_time().astimezone(mountain_range.zone_info).date()
    return {"closures": list_active_closures(today)}
