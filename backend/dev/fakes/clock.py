from datetime import UTC, datetime, timedelta


class ShiftableClock:
    """System time plus an offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset
