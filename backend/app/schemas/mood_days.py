from pydantic import Field, field_validator

from app.domain.entries.mood import Mood, Symptom
from app.schemas.base import LocalDate, Note, RecordRead, RecordWrite, Schema


class MoodDayFields(Schema):
    date: LocalDate
    mood: Mood | None = None
    symptoms: list[Symptom] = Field(default_factory=list)
    note: str | None = None


class MoodDayWrite(RecordWrite, MoodDayFields):
    symptoms: list[Symptom] = Field(default_factory=list, max_length=len(Symptom))
    note: Note | None = None

    @field_validator("symptoms")
    @classmethod
    def remove_duplicates(cls, symptoms: list[Symptom]) -> list[Symptom]:
        return list(dict.fromkeys(symptoms))


class MoodDayRead(RecordRead, MoodDayFields):
    pass
