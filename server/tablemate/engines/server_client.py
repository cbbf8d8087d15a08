"""The HTTP client for a self-hosted inference server with an OpenAI-compatible API."""

from collections.abc import Mapping

import httpx
from pydantic import HttpUrl, SecretStr

from tablemate.deadline import Deadline
from tablemate.engines.fallback import EngineOutageError
from tablemate.engines.interfaces import EngineError

CONNECT_TIMEOUT_SECONDS = 2.0
MAX_RESPONSE_BYTES = 32 * 1024 * 1024


class ServerClient:
    """Keeps connections to one server alive. Safe to call from several threads."""

    def __init__(self, server_url: HttpUrl, api_key: SecretStr | None = None) -> None:
        """Accept `server_url` with or without its final "/v1"."""
        self._client = httpx.Client(
            base_url=str(server_url).rstrip("/").removesuffix("/v1"),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
        )

    def post(
        self,
        path: str,
        deadline: Deadline,
        *,
        json: Mapping[str, object] | None = None,
        data: Mapping[str, str] | None = None,
        files: Mapping[str, tuple[str, bytes, str]] | None = None,
    ) -> bytes:
        """Return the response body of a POST to `path`, such as "/v1/audio/speech".

        Raises EngineOutageError if the server is unreachable, overloaded or later than `deadline`,
        and EngineError for any other failure. A response body can repeat user text, so neither
        error includes it.
        """
        remaining_seconds = deadline.remaining_seconds
        if remaining_seconds == 0:
            raise EngineError(f"The deadline passed before POST {path}")
        timeout = httpx.Timeout(
            remaining_seconds, connect=min(remaining_seconds, CONNECT_TIMEOUT_SECONDS)
        )
        try:
            with self._client.stream(
                "POST", path, json=json, data=data, files=files, timeout=timeout
            ) as response:
                _check_status(response, path)
                return _read_body(response, path, deadline)
        except httpx.HTTPError as error:
            raise EngineOutageError(f"POST {path} failed with {type(error).__name__}") from None


def _check_status(response: httpx.Response, path: str) -> None:
    message = f"POST {path} returned status {response.status_code}"
    if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise EngineOutageError(message)
    if not response.is_success:
        raise EngineError(message)


def _read_body(response: httpx.Response, path: str, deadline: Deadline) -> bytes:
    # The httpx timeout applies to each read, so it does not bound a body that arrives slowly.
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if deadline.is_expired:
            raise EngineOutageError(f"The deadline passed during the response to POST {path}")
        if len(body) > MAX_RESPONSE_BYTES:
            raise EngineError(f"The response to POST {path} exceeds {MAX_RESPONSE_BYTES} bytes")
    return bytes(body)
