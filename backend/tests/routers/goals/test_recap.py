import asyncio

import pytest

from app.domain.errors import AppError, ErrorCode
from dev.keyword_model.recap import build_recap_answer
from tests.goal_steps import SET_ID, close_goal_set, create_goal

RECAP_ANSWER = {"reply": "A good start."}


@pytest.fixture
async def due_client(client, clock):
    """A user on day 7 of a water goal, who logged 9 glasses on day 1 and 3 on day 7."""
    await create_goal(client)
    await client.put_entry("water", glasses=9)
    clock.advance_time(days=6)
    await client.put_entry("water", glasses=3)
    return client


@pytest.fixture
def request_recap(due_client, language_model):
    async def request_recap(answer=RECAP_ANSWER):
        language_model.queue_answers(answer)
        return (await due_client.post(f"/goal-sets/{SET_ID}/recap")).json()

    return request_recap


async def test_recap_is_rejected_before_day_7(client):
    await create_goal(client)

    assert (await client.post(f"/goal-sets/{SET_ID}/recap")).json()["code"] == "recap_not_due"


async def test_model_gets_the_metrics_of_the_week(request_recap, language_model):
    await request_recap()

    [request] = language_model.requests
    assert '"daily_values":[9.0,null,null,null,null,null,3.0]' in request.messages[0].text


async def test_reply_has_a_card_of_the_closed_goals(request_recap):
    records = (await request_recap())["records"]

    [goal] = records["goals"]
    expected_card = {"kind": "recap", "goalIds": [goal["id"]], "previousBestMetCount": None}
    assert records["messages"][1]["cards"] == [expected_card]


async def test_reply_offers_the_next_goals(request_recap):
    _, reply = (await request_recap())["records"]["messages"]

    assert reply["actions"] == ["pick_next_goals"]


async def test_recap_closes_the_goals(request_recap):
    [goal] = (await request_recap())["records"]["goals"]

    assert goal["state"] == "closed"


async def test_recap_counts_as_one_ai_use(request_recap):
    assert (await request_recap())["aiUsage"]["remaining"] == 14


async def test_repeated_recap_returns_the_first_exchange_for_free(request_recap):
    first_result = await request_recap()

    second_result = await request_recap({"reply": "Another reply."})

    assert second_result["records"]["messages"] == first_result["records"]["messages"]
    assert second_result["aiUsage"] == first_result["aiUsage"]


async def test_recap_requires_consent(due_client, request_recap, language_model):
    await due_client.put("/account/consent", json={"granted": False})

    result = await request_recap()

    assert (result["code"], language_model.requests) == ("consent_required", [])


async def test_recap_is_rejected_at_the_ai_limit(due_client, request_recap):
    for _ in range(15):
        await due_client.send_chat()

    assert (await request_recap())["code"] == "ai_limit_reached"


async def test_recap_can_be_retried_after_an_uncounted_outage(request_recap):
    await request_recap(AppError(ErrorCode.MODEL_UNAVAILABLE, "The model answered HTTP 503."))

    assert (await request_recap())["aiUsage"]["remaining"] == 14


async def test_recap_is_stored_if_the_set_closes_during_the_model_call(
    due_client, request_recap, language_model
):
    language_model.may_answer.clear()
    recap = asyncio.create_task(request_recap())
    await language_model.request_received.wait()

    await close_goal_set(due_client)
    language_model.may_answer.set()

    assert len((await recap)["records"]["messages"]) == 2


@pytest.mark.parametrize(
    ("locale", "expected"),
    [("en", "next 7 days"), ("es", "próximos 7 días"), ("ko", "다음 7일"), ("ja", "次の7日間")],
)
async def test_keyword_model_answers_in_the_language_of_the_user(
    due_client, request_recap, language_model, locale, expected
):
    await due_client.patch("/account", json={"locale": locale})
    await request_recap()

    assert expected in build_recap_answer(language_model.requests[0]).reply
