from neve.api.blueprint import ApiBlueprint
from neve.bulletins.schemas import BulletinResponseSchema
from neve.bulletins.service import find_current_revision, has_season_ended
from neve.database import JsonObject
from neve.mountain_range.service import find_range

blueprint = ApiBlueprint("bulletins_api", __name__)


@blueprint.get("/bulletin")
@blueprint.cached_response(BulletinResponseSchema)
def get_bulletin() -> JsonObject:
    """Return the latest published revision of the avalanche bulletin."""
    mountain_range = find_range()
    revision = find_current_revision()
    return {
        "time_zone": mountain_range.time_zone if mountain_range else None,
        "season_ended": has_season_ended(revision),
        "bulletin": revision,
    }
