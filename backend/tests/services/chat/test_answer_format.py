"""The model never sees the JSON schema, so the prompt must show all of it."""

import json
import re

import pytest

from app.ai.structured_output import build_json_schema
from app.services.chat.answer import ChatAnswer, describe_operation
from app.services.chat.operations.registry import OPERATIONS
from app.services.chat.prompt import INSTRUCTION_VARIANTS
from tests.fakes.answers import build_answer, build_item_answer, build_meal_answer

CHAT_INSTRUCTIONS = INSTRUCTION_VARIANTS[0]
SCHEMA = build_json_schema(ChatAnswer)
EXAMPLE_OPERATIONS = [
    operation
    for line in CHAT_INSTRUCTIONS.splitlines()
    if line.startswith('{"operations"')
    for operation in json.loads(line)["operations"]
]
TWO_FOOD_MEAL = build_meal_answer(
    build_item_answer("Scrambled eggs", unit="count", amount=2, grams=120, kcal=180),
    build_item_answer("Whole wheat toast", unit="slice", amount=1, grams=32, kcal=80),
    type="breakfast",
)


def list_words(schema):
    """Return the keys and the enum values of `schema`, at any depth."""
    properties = schema.get("properties", {})
    children = [*properties.values(), *schema.get("anyOf", []), schema.get("items")]
    words = [*properties, *schema.get("enum", []), *filter(None, [schema.get("const")])]
    return words + [word for child in filter(None, children) for word in list_words(child)]


def list_keys(action):
    return list(build_json_schema(OPERATIONS[action].schema)["properties"])


def is_in_schema_order(keys, action):
    return keys == sorted(keys, key=list_keys(action).index)


def dump_compact_json(value):
    return json.dumps(value, separators=(",", ":"))


def test_prompt_has_every_key_and_enum_value():
    prompt_words = set(re.findall(r"\d+:\d+|\w+", CHAT_INSTRUCTIONS))

    assert set(map(str, list_words(SCHEMA))) - prompt_words == set()


@pytest.mark.parametrize("action", OPERATIONS)
def test_prompt_lists_the_keys_in_the_order_of_the_schema(action):
    key_list = OPERATIONS[action].prompt.removeprefix(f"{action}:").partition(".")[0]
    keys = [word for word in re.findall(r"\w+", key_list) if word in list_keys(action)]

    assert is_in_schema_order(keys, action)


@pytest.mark.parametrize("operation", EXAMPLE_OPERATIONS)
def test_example_has_its_keys_in_the_order_of_the_schema(operation):
    assert is_in_schema_order(list(operation), operation["action"])


@pytest.mark.parametrize("operation", EXAMPLE_OPERATIONS)
def test_example_is_valid(operation):
    validated = OPERATIONS[operation["action"]].schema.model_validate(operation)

    assert validated.model_dump(exclude_unset=True) == operation


@pytest.mark.parametrize("action", OPERATIONS)
def test_action_is_the_first_key_also_when_keys_are_sorted(action):
    assert list_keys(action)[0] == min(list_keys(action)) == "action"


def test_schema_allows_no_null():
    assert '"null"' not in json.dumps(SCHEMA)


def test_answer_for_a_two_food_meal_is_at_most_480_bytes():
    answer = build_answer(TWO_FOOD_MEAL, reply="a" * 100, suggestions=["How is my day going?"])

    assert len(dump_compact_json(answer)) <= 480


def test_two_food_meal_is_complete_within_330_bytes():
    assert len('{"operations":[' + dump_compact_json(TWO_FOOD_MEAL)) <= 330


def test_provisional_card_names_the_foods():
    card = describe_operation(TWO_FOOD_MEAL)

    assert (card.collection, card.title) == ("meals", "Scrambled eggs, Whole wheat toast")


@pytest.mark.parametrize("raw", [None, {"action": "meal"}, {"action": "delete", "entry": 0}])
def test_operation_that_logs_nothing_has_no_provisional_card(raw):
    assert describe_operation(raw) is None
