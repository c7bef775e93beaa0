from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.webcams.schemas import WebcamsResponseSchema
from neve.webcams.service import list_webcam_histories

blueprint = ApiBlueprint("webcams_api", __name__)


@blueprint.get("/webcams")
@blueprint.cached_response(WebcamsResponseSchema)
def get_webcams() -> JsonObject:
    """Return each webcam's images of the last 24 hours, oldest first, or else its latest one."""
    return {"webcams": list_webcam_histories()}
