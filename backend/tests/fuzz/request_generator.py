import json
from datetime import date
from urllib.parse import quote
from uuid import UUID

from app.domain.sync.records import Collection, derive_daily_id
from tests.fuzz.value_generator import ValueGenerator

FAULT_RATES = [0, 0.05, 0.3]
"""Most requests must pass validation, or they would not reach the services."""

DERIVED_ID_SOURCES_BY_PATH = {
    "/promise-checks/{id}": ("promiseId", Collection.PROMISE_CHECKS),
    "/goal-check-ins/{id}": ("goalId", Collection.GOAL_CHECK_INS),
}


def generate_request(client, operation, random):
    generator = ValueGenerator(random, random.choice(FAULT_RATES))
    body = generator.generate_value(operation.body_schema) if operation.body_schema else None
    path_values = generator.generate_value(_build_parameter_schema(operation, "path"))
    path_values |= _derive_path_values(operation, body)
    query_values = generator.generate_value(_build_parameter_schema(operation, "query"))
    path = operation.path.format(
        **{name: _quote_value(value) for name, value in path_values.items()}
    )
    query = "&".join(
        f"{name}={_quote_value(value)}" for name, value in query_values.items() if value is not None
    )
    return client.build_request(
        operation.method, f"{path}?{query}", **_encode_body(operation, body)
    )


def _build_parameter_schema(operation, location):
    parameters = [parameter for parameter in operation.parameters if parameter["in"] == location]
    return {
        "type": "object",
        "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
        "required": [parameter["name"] for parameter in parameters if parameter["required"]],
    }


def _derive_path_values(operation, body):
    """Return the id that a per-date record must have, if `body` determines one."""
    if body is None or operation.path not in DERIVED_ID_SOURCES_BY_PATH:
        return {}
    owner_field, collection = DERIVED_ID_SOURCES_BY_PATH[operation.path]
    try:
        owner_id, day = UUID(str(body[owner_field])), date.fromisoformat(str(body["date"]))
    except ValueError:
        return {}
    return {"id": derive_daily_id(owner_id, collection, day)}


def _encode_body(operation, body):
    """Bypass httpx's encoders, which reject NaN and unpaired surrogates."""
    if body is None:
        return {}
    if operation.media_type == "application/json":
        return {"content": json.dumps(body), "headers": {"Content-Type": operation.media_type}}
    return {"files": {name: _encode_part(value) for name, value in body.items() if value}}


def _encode_part(value):
    return ("photo.jpg", value) if isinstance(value, bytes) else (None, _encode_text(value))


def _encode_text(value):
    return str(value).encode(errors="surrogatepass")


def _quote_value(value):
    return quote(_encode_text(value), safe="")
