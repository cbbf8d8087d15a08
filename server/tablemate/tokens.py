"""Encrypted tokens and keyed hashes, so that state can travel with the client, not be stored."""

import base64
import hmac
import zlib
from typing import TypeVar

from cryptography.fernet import Fernet, InvalidToken
from pydantic import BaseModel

from tablemate.config import get_settings

PayloadT = TypeVar("PayloadT", bound=BaseModel)


class InvalidTokenError(Exception):
    """The token is malformed, has expired, or was made with another key or purpose."""


def encode_token(payload: BaseModel, purpose: str) -> str:
    """Return `payload` compressed and encrypted, in URL-safe characters."""
    compressed = zlib.compress(payload.model_dump_json().encode(), level=9)
    return _create_cipher(purpose).encrypt(compressed).decode()


def decode_token(
    token: str, payload_class: type[PayloadT], purpose: str, max_age_seconds: int | None = None
) -> PayloadT:
    """Return the payload of `token`, or raise InvalidTokenError."""
    try:
        compressed = _create_cipher(purpose).decrypt(token.encode(), ttl=max_age_seconds)
    except (InvalidToken, UnicodeEncodeError):
        raise InvalidTokenError from None
    return payload_class.model_validate_json(zlib.decompress(compressed))


def hash_identifier(identifier: str) -> str:
    """Return a stand-in for an installId or address that is irreversible without SECRET_KEY."""
    return hmac.digest(_derive_key("identifier"), identifier.encode(), "sha256")[:16].hex()


def _create_cipher(purpose: str) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(_derive_key(f"token:{purpose}")))


def _derive_key(label: str) -> bytes:
    return hmac.digest(get_settings().secret_key.encode(), label.encode(), "sha256")
