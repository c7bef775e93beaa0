from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.snow_reports.schemas import SnowReportResponseSchema
from neve.snow_reports.service import find_latest_snow_report

blueprint = ApiBlueprint("snow_reports_api", __name__)


@blueprint.get("/snow-report")
@blueprint.cached_response(SnowReportResponseSchema)
def get_snow_report() -> JsonObject:
    """Return the snow report with the latest date."""
    return {"report": find_latest_snow_report()}
