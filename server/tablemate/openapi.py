"""Shapes APIFlask's OpenAPI document for client generators."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from tablemate.errors import ErrorBody

# APIFlask copies a nested model into each parent as "Parent.Child", and has two error schemas.
_PARENT_PREFIX_PATTERN = re.compile(r'(?<="#/components/schemas/)\w+\.')
_ERROR_SCHEMA_NAMES = ("HTTPError", "ValidationError")
_ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}


def init_openapi(app: APIFlask) -> None:
    """Call after every blueprint is registered."""
    app.config.update(OPENAPI_VERSION="3.1.0", AUTO_OPERATION_ID=True, AUTO_SERVERS=False)
    view_names_by_default_id = {
        endpoint.replace(".", "_"): view.__name__ for endpoint, view in app.view_functions.items()
    }

    @app.spec_processor
    def process_document(document: dict[str, Any]) -> dict[str, Any]:
        document = _merge_nested_schemas(document)
        schemas = document["components"]["schemas"]
        for name in _ERROR_SCHEMA_NAMES:
            del schemas[name]
        schemas["ErrorBody"] = ErrorBody.model_json_schema()
        for operations in document["paths"].values():
            for method, operation in operations.items():
                default_id = operation["operationId"].removeprefix(f"{method}_")
                if default_id in view_names_by_default_id:
                    operation["operationId"] = to_camel(view_names_by_default_id[default_id])
                _complete_operation(operation)
        return document


def serialize_openapi(app: APIFlask) -> str:
    """Return the contents of openapi.json."""
    return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


def _merge_nested_schemas(document: dict[str, Any]) -> dict[str, Any]:
    merged: dict[str, Any] = json.loads(_PARENT_PREFIX_PATTERN.sub("", json.dumps(document)))
    components = merged["components"]
    components["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in components["schemas"].items()
    }
    return merged


def _complete_operation(operation: dict[str, Any]) -> None:
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    operation["responses"]["default"] = {"description": "Any other error"}
    for status, response in operation["responses"].items():
        if not status.startswith("2"):
            response["content"] = _ERROR_CONTENT
