"""Serves the metrics of this host's API and worker units: `python -m app.metrics_exporter`.

Each unit has a subdirectory of `METRICS_DIRECTORY` as its `PROMETHEUS_MULTIPROC_DIR`. systemd
deletes it when the unit stops, so a dead unit leaves no stale gauge.
"""

from collections.abc import Iterable
from pathlib import Path

from prometheus_client import CollectorRegistry, Metric, start_http_server
from prometheus_client.multiprocess import MultiProcessCollector
from prometheus_client.registry import Collector
from pydantic_settings import SettingsConfigDict

from app.config import EnvironmentSettings


class MetricsSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="METRICS_")

    host: str = "127.0.0.1"
    port: int = 9464
    directory: Path = Path("/run/haru-metrics")


class UnitCollector(Collector):
    """Adds each subdirectory's name to its samples, as the label `unit`."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def collect(self) -> Iterable[Metric]:
        metrics_by_name: dict[str, Metric] = {}
        for unit_directory in self._directory.glob("*/"):
            for metric in _read_metrics(unit_directory):
                merged = metrics_by_name.setdefault(
                    metric.name, Metric(metric.name, metric.documentation, metric.type)
                )
                for sample in metric.samples:
                    labels = {**sample.labels, "unit": unit_directory.name}
                    merged.add_sample(sample.name, labels, sample.value)
        return metrics_by_name.values()


def _read_metrics(unit_directory: Path) -> list[Metric]:
    try:
        return list(MultiProcessCollector.merge(unit_directory.glob("*.db")))
    except FileNotFoundError:
        # The unit stopped during the scrape.
        return []


def main() -> None:
    settings = MetricsSettings()
    registry = CollectorRegistry()
    registry.register(UnitCollector(settings.directory))
    _, server_thread = start_http_server(settings.port, settings.host, registry)
    server_thread.join()


if __name__ == "__main__":
    main()
