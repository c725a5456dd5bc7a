"""The push tokens of a user's sessions."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from app.models.auth import UserSession
from app.models.devices import Device
from app.schemas.devices import DeviceWrite
from app.services.context import UserContext


async def register_device(context: UserContext, session_id: UUID, write: DeviceWrite) -> None:
    """Make `write.token` the session's only token, and remove it from any other session."""
    owner = {"user_id": context.user.id, "session_id": session_id}
    values = {**owner, "platform": write.platform}
    await context.session.execute(delete(Device).filter_by(**owner))
    await context.session.execute(
        insert(Device)
        .values(token=write.token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )


async def list_devices(context: UserContext) -> Sequence[Device]:
    """Return the devices whose session has not expired."""
    query = (
        select(Device)
        .join(UserSession)
        .where(Device.user_id == context.user.id, UserSession.expires_at > context.now)
    )
    return (await context.session.scalars(query)).all()


async def delete_device(context: UserContext, token: str) -> None:
    await context.session.execute(delete(Device).filter_by(user_id=context.user.id, token=token))
