"""The health endpoint."""

from marshmallow import fields, validate

from neve.api.blueprint import ApiBlueprint
from neve.api.schemas import ResponseSchema
from neve.database import JsonObject
from neve.mountain_range.service import find_range

blueprint = ApiBlueprint("health_api", __name__)


class HealthResponseSchema(ResponseSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


@blueprint.get("/health")
@blueprint.cached_response(HealthResponseSchema)
def get_health() -> JsonObject:
    """Answer 200 while the database is reachable and has its tables."""
    find_range()
    return {"status": "ok"}
