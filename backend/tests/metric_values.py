from prometheus_client import REGISTRY


class MetricChange:
    """The change of one sample since this object's creation."""

    def __init__(self, name, **labels):
        self._name = name
        self._labels = labels
        self._initial_value = self._read_value()

    def get_delta(self):
        return self._read_value() - self._initial_value

    def _read_value(self):
        return REGISTRY.get_sample_value(self._name, self._labels) or 0
