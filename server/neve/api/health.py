"""The health endpoint."""

from marshmallow import fields, validate
from sqlalchemy import select

from neve.api.blueprint import ApiBlueprint
from neve.api.schemas import ResponseSchema
from neve.database import JsonObject
from neve.extensions import db

blueprint = ApiBlueprint("health_api", __name__)


class HealthResponseSchema(ResponseSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


@blueprint.get("/health")
@blueprint.cached_response(HealthResponseSchema)
def get_health() -> JsonObject:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return {"status": "ok"}
