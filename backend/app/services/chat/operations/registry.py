"""Every operation of the model's answer, by action, in the order of the prompt."""

from typing import Any

from app.services.chat.operations import (
    amend,
    confirm,
    copy,
    delete,
    fast_end,
    fast_start,
    meal,
    period,
    period_end,
    promise,
    remember,
    water,
    weight,
    workout,
)
from app.services.chat.operations.base import OperationDefinition

_DEFINITIONS: list[OperationDefinition[Any]] = [
    meal.DEFINITION,
    workout.DEFINITION,
    water.DEFINITION,
    weight.DEFINITION,
    fast_start.DEFINITION,
    fast_end.DEFINITION,
    period.DEFINITION,
    period_end.DEFINITION,
    promise.DEFINITION,
    amend.DEFINITION,
    confirm.DEFINITION,
    copy.DEFINITION,
    delete.DEFINITION,
    remember.DEFINITION,
]

OPERATIONS = {definition.action: definition for definition in _DEFINITIONS}
