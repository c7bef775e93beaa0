from neve.alpine_forecasts.schemas import AlpineForecastResponseSchema
from neve.alpine_forecasts.service import find_latest_forecast
from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject

blueprint = ApiBlueprint("alpine_forecasts_api", __name__)


@blueprint.get("/alpine-forecast")
@blueprint.cached_response(AlpineForecastResponseSchema)
def get_alpine_forecast() -> JsonObject:
    """Return the latest alpine forecast, which may have expired."""
    return {"forecast": find_latest_forecast()}
