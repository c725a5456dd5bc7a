"""The adaptive calorie target. Reading an offer changes nothing; `PATCH /profile` answers it."""

from datetime import date, timedelta
from itertools import pairwise

from sqlalchemy import func, literal, select

from app.domain.account.expenditure import WINDOW_DAYS, IntakeDay, estimate_expenditure
from app.domain.account.target_offer import OFFER_INTERVAL_DAYS, build_target_offer
from app.domain.billing.tiers import Feature
from app.domain.entries.entries import MealType, NutritionSource
from app.models.entries import MealEntry
from app.models.profiles import Profile
from app.schemas.profiles import TargetOfferRead
from app.services.account.profiles import find_profile, load_body_measurements
from app.services.account.targets import TargetHistory, load_target_history
from app.services.context import UserContext
from app.services.stats.day_totals import build_counted_filter, read_day_totals_field


async def read_target_offer(context: UserContext) -> TargetOfferRead | None:
    context.require_feature(Feature.RECOMMENDATIONS)
    tracking = context.user.tracking
    profile = await find_profile(context)
    if profile is None or not (tracking.calories and tracking.weight):
        return None
    history = await load_target_history(context, date.max)
    if not _is_offer_due(profile, history, context.today):
        return None

    start_date = context.today - timedelta(WINDOW_DAYS)
    weights_kg = await read_day_totals_field("weight_kg", context, start_date, context.today)
    intake_days = await _list_intake_days(context, start_date)
    expenditure = estimate_expenditure(intake_days, weights_kg, context.today)
    body = await load_body_measurements(context)
    if expenditure is None or body is None:
        return None
    offer = build_target_offer(expenditure, body, history.get_targets(date.max))
    return TargetOfferRead.model_validate(offer) if offer else None


def _is_offer_due(profile: Profile, history: TargetHistory, today: date) -> bool:
    """False for `OFFER_INTERVAL_DAYS` after an answer, or after a change of the calorie target."""
    cutoff_date = today - timedelta(OFFER_INTERVAL_DAYS)
    is_recently_answered = (profile.target_offer_answered_on or date.min) > cutoff_date
    is_recently_changed = any(
        effective_date > cutoff_date and targets.calorie_target != previous_targets.calorie_target
        for (effective_date, targets), (_, previous_targets) in pairwise(
            history.targets_by_effective_date.items()
        )
    )
    return not (is_recently_answered or is_recently_changed)


async def _list_intake_days(context: UserContext, start_date: date) -> list[IntakeDay]:
    """Omit a day with an item that was logged by name alone, as its total is too low."""
    has_unknown_kcal = MealEntry.items.contains([{"nutrition_source": NutritionSource.UNKNOWN}])
    is_main_meal = MealEntry.meal_type != MealType.SNACK
    rows = await context.session.execute(
        select(
            MealEntry.local_date,
            func.sum(MealEntry.kcal),
            func.count(MealEntry.meal_type.distinct()).filter(is_main_meal),
        )
        .where(build_counted_filter(MealEntry, literal(context.user.id)))
        .where(MealEntry.local_date >= start_date)
        .group_by(MealEntry.local_date)
        .having(~func.bool_or(has_unknown_kcal))
    )
    return [IntakeDay(*row) for row in rows]
