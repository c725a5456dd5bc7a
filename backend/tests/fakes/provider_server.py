"""Model servers that reject what the documentation or the source of each provider rejects."""

from dataclasses import dataclass

from starlette.requests import Request
from starlette.responses import JSONResponse

from tests.fakes.completions_server import build_completion


def list_schema_keywords(schema):
    children = [*schema.get("properties", {}).values(), *schema.get("anyOf", [])]
    children += [schema["items"]] if "items" in schema else []
    return [*schema, *(keyword for child in children for keyword in list_schema_keywords(child))]


@dataclass
class ProviderServer:
    answer_json: str = "{}"
    rejected_keys: tuple = ()
    rejected_values: tuple = ()
    """Pairs of a body key and its value."""
    rejected_schema_keywords: tuple = ()

    def find_rejected_parameter(self, body):
        json_schema = body["response_format"]["json_schema"]
        keywords = list_schema_keywords(json_schema["schema"])
        if json_schema.get("strict") or set(keywords) & set(self.rejected_schema_keywords):
            return "response_format"
        for key, value in body.items():
            if key in self.rejected_keys or (key, value) in self.rejected_values:
                return key
        return None

    async def __call__(self, scope, receive, send):
        parameter = self.find_rejected_parameter(await Request(scope, receive).json())
        error = {"type": "invalid_request_error", "param": parameter}
        response = JSONResponse({"error": error}, 400) if parameter else None
        await (response or build_completion(self.answer_json))(scope, receive, send)
