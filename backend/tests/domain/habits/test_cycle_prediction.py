from datetime import date, timedelta
from itertools import accumulate, pairwise

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from app.domain.habits.cycle import Pause, PeriodDay, group_periods
from app.domain.habits.cycle_prediction import predict_cycle

FIRST_START = date(2027, 1, 1)
PROPERTY_SEED = 2027

cycle_length_lists = st.lists(st.integers(15, 120), max_size=12)
period_lengths = st.integers(1, 10)


def offset_date(day_count):
    return FIRST_START + timedelta(days=day_count)


def build_periods(day_offsets):
    return group_periods([PeriodDay(offset_date(offset)) for offset in day_offsets])


def predict_after(cycle_lengths, period_length=5, cycle_day=10, pauses=()):
    """Predict on `cycle_day` of the cycle that follows `cycle_lengths`."""
    starts = list(accumulate(cycle_lengths, initial=0))
    periods = build_periods(start + day for start in starts for day in range(period_length))
    return predict_cycle(periods, pauses, offset_date(starts[-1] + cycle_day - 1))


@pytest.mark.parametrize(
    ("day_offsets", "expected"),
    [
        pytest.param([0, 10], [(0, 10)], id="within 10 days of the start"),
        pytest.param([0, 10, 13], [(0, 13)], id="after 2 unlogged days"),
        pytest.param([0, 11], [(0, 0)], id="11 days after the start"),
        pytest.param([0, 14, 15, 16], [(0, 0)], id="continuing from 14 days after the start"),
        pytest.param([0, 15], [(0, 0), (15, 15)], id="15 days after the start"),
    ],
)
def test_grouping_of_flow_into_periods(day_offsets, expected):
    ranges = [(period.start, period.end) for period in build_periods(day_offsets)]

    assert ranges == [(offset_date(start), offset_date(end)) for start, end in expected]


def test_mean_outside_the_clamp_sets_the_due_date_but_not_the_next_start():
    prediction = predict_after([52])

    assert (prediction.next_start, prediction.due_date) == (offset_date(97), offset_date(104))


@pytest.mark.parametrize(
    ("cycle_lengths", "expected"),
    [
        pytest.param([], 28, id="default"),
        pytest.param([28, 29], 29, id="a half rounds up"),
        pytest.param([16, 18], 21, id="minimum"),
        pytest.param([50, 60], 45, id="maximum"),
        pytest.param([28, 56, 28], 37, id="only the mean is clamped"),
    ],
)
def test_cycle_length_is_the_rounded_and_clamped_mean(cycle_lengths, expected):
    assert predict_after(cycle_lengths).cycle_length == expected


def test_period_length_stays_five_when_only_first_days_are_logged():
    assert predict_after([28, 28], period_length=1).period_length == 5


@pytest.mark.parametrize(("cycle_day", "expected"), [(6, 5), (7, 3)])
def test_period_length_counts_a_period_once_it_has_finished(cycle_day, expected):
    assert predict_after([], period_length=3, cycle_day=cycle_day).period_length == expected


@pytest.mark.parametrize(
    ("cycle_day", "expected"),
    [
        (1, "menstrual"),
        (5, "menstrual"),
        (6, "follicular"),
        (13, "follicular"),
        (14, "ovulatory"),
        (16, "ovulatory"),
        (17, "luteal"),
        (33, "luteal"),
    ],
)
def test_phase_of_a_28_day_cycle(cycle_day, expected):
    assert predict_after([28], period_length=1, cycle_day=cycle_day).phase == expected


def test_menstrual_phase_takes_priority_over_ovulatory():
    prediction = predict_after([21], period_length=8, cycle_day=8)

    assert (prediction.ovulation, prediction.phase) == (prediction.today, "menstrual")


@pytest.mark.parametrize(("cycle_day", "expected"), [(91, False), (92, True)])
def test_prediction_is_stale_after_90_days_without_a_period(cycle_day, expected):
    assert predict_after([28], period_length=1, cycle_day=cycle_day).is_stale is expected


@pytest.mark.parametrize(
    ("cycle_lengths", "expected"), [([28, 49, 28], True), ([28, 48, 28], False), ([90], False)]
)
def test_cycle_is_long_from_1_75_times_the_median_of_the_others(cycle_lengths, expected):
    assert (predict_after(cycle_lengths).long_cycle is not None) is expected


@pytest.mark.parametrize(("pause_days", "expected"), [(7, "counted"), (8, "paused")])
def test_pause_of_over_a_week_leaves_its_cycle_out(pause_days, expected):
    pause = Pause(offset_date(10), offset_date(10 + pause_days))

    assert predict_after([30], pauses=[pause]).cycles[0].status == expected


@seed(PROPERTY_SEED)
@settings(deadline=None)
@given(cycle_length_lists, period_lengths)
def test_next_period_is_21_to_45_days_after_the_last(cycle_lengths, period_length):
    prediction = predict_after(cycle_lengths, period_length)

    assert 21 <= (prediction.next_start - offset_date(sum(cycle_lengths))).days <= 45


@seed(PROPERTY_SEED)
@settings(deadline=None)
@given(cycle_length_lists)
def test_only_the_last_six_cycles_are_averaged(cycle_lengths):
    expected = predict_after(cycle_lengths[-6:]).cycle_length

    assert predict_after(cycle_lengths).cycle_length == expected


@seed(PROPERTY_SEED)
@settings(deadline=None)
@given(cycle_length_lists, period_lengths)
def test_logging_more_days_of_each_period_keeps_the_next_start(cycle_lengths, period_length):
    expected = predict_after(cycle_lengths, period_length=1).next_start

    assert predict_after(cycle_lengths, period_length).next_start == expected


@seed(PROPERTY_SEED)
@settings(deadline=None)
@given(cycle_length_lists, period_lengths)
def test_each_date_until_stale_has_exactly_one_phase(cycle_lengths, period_length):
    prediction = predict_after(cycle_lengths, period_length)
    phases = prediction.phases

    assert (phases[0].start, phases[-1].end) == (prediction.last_start, prediction.valid_until)
    assert all((later.start - earlier.end).days == 1 for earlier, later in pairwise(phases))


@seed(PROPERTY_SEED)
@settings(deadline=None)
@given(st.lists(st.integers(0, 120), unique=True))
def test_order_of_logging_does_not_change_the_periods(day_offsets):
    assert build_periods(day_offsets) == build_periods(sorted(day_offsets))
