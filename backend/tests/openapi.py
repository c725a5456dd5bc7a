"""The operations that openapi.json describes."""

import json
from dataclasses import dataclass
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_bytes())


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    parameters: list
    """Those of the path and the query."""
    media_type: str | None
    body_schema: dict | None

    def __str__(self):
        return f"{self.method} {self.path}"


def _parse_operation(path, method, description):
    content = description.get("requestBody", {}).get("content", {})
    media_type = next(iter(content), None)
    return Operation(
        method=method.upper(),
        path=path,
        parameters=[item for item in description.get("parameters", []) if item["in"] != "header"],
        media_type=media_type,
        body_schema=content[media_type]["schema"] if media_type else None,
    )


OPERATIONS = [
    _parse_operation(path, method, description)
    for path, descriptions in DOCUMENT["paths"].items()
    for method, description in descriptions.items()
]
BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.body_schema]
READ_PATHS = [
    operation.path
    for operation in OPERATIONS
    if operation.method == "GET"
    and not any(parameter["required"] for parameter in operation.parameters)
]
"""Every path that answers a GET without parameters."""
