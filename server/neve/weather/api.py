from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.weather.schemas import PublicForecastResponseSchema
from neve.weather.service import find_public_forecast

blueprint = ApiBlueprint("weather_api", __name__)


@blueprint.get("/public-forecast")
@blueprint.cached_response(PublicForecastResponseSchema)
def get_public_forecast() -> JsonObject:
    """Return the last public forecast that was read, with its warnings."""
    return {"forecast": find_public_forecast()}
