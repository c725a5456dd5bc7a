"""`app.worker` with Celery's prefork pool and beat, on a real Redis."""

from tests.fakes.coach_model import REPORT_ANSWER
from tests.polling import poll_until_truthy


@poll_until_truthy
async def wait_for_broker_connections(deployment, connection_count):
    """Celery logs this line once a connection's startup is complete."""
    # Celery exits instead of reconnecting if Redis fails while it acknowledges a task.
    deployment.restart_exited_worker()
    return deployment.read_output().count("mingle: all alone") >= connection_count


async def test_worker_writes_a_report(client, deployment, make_report_due):
    await make_report_due()

    deployment.start_worker()

    reports = await poll_until_truthy(client.list_records)("reports")
    assert reports[0]["suggestion"] == REPORT_ANSWER["suggestion"]


async def test_worker_resumes_after_redis_loses_its_data(
    client, deployment, redis_server, make_report_due
):
    deployment.start_worker()
    await wait_for_broker_connections(deployment, 1)
    redis_server.kill_process()
    redis_server.start_process()
    await wait_for_broker_connections(deployment, 2)

    await make_report_due()

    assert await poll_until_truthy(client.list_records)("reports")
