import os
import subprocess

import pytest

from app.db.engine import build_driver_url
from tests.polling import TIMEOUT_SECONDS
from tests.production.processes import DEPLOY_DIRECTORY

FAKE_SYSTEMCTL = """#!/bin/sh
case "$1" in
  list-units) echo "haru-worker@1.service loaded active running" ;;
  try-restart) echo "$2" ;;
esac
"""


def run_script(name, *arguments, **environment):
    """Return its standard output."""
    return subprocess.check_output(
        [DEPLOY_DIRECTORY / "scripts" / name, *arguments],
        env=os.environ | environment,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@pytest.fixture
def check_health(tmp_path, redis_server):
    """Return a function that returns the units that the script restarts. No worker runs."""
    systemctl_path = tmp_path / "systemctl"
    systemctl_path.write_text(FAKE_SYSTEMCTL)
    systemctl_path.chmod(0o755)

    def check_health():
        path = f"{tmp_path}:{os.environ['PATH']}"
        return run_script("check-health.sh", PATH=path, CELERY_BROKER_URL=redis_server.url).split()

    return check_health


def test_worker_is_not_restarted_while_redis_is_down(check_health, redis_server):
    redis_server.kill_process()

    assert check_health() == []


def test_silent_worker_is_restarted_while_redis_is_up(check_health):
    assert check_health() == ["haru-worker@1.service"]


def test_backup_accepts_an_address_with_a_driver(database_url, tmp_path):
    driver_url = build_driver_url(database_url).render_as_string(hide_password=False)

    run_script("back-up-database.sh", tmp_path, DATABASE_URL=driver_url)

    [dump_path] = tmp_path.glob("haru-*.dump")
    assert dump_path.read_bytes().startswith(b"PGDMP")
