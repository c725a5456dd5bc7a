import shutil
from contextlib import suppress

import httpx
import pytest
from prometheus_client.parser import text_string_to_metric_families

from tests.polling import poll_until_truthy


@pytest.fixture
def scrape_metrics(deployment):
    url = deployment.start_metrics_exporter()

    @poll_until_truthy
    async def scrape_metrics():
        async with httpx.AsyncClient() as http_client:
            with suppress(httpx.TransportError):
                return (await http_client.get(url)).text
        return None

    return scrape_metrics


@pytest.fixture
def read_values(scrape_metrics):
    """Return a function that returns each unit's value of a sample."""

    async def read_values(name, **labels):
        return {
            sample.labels["unit"]: sample.value
            for family in text_string_to_metric_families(await scrape_metrics())
            for sample in family.samples
            if sample.name == name and labels.items() <= sample.labels.items()
        }

    return read_values


async def test_each_api_process_reports_its_own_requests(client, deployment, read_values):
    second_url = await deployment.start_api(unit="api-2")
    for base_url in (client.base_url, second_url, second_url):
        await client.get(httpx.URL(base_url).join("/privacy"))

    @poll_until_truthy
    async def wait_for_three_requests():
        counts = await read_values("haru_http_requests_total", route="/privacy")
        return counts if sum(counts.values()) == 3 else None

    assert await wait_for_three_requests() == {"api": 1, "api-2": 2}


async def test_stopped_unit_leaves_no_gauge(client, deployment, read_values):
    await deployment.start_api(unit="api-2")

    shutil.rmtree(deployment.metrics_directory / "api-2")

    assert await read_values("haru_model_queued_calls") == {"api": 0}


async def test_worker_processes_report_their_jobs(deployment, make_report_due, read_values):
    await make_report_due()

    deployment.start_worker()

    wait_for_values = poll_until_truthy(read_values)
    counts = await wait_for_values("haru_job_queue_duration_seconds_count", kind="report")
    assert list(counts) == ["worker"]


async def test_metrics_hold_no_user_data(client, scrape_metrics):
    entry = (await client.put_entry("water")).json()
    await client.get("/foods", params={"query": "kimchi"})
    await client.get("/kimchi")
    await client.send_chat("kimchi")

    text = await scrape_metrics()

    assert "/entries/water/{id}" in text
    assert [value for value in (entry["id"], client.user_id, "kimchi") if value in text] == []


async def test_public_port_serves_no_metrics(client):
    assert (await client.get("/metrics")).status_code == 404
