"""WSGI middleware in front of the real application and the stand-ins."""

import socket
import time
from ipaddress import ip_address
from urllib.parse import urlsplit
from wsgiref.types import WSGIApplication

from werkzeug import Request, Response
from werkzeug.exceptions import Forbidden

from dev.server.faults import active_faults

LOOPBACK_ONLY_PREFIXES = ("/console", "/dev")
LOOPBACK_HOSTNAMES = ("localhost", "127.0.0.1", "::1")


def create_gateway(application: WSGIApplication) -> WSGIApplication:
    @Request.application
    def handle_request(request: Request) -> WSGIApplication:
        if request.path.startswith(LOOPBACK_ONLY_PREFIXES) and not is_loopback_request(request):
            raise Forbidden("The console and the stand-ins answer on loopback only.")
        if request.path.startswith("/console"):
            return application
        response = get_response(application, request)
        # The browser preview has another origin than the API. A phone needs no CORS.
        if urlsplit(request.origin or "").hostname in LOOPBACK_HOSTNAMES:
            response.access_control_allow_origin = request.origin
            response.access_control_allow_headers = ["*"]
            response.access_control_allow_methods = ["*"]
            response.access_control_expose_headers = ["*"]
        response.vary.add("Origin")
        return response

    return handle_request


def is_loopback_request(request: Request) -> bool:
    return (
        ip_address(request.remote_addr).is_loopback
        and urlsplit(request.host_url).hostname in LOOPBACK_HOSTNAMES
    )


def get_response(application: WSGIApplication, request: Request) -> Response:
    if request.method == "OPTIONS":
        return Response(status=204)
    if not request.path.startswith("/dev"):
        time.sleep(active_faults["delay_s"])
        if active_faults["mode"] == "offline":
            request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
        if active_faults["mode"] != "none":
            return Response("Simulated server error", status=500)
    return Response.from_app(application, request.environ)
