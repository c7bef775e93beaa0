import json
from typing import Any

from neve.errors import InputError


def parse_json(content: bytes) -> Any:
    try:
        return json.loads(content)
    except json.JSONDecodeError as error:
        raise InputError(
            "The content is not valid JSON at line %(line)s, column %(column)s.",
            line=error.lineno,
            column=error.colno,
        ) from error
    except UnicodeDecodeError as error:
        raise InputError("The content is not valid JSON: it is not UTF-8 text.") from error
    except (ValueError, RecursionError) as error:
        raise InputError(
            "The JSON content is nested too deeply or has an overlong number."
        ) from error
