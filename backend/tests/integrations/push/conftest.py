from datetime import timedelta

import pytest
from tenacity import wait_none

from app.integrations.push.sender import PushMessage, post_with_retries


@pytest.fixture(autouse=True)
def disable_backoff(monkeypatch):
    monkeypatch.setattr(post_with_retries.retry, "wait", wait_none())


@pytest.fixture
def message():
    return PushMessage(
        title="Haru",
        body="편지가 도착했어요.",
        data={"kind": "report", "reportId": "1"},
        collapse_id="report.2027-01-10",
        time_to_live=timedelta(hours=1),
    )
