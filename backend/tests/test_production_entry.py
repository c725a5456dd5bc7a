import subprocess
import sys
from pathlib import Path

import pytest

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/unused",
    "SESSION_SECRET": "test-secret-with-at-least-32-bytes",
    "PUBLIC_BASE_URL": "http://haru.test",
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "hello@example.com",
}


@pytest.fixture(scope="module")
def production_paths(tmp_path_factory):
    """Load the entry in a process of its own, because it configures logging globally."""
    output = subprocess.check_output(
        [sys.executable, "-c", "from app.main import app; print(*app.openapi()['paths'])"],
        cwd=tmp_path_factory.mktemp("without_env_file"),
        env={"PYTHONPATH": str(Path(__file__).parents[1]), **REQUIRED_ENVIRONMENT},
        text=True,
    )
    return output.split()


def test_entry_loads_without_apple_or_google_credentials(production_paths):
    assert {"/auth/apple", "/billing/purchases"} <= set(production_paths)


def test_entry_has_no_dev_route(production_paths):
    assert [path for path in production_paths if path.startswith("/dev/")] == []
