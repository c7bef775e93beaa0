"""The blueprint class of the public API: cached, compressed and conditional JSON."""

import gzip
import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from threading import Condition
from typing import Any

import orjson
from cachetools import TTLCache, cached
from flask import Flask, Response, current_app, request
from flask_smorest import Blueprint

from neve.api.schemas import ResponseSchema
from neve.clock import get_current_time
from neve.database import JsonObject

MAX_CACHED_RESPONSE_COUNT = 256


@dataclass(frozen=True)
class EncodedResponse:
    etag: str
    body: bytes
    gzip_body: bytes


class ApiBlueprint(Blueprint):
    def cached_response(self, schema_class: type[ResponseSchema]) -> Callable[..., Any]:
        """Document and serialize a view's result with `schema_class`, adding `fetched_at`."""
        schema = schema_class()

        def decorate_view(view: Callable[..., Any]) -> Callable[..., Response]:
            @self.response(200, schema)
            @self.alt_response(304, description="The content matches If-None-Match.", success=True)
            @wraps(view)
            def send_cached_response(*args: Any, **kwargs: Any) -> Response:
                encoded = current_app.extensions["response_cache"](
                    (request.path, repr(args)), lambda: schema.dump(view(*args, **kwargs))
                )
                return _create_response(encoded)

            return send_cached_response

        return decorate_view


def init_response_cache(app: Flask) -> None:
    @cached(
        TTLCache(MAX_CACHED_RESPONSE_COUNT, ttl=app.config["RESPONSE_CACHE_TTL_S"]),
        key=lambda cache_key, load_content: cache_key,
        condition=Condition(),
    )
    def get_response(cache_key: object, load_content: Callable[[], JsonObject]) -> EncodedResponse:
        # Read the time first: `fetched_at` must not be later than the content.
        envelope = ResponseSchema().dump({"fetched_at": get_current_time()})
        content = load_content()
        body = orjson.dumps(envelope | content)
        etag = hashlib.sha256(orjson.dumps(content)).hexdigest()[:20]
        return EncodedResponse(etag, body, gzip.compress(body, compresslevel=6))

    app.extensions["response_cache"] = get_response


def _create_response(encoded: EncodedResponse) -> Response:
    headers = {
        "ETag": f'W/"{encoded.etag}"',
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding",
    }
    if request.if_none_match.contains_weak(encoded.etag):
        return Response(status=304, headers=headers)
    if request.accept_encodings["gzip"]:
        headers["Content-Encoding"] = "gzip"
        return Response(encoded.gzip_body, headers=headers, content_type="application/json")
    return Response(encoded.body, headers=headers, content_type="application/json")
