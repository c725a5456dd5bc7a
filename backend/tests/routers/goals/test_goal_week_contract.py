import pytest

from tests.contract import load_contract_cases
from tests.contract_records import put_contract_records
from tests.goal_steps import create_goal, put_check_in

CONTRACT = load_contract_cases("goal-weeks")


@pytest.mark.parametrize("case", CONTRACT["cases"], ids=lambda case: case["name"])
async def test_open_week_matches_the_contract(create_client, clock, case):
    clock.set_time(f"{CONTRACT['startDate']}T12:00:00Z")
    client = await create_client(tier="promax")
    goal = await create_goal(client, **case["goal"])
    clock.set_time(f"{case['today']}T12:00:00Z")
    await put_contract_records(client, case["records"])
    for check_in in case["checkIns"]:
        (await put_check_in(client, goal, check_in["date"], check_in["met"])).raise_for_status()

    week = await client.get_json("/goals/progress")

    days = week["goals"][0]["days"]
    assert {
        "isRecapDue": week["state"] == "recap_due",
        "values": [day["value"] for day in days],
        "metDays": [number for number, day in enumerate(days, start=1) if day["met"]],
    } == case["expected"]
