import subprocess
from contextlib import suppress

import redis

from tests.loopback import find_free_port
from tests.polling import poll_until_truthy


class RedisServer:
    """A redis-server process without persistence, on a free loopback port."""

    def __init__(self, working_directory):
        self._port = find_free_port()
        self._working_directory = working_directory
        self.url = f"redis://127.0.0.1:{self._port}/0"

    def start_process(self):
        self._process = subprocess.Popen(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""],
            cwd=self._working_directory,
            stdout=subprocess.DEVNULL,
        )
        self._wait_for_ping()

    def kill_process(self):
        self._process.kill()
        self._process.wait()

    @poll_until_truthy
    def _wait_for_ping(self):
        assert self._process.poll() is None, "redis-server exited."
        with suppress(redis.ConnectionError), redis.from_url(self.url) as client:
            return client.ping()
        return False
