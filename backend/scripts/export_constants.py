"""Prints, as JSON, the constants whose values must be the same in the server and the app."""

import json
from dataclasses import asdict
from datetime import timedelta

from app.data import crisis_signals
from app.domain import diary_date, limits, preferences, units
from app.domain.account import calorie_target, redaction, tracking
from app.domain.account.target_offer import OFFER_INTERVAL_DAYS
from app.domain.billing import tiers
from app.domain.chat import memories
from app.domain.entries import workout_energy
from app.domain.foods import saved_foods
from app.domain.goals import goals
from app.domain.habits import promises
from app.domain.queries.queries import CALORIE_METRICS
from app.domain.strength import exercises, sets
from app.domain.sync import records, retention
from app.locales import crisis, legal, portions, queries


def build_messages(document: legal.LegalDocument) -> dict[str, object]:
    """Return `document` as a topic of the app's message catalog, with a key for each section."""
    return {
        locale: {"title": text.title, "summary": text.summary, **text.model_dump()["sections"]}
        for locale, text in document.texts.items()
    }


SHARED_CONSTANTS = {
    "AI_CONSENT_VERSION": preferences.AI_CONSENT_VERSION,
    "ASSISTED_EXERCISE_IDS": sets.ASSISTED_EXERCISE_IDS,
    "BACKFILL_DAY_COUNT": promises.BACKFILL_DAY_COUNT,
    "BASIC_DAILY_AI_LIMIT": tiers.TIER_DEFINITIONS[tiers.Tier.BASIC].daily_ai_limit,
    "BODY_WEIGHT_FIGURE_PATTERN": redaction.BODY_WEIGHT_FIGURE_PATTERN,
    "CALORIE_METRICS": CALORIE_METRICS,
    "CALORIE_TERM_PATTERN": redaction.CALORIE_TERM_PATTERN,
    "CM_PER_INCH": units.CM_PER_INCH,
    "CRISIS_PATTERNS_BY_LOCALE": crisis_signals.PATTERNS_BY_LOCALE,
    "CRISIS_REPLIES": crisis.CRISIS_REPLIES,
    "CUSTOM_EXERCISE_ID_PREFIX": exercises.CUSTOM_ID_PREFIX,
    "DEFAULT_BODY_WEIGHT_KG": workout_energy.DEFAULT_BODY_WEIGHT_KG,
    "DEFAULT_MET": workout_energy.DEFAULT_MET,
    "DEFAULT_SECONDS_PER_REP": workout_energy.DEFAULT_SECONDS_PER_REP,
    "DEFAULT_SPEED_KMH": workout_energy.DEFAULT_SPEED_KMH,
    "EPLEY_DIVISOR": sets.EPLEY_DIVISOR,
    "FACT_OVERHEAD_BYTES": memories.FACT_OVERHEAD_BYTES,
    "FERTILE_ROW_LABELS": queries.FERTILE_ROW_LABELS,
    "GOAL_DAY_COUNT": goals.GOAL_DAY_COUNT,
    "HELPLINE_DIRECTORY": crisis.HELPLINE_DIRECTORY,
    "HELPLINES_BY_REGION": crisis.HELPLINES_BY_REGION,
    "HISTORY_WINDOW_DAYS": tiers.HISTORY_WINDOW_DAYS,
    "GRAMS_PER_OUNCE": units.GRAMS_PER_OUNCE,
    "KG_PER_POUND": units.KG_PER_POUND,
    "KM_PER_MILE": units.KM_PER_MILE,
    "MASS_FIGURE_PATTERN": redaction.MASS_FIGURE_PATTERN,
    "MAX_DAY_START_HOUR": diary_date.MAX_DAY_START_HOUR,
    "MAX_ESTIMATED_REPS": sets.MAX_ESTIMATED_REPS,
    "MAX_FUTURE_OFFSET_MS": limits.MAX_FUTURE_OFFSET // timedelta(milliseconds=1),
    "MAX_GOALS_PER_SET": goals.MAX_GOALS_PER_SET,
    "MAX_HEALTH_SAMPLES": limits.MAX_HEALTH_SAMPLES,
    "MAX_IMPORT_BYTES": limits.MAX_IMPORT_BYTES,
    "MAX_IMPORT_UNPACKED_BYTES": limits.MAX_IMPORT_UNPACKED_BYTES,
    "MAX_PINNED_FACT_BYTES": memories.MAX_PINNED_FACT_BYTES,
    "MAX_SAVED_FOODS": saved_foods.MAX_SAVED_FOODS,
    "MAX_TIMES_PER_WEEK": promises.MAX_TIMES_PER_WEEK,
    "MAX_SEARCH_QUERY_LENGTH": limits.MAX_SEARCH_QUERY_LENGTH,
    "TARGET_OFFER_INTERVAL_DAYS": OFFER_INTERVAL_DAYS,
    "MIN_AGE_YEARS": limits.MIN_AGE_YEARS,
    "MIN_YEAR": limits.MIN_YEAR,
    "MIN_HEALTHY_BMI": calorie_target.MIN_HEALTHY_BMI,
    "MIN_TARGET_KCAL": calorie_target.MIN_TARGET_KCAL,
    "MISSION_GRACE_PERIOD_MS": promises.MISSION_GRACE_PERIOD // timedelta(milliseconds=1),
    "ML_PER_FLUID_OUNCE": units.ML_PER_FLUID_OUNCE,
    "PRIVACY_EFFECTIVE_DATE": legal.PRIVACY_POLICY.effective_date.isoformat(),
    "PRIVACY_MESSAGES": build_messages(legal.PRIVACY_POLICY),
    "REST_SECONDS_BETWEEN_SETS": workout_energy.REST_SECONDS_BETWEEN_SETS,
    "RESTORE_DAY_COUNT": retention.RESTORE_DAY_COUNT,
    "RETAINED_DAY_COUNT": retention.RETAINED_DAY_COUNT,
    "RETAINED_GOAL_CHECK_IN_COUNT": retention.RETAINED_GOAL_CHECK_IN_COUNT,
    "RETAINED_GOAL_COUNT": retention.RETAINED_GOAL_COUNT,
    "RETAINED_MESSAGE_COUNT": retention.RETAINED_MESSAGE_COUNT,
    "PIECE_LABELS": list(portions.PORTION_LABELS["piece"].values()),
    "RETAINED_REPORT_COUNT": retention.RETAINED_REPORT_COUNT,
    "SAVED_FOOD_ID_PREFIX": saved_foods.SAVED_FOOD_ID_PREFIX,
    "SENTENCE_BOUNDARY_PATTERN": redaction.SENTENCE_BOUNDARY_PATTERN,
    "STRENGTH_ACTIVITY_ID": exercises.STRENGTH_ACTIVITY_ID,
    "TERMS_EFFECTIVE_DATE": legal.TERMS_OF_USE.effective_date.isoformat(),
    "TERMS_MESSAGES": build_messages(legal.TERMS_OF_USE),
    "TRACKING_BY_PRESET": {
        preset: asdict(topics) for preset, topics in tracking.TRACKING_BY_PRESET.items()
    },
    "TYPED_DEVICE_ID": str(records.TYPED_DEVICE_ID),
}

if __name__ == "__main__":
    print(json.dumps(SHARED_CONSTANTS))
