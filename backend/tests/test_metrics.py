from app.metrics_exporter import MetricsSettings
from tests.fakes.answers import build_answer, build_water_answer
from tests.metric_values import MetricChange


def test_exporter_listens_on_loopback_by_default():
    assert MetricsSettings.model_fields["host"].default == "127.0.0.1"


async def test_latency_is_recorded_by_route_template(client):
    requests = MetricChange(
        "haru_http_request_duration_seconds_count", method="PUT", route="/entries/water/{id}"
    )

    await client.put_entry("water")

    assert requests.get_delta() == 1


async def test_unknown_method_and_path_share_one_series(anonymous_client):
    labels = {"method": "other", "route": "unmatched", "status": "404"}
    requests = MetricChange("haru_http_requests_total", **labels)

    await anonymous_client.request("BREW", "/coffee")

    assert requests.get_delta() == 1


async def test_invalid_answer_is_counted_although_its_retry_succeeds(client, language_model):
    labels = {"answer_type": "ChatAnswer", "code": "model_answer_invalid"}
    failures = MetricChange("haru_model_failures_total", **labels)
    language_model.queue_answers("not JSON")

    await client.send_chat()

    assert failures.get_delta() == 1


async def test_only_the_first_operation_of_an_answer_is_timed(client, language_model):
    timings = MetricChange("haru_chat_first_operation_seconds_count")
    language_model.queue_answers(build_answer(build_water_answer(1), build_water_answer(2)))

    await client.send_chat("water", headers={"Accept": "text/event-stream"})

    assert timings.get_delta() == 1
