"""Every operation of the model's answer, by action, in the order of the prompt."""

from typing import Any

from app.services.chat.operations import (
    amend,
    complete,
    confirm,
    copy,
    delete,
    fast_end,
    fast_start,
    forget,
    health,
    meal,
    measure,
    mood,
    pause,
    period,
    period_end,
    promise,
    query,
    remember,
    set_target,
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
    mood.DEFINITION,
    measure.DEFINITION,
    health.DEFINITION,
    promise.DEFINITION,
    remember.DEFINITION,
    amend.DEFINITION,
    confirm.DEFINITION,
    copy.DEFINITION,
    delete.DEFINITION,
    complete.DEFINITION,
    set_target.DEFINITION,
    pause.DEFINITION,
    forget.DEFINITION,
    query.DEFINITION,
]
"""A prompt that exceeds its size omits operations from the end."""

OPERATIONS = {definition.action: definition for definition in _DEFINITIONS}
