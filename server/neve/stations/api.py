from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.stations.schemas import StationsResponseSchema
from neve.stations.service import list_station_histories

blueprint = ApiBlueprint("stations_api", __name__)


@blueprint.get("/stations")
@blueprint.cached_response(StationsResponseSchema)
def get_stations() -> JsonObject:
    """Return each station's readings of the last 24 hours, oldest first, or else its latest one."""
    return {"stations": list_station_histories()}
