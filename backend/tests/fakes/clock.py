from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 10, 12, tzinfo=UTC)


class ManualClock:
    def __init__(self):
        self.now = START_TIME

    def get_time(self):
        return self.now

    def set_time(self, instant):
        self.now = datetime.fromisoformat(instant).astimezone(UTC)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
