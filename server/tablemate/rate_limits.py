"""Rate limits by installId and by address. The counters' keys are keyed hashes."""

import ipaddress
import math
import time
from collections.abc import Callable
from typing import ParamSpec, TypeVar

from apiflask import APIFlask
from flask import Response
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from tablemate.authentication import get_install_id
from tablemate.config import Settings
from tablemate.errors import ApiError, render_error
from tablemate.tokens import hash_identifier

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
UNBILLED_TEXT_SCOPE = "unbilled-text"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rateLimited"


class DailyLimitReachedError(ApiError):
    status_code = 429
    code = "dailyLimitReached"


def normalize_address(address_text: str) -> str:
    """Return what counts as one address. An IPv6 subscriber can use any address of a /64."""
    try:
        address = ipaddress.IPv6Address(address_text)
    except ValueError:
        return address_text
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def _get_address_key() -> str:
    return hash_identifier(normalize_address(get_remote_address()))


def _get_install_key() -> str:
    return hash_identifier(str(get_install_id()))


limiter = Limiter(_get_address_key)


def limit_requests(
    *, per_address: str, per_install: str | None = None
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Limit a view, in Flask-Limiter's notation ("60/minute").

    Many users share the address of a hotel or a mobile carrier, so `per_address` is the larger
    limit. With `per_install`, apply this decorator below `@login_required`.
    """

    def decorate_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        if per_install:
            view = limiter.limit(per_install, key_func=_get_install_key)(view)
        return limiter.limit(per_address)(view)

    return decorate_view


@limiter.shared_limit("3000/day", UNBILLED_TEXT_SCOPE)
@limiter.shared_limit("300/day", UNBILLED_TEXT_SCOPE, key_func=_get_install_key)
def count_unbilled_text_call() -> None:
    """Count a text call made without a pass or plan, so that typing does not replace paying."""


@limiter.shared_limit("5000/day", "free-turns")
def count_free_turn() -> None:
    """Count a turn made without a pass or plan: each new installId has new free minutes."""


def _render_exceeded_limit(error: RateLimitExceeded) -> Response:
    limit = error.limit.limit
    error_class = DailyLimitReachedError if limit.GRANULARITY.name == "day" else RateLimitedError
    reset_at = limiter.current_limit.reset_at if limiter.current_limit else 0
    retry_after_seconds = max(1, math.floor(reset_at - time.time()))
    return render_error(error_class(f"The limit of {limit} is exceeded.", retry_after_seconds))


def init_rate_limits(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, _render_exceeded_limit)
