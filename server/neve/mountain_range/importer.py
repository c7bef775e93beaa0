from neve.api.schemas import load_input
from neve.database import JsonObject
from neve.feeds.documents import get_value
from neve.inputs.json_content import parse_json
from neve.mountain_range.schemas import RangeSettingsSchema


def parse_range_settings(content: bytes) -> JsonObject:
    """Read the settings alone, or a saved response of /range, whose `map` is not a setting."""
    document = parse_json(content)
    settings = get_value(document, "range") or document
    if isinstance(settings, dict):
        settings.pop("map", None)
    return load_input(RangeSettingsSchema(), settings)
