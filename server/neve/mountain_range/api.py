from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.mountain_range.schemas import RangeResponseSchema
from neve.mountain_range.service import find_range

blueprint = ApiBlueprint("range_api", __name__)


@blueprint.get("/range")
@blueprint.cached_response(RangeResponseSchema)
def get_range() -> JsonObject:
    """Return the range's settings and map archives."""
    return {"range": find_range()}
