from datetime import date
from uuid import UUID

import pytest

from app.domain.sync.records import derive_daily_id
from tests.contract import load_contract_cases


@pytest.mark.parametrize("case", load_contract_cases("daily-ids"))
def test_daily_id_matches_the_contract(case):
    day = date.fromisoformat(case["date"])

    assert derive_daily_id(UUID(case["ownerId"]), case["collection"], day) == UUID(case["expected"])
