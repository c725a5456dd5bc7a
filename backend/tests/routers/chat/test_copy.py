from tests.fakes.answers import (
    build_item_answer,
    build_meal_answer,
    build_reference_answer,
    build_weight_answer,
    build_workout_answer,
)
from tests.routers.chat.cards import get_card

TUESDAY_BREAKFAST = {"kind": "meal", "day": "tuesday", "type": "breakfast"}


def build_breakfast(*names, day="tuesday"):
    return build_meal_answer(*map(build_item_answer, names), type="breakfast", day=day)


async def test_copy_has_the_stored_items_on_the_current_date(send_answer):
    [source] = (await send_answer(build_breakfast("Porridge")))["meals"]

    [copy] = (await send_answer(build_reference_answer("copy", TUESDAY_BREAKFAST)))["meals"]

    assert (copy["items"], copy["eatenAt"]) == (source["items"], "2027-01-10T08:00:00.000Z")


async def test_card_has_the_date_of_the_source(send_answer):
    await send_answer(build_breakfast("Porridge"))

    records = await send_answer(build_reference_answer("copy", TUESDAY_BREAKFAST))

    assert get_card(records)["copiedFromDate"] == "2027-01-05"


async def test_changes_apply_to_the_copy_only(client, send_answer):
    await send_answer(build_breakfast("Porridge", "Honey"))

    await send_answer(build_reference_answer("copy", TUESDAY_BREAKFAST, remove=["Honey"]))

    descriptions = {meal["description"] for meal in await client.list_records("meals")}
    assert descriptions == {"Porridge, Honey", "Porridge"}


async def test_usual_is_the_most_frequent_meal_of_its_type(send_answer):
    await send_answer(
        build_breakfast("Porridge", day=3),
        build_breakfast("Porridge", day=2),
        build_breakfast("Waffle", day=1),
    )

    entry = {"kind": "meal", "type": "breakfast", "pick": "usual"}
    [copy] = (await send_answer(build_reference_answer("copy", entry)))["meals"]

    assert copy["description"] == "Porridge"


async def test_matches_with_the_same_foods_need_no_choice(send_answer):
    await send_answer(build_breakfast("Porridge", day=2), build_breakfast("Porridge", day=1))

    records = await send_answer(
        build_reference_answer("copy", {"kind": "meal", "name": "porridge"})
    )

    assert get_card(records)["copiedFromDate"] == "2027-01-09"


async def test_copy_without_a_meal_type_is_a_meal_of_now(send_answer):
    await send_answer(build_breakfast("Porridge"))

    [copy] = (await send_answer(build_reference_answer("copy")))["meals"]

    assert (copy["mealType"], copy["eatenAt"]) == ("lunch", "2027-01-10T12:00:00.000Z")


async def test_workout_is_copied_to_a_stated_day(send_answer):
    await send_answer(build_workout_answer(minutes=45, km=8))

    [copy] = (await send_answer(build_reference_answer("copy", day="yesterday")))["workouts"]

    assert (copy["localDate"], copy["durationMin"], copy["distanceKm"]) == ("2027-01-09", 45, 8)


async def test_weight_cannot_be_copied(send_answer):
    await send_answer(build_weight_answer())

    assert get_card(await send_answer(build_reference_answer("copy")))["outcome"] == "rejected"
