from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.maps.service import find_range_map
from neve.mountain_range.schemas import RangeResponseSchema, RangeSettingsSchema
from neve.mountain_range.service import find_range

blueprint = ApiBlueprint("range_api", __name__)

# The Open Database License requires this credit on a map that uses OpenStreetMap data.
OSM_ATTRIBUTION = {
    "text_fr": "© les contributeurs d’OpenStreetMap",
    "text_en": "© OpenStreetMap contributors",
    "url": "https://www.openstreetmap.org/copyright",
}


@blueprint.get("/range")
@blueprint.cached_response(RangeResponseSchema)
def get_range() -> JsonObject:
    """Return the range's settings and map archives."""
    mountain_range = find_range()
    if mountain_range is None:
        return {"range": None}

    settings = RangeSettingsSchema().dump(mountain_range)
    range_map = find_range_map()
    credits_osm = any("OpenStreetMap" in item["text_en"] for item in settings["attributions"])
    if range_map and range_map.osm_key and not credits_osm:
        settings["attributions"].append(OSM_ATTRIBUTION)
    return {"range": settings | {"map": range_map}}
