from app.domain.goals.goals import GoalMetric
from app.domain.preferences import Locale
from app.locales.goals import derive_goal_title


def test_water_goal_of_1_is_in_the_singular():
    assert derive_goal_title(GoalMetric.WATER_GLASSES, 1, Locale.EN) == "Drink 1 glass a day"
