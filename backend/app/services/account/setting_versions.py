"""Every setting has its own version, so the later choice wins whichever arrives first."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from app.domain.sync.records import compute_next_version, reject_future_version
from app.models.users import User
from app.services.context import UserContext, lock_user
from app.services.sync.records import advance_revision


def find_latest_setting_version(user: User) -> datetime | None:
    return max(map(datetime.fromisoformat, user.setting_versions.values()), default=None)


async def claim_setting_changes(
    context: UserContext, changes: Mapping[str, Any], updated_at: datetime | None
) -> dict[str, Any]:
    """Return the `changes` that are newer than their setting, and record their version.

    The caller must apply the result. Without `updated_at`, every change is the newest.
    """
    user = await lock_user(context.session, context.user.id)
    latest_version = find_latest_setting_version(user)
    version = updated_at or compute_next_version(context.now, latest_version)
    reject_future_version(version, context.now, latest_version)
    newer_changes = {
        name: value for name, value in changes.items() if _is_newer(user, name, version)
    }
    new_versions = dict.fromkeys(newer_changes, version.isoformat())
    user.setting_versions = user.setting_versions | new_versions
    await advance_revision(context)
    return newer_changes


def _is_newer(user: User, setting_name: str, version: datetime) -> bool:
    stored_version = user.setting_versions.get(setting_name)
    return stored_version is None or version > datetime.fromisoformat(stored_version)
