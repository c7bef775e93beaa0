from neve.api.blueprint import ApiBlueprint
from neve.ates.schemas import AtesResponseSchema
from neve.ates.service import describe_zones, list_areas
from neve.database import JsonObject

blueprint = ApiBlueprint("ates_api", __name__)


@blueprint.get("/ates")
@blueprint.cached_response(AtesResponseSchema)
def get_ates() -> JsonObject:
    """Return the ATES zones and the outline of the rated terrain."""
    return describe_zones(list_areas())
