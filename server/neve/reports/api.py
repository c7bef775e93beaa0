from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.reports.schemas import ReportsResponseSchema
from neve.reports.service import list_public_reports

blueprint = ApiBlueprint("reports_api", __name__)


@blueprint.get("/reports")
@blueprint.cached_response(ReportsResponseSchema)
def get_reports() -> JsonObject:
    """Return the recent Mountain Information Network reports in the range, newest first."""
    return {"reports": list_public_reports()}
