import pytest

MORNING = "2027-01-11T09:00Z"


async def log_moods(client, *moods):
    """The last of `moods` is that of 10 January. None leaves a day without a record."""
    for days_ago, mood in enumerate(reversed(moods)):
        if mood:
            date = f"2027-01-{10 - days_ago:02}"
            (await client.put_record("/entries/mood-days", date=date, mood=mood)).raise_for_status()


def list_topics(coach_model):
    return [item["occasion"]["topic"] for item in coach_model.contexts if "occasion" in item]


async def test_three_low_days_are_an_occasion(subscriber, run_due_jobs, coach_model):
    await log_moods(subscriber, "low", "awful", "low")

    await run_due_jobs(MORNING)

    assert list_topics(coach_model) == ["low_mood"]


@pytest.mark.parametrize(
    "moods", [("low", "low"), ("low", "low", None, "low"), ("low", "low", "low", "okay")]
)
async def test_a_short_or_ended_run_is_no_occasion(subscriber, run_due_jobs, coach_model, moods):
    await log_moods(subscriber, *moods)

    await run_due_jobs(MORNING)

    assert "low_mood" not in list_topics(coach_model)
