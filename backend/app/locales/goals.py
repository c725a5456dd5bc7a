"""Goal titles, and the parts of a recap that code writes."""

from datetime import time

from babel.dates import format_time

from app.domain.goals.goal_proposals import GOAL_DEFINITIONS, KINDS_BY_MEASURABLE_METRIC, GoalKind
from app.domain.goals.goals import TARGET_RANGES, GoalMetric
from app.domain.preferences import Locale
from app.locales.numbers import format_number

TITLE_TEMPLATES = {
    Locale.EN: {
        GoalKind.WATER: "Drink {target} glasses a day",
        GoalKind.WORKOUT: "Move {target} minutes a day",
        GoalKind.STEPS: "Walk {target} steps a day",
        GoalKind.MEALS: "Log {target} meals a day",
        GoalKind.PROTEIN: "Eat {target} g of protein a day",
        GoalKind.SUGAR: "Keep sugar to {target} g a day",
        GoalKind.BEDTIME: "In bed by {target}",
        GoalKind.SLEEP: "Sleep {target} hours a night",
        GoalKind.LAST_MEAL: "No food after {target}",
        GoalKind.FASTING: "Fast {target} hours a day",
    },
    Locale.ES: {
        GoalKind.WATER: "Beber {target} vasos al día",
        GoalKind.WORKOUT: "Moverme {target} minutos al día",
        GoalKind.STEPS: "Caminar {target} pasos al día",
        GoalKind.MEALS: "Registrar {target} comidas al día",
        GoalKind.PROTEIN: "Comer {target} g de proteína al día",
        GoalKind.SUGAR: "No pasar de {target} g de azúcar al día",
        GoalKind.BEDTIME: "Acostarme antes de las {target}",
        GoalKind.SLEEP: "Dormir {target} horas cada noche",
        GoalKind.LAST_MEAL: "No comer después de las {target}",
        GoalKind.FASTING: "Ayunar {target} horas al día",
    },
    Locale.KO: {
        GoalKind.WATER: "하루 물 {target}잔 마시기",
        GoalKind.WORKOUT: "하루 {target}분 움직이기",
        GoalKind.STEPS: "하루 {target}보 걷기",
        GoalKind.MEALS: "하루 {target}끼 기록하기",
        GoalKind.PROTEIN: "하루 단백질 {target}g 먹기",
        GoalKind.SUGAR: "하루 당류 {target}g 이하로 먹기",
        GoalKind.BEDTIME: "{target}까지 잠자리에 들기",
        GoalKind.SLEEP: "하루 {target}시간 자기",
        GoalKind.LAST_MEAL: "{target} 이후 먹지 않기",
        GoalKind.FASTING: "하루 {target}시간 단식하기",
    },
    Locale.JA: {
        GoalKind.WATER: "1日{target}杯の水を飲む",
        GoalKind.WORKOUT: "1日{target}分体を動かす",
        GoalKind.STEPS: "1日{target}歩あるく",
        GoalKind.MEALS: "1日{target}食を記録する",
        GoalKind.PROTEIN: "たんぱく質を1日{target}gとる",
        GoalKind.SUGAR: "糖類を1日{target}gまでにする",
        GoalKind.BEDTIME: "{target}までに寝る",
        GoalKind.SLEEP: "毎晩{target}時間眠る",
        GoalKind.LAST_MEAL: "{target}以降は食べない",
        GoalKind.FASTING: "1日{target}時間断食する",
    },
}

SINGULAR_WATER_TITLES = {Locale.EN: "Drink 1 glass a day", Locale.ES: "Beber 1 vaso al día"}
"""A water goal follows the water target, so only it can have a target of 1."""

# Every time in a title is in the late evening.
EVENING_TIME_PATTERNS = {
    Locale.EN: "h:mm a",
    Locale.ES: "H:mm",
    Locale.KO: "밤 h:mm",
    Locale.JA: "H:mm",
}

RECAP_REQUESTS = {
    Locale.EN: "Let's recap my 7 days.",
    Locale.ES: "Repasemos mis 7 días.",
    Locale.KO: "지난 7일을 함께 돌아봐요.",
    Locale.JA: "この7日間を振り返りたいです。",
}


def build_goal_title(kind: GoalKind, level: float, locale: Locale) -> str:
    if kind == GoalKind.WATER and level == 1 and locale in SINGULAR_WATER_TITLES:
        return SINGULAR_WATER_TITLES[locale]
    if target_range := TARGET_RANGES.get(GOAL_DEFINITIONS[kind].metric):
        target = format_number(level / target_range.display_unit_size, locale)
    else:
        hour, minute = divmod(int(level), 60)
        target = format_time(time(hour, minute), EVENING_TIME_PATTERNS[locale], locale=locale)
    return TITLE_TEMPLATES[locale][kind].format(target=target)


def derive_goal_title(metric: GoalMetric, target: float, locale: Locale) -> str | None:
    """Return None for a manual goal, whose title is stored."""
    kind = KINDS_BY_MEASURABLE_METRIC.get(metric)
    return build_goal_title(kind, target, locale) if kind else None


# A manual goal stores its time only in its title.
_MANUAL_LEVELS_BY_TITLE = {
    build_goal_title(kind, level, locale): (kind, level)
    for kind, definition in GOAL_DEFINITIONS.items()
    if definition.metric == GoalMetric.MANUAL
    for level in definition.levels
    for locale in Locale
}


def identify_goal(metric: GoalMetric, target: float, title: str) -> tuple[GoalKind | None, float]:
    """Return a goal's kind and level. The kind is None if the user wrote a manual goal."""
    if metric == GoalMetric.MANUAL:
        return _MANUAL_LEVELS_BY_TITLE.get(title, (None, target))
    return KINDS_BY_MEASURABLE_METRIC[metric], target
