from werkzeug.exceptions import NotFound

from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.sectors.schemas import ManifestResponseSchema, SectorsResponseSchema

blueprint = ApiBlueprint("sectors_api", __name__)


@blueprint.get("/sectors")
@blueprint.cached_response(SectorsResponseSchema)
def get_sectors() -> JsonObject:
    """Return the sectors, with the size and version of their downloads."""
    return {"sectors": []}


@blueprint.get("/sectors/<id>/manifest")
@blueprint.cached_response(ManifestResponseSchema)
def get_manifest(id: str) -> JsonObject:
    """Return the files that the app stores to use a sector offline."""
    raise NotFound("No sector with a map has this id.")
