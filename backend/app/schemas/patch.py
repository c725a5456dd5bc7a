from typing import Any

from pydantic import Field

from app.schemas.base import BoundedInstant, Schema

OMITTED: Any = Field(default_factory=lambda: None)
"""The default of a `Patch` field: it can be omitted, but is null only if its type allows."""


class SettingsWrite(Schema):
    updated_at: BoundedInstant | None = None
    """When the user chose these values. A setting that was changed later keeps its value."""


class Patch(SettingsWrite):
    """Each field is one setting. Its name is unique among all patches, and names its version."""

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, exclude={"updated_at"})
