"""Restores the settings in Haru's export.

Only what a `PATCH` accepts is read, so an export grants no tier or consent.
"""

from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnDefault

from app.db.base import Base, JsonObject
from app.domain.diary_date import MAX_DAY_START_CHANGES
from app.domain.limits import MIN_AGE_YEARS
from app.models.profiles import Profile
from app.models.users import User
from app.schemas.account import AccountPatch, DayStartHour
from app.schemas.base import BoundedInstant, Schema
from app.schemas.profiles import ProfilePatch
from app.services.account.profiles import find_profile
from app.services.context import UserContext

SETTING_NAMES_BY_COLUMN = {"day_start_history": "day_start_hour"}
"""The settings whose column has another name."""


class _DayStartChange(Schema):
    since: BoundedInstant
    hour: DayStartHour


_DAY_START_HISTORY: TypeAdapter[list[_DayStartChange]] = TypeAdapter(
    Annotated[list[_DayStartChange], Field(max_length=MAX_DAY_START_CHANGES)]
)


def parse_account_settings(columns: JsonObject) -> JsonObject:
    changes = _DAY_START_HISTORY.validate_python(columns["day_start_history"])
    history = [{"since": change.since.isoformat(), "hour": change.hour} for change in changes]
    # `first_weekday` is a setting of the phone that exported, and this phone reports its own.
    settings = {name: value for name, value in columns.items() if name != "first_weekday"}
    return AccountPatch.model_validate(settings).get_changes() | {"day_start_history": history}


def parse_profile(columns: JsonObject) -> JsonObject:
    """The user accepts the safety note of fasting again."""
    answers = {name: value for name, value in columns.items() if value is not None}
    settings = ProfilePatch.model_validate(answers).get_changes()
    return columns | settings | {"fasting_note_accepted": False}


async def restore_settings(
    context: UserContext, account_settings: JsonObject, profile_columns: JsonObject
) -> dict[str, list[str]]:
    """Return the names of the changed columns by table. A missing profile is created."""
    changed_names = {User.__tablename__: _change_defaults(context, context.user, account_settings)}
    if profile := await find_profile(context):
        names = profile_columns.keys() & ProfilePatch.model_fields.keys()
        settings = {name: profile_columns[name] for name in names}
        changed_names[Profile.__tablename__] = _change_defaults(context, profile, settings)
    elif profile_columns and context.today.year - profile_columns["birth_year"] >= MIN_AGE_YEARS:
        context.session.add(Profile(user_id=context.user.id, **profile_columns))
    return changed_names


async def reset_settings(context: UserContext, changed_names: dict[str, list[str]]) -> None:
    """Undo `restore_settings`, except for the settings that the user has chosen since."""
    for owner in filter(None, (context.user, await find_profile(context))):
        for name in changed_names.get(owner.__tablename__, []):
            if not _is_chosen(context, name):
                setattr(owner, name, _get_default(owner, name))


def _change_defaults(context: UserContext, owner: Base, settings: JsonObject) -> list[str]:
    """Change the settings that have their default, and that the user has never chosen."""
    changed_names = []
    for name, value in settings.items():
        default = _get_default(owner, name)
        if value != default and getattr(owner, name) == default and not _is_chosen(context, name):
            setattr(owner, name, value)
            changed_names.append(name)
    return changed_names


def _is_chosen(context: UserContext, column_name: str) -> bool:
    return SETTING_NAMES_BY_COLUMN.get(column_name, column_name) in context.user.setting_versions


def _get_default(owner: Base, column_name: str) -> object:
    default = Base.metadata.tables[owner.__tablename__].c[column_name].default
    if not isinstance(default, ColumnDefault):
        return None
    return default.arg(None) if default.is_callable else default.arg
