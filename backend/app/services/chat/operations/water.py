"""Logs water, in whole glasses."""

from typing import Any, Literal
from uuid import uuid4

from app.ai.chat_amounts import Volume
from app.ai.chat_fields import EntryTiming
from app.domain.entries.entries import convert_volume_to_glasses
from app.domain.sync.records import Collection
from app.schemas.entries import WaterWrite
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_created_card
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext
from app.services.entries.entries import save_water

PROMPT = """\
water: [glasses | ml | liters | fl_oz | cups | bottles, day, time, confidence]. Plain water only."""

UNREPORTED_ROUNDING_ML = 1


class WaterOperation(EntryTiming, Volume, Operation):
    action: Literal["water"]


async def apply_operation(turn: ChatTurnContext, operation: WaterOperation) -> list[AnyCard]:
    amount_fields = build_amount_fields(turn, operation)
    fields = turn.build_entry_fields(operation.confidence) | {"at": turn.resolve_time(operation)}
    write = WaterWrite(**fields | (amount_fields or {"glasses": 1, "is_draft": True}))
    card = build_created_card(
        await save_water(turn.context, uuid4(), write),
        confidence=operation.confidence,
        missing_field=None if amount_fields else "glasses",
        stated_volume_ml=find_rounded_volume_ml(turn, operation),
    )
    return [card]


def build_amount_fields(turn: ChatTurnContext, volume: Volume) -> dict[str, Any]:
    glass_ml = turn.user_state.targets.glass_ml
    volume_ml = volume.convert_to_ml(glass_ml)
    return {"glasses": convert_volume_to_glasses(volume_ml, glass_ml)} if volume_ml else {}


def find_rounded_volume_ml(turn: ChatTurnContext, volume: Volume) -> float | None:
    """Return the stated volume if the stored glasses differ from it."""
    glass_ml = turn.user_state.targets.glass_ml
    volume_ml = volume.convert_to_ml(glass_ml)
    if volume_ml is None:
        return None
    stored_ml = convert_volume_to_glasses(volume_ml, glass_ml) * glass_ml
    return volume_ml if abs(stored_ml - volume_ml) > UNREPORTED_ROUNDING_ML else None


DEFINITION = OperationDefinition(WaterOperation, PROMPT, apply_operation, Collection.WATER)
