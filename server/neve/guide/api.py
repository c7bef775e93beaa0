from neve.api.blueprint import ApiBlueprint
from neve.database import JsonObject
from neve.guide.schemas import GuideResponseSchema
from neve.guide.service import list_chapters

blueprint = ApiBlueprint("guide_api", __name__)


@blueprint.get("/guide")
@blueprint.cached_response(GuideResponseSchema)
def get_guide() -> JsonObject:
    """Return the whole guidebook. A chapter without pages is omitted."""
    chapters = [chapter for chapter in list_chapters() if chapter.pages]
    return {"chapters": chapters, "pages": [page for chapter in chapters for page in chapter.pages]}
