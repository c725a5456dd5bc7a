"""The links and entries of one collection in a time range, loaded once and compared in memory."""

from collections.abc import Mapping
from dataclasses import dataclass, fields, replace
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from app.domain.entries.entries import HEALTH_SOURCES
from app.domain.entries.health_matching import (
    EntrySummary,
    SampleState,
    WeightSummary,
    WorkoutSummary,
    is_same_event,
)
from app.models.entries import WeightEntry, WorkoutEntry
from app.models.health_samples import HealthSampleLink
from app.services.context import UserContext
from app.services.sync.collections import COLLECTIONS_BY_MODEL
from app.services.sync.records import delete_record, select_records, select_user_rows

SampleEntry = WeightEntry | WorkoutEntry
MATCH_MARGIN = timedelta(days=2)
"""A sample and the entry that matches it are never further apart."""


@dataclass(frozen=True)
class Ledger:
    model: type[SampleEntry]
    links: dict[UUID, HealthSampleLink]
    entries: dict[UUID, SampleEntry]
    """Includes deleted entries."""

    def summarize_values(self, values: Mapping[str, Any]) -> EntrySummary:
        summary_type = WeightSummary if self.model is WeightEntry else WorkoutSummary
        return summary_type(**{field.name: values[field.name] for field in fields(summary_type)})

    def summarize_entry(self, entry: SampleEntry) -> EntrySummary:
        return self.summarize_values(vars(entry))

    def list_entry_links(self, entry_id: UUID) -> list[HealthSampleLink]:
        return [link for link in self.links.values() if link.entry_id == entry_id]

    def find_unedited_entry(self, link: HealthSampleLink) -> SampleEntry | None:
        """Return the entry that `link`'s sample created, if it is as the import wrote it."""
        entry = self.entries.get(link.id) if link.state == SampleState.IMPORTED else None
        return entry if entry and entry.updated_at == link.entry_version else None

    def list_matchable_entries(self) -> list[SampleEntry]:
        """A workout counts for one event, so a linked one matches no further sample."""
        linked_ids = {link.entry_id for link in self.links.values()}
        return [
            entry
            for entry in self.entries.values()
            if is_counted(entry) and (self.model is WeightEntry or entry.id not in linked_ids)
        ]


def is_counted(entry: SampleEntry) -> bool:
    return entry.deleted_at is None and not entry.is_draft


def is_logged_as(
    context: UserContext, ledger: Ledger, sample: EntrySummary, entry: SampleEntry
) -> bool:
    """Dates are compared in `entry.timezone`, as the user may have travelled since logging it."""
    if abs(entry.at - sample.at) > MATCH_MARGIN:
        return False
    local_date = context.get_diary_date(sample.at, entry.timezone)
    return is_same_event(replace(sample, local_date=local_date), ledger.summarize_entry(entry))


async def load_ledger(
    context: UserContext, model: type[SampleEntry], start_at: datetime, end_at: datetime
) -> Ledger:
    """The user's row must be locked."""
    first_at, last_at = start_at - MATCH_MARGIN, end_at + MATCH_MARGIN
    links = await context.session.scalars(
        select_user_rows(context, HealthSampleLink).where(
            HealthSampleLink.collection == COLLECTIONS_BY_MODEL[model],
            HealthSampleLink.start_at.between(first_at, last_at),
        )
    )
    entries: Any = await context.session.scalars(
        select_records(context, model, include_deleted=True).where(
            model.local_date.between(first_at.date(), last_at.date())
        )
    )
    return Ledger(model, {link.id: link for link in links}, {entry.id: entry for entry in entries})


async def replace_imported_duplicate(context: UserContext, entry: SampleEntry) -> None:
    """Delete the imported entry of the event that the user has just logged as `entry`."""
    if context.user.has_health_samples:
        ledger = await load_ledger(context, type(entry), entry.at, entry.at)
        await replace_imported_entry(context, ledger, entry)


async def replace_imported_entry(context: UserContext, ledger: Ledger, logged: SampleEntry) -> None:
    """Replace the nearest match. An imported entry that the user has edited stays."""
    if logged.source in HEALTH_SOURCES or not is_counted(logged):
        return
    if ledger.list_entry_links(logged.id):
        return
    matches = [
        entry
        for entry in map(ledger.find_unedited_entry, ledger.links.values())
        if entry and is_logged_as(context, ledger, ledger.summarize_entry(entry), logged)
    ]
    if not matches:
        return
    imported = min(matches, key=lambda entry: abs(entry.at - logged.at))
    ledger.links[imported.id].state = SampleState.REPLACED
    for link in ledger.list_entry_links(imported.id):
        link.entry_id = logged.id
    await delete_record(context, ledger.model, imported.id)
