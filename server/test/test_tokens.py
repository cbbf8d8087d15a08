import pytest
from pydantic import BaseModel

from tablemate.tokens import InvalidTokenError, decode_token, encode_token, hash_identifier

pytestmark = pytest.mark.usefixtures("app_context")


class Payload(BaseModel):
    text: str


PAYLOAD = Payload(text="駅はどこですか")


@pytest.fixture
def app_context(app):
    with app.app_context():
        yield


def test_token_holds_its_payload():
    assert decode_token(encode_token(PAYLOAD, "speech"), Payload, "speech") == PAYLOAD


def test_token_of_another_purpose_is_invalid():
    with pytest.raises(InvalidTokenError):
        decode_token(encode_token(PAYLOAD, "speech"), Payload, "order")


def test_token_of_another_secret_key_is_invalid(settings):
    token = encode_token(PAYLOAD, "speech")
    settings.secret_key = "another-key"

    with pytest.raises(InvalidTokenError):
        decode_token(token, Payload, "speech")


@pytest.mark.parametrize("token", ["", "abc", "駅", "\ud83d"])
def test_malformed_token_is_invalid(token):
    with pytest.raises(InvalidTokenError):
        decode_token(token, Payload, "speech")


def test_identifier_hash_depends_on_the_secret_key(settings):
    first_hash = hash_identifier("192.0.2.1")
    settings.secret_key = "another-key"

    assert hash_identifier("192.0.2.1") != first_hash
