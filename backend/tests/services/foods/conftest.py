import pytest

from app.services.foods.meal_grounding import ground_meal_items


@pytest.fixture
def ground_item(client, open_context):
    async def ground_item(estimate):
        async with open_context(client.user_id) as context:
            return (await ground_meal_items(context, [estimate]))[0]

    return ground_item
