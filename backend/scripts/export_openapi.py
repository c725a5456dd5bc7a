"""Prints the OpenAPI description of the production API."""

import json

from app.api import build_routed_app

if __name__ == "__main__":
    print(json.dumps(build_routed_app().openapi(), indent=2))
