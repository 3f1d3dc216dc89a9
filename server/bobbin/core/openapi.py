"""The OpenAPI document, from which the app's API client is generated."""

import json
import re
from copy import deepcopy
from typing import Any

import click
from flask.cli import with_appcontext
from pydantic.alias_generators import to_camel
from spectree import SecurityScheme, SecuritySchemeData, SpecTree
from spectree.models import SecureType

from bobbin.core.errors import ErrorResponse
from bobbin.core.event_schemas import build_event_json_schemas

api_specification = SpecTree(
    "flask",
    title="Bobbin API",
    version="0.5.0",
    mode="strict",
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, child_name: child_name,
    security_schemes=[SecurityScheme(name="bearer", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer"))],
    security={"bearer": []},
)


def build_openapi_document() -> dict[str, Any]:
    """Return spectree's document with camelCase path parameters, one error shape and the schemas of events."""
    document: dict[str, Any] = deepcopy(api_specification.spec)
    paths = {}
    for path, operations in document["paths"].items():
        for operation in operations.values():
            operation["responses"]["default"] = {**operation["responses"].pop("422"), "description": "Error"}
            for parameter in operation["parameters"]:
                parameter["name"] = to_camel(parameter["name"])
        paths[re.sub(r"(?<={)\w+", lambda match: to_camel(match[0]), path)] = operations
    document["components"]["schemas"] = build_event_json_schemas() | document["components"]["schemas"]
    return {**document, "paths": paths}


@click.command("openapi")
@with_appcontext
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(build_openapi_document(), indent=2))
