"""The delay, 500 and offline switches of the public API: GET or PUT /dev/faults."""

from typing import Any

from flask import Blueprint, request

blueprint = Blueprint("faults", __name__)

# "mode" is "none", "error" (HTTP 500) or "offline" (the connection is closed without an answer).
active_faults: dict[str, Any] = {"mode": "none", "delay_s": 0}


@blueprint.route("/faults", methods=["GET", "PUT"])
def update_faults() -> dict[str, Any]:
    if request.method == "PUT":
        active_faults.update(request.get_json())
    return active_faults
