"""Keeps the topics that the user hides out of the model's context."""

from typing import TypeVar

from pydantic import BaseModel

from app.ai.chat_context import ChatContext
from app.domain.account.tracking import Tracking

CONTEXT_FIELDS_BY_TOPIC = {
    "calories": ("kcal_in", "kcal_target", "average_kcal_in", "protein_g"),
    "weight": ("weight_kg", "goal_weight_kg", "weight_change_kg"),
    "workouts": ("workouts", "workout_min"),
    "water": ("glasses", "glasses_target", "average_glasses"),
    "sleep": ("sleep_min",),
    "steps": ("steps",),
}

ModelT = TypeVar("ModelT", bound=BaseModel)


def remove_hidden_topics(context: ChatContext, tracking: Tracking) -> ChatContext:
    """Recent entries remain, so that the user can correct what they have just logged."""
    topics = tracking.list_hidden_topics()
    if not topics:
        return context
    field_names = {name for topic in topics for name in CONTEXT_FIELDS_BY_TOPIC.get(topic, ())}
    conversation = [
        message.model_copy(update={"text": tracking.redact_text(message.text)})
        if message.role == "haru"
        else message
        for message in context.conversation
    ]
    return _clear_fields(context, field_names).model_copy(
        update={"never_mention": topics, "conversation": conversation}
    )


def _clear_fields(model: ModelT, field_names: set[str]) -> ModelT:
    """Return a copy with None in each of `field_names`, in nested models too."""
    nested_models = {
        name: _clear_fields(value, field_names)
        for name, value in model
        if isinstance(value, BaseModel)
    }
    cleared_fields = dict.fromkeys(field_names & type(model).model_fields.keys())
    return model.model_copy(update=nested_models | cleared_fields)
