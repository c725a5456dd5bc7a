from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.users import User
from app.schemas.auth import DeviceDefaults


async def get_or_create_user(
    session: AsyncSession, verified_email: str | None, defaults: DeviceDefaults, now: datetime
) -> User:
    """Return the account of `verified_email`. Without an address, always create one."""
    statement = (
        insert(User)
        .values(
            email=verified_email,
            created_at=now,
            locale=defaults.locale,
            region=defaults.region,
            units=defaults.units,
            timezone=defaults.timezone,
        )
        # The no-op update makes RETURNING yield the existing row.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": verified_email})
        .returning(User)
    )
    return (await session.scalars(statement)).one()
