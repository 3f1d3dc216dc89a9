"""The payload schemas of socket events and push messages. They reach the app through the OpenAPI file."""

from typing import Any

from pydantic import BaseModel, create_model
from pydantic.json_schema import models_json_schema

# By event name.
client_event_schemas: dict[str, type] = {}
client_event_result_schemas: dict[str, type] = {}
server_event_schemas: dict[str, type] = {}

push_schemas: list[type[BaseModel]] = []


def build_event_json_schemas() -> dict[str, Any]:
    """Return one object schema for each registry, with a property for each event, and the schemas they refer to."""
    registries = {
        "ClientEvents": client_event_schemas,
        "ClientEventResults": client_event_result_schemas,
        "ServerEvents": server_event_schemas,
    }
    models = list(push_schemas)
    for model_name, registry in registries.items():
        fields: dict[str, Any] = dict(sorted(registry.items()))
        models.append(create_model(model_name, **fields))
    _, document = models_json_schema(
        [(model, "validation") for model in models], ref_template="#/components/schemas/{model}"
    )
    return dict(document["$defs"])
