from datetime import date

import pytest

from app.domain.units import KG_PER_POUND, KM_PER_MILE
from tests.domain.imports import samples
from tests.domain.imports.samples import build_zip, read_error, read_records

STRONG_RUN = samples.STRONG_COMMA.replace('"Plank",1,0,0,0,60', '"Running",1,0,0,3.1,1800')


def build_weights(*dates):
    return "Date,Weight (kg)\n" + "".join(f"{text},70\n" for text in dates)


def test_body_weight_without_a_unit_requires_one():
    error = read_error(samples.MYFITNESSPAL_MEASUREMENTS)

    assert (error.reason, error.example) == ("weight_unit_required", "154")


def test_load_without_a_unit_requires_one():
    assert read_error(samples.STRONG_COMMA).reason == "weight_unit_required"


def test_workouts_without_loads_require_no_unit():
    assert len(read_records(samples.STRONG_COMMA.replace("62.5", "0"))) == 1


@pytest.mark.parametrize(("weight", "expected_kg"), [(52, 52), (320, 320 * KG_PER_POUND)])
def test_body_weight_that_is_valid_in_one_unit_requires_none(weight, expected_kg):
    assert read_records(f"Date,Weight\n2027-01-04,{weight}\n")[0].kg == expected_kg


@pytest.mark.parametrize(("answer", "expected_kg"), [(None, 154 * KG_PER_POUND), ("kg", 154)])
def test_myfitnesspal_exercise_header_gives_the_unit_unless_it_is_answered(answer, expected_kg):
    archive = build_zip(
        {"a.csv": samples.MYFITNESSPAL_MEASUREMENTS, "b.csv": samples.MYFITNESSPAL_EXERCISES}
    )

    assert read_records(archive, weight_unit=answer)[0].kg == expected_kg


@pytest.mark.parametrize(
    "content",
    [
        "Date,Weight\n2027-01-04,{}\n",
        "Date,Weight (lb)\n2027-01-04,{}\n",
        "Date,Weight,Last Updated\n2027-01-04,{},\n",
    ],
)
@pytest.mark.parametrize(
    ("cell", "expected_kg"), [("70 kg", 70), ('"70,5KG"', 70.5), ("154 lbs", 154 * KG_PER_POUND)]
)
def test_unit_in_a_cell_applies_to_its_weight(content, cell, expected_kg):
    assert read_records(content.format(cell))[0].kg == expected_kg


def test_load_with_a_unit_in_its_cell_requires_none():
    [workout] = read_records(samples.STRONG_COMMA.replace("62.5", "62.5 kg"))

    assert workout.exercises[0].sets[0].load_kg == 62.5


def test_distance_without_a_unit_requires_one():
    error = read_error(STRONG_RUN, weight_unit="kg")

    assert (error.reason, error.example) == ("distance_unit_required", "3.1")


def test_distance_unit_is_independent_of_the_weight_unit():
    [_, run] = read_records(STRONG_RUN, weight_unit="kg", distance_unit="mi")

    assert run.distance_km == 3.1 * KM_PER_MILE


def test_ambiguous_date_requires_the_order():
    error = read_error(build_weights("1/5/2027"))

    assert (error.reason, error.example) == ("date_order_required", "1/5/2027")


def test_contradictory_dates_require_the_order():
    assert read_error(build_weights("13/1/2027", "1/13/2027")).reason == "date_order_required"


@pytest.mark.parametrize(
    ("order", "expected"), [("dmy", date(2027, 5, 1)), ("mdy", date(2027, 1, 5))]
)
def test_answer_decides_the_date_order(order, expected):
    assert read_records(build_weights("1/5/2027"), date_order=order)[0].date == expected


@pytest.mark.parametrize("dates", [("26.01.04", "26.01.25"), ("26/1/4", "26/1/5")])
def test_dates_that_can_start_with_a_short_year_require_the_order(dates):
    assert read_error(build_weights(*dates)).reason == "date_order_required"


def test_answer_reads_a_short_year_first():
    records = read_records(build_weights("26.01.04", "26.01.25"), date_order="ymd")

    assert [record.date for record in records] == [date(2026, 1, 4), date(2026, 1, 25)]


def test_constant_short_year_at_the_end_requires_no_order():
    assert read_records(build_weights("04.01.26", "25.01.26"))[0].date == date(2026, 1, 4)


def test_last_row_can_decide_the_date_order():
    content = build_weights(*["1/5/2027"] * 5000, "13/5/2027")

    assert read_records(content)[0].date == date(2027, 5, 1)


def test_another_file_of_the_archive_can_decide_the_date_order():
    archive = build_zip({"a.csv": build_weights("1/5/2027"), "b.csv": build_weights("1/13/2027")})

    assert read_records(archive)[0].date == date(2027, 1, 5)


def test_equal_day_and_month_require_no_order():
    assert read_records(build_weights("2/2/2027"))[0].date == date(2027, 2, 2)
