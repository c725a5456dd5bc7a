import pytest

from app.ai.report import ReportAnswer
from app.services.coach.report_context import build_report_context
from app.services.coach.reports import create_report
from tests.fakes.coach_model import REPORT_ANSWER


@pytest.fixture
def add_report(client, open_context, clock):
    """Return a function that stores today's report for the Basic `client`, and ends the day."""

    async def add_report():
        await client.put_entry("water")
        async with open_context(client.user_id) as context:
            figures = (await build_report_context(context, context.today)).figures
            answer = ReportAnswer(**REPORT_ANSWER)
            report = await create_report(context, context.today, figures, answer)
        clock.advance_time(days=1)
        return report

    return add_report


async def test_reports_are_paged_newest_first(client, add_report):
    for _ in range(31):
        await add_report()

    first_page = await client.get_json("/reports")
    last_page = await client.get_json("/reports", cursor=first_page["nextCursor"])

    assert first_page["records"]["reports"][0]["date"] == "2027-02-09"
    assert [report["date"] for report in last_page["records"]["reports"]] == ["2027-01-10"]
    assert last_page["nextCursor"] is None


async def test_before_excludes_reports_from_its_date_onward(client, add_report):
    await add_report()
    await add_report()

    page = await client.get_json("/reports", before="2027-01-11")

    assert [report["date"] for report in page["records"]["reports"]] == ["2027-01-10"]


async def test_report_is_readable_without_pro_max(client, add_report):
    report = await add_report()

    assert (await client.get_json(f"/reports/{report.id}"))["suggestion"] == "Take a walk."


async def test_another_users_report_is_not_found(create_client, add_report):
    report = await add_report()

    response = await (await create_client()).get(f"/reports/{report.id}")

    assert response.status_code == 404


async def test_write_changes_only_the_read_time(client, add_report):
    report = await add_report()
    read_at = "2027-01-11T12:00:00.000Z"

    await client.put_record("/reports", report.id, readAt=read_at, body="Changed")

    [stored] = await client.list_records("reports")
    assert (stored["readAt"], stored["body"]) == (read_at, report.body)
