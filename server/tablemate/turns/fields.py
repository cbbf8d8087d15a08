"""Request parameters that several routes share, with their limits."""

from typing import Annotated

from pydantic import BeforeValidator, Field, PlainSerializer, PlainValidator, WithJsonSchema

from tablemate.engines.interfaces import Formality
from tablemate.languages import Language, find_language
from tablemate.text.normalization import normalize_text

MAX_AUDIO_BYTES = 4 * 1024 * 1024
MAX_TEXT_LENGTH = 2000
# NFC composes at most four code points into one, and is quadratic in a run of combining marks.
_MAX_UNNORMALIZED_TEXT_LENGTH = 4 * MAX_TEXT_LENGTH


def _parse_language(code: object) -> Language:
    if isinstance(code, Language):
        return code
    language = find_language(code) if isinstance(code, str) else None
    if language is None:
        raise ValueError("expected one of the codes of GET /v1/languages")
    return language


def _normalize_text_parameter(text: object) -> object:
    if isinstance(text, str) and len(text) <= _MAX_UNNORMALIZED_TEXT_LENGTH:
        return normalize_text(text)
    return text


def _normalize_keyword(keyword: object) -> object:
    return keyword.strip().lower() if isinstance(keyword, str) else keyword


KeywordNormalizer = BeforeValidator(_normalize_keyword)

LanguageField = Annotated[
    Language,
    PlainValidator(_parse_language),
    PlainSerializer(lambda language: language.code, return_type=str),
    WithJsonSchema({"type": "string", "examples": ["en-US", "es-ES"]}),
]
TextField = Annotated[
    str,
    Field(min_length=1, max_length=MAX_TEXT_LENGTH),
    BeforeValidator(_normalize_text_parameter),
]
FormalityField = Annotated[Formality, KeywordNormalizer]
