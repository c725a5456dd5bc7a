import pytest

from app.schemas.stats import DayMetrics
from tests.contract import load_contract_cases
from tests.contract_records import put_contract_records

CONTRACT = load_contract_cases("day-totals")


@pytest.mark.parametrize("case", CONTRACT["cases"], ids=lambda case: case["name"])
async def test_day_totals_match_the_contract(create_client, case):
    client = await create_client(tier="promax")
    await put_contract_records(client, case["records"])

    [day] = (await client.get_json("/stats", period="day", date=CONTRACT["date"]))["days"]

    metrics = DayMetrics.model_validate(day).model_dump(by_alias=True, exclude_none=True)
    assert metrics == case["expected"]
