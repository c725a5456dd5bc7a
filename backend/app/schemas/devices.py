from pydantic import Field

from app.domain.account.devices import DevicePlatform
from app.schemas.base import Schema

MAX_TOKEN_LENGTH = 1024


class DeviceWrite(Schema):
    platform: DevicePlatform
    token: str = Field(max_length=MAX_TOKEN_LENGTH, pattern=r"^[A-Za-z0-9_:-]+$")
    """The APNs or FCM token. The pattern keeps it within one URL path segment."""
