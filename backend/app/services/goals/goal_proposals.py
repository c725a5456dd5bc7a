"""Goal proposals by rule, from the profile and the last closed week. No model is involved."""

from collections.abc import Iterable
from dataclasses import dataclass

from app.domain.account.calorie_target import BodyMeasurements
from app.domain.account.tracking import Tracking
from app.domain.billing.tiers import Feature
from app.domain.goals.goal_proposals import (
    DEFAULT_KINDS_BY_BODY_TYPE,
    FALLBACK_KINDS,
    GOAL_DEFINITIONS,
    MAX_MET_DAYS_FOR_EASIER,
    GoalAdjustment,
    GoalKind,
    adjust_level,
    choose_workout_minutes,
    find_allowed_kind,
    is_kind_tracked,
    list_preferred_kinds,
)
from app.domain.goals.goals import (
    MANUAL_TARGET,
    MAX_GOALS_PER_SET,
    TARGET_RANGES,
    GoalMetric,
)
from app.domain.preferences import BodyType, Locale
from app.locales.goals import build_goal_title, identify_goal
from app.models.goals import Goal
from app.models.profiles import Profile
from app.schemas.goals import GoalProposal, GoalProposals, TargetRangeRead
from app.schemas.profiles import ProfileWrite
from app.services.account.targets import get_targets
from app.services.context import UserContext
from app.services.goals.goal_progress import list_last_closed_goals, read_met_days


@dataclass(frozen=True)
class _ProposalBuilder:
    """Builds the proposals that one user may get, in that user's language."""

    locale: Locale
    starting_levels: dict[GoalKind, float]
    is_restriction_safe: bool
    has_fasting_timer: bool
    tracking: Tracking

    def build_new_goals(self, kinds: Iterable[GoalKind]) -> list[GoalProposal]:
        allowed_kinds = dict.fromkeys(filter(None, map(self.find_allowed_kind, kinds)))
        return [self._build_proposal(kind, self.starting_levels[kind]) for kind in allowed_kinds]

    def build_follow_up(self, goal: Goal, met_day_count: int) -> GoalProposal | None:
        """Return the next week's version of a closed `goal`, or None if it is no longer allowed."""
        kind, level = identify_goal(goal.metric, goal.target, goal.title)
        if kind is None:
            return GoalProposal(
                title=goal.title,
                metric=goal.metric,
                target=goal.target,
                adjustment=GoalAdjustment.SAME,
            )
        if self.find_allowed_kind(kind) != kind:
            return None
        next_level, adjustment = adjust_level(kind, level, met_day_count)
        proposal = self._build_proposal(kind, next_level)
        proposal.adjustment = adjustment
        return proposal

    def find_allowed_kind(self, kind: GoalKind) -> GoalKind | None:
        if not is_kind_tracked(kind, self.tracking):
            return None
        return find_allowed_kind(
            kind,
            is_restriction_safe=self.is_restriction_safe,
            has_fasting_timer=self.has_fasting_timer,
        )

    def _build_proposal(self, kind: GoalKind, level: float) -> GoalProposal:
        metric = GOAL_DEFINITIONS[kind].metric
        title = build_goal_title(kind, level, self.locale)
        if metric == GoalMetric.MANUAL:
            return GoalProposal(title=title, metric=metric, target=MANUAL_TARGET)
        return GoalProposal(
            title=title,
            metric=metric,
            target=level,
            target_range=TargetRangeRead.model_validate(TARGET_RANGES[metric]),
        )


async def propose_goals(
    context: UserContext,
    profile: Profile | ProfileWrite,
    body: BodyMeasurements | None,
    tracking: Tracking,
) -> GoalProposals:
    """Continue the last week's goals, and fill the set from the preferences unless it was hard."""
    builder = _ProposalBuilder(
        locale=context.user.locale,
        starting_levels=await _load_starting_levels(context, profile),
        is_restriction_safe=body is not None and body.is_restriction_safe,
        tracking=tracking,
        has_fasting_timer=context.has_feature(Feature.FASTING),
    )
    last_goals = await list_last_closed_goals(context)
    met_day_counts = [len(await read_met_days(context, goal)) for goal in last_goals]
    proposals = list(filter(None, map(builder.build_follow_up, last_goals, met_day_counts)))
    if all(count > MAX_MET_DAYS_FOR_EASIER for count in met_day_counts):
        last_kinds = {identify_goal(goal.metric, goal.target, goal.title)[0] for goal in last_goals}
        proposals += builder.build_new_goals(
            kind
            for kind in list_preferred_kinds(profile.preferences)
            if builder.find_allowed_kind(kind) not in last_kinds
        )
    if not proposals:
        default_kinds = DEFAULT_KINDS_BY_BODY_TYPE[profile.body_type or BodyType.AVERAGE]
        proposals = (
            builder.build_new_goals(default_kinds) or builder.build_new_goals(FALLBACK_KINDS)[:1]
        )
    return GoalProposals(
        proposals=proposals[:MAX_GOALS_PER_SET], catalog=builder.build_new_goals(GoalKind)
    )


async def _load_starting_levels(
    context: UserContext, profile: Profile | ProfileWrite
) -> dict[GoalKind, float]:
    targets = await get_targets(context, context.today)
    glass_count = targets.water_target_glasses
    return {
        **{kind: definition.default_level for kind, definition in GOAL_DEFINITIONS.items()},
        GoalKind.WATER: max(glass_count, TARGET_RANGES[GoalMetric.WATER_GLASSES].minimum),
        GoalKind.PROTEIN: targets.protein_g,
        GoalKind.WORKOUT: choose_workout_minutes(profile.activity_level, profile.body_type),
    }
