"""Reads "make that three eggs" and "delete that" against the context's recent entries."""

from dataclasses import replace
from typing import NamedTuple

from app.ai.chat_context import ChatContext, EntryContext
from app.data.activities import Activity
from app.domain.foods.foods import Food
from app.services.chat.operations.amend import AmendOperation
from dev.keyword_model.chat.entries import (
    build_amount_fields,
    read_distance,
    read_water_amount,
    read_weight_amount,
)
from dev.keyword_model.chat.foods import find_food
from dev.keyword_model.chat.meals import read_grams
from dev.keyword_model.parsing.clauses import VERB_FINAL_LANGUAGES, Mood
from dev.keyword_model.parsing.message import ParsedMessage
from dev.keyword_model.parsing.quantities import COUNT, Quantity
from dev.keyword_model.parsing.sentences import parse_annotated_text
from dev.keyword_model.parsing.statements import Statement
from dev.keyword_model.parsing.terms import Topic

KINDS_BY_TOPIC = {Topic.WATER: "water", Topic.WEIGHT: "weight"}


class Target(NamedTuple):
    entry: EntryContext
    item_index: int | None = None


def read_deletion(message: ParsedMessage, context: ChatContext) -> int | None:
    subject = next(iter(message.list_subjects()), None)
    return next((target.entry.index for target in _list_targets(subject, context)), None)


def read_correction(message: ParsedMessage, context: ChatContext) -> AmendOperation | None:
    statement = next(filter(_states_change, message.statements), None)
    if statement is None:
        return None
    if message.language in VERB_FINAL_LANGUAGES:
        # The new amount comes last: "2個じゃなくて3個".
        last_quantities = (item.quantities for item in message.statements[::-1] if item.quantities)
        statement = replace(statement, quantities=next(last_quantities, [])[::-1])
    targets = _list_targets(statement.subject, context)
    if not _has_correction_cue(message, statement):
        is_answer = len(message.statements) == 1 and _is_bare_amount(statement)
        targets = [target for target in targets if is_answer and target.entry.is_draft]
    for target in targets:
        quantity = _read_amount(statement, target, context)
        if quantity or not statement.quantities:
            return _build_correction(statement, target, quantity)
    return None


def _states_change(statement: Statement) -> bool:
    return statement.mood is not Mood.NEGATED and bool(statement.quantities or _is_dated(statement))


def _is_dated(statement: Statement) -> bool:
    return bool(statement.days_ago is not None or statement.time or statement.meal_type)


def _is_bare_amount(statement: Statement) -> bool:
    return not _is_dated(statement) and not statement.get_unknown_text()


def _has_correction_cue(message: ParsedMessage, statement: Statement) -> bool:
    first_sentence = message.sentences[0]
    subjects = message.list_subjects()
    is_new_entry = Topic.WEIGHT in subjects or (bool(subjects) and _is_dated(statement))
    return first_sentence.has_cue("correction") or (
        first_sentence.has_cue("weak_correction") and not is_new_entry
    )


def _list_targets(subject: object, context: ChatContext) -> list[Target]:
    entries = context.recent_entries
    match subject:
        case Food():
            return [
                Target(entry, index)
                for entry in entries
                for index, item in enumerate(entry.items or [])
                if find_food(item.name, context.locale) is subject
            ]
        case Activity():
            entries = [entry for entry in entries if _find_activity(entry) == subject]
        case Topic():
            entries = [item for item in entries if item.kind == KINDS_BY_TOPIC[subject]]
    return [Target(entry) for entry in entries]


def _find_activity(entry: EntryContext) -> Activity | None:
    return parse_annotated_text(entry.summary).find_value(Activity)


def _read_amount(statement: Statement, target: Target, context: ChatContext) -> Quantity | None:
    energy = statement.find_quantity("kcal", "kj")
    match target.entry.kind:
        case "meal" if target.entry.items:
            food = find_food(target.entry.items[target.item_index or 0].name, context.locale)
            is_drink = food is not None and "glass" in dict(food.portions)
            if statement.subject is None and statement.find_quantity("glass") and not is_drink:
                return None
            grams = read_grams(statement.quantities, food)
            return energy or (None if grams is None else Quantity(grams, "g"))
        case "workout":
            return energy or _read_workout_amount(statement, _find_activity(target.entry))
        case "water":
            return read_water_amount(statement)
        case "weight":
            return read_weight_amount(statement, context.units)
    return None


def _read_workout_amount(statement: Statement, activity: Activity | None) -> Quantity | None:
    if count := statement.find_quantity("reps", "piece", COUNT):
        return Quantity(count.amount, "reps" if activity and activity.seconds_per_rep else "min")
    return statement.find_quantity("min") or read_distance(statement)


def _build_correction(
    statement: Statement, target: Target, quantity: Quantity | None
) -> AmendOperation:
    fields = build_amount_fields(quantity)
    if "g" in fields or (fields and target.item_index is not None):
        item = (target.entry.items or [])[target.item_index or 0]
        change = {"name": item.name, "grams": fields.get("g"), "stated": fields.get("stated")}
        fields = {"change": [change]}
    return AmendOperation(
        action="amend",
        entry=target.entry.index,
        day=statement.days_ago,
        time=statement.time,
        type=statement.meal_type if target.entry.kind == "meal" else None,
        **fields,
    )
