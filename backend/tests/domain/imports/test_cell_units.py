"""Cells that state a unit, such as "610 kcal"."""

import pytest

from tests.domain.imports.samples import read_records, read_skips

MEAL_HEADER = "Date,Meal,Calories,Protein (g),Sodium (mg)\n2027-01-04,Lunch,"
EXERCISE_HEADER = "Date,Exercise,Exercise Calories,Exercise Minutes\n2027-01-04,Walking,"
MEASUREMENT_HEADER = "Date,Weight,Waist,Body Fat %\n2027-01-04,"
STRONG_HEADER = "Date,Exercise Name,Set Order,Reps,Distance (km),Seconds\n2027-01-04,Row,1,"
HEVY_HEADER = "start_time,exercise_title,weight_kg,reps\n2027-01-04,Squat,"
TOTAL_HEADER = "Date,Last Updated,Value\n2027-01-04,,"


@pytest.mark.parametrize(
    ("header", "cells", "plain_cells"),
    [
        (MEAL_HEADER, "610 kcal,12 g,300 mg", "610,12,300"),
        (MEAL_HEADER, '"1,200Cal","12,5G",1 mg.', "1200,12.5,1"),
        (MEAL_HEADER, "６１０㎉,12그램,300㎎", "610,12,300"),
        (MEAL_HEADER, "610 킬로칼로리,12,300", "610,12,300"),
        (MEAL_HEADER, "610 Calorías,12,300", "610,12,300"),
        (MEASUREMENT_HEADER, "70 킬로,81센티,", "70,81,"),
        (MEASUREMENT_HEADER, "70キログラム,81センチ,", "70,81,"),
        (EXERCISE_HEADER, "140 kcal,30 min", "140,30"),
        (MEASUREMENT_HEADER, "70 kg,81 cm,22.5 %", "70,81,22.5"),
        (STRONG_HEADER, ",2.5 km,900 sec", ",2.5,900"),
        (HEVY_HEADER, "60 kg,8 reps", "60,8"),
    ],
)
def test_unit_of_the_column_gives_the_records_of_plain_numbers(header, cells, plain_cells):
    expected = read_records(header + plain_cells, weight_unit="kg")

    assert read_records(header + cells, weight_unit="kg") == expected != []


@pytest.mark.parametrize(
    "cells", ["2552 kJ,12,300", "610 g,12,300", "610,12 mg,300", "610,12,35%", "610,2 scoops,300"]
)
def test_unit_that_contradicts_the_column_is_named_as_the_cause(cells):
    assert read_skips(MEAL_HEADER + cells) == [(2, "unit_mismatch")]


def test_duration_in_another_unit_is_converted():
    [workout] = read_records(EXERCISE_HEADER + "140,1.5 h")

    assert workout.duration_min == 90


def test_girth_unit_of_the_cell_replaces_that_of_the_weight_unit():
    [measurement] = read_records(MEASUREMENT_HEADER + ",81 cm,", weight_unit="lb")

    assert measurement.waist_cm == 81


@pytest.mark.parametrize(("cell", "expected_ml"), [("200 ml", 200), ("64 fl. oz", 1893)])
def test_water_unit_of_the_cell_replaces_the_inferred_one(cell, expected_ml):
    [water] = read_records(TOTAL_HEADER + cell, file_name="water.csv")

    assert round(water.ml) == expected_ml
