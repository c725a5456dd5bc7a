"""Applies a device's read of its health app. Applying the same read again changes nothing."""

from collections.abc import Iterable, Sequence
from contextlib import suppress
from uuid import UUID

from app.domain.entries.entries import HEALTH_SOURCES
from app.domain.entries.health_matching import SampleState, is_same_interval
from app.domain.entries.workout_energy import DEFAULT_BODY_WEIGHT_KG
from app.domain.errors import AppError
from app.domain.sync.records import compute_next_version
from app.models.entries import WeightEntry, WorkoutEntry
from app.models.health_samples import HealthSampleLink
from app.schemas.health_samples import HealthSampleBatch
from app.services.context import UserContext, lock_user
from app.services.entries.entries import find_latest_weight_kg
from app.services.health_samples.ledger import (
    Ledger,
    SampleEntry,
    is_counted,
    is_logged_as,
    load_ledger,
    replace_imported_entry,
)
from app.services.health_samples.samples import (
    Sample,
    convert_weights,
    convert_workouts,
    derive_sample_id,
)
from app.services.sync.collections import COLLECTIONS_BY_MODEL
from app.services.sync.records import delete_record, save_record

MEASURED_COLUMN_NAMES = {"at", "kg", "activity_id", "duration_min", "distance_km"}


async def import_samples(context: UserContext, batch: HealthSampleBatch) -> None:
    """An empty list changes nothing, because HealthKit reports a denied read as empty."""
    user = await lock_user(context.session, context.user.id)
    if batch.weights and user.tracking.weight:
        read_ids = {derive_sample_id(weight.id) for weight in batch.weights}
        await _reconcile_samples(
            context, batch, WeightEntry, read_ids, convert_weights(context, batch)
        )
    if batch.workouts and user.tracking.workouts:
        read_ids = {derive_sample_id(workout.id) for workout in batch.workouts}
        body_weight_kg = await find_latest_weight_kg(context) or DEFAULT_BODY_WEIGHT_KG
        samples = convert_workouts(context, batch, body_weight_kg)
        await _reconcile_samples(context, batch, WorkoutEntry, read_ids, samples)


async def _reconcile_samples(
    context: UserContext,
    batch: HealthSampleBatch,
    model: type[SampleEntry],
    read_ids: set[UUID],
    samples: Iterable[Sample],
) -> None:
    context.user.has_health_samples = True
    ledger = await load_ledger(context, model, batch.start_at, context.now)
    for link in list(ledger.links.values()):
        is_in_read_range = link.device_id == batch.device_id and link.start_at >= batch.start_at
        if is_in_read_range and link.id not in read_ids:
            await _apply_source_deletion(context, ledger, link)
    # A file import writes in bulk, without `replace_imported_duplicate`.
    for entry in ledger.list_matchable_entries():
        await replace_imported_entry(context, ledger, entry)
    for sample in samples:
        # A full date's quota skips only that sample.
        with suppress(AppError):
            if sample.start_at >= batch.start_at:
                await _apply_sample(context, ledger, sample, batch.device_id)


async def _apply_source_deletion(
    context: UserContext, ledger: Ledger, link: HealthSampleLink
) -> None:
    """Unlink the sample's copies too, so that one that the health app still has is imported."""
    if ledger.find_unedited_entry(link):
        await delete_record(context, ledger.model, link.id)
        link.state = SampleState.REMOVED
        copies = [copy for copy in ledger.list_entry_links(link.id) if copy is not link]
        await _delete_links(context, ledger, copies)


async def _apply_sample(
    context: UserContext, ledger: Ledger, sample: Sample, device_id: UUID
) -> None:
    link = ledger.links.get(sample.id) or await context.session.get(
        HealthSampleLink, (context.user.id, sample.id)
    )
    if link is None:
        await _add_sample(context, ledger, sample, device_id)
    elif _is_link_obsolete(context, ledger, link, sample, device_id):
        await _delete_links(context, ledger, ledger.list_entry_links(link.entry_id) or [link])
        await _add_sample(context, ledger, sample, device_id)
    elif link.device_id == device_id and _is_changed_at_source(ledger, link, sample):
        link.entry_version = (await _save_entry(context, ledger, sample)).updated_at
        link.start_at, link.end_at = sample.start_at, sample.end_at


