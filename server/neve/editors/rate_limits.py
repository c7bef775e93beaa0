"""Limits password guesses and reset mails.

An attempt is counted before it is processed, so that parallel requests cannot exceed a limit.
"""

import hmac
from collections.abc import Callable

from flask import Flask, current_app, request
from limits import RateLimitItem, parse
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError
from werkzeug.exceptions import TooManyRequests

from neve.editors.service import normalize_email

REDIS_TIMEOUT_S = 0.5

# Each limit applies per value of its key template.
Limits = dict[str, RateLimitItem]

# The limit per account is the last and the highest, so that one client cannot lock an editor out.
PASSWORD_LIMITS = {
    "password {client} {email}": parse("10 per 15 minutes"),
    "password {client}": parse("50 per 15 minutes"),
    "password {email}": parse("100 per 15 minutes"),
}
RESET_LIMITS = {
    "reset {client}": parse("20 per 15 minutes"),
    "reset {email}": parse("3 per 15 minutes"),
}


def init_rate_limits(app: Flask) -> None:
    redis_storage = RedisStorage(
        app.config["REDIS_URL"],
        key_prefix=f"{app.config['REDIS_KEY_PREFIX']}limits",
        socket_connect_timeout=REDIS_TIMEOUT_S,
        socket_timeout=REDIS_TIMEOUT_S,
    )
    app.extensions["shared_limiter"] = FixedWindowRateLimiter(redis_storage)
    app.extensions["process_limiter"] = FixedWindowRateLimiter(MemoryStorage())


def count_attempt(limits: Limits, email: str) -> None:
    """Raise TooManyRequests if this attempt exceeds one of `limits`."""

    def hit_limits(limiter: RateLimiter) -> None:
        for template, limit in limits.items():
            if not limiter.hit(limit, _build_key(template, email)):
                raise TooManyRequests

    _run_on_limiter(hit_limits)


def clear_attempts(limits: Limits, email: str) -> None:
    def clear_limits(limiter: RateLimiter) -> None:
        for template, limit in limits.items():
            limiter.clear(limit, _build_key(template, email))

    _run_on_limiter(clear_limits)


def _run_on_limiter(operation: Callable[[RateLimiter], None]) -> None:
    """While Redis is down, each process counts alone, so that editors can still sign in."""
    try:
        operation(current_app.extensions["shared_limiter"])
    except RedisError:
        operation(current_app.extensions["process_limiter"])


def _build_key(template: str, email: str) -> str:
    """Return a keyed hash, so that Redis holds no address."""
    key = template.format(client=request.remote_addr, email=normalize_email(email))
    return hmac.new(current_app.config["SECRET_KEY"].encode(), key.encode(), "sha256").hexdigest()
