import pytest

from tests.health_samples import build_run, build_weight, list_values, post_samples


@pytest.mark.parametrize(
    ("collection", "operation"),
    [
        ("weights", {"action": "weight", "kg": 70}),
        ("workouts", {"action": "workout", "name": "Running", "minutes": 30}),
    ],
)
async def test_chat_entry_replaces_the_imported_one(client, send_answer, collection, operation):
    await post_samples(client, weights=[build_weight()], workouts=[build_run()])

    await send_answer(operation)

    assert await list_values(client, collection, "source") == ["chat"]
