from app.schemas.base import Instant, LocalDate, RecordRead, RecordWrite, Schema


class ReportMetrics(Schema):
    """The metrics as of writing; null means not logged, or hidden.

    A report is shareable, so it has no kg.
    """

    meal_count: int | None
    kcal_in: int | None
    calorie_target: int | None
    workout_min: int | None
    glasses: int | None
    water_target_glasses: int
    fasting_hours: float | None
    steps: int | None
    has_weight_entry: bool
    kept_promise_count: int
    week_workout_count: int
    """Over the report's date and the 6 days before."""
    week_logged_day_count: int


class ReportWrite(RecordWrite):
    read_at: Instant | None


class ReportRead(RecordRead):
    read_at: Instant | None
    date: LocalDate
    body: str
    """Paragraphs, separated by a blank line."""
    suggestion: str
    figures: ReportMetrics
