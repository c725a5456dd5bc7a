from datetime import timedelta

import pytest

from app.integrations.push.sender import PushMessage


@pytest.fixture
def message():
    return PushMessage(
        title="Haru",
        body="편지가 도착했어요.",
        data={"kind": "report", "reportId": "1"},
        collapse_id="report.2027-01-10",
        time_to_live=timedelta(hours=1),
    )
