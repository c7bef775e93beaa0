from werkzeug.exceptions import NotFound

from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.sectors.manifests import Manifest, build_manifests
from neve.sectors.schemas import ManifestResponseSchema, SectorsResponseSchema
from neve.sectors.service import list_sectors

blueprint = ApiBlueprint("sectors_api", __name__)


@blueprint.get("/sectors")
@blueprint.cached_response(SectorsResponseSchema)
def get_sectors() -> JsonObject:
    """Return the sectors, with the size and version of their downloads."""
    return {"sectors": build_manifests(list_sectors())}


@blueprint.get("/sectors/<id>/manifest")
@blueprint.cached_response(ManifestResponseSchema)
def get_manifest(id: str) -> Manifest:
    """Return the files that the app stores to use a sector offline."""
    sectors = [sector for sector in list_sectors() if sector.id == id and sector.map]
    if not sectors:
        raise NotFound("No sector with a map has this id.")
    return build_manifests(sectors)[0]
