from datetime import date

import pytest

from dev.sample_exports import build_myfitnesspal_export, build_strong_export
from tests.domain.imports import samples
from tests.domain.imports.samples import build_zip, read_keys, read_skips

HEADER = "Date,Meal,Calories\n"
TOTAL = "Date,Value,Last Updated\n2027-01-04,8,"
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


@pytest.mark.parametrize(
    ("content", "file_name", "expected_key"),
    [
        (HEADER + LUNCH, "a.csv", "790c21e9206780c3b3945e836e0bff9f"),
        ("Date,Weight (kg)\n2027-01-04 07:30,70", "a.csv", "443d075887f7bacd6ef98a8f616e7610"),
        (
            "Day,Exercise,Minutes,Calories Burned\n2027-01-04,Running,30,280",
            "a.csv",
            "586654acba33063a3dc223369d7d9d11",
        ),
        ("date,fat_percent\n2027-01-04,21", "a.csv", "ecd75602f0791ed7f71880612592aa7d"),
        ("date,bleeding.value\n2027-01-04,2", "a.csv", "e7a0d0073d0045117fcfd9cbba84b6e7"),
        (
            "date,bleeding.value,pain.cramps\n2027-01-04,,true",
            "a.csv",
            "8f86766bc3900e969ada3d8f67be4756",
        ),
        (TOTAL, "sleep.csv", "22ea85d418662e9a31ad6e082d976761"),
        (TOTAL, "steps.csv", "15d5e8885d72fd07dd04ca5609b5dcde"),
        (TOTAL, "water.csv", "f4ab47695c54bf9ec91eddd2de0d12ca"),
    ],
    ids=[
        "meal",
        "weight",
        "workout",
        "measurement",
        "cycle",
        "symptoms",
        "sleep",
        "steps",
        "water",
    ],
)
def test_key_of_a_stored_import_does_not_change(content, file_name, expected_key):
    assert read_keys(content, file_name=file_name) == [expected_key]
