import json

from neve.api.schemas import load_input
from neve.database import JsonObject
from neve.errors import InputError
from neve.mountain_range.schemas import RangeSettingsSchema


def parse_range_settings(content: bytes) -> JsonObject:
    try:
        document = json.loads(content)
    except ValueError as error:
        raise InputError("The file is not valid JSON: %(cause)s.", cause=error) from error
    return load_input(RangeSettingsSchema(), document)
