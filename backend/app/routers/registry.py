"""Every router of the production API, in the order in which paths are matched."""

from app.routers import (
    account,
    activities,
    auth,
    chat,
    cycle,
    entries,
    fasts,
    goals,
    health,
    health_days,
    memories,
    photos,
    profiles,
    promises,
    reports,
    sync,
)

ROUTERS = [
    entries.router,
    sync.router,
    chat.router,
    photos.router,
    fasts.router,
    cycle.router,
    health_days.router,
    promises.router,
    goals.router,
    memories.router,
    reports.router,
    account.router,
    profiles.router,
    activities.router,
    auth.router,
    health.router,
]
