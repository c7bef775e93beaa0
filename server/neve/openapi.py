"""Prints the OpenAPI document: `python -m neve.openapi`."""

import json

from flask import Flask

from neve.api.setup import register_api
from neve.registry import API_BLUEPRINTS


def render_openapi_document() -> str:
    api = register_api(Flask(__name__), API_BLUEPRINTS)
    return json.dumps(api.spec.to_dict(), ensure_ascii=False, indent=2, sort_keys=True)


if __name__ == "__main__":
    print(render_openapi_document())
