from datetime import date

from app.domain.imports.records import ImportedCycleDay, ImportedSymptoms
from tests.domain.imports import samples
from tests.domain.imports.samples import read_error, read_records, read_skips

JANUARY_4 = date(2027, 1, 4)


def test_clue_day_keeps_its_date_whatever_the_zone():
    assert read_records(samples.CLUE_DAYS) == [
        ImportedCycleDay(JANUARY_4, "heavy"),
        ImportedSymptoms(date(2027, 1, 9), ["headache"]),
    ]


def test_clue_day_without_tracked_values_is_skipped_by_position():
    assert read_skips(samples.CLUE_DAYS) == [(3, "unsupported")]


def test_clue_measurements_of_one_date_are_merged():
    assert read_records(samples.CLUE_MEASUREMENTS) == [
        ImportedCycleDay(JANUARY_4, "heavy"),
        ImportedSymptoms(JANUARY_4, ["cramps", "tired"]),
        ImportedCycleDay(date(2027, 1, 16), "spotting"),
    ]


def test_truncated_clue_file_is_damaged():
    assert read_error(samples.CLUE_MEASUREMENTS[:-20]).reason == "damaged"


def test_drip_day_has_its_flow_symptoms_and_note():
    assert read_records(samples.DRIP_DAYS) == [
        ImportedCycleDay(JANUARY_4, "medium", "tired,\ncold"),
        ImportedSymptoms(JANUARY_4, ["cramps"]),
        ImportedSymptoms(date(2027, 1, 17), [], 'felt "off" today'),
    ]


def test_drip_excluded_bleeding_is_skipped():
    assert read_skips(samples.DRIP_DAYS) == [(4, "unsupported")]
