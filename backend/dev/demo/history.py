"""Several months of history for a test login, written through the production services."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from app.models.entries import WeightEntry
from app.services.context import UserContext
from app.services.sync.records import select_records
from dev.demo.badges import seed_badges
from dev.demo.chat import seed_chat
from dev.demo.chat_operations import seed_chat_operations
from dev.demo.coach import seed_coach
from dev.demo.cycle import seed_cycle
from dev.demo.daily_records import seed_daily_records
from dev.demo.entries import seed_entries
from dev.demo.fasts import seed_fasts
from dev.demo.goals import seed_goals
from dev.demo.health_days import seed_health_days
from dev.demo.health_samples import seed_health_samples
from dev.demo.imports import seed_import
from dev.demo.memories import seed_memories
from dev.demo.promises import seed_promises
from dev.demo.saved_foods import seed_saved_foods
from dev.demo.timeline import HISTORY_DAYS

SEEDERS: list[Callable[[UserContext], Awaitable[None]]] = [
    seed_entries,
    seed_health_days,
    seed_health_samples,
    seed_daily_records,
    seed_fasts,
    seed_cycle,
    seed_goals,
    seed_promises,
    seed_memories,
    seed_saved_foods,
    seed_chat_operations,
    seed_coach,
    seed_chat,
    seed_badges,
]
"""They write the days since sign-up, which the benchmarks repeat into longer histories."""


async def seed_history(context: UserContext) -> None:
    """Run every seeder in order, unless the account has ever had a weight entry."""
    any_weight = select_records(context, WeightEntry, include_deleted=True).limit(1)
    if await context.session.scalar(any_weight):
        return
    context.user.created_at = context.now - timedelta(days=HISTORY_DAYS)
    context.user.display_name = "Mina"
    await seed_import(context)
    for seed_feature in SEEDERS:
        await seed_feature(context)
