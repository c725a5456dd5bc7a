from datetime import date

import pytest

from dev.sample_exports import build_myfitnesspal_export, build_strong_export
from tests.domain.imports import samples
from tests.domain.imports.samples import build_zip, read_keys, read_skips

HEADER = "Date,Meal,Calories\n"
LUNCH = "2027-01-04,Lunch,500\n"


@pytest.mark.parametrize("build_export", [build_myfitnesspal_export, build_strong_export])
def test_later_export_repeats_the_keys_of_the_overlap(build_export):
    earlier_keys = set(read_keys(build_export(date(2027, 1, 10), 28)))
    later_keys = set(read_keys(build_export(date(2027, 1, 24), 28)))

    assert earlier_keys & later_keys == set(read_keys(build_export(date(2027, 1, 10), 14)))
    assert len(earlier_keys & later_keys) == len(later_keys) / 2


def test_identical_rows_have_distinct_keys():
    assert len(set(read_keys(HEADER + LUNCH * 2))) == 2


def test_corrected_amount_keeps_the_key():
    assert read_keys(HEADER + LUNCH) == read_keys(HEADER + LUNCH.replace("500", "650"))


def test_dropped_seconds_keep_the_key():
    resaved = samples.WITHINGS_WEIGHTS.replace("07:12:40", "7:12")

    assert read_keys(resaved) == read_keys(samples.WITHINGS_WEIGHTS)


def test_second_copy_of_a_file_is_skipped_as_duplicate():
    archive = build_zip({"a.csv": HEADER + LUNCH, "a copy.csv": HEADER + LUNCH})

    assert read_skips(archive) == [(2, "duplicate")]


def test_key_of_a_stored_import_does_not_change():
    assert read_keys(HEADER + LUNCH) == ["790c21e9206780c3b3945e836e0bff9f"]