def _is_link_obsolete(
    context: UserContext, ledger: Ledger, link: HealthSampleLink, sample: Sample, device_id: UUID
) -> bool:
    """True if a removed sample is back, or the entry that replaced it was undone or corrected."""
    if link.state == SampleState.REMOVED:
        # Another device's store can lag behind the deletion.
        return link.device_id == device_id
    if link.state != SampleState.REPLACED:
        return False
    logged = ledger.entries.get(link.entry_id)
    if logged is None or not is_counted(logged):
        return True
    return not is_logged_as(context, ledger, ledger.summarize_values(sample.entry_values), logged)


def _is_changed_at_source(ledger: Ledger, link: HealthSampleLink, sample: Sample) -> bool:
    """Health Connect edits a record in place, whereas HealthKit replaces it."""
    entry = ledger.find_unedited_entry(link)
    names = MEASURED_COLUMN_NAMES & sample.entry_values.keys()
    return entry is not None and any(
        getattr(entry, name) != sample.entry_values[name] for name in names
    )


async def _add_sample(
    context: UserContext, ledger: Ledger, sample: Sample, device_id: UUID
) -> None:
    link = HealthSampleLink(
        user_id=context.user.id,
        id=sample.id,
        collection=COLLECTIONS_BY_MODEL[ledger.model],
        device_id=device_id,
        start_at=sample.start_at,
        end_at=sample.end_at,
    )
    if copy_entry_id := _find_copy_entry_id(ledger, sample):
        link.state, link.entry_id = SampleState.DUPLICATE, copy_entry_id
    elif match := _find_matching_entry(context, ledger, sample):
        is_imported = match.source in HEALTH_SOURCES
        link.state = SampleState.DUPLICATE if is_imported else SampleState.REPLACED
        link.entry_id = match.id
    else:
        entry = await _save_entry(context, ledger, sample)
        link.state, link.entry_id = SampleState.IMPORTED, entry.id
        link.entry_version = entry.updated_at
    ledger.links[sample.id] = link
    context.session.add(link)


def _find_copy_entry_id(ledger: Ledger, sample: Sample) -> UUID | None:
    """Return the id of the entry that counts a copy of `sample`, even if it is deleted."""
    restored_entry = ledger.entries.get(sample.id)
    if restored_entry and restored_entry.deleted_at is None:
        # Haru's export restores entries without their links.
        return restored_entry.id
    for link in ledger.links.values():
        if link.state != SampleState.REMOVED and is_same_interval(link, sample):
            return link.entry_id
    return None


def _find_matching_entry(
    context: UserContext, ledger: Ledger, sample: Sample
) -> SampleEntry | None:
    summary = ledger.summarize_values(sample.entry_values)
    matches = [
        entry
        for entry in ledger.list_matchable_entries()
        if is_logged_as(context, ledger, summary, entry)
    ]
    return min(matches, key=lambda entry: abs(entry.at - summary.at), default=None)


async def _save_entry(context: UserContext, ledger: Ledger, sample: Sample) -> SampleEntry:
    stored = ledger.entries.get(sample.id)
    version = compute_next_version(context.now, stored.updated_at if stored else None)
    values = sample.entry_values | {"updated_at": version}
    ledger.entries[sample.id] = await save_record(context, ledger.model, sample.id, values)
    return ledger.entries[sample.id]


async def _delete_links(
    context: UserContext, ledger: Ledger, links: Sequence[HealthSampleLink]
) -> None:
    for link in links:
        ledger.links.pop(link.id, None)
        await context.session.delete(link)
    await context.session.flush()
