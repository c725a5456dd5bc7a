import asyncio

from tests.fakes.completions_server import REQUEST, build_chunk, build_event_stream
from tests.metric_values import MetricChange


async def test_tokens_are_counted_from_the_last_usage(create_model, server):
    tokens = MetricChange("haru_model_tokens_total", kind="completion")
    server.response = build_event_stream(
        build_chunk("{") | {"usage": {"completion_tokens": 1}},
        build_chunk("}", "stop") | {"usage": {"completion_tokens": 2}},
    )

    await create_model().complete_json(REQUEST)

    assert tokens.get_delta() == 2


async def test_call_counts_as_queued_until_it_gets_a_slot(create_model, server):
    queued_calls = MetricChange("haru_model_queued_calls")
    model = create_model(max_concurrency=1)
    server.may_answer.clear()
    calls = asyncio.gather(model.complete_json(REQUEST), model.complete_json(REQUEST))
    await server.wait_for_request()

    count_while_blocked = queued_calls.get_delta()
    server.may_answer.set()
    await calls

    assert (count_while_blocked, queued_calls.get_delta()) == (1, 0)
