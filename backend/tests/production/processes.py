"""Runs the production entry points as child processes."""

import asyncio
import os
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

import httpx

from tests.loopback import find_free_port
from tests.polling import TIMEOUT_SECONDS, poll_until_truthy

BACKEND_DIRECTORY = Path(__file__).parents[2]
DEPLOY_DIRECTORY = BACKEND_DIRECTORY.parent / "deploy"


class Deployment:
    """`working_directory` has no .env file, so `settings` is the whole configuration."""

    def __init__(self, working_directory, settings):
        libpq_settings = {name: os.environ[name] for name in os.environ if name.startswith("PG")}
        self.environment = {"PYTHONPATH": str(BACKEND_DIRECTORY), **libpq_settings, **settings}
        self.metrics_directory = working_directory / "metrics"
        self._working_directory = working_directory
        self._output_path = working_directory / "output.log"
        self._processes = []

    def read_output(self):
        """Return the stdout and stderr of every process."""
        return self._output_path.read_text()

    async def run_module(self, *arguments):
        """Return the exit code."""
        return await asyncio.to_thread(self._start_module(*arguments).wait, TIMEOUT_SECONDS)

    async def start_api(self, unit="api"):
        """Return the base URL of a new API process, once it is ready."""
        port = find_free_port()
        base_url = f"http://127.0.0.1:{port}"
        process = self._start_module("uvicorn", "app.main:app", f"--port={port}", unit=unit)
        async with httpx.AsyncClient(base_url=base_url) as client:
            await self._wait_for_readiness(process, client)
        return base_url

    def start_worker(self):
        options = ["--beat", "--concurrency=2", "--loglevel=info"]
        arguments = ["celery", "--app=app.worker", "worker", *options]
        self._worker = self._start_module(*arguments, unit="worker")

    def restart_exited_worker(self):
        """Do what `Restart=always` does in the worker's systemd unit."""
        if self._worker.poll() is not None:
            self.start_worker()

    def start_metrics_exporter(self):
        """Return its URL."""
        port = find_free_port()
        self.environment["METRICS_PORT"] = str(port)
        self.environment["METRICS_DIRECTORY"] = str(self.metrics_directory)
        self._start_module("app.metrics_exporter")
        return f"http://127.0.0.1:{port}/metrics"

    def kill_processes(self):
        """Send SIGKILL to every process and its children."""
        for process in self._processes:
            if process.poll() is None:
                os.killpg(process.pid, signal.SIGKILL)
                process.wait()

    def _start_module(self, *arguments, unit=None):
        """A `unit` gets a metrics directory, as under systemd."""
        environment = dict(self.environment)
        if unit:
            (self.metrics_directory / unit).mkdir(parents=True, exist_ok=True)
            environment["PROMETHEUS_MULTIPROC_DIR"] = str(self.metrics_directory / unit)
        with self._output_path.open("a") as output_file:
            process = subprocess.Popen(
                [sys.executable, "-m", *arguments],
                cwd=self._working_directory,
                env=environment,
                stdout=output_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        self._processes.append(process)
        return process

    @poll_until_truthy
    async def _wait_for_readiness(self, process, client):
        assert process.poll() is None, self.read_output()
        with suppress(httpx.TransportError):
            return (await client.get("/health/ready")).is_success
        return False
