import json

import pytest
from httpx_sse import EventSource

from tests.fakes.answers import build_answer, build_water_answer


@pytest.fixture
def hide_topics(client):
    async def hide_topics(*names):
        changes = {f"{name}Tracking": False for name in names}
        (await client.patch("/account", json=changes)).raise_for_status()

    return hide_topics


@pytest.fixture
def send_query(send_answer):
    async def send_query(metric):
        records = await send_answer({"action": "query", "metric": metric})
        return records["messages"][-1]["cards"][0]

    return send_query


async def test_context_has_no_calorie_figure(client, hide_topics, send_answer, read_next_context):
    await client.put_entry("meals", kcal=613)
    await send_answer(reply="That was 613 kcal.")
    await hide_topics("calorie")

    context = await read_next_context()

    assert "kcal" not in json.dumps(context)
    assert context["never_mention"] == ["calories"]


async def test_context_has_no_hidden_weight(client, hide_topics, read_next_context):
    await client.put_entry("weights", kg=71)
    await hide_topics("weight")

    assert "weight_kg" not in json.dumps(await read_next_context())


@pytest.mark.parametrize(
    "operation", [{"action": "weight", "kg": 71.4}, {"action": "measure", "waist_cm": 71.4}]
)
async def test_recent_entry_has_no_hidden_figure(
    hide_topics, send_answer, read_next_context, operation
):
    await hide_topics("weight")
    await send_answer(operation)

    [entry] = (await read_next_context())["recent_entries"]

    assert (entry["kind"], entry["summary"]) == (operation["action"], "hidden")


@pytest.mark.parametrize(("topic", "metric"), [("weight", "weight"), ("calorie", "protein")])
async def test_conversation_omits_an_earlier_query_of_a_hidden_topic(
    client, hide_topics, send_query, read_next_context, topic, metric
):
    await client.put_entry("weights")
    await client.put_entry("meals")
    await send_query(metric)
    await hide_topics(topic)

    assert (await read_next_context())["conversation"][-1]["text"] == "Nice."


async def test_reply_loses_its_body_weight_sentence(hide_topics, send_answer):
    await hide_topics("weight")

    records = await send_answer(reply="You weigh 71 kg now. Enjoy your walk!")

    assert records["messages"][-1]["text"] == "Enjoy your walk!"


async def test_reply_loses_its_calorie_sentence(hide_topics, send_answer):
    await hide_topics("calorie")

    records = await send_answer(reply="Lovely lunch. It has 600 kcal. Enjoy!")

    assert records["messages"][-1]["text"] == "Lovely lunch. Enjoy!"


async def test_reply_of_only_calories_names_the_setting(hide_topics, send_answer):
    await hide_topics("calorie")

    records = await send_answer(reply="An apple has 95 calories.")

    assert "What I track" in records["messages"][-1]["text"]


async def test_calorie_suggestion_is_dropped(hide_topics, send_answer):
    await hide_topics("calorie")

    records = await send_answer(suggestions=["How many calories are left?", "How was my week?"])

    assert records["messages"][-1]["suggestions"] == ["How was my week?"]


async def test_stream_never_contains_the_figure(client, hide_topics, language_model):
    await hide_topics("calorie")
    language_model.queue_answers(build_answer(reply="Lovely lunch. It has 600 kcal. Enjoy!"))

    response = await client.send_chat(headers={"Accept": "text/event-stream"})

    events = [event.json() for event in EventSource(response).iter_sse()]
    assert "".join(event["text"] for event in events if event["type"] == "text") == "Lovely lunch."


async def test_hidden_type_is_still_saved(hide_topics, send_answer):
    await hide_topics("water")

    records = await send_answer(build_water_answer())

    assert len(records["water"]) == 1


@pytest.mark.parametrize(
    ("topic", "metric"),
    [("calorie", "kcal"), ("meal", "protein"), ("weight", "weight"), ("weight", "waist")],
)
async def test_query_of_a_hidden_topic_has_no_figure(
    client, hide_topics, send_query, topic, metric
):
    await client.put_entry("meals")
    await client.put_entry("weights")
    await hide_topics(topic)

    card = await send_query(metric)

    assert (card["title"], card["figure"], card["chart"]) == ("Hidden", [], None)


async def test_hidden_query_replaces_the_reply(hide_topics, send_answer):
    await hide_topics("weight")

    records = await send_answer({"action": "query", "metric": "weight"}, reply="Here you go.")

    assert "What I track" in records["messages"][-1]["text"]


async def test_meals_are_listed_without_calories(client, hide_topics, send_query):
    await client.put_entry("meals", description="Soup")
    await hide_topics("calorie")

    card = await send_query("meals")

    assert [row["label"] for row in card["rows"]] == ["Soup"]
    assert "kcal" not in json.dumps(card)


async def test_entry_list_omits_hidden_types(client, hide_topics, send_query):
    await client.put_entry("meals", description="Soup")
    await client.put_entry("weights")
    await hide_topics("weight")

    assert [row["label"] for row in (await send_query("entries"))["rows"]] == ["Soup"]


async def test_left_today_without_calories_is_the_water(hide_topics, send_query):
    await hide_topics("calorie")

    assert (await send_query("left_today"))["metric"] == "water"
