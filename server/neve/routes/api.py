from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.routes.schemas import RoutesQuerySchema, RoutesResponseSchema
from neve.routes.sync import RouteDelta, build_route_delta

blueprint = ApiBlueprint("routes_api", __name__)


@blueprint.get("/routes")
@blueprint.arguments(RoutesQuerySchema, location="query")
@blueprint.cached_response(RoutesResponseSchema)
def get_routes(query: JsonObject) -> RouteDelta:
    """Return the published routes, or only the changes after a cursor."""
    return build_route_delta(query["updated_since"])
