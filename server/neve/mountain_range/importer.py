from neve.api.schemas import load_input
from neve.database import JsonObject
from neve.inputs.json_content import parse_json
from neve.mountain_range.schemas import RangeSettingsSchema


def parse_range_settings(content: bytes) -> JsonObject:
    return load_input(RangeSettingsSchema(), parse_json(content))
