from typing import Any

from pydantic import Field

from app.schemas.base import Schema

OMITTED: Any = Field(default_factory=lambda: None)
"""The default of a `Patch` field: it can be omitted, but is null only if its type allows."""


class Patch(Schema):
    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True)
