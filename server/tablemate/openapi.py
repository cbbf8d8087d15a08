"""Shapes APIFlask's OpenAPI document for client generators."""

import json
import re
from typing import Any, cast

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from tablemate.errors import ErrorBody

JsonObject = dict[str, Any]

# APIFlask copies a nested model into each parent as "Parent.Child", and has two error schemas.
_PARENT_PREFIX_PATTERN = re.compile(r'(?<="#/components/schemas/)\w+\.')
_ERROR_SCHEMA_NAMES = ("HTTPError", "ValidationError")
_ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}


def init_openapi(app: APIFlask) -> None:
    app.config.update(OPENAPI_VERSION="3.1.0", AUTO_OPERATION_ID=True, AUTO_SERVERS=False)
    app.spec_processor(lambda document: _process_document(app, cast(JsonObject, document)))


def serialize_openapi(app: APIFlask) -> str:
    """Return the contents of openapi.json."""
    return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


def _process_document(app: APIFlask, document: JsonObject) -> JsonObject:
    document = _merge_nested_schemas(document)
    schemas = document["components"]["schemas"]
    for name in _ERROR_SCHEMA_NAMES:
        del schemas[name]
    schemas["ErrorBody"] = ErrorBody.model_json_schema()

    # APIFlask's operationId is "post_speech_create_speech", and ours is "createSpeech".
    views = {endpoint.replace(".", "_"): view for endpoint, view in app.view_functions.items()}
    for operations in document["paths"].values():
        for method, operation in operations.items():
            view = views[operation["operationId"].removeprefix(f"{method}_")]
            operation["operationId"] = to_camel(view.__name__)
            _complete_operation(operation)
    return document


def _merge_nested_schemas(document: JsonObject) -> JsonObject:
    merged: JsonObject = json.loads(_PARENT_PREFIX_PATTERN.sub("", json.dumps(document)))
    components = merged["components"]
    components["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in components["schemas"].items()
    }
    return merged


def _complete_operation(operation: JsonObject) -> None:
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    operation["responses"]["default"] = {"description": "Any other error"}
    for status, response in operation["responses"].items():
        if not status.startswith("2"):
            response["content"] = _ERROR_CONTENT
