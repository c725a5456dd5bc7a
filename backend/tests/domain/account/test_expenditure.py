from datetime import date, timedelta
from statistics import median

import pytest

from app.domain.account.expenditure import IntakeDay, estimate_expenditure
from benchmarks.expenditure_simulation import Scenario, simulate_errors_kcal

TODAY = date(2027, 1, 10)


def build_intake(day_count=28):
    return [IntakeDay(TODAY - timedelta(age), 1800, 3) for age in range(1, day_count + 1)]


def build_weights(ages=range(29), daily_loss_kg=0):
    return {TODAY - timedelta(age): 70 + age * daily_loss_kg for age in ages}


def test_a_steady_weight_means_that_expenditure_equals_intake():
    assert estimate_expenditure(build_intake(), build_weights(), TODAY).kcal == pytest.approx(1800)


def test_lost_weight_adds_its_energy():
    estimate = estimate_expenditure(build_intake(), build_weights(daily_loss_kg=0.05), TODAY)

    assert estimate.kcal == pytest.approx(1800 + 385)


@pytest.mark.parametrize(("kcal", "main_meal_count"), [(400, 1), (1300, 2), (850, 3)])
def test_a_partly_logged_day_is_ignored(kcal, main_meal_count):
    days = [*build_intake(27), IntakeDay(TODAY - timedelta(28), kcal, main_meal_count)]

    assert estimate_expenditure(days, build_weights(), TODAY).kcal == pytest.approx(1800)


def test_two_large_meals_are_a_complete_day():
    days = [*build_intake(27), IntakeDay(TODAY - timedelta(28), 2080, 2)]

    assert estimate_expenditure(days, build_weights(), TODAY).kcal == pytest.approx(1810)


def test_two_light_days_every_week_give_no_estimate():
    days = [
        IntakeDay(day.date, 500, 1) if day.date.weekday() in (0, 3) else day
        for day in build_intake()
    ]

    assert estimate_expenditure(days, build_weights(), TODAY) is None


def test_today_is_ignored():
    days = [*build_intake(), IntakeDay(TODAY, 1200, 3)]

    assert estimate_expenditure(days, build_weights(), TODAY).kcal == pytest.approx(1800)


@pytest.mark.parametrize(("day_count", "has_estimate"), [(13, False), (14, True)])
def test_fourteen_complete_days_are_required(day_count, has_estimate):
    estimate = estimate_expenditure(build_intake(day_count), build_weights(), TODAY)

    assert (estimate is not None) == has_estimate


@pytest.mark.parametrize("ages", [range(0, 29, 7), range(10), range(8, 29)])
def test_sparse_clustered_or_old_weigh_ins_give_no_estimate(ages):
    assert estimate_expenditure(build_intake(), build_weights(ages), TODAY) is None


def test_a_mistyped_weight_gives_no_estimate():
    assert estimate_expenditure(build_intake(), build_weights() | {TODAY: 85}, TODAY) is None


def test_the_median_error_on_simulated_users_is_under_100_kcal():
    errors_kcal = simulate_errors_kcal(Scenario("28 days"), range(500))

    assert len(errors_kcal) > 450
    assert median(errors_kcal) < 100
