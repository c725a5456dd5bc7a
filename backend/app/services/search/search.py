"""Searches a user's entries and notes, newest first, in pages of whole days."""

from datetime import date
from typing import NamedTuple

from sqlalchemy import ColumnElement, select

from app.domain.billing.tiers import Feature, get_history_window_start
from app.domain.entries.search_terms import list_query_words
from app.domain.sync.records import Collection
from app.models.entries import MealEntry
from app.models.synced import SyncedRecord
from app.schemas.search import SearchPage
from app.services.account.profiles import find_profile
from app.services.context import UserContext
from app.services.search.filters import build_match_filters
from app.services.sync.collections import COLLECTIONS
from app.services.sync.record_sets import collect_records
from app.services.sync.records import select_records

MIN_PAGE_SIZE = 30


class Match(NamedTuple):
    record: SyncedRecord
    date: date


async def search_entries(context: UserContext, query: str, cursor: date | None) -> SearchPage:
    """Return the matches that are dated before `cursor`."""
    matches: list[Match] = []
    has_locked_matches = False
    for collection, match_filter in (await _load_filters(context, query)).items():
        date_column = COLLECTIONS[collection].get_date_column()
        page_filter = match_filter & (date_column < (cursor or date.max))
        if _is_windowed(context, collection):
            is_locked = date_column < get_history_window_start(context.today)
            page_filter &= ~is_locked
            has_locked_matches = has_locked_matches or await _has_match(
                context, collection, match_filter & is_locked
            )
        matches += await _list_newest_matches(context, collection, page_filter)

    matches.sort(key=lambda match: match.date, reverse=True)
    next_cursor = matches[MIN_PAGE_SIZE - 1].date if len(matches) > MIN_PAGE_SIZE else None
    records = [match.record for match in matches if match.date >= (next_cursor or date.min)]
    return SearchPage(
        records=collect_records(records),
        next_cursor=next_cursor,
        has_locked_matches=has_locked_matches,
    )


async def _load_filters(context: UserContext, query: str) -> dict[Collection, ColumnElement[bool]]:
    words = list_query_words(query)
    if not words:
        return {}
    return build_match_filters(context.user, await find_profile(context), words)


def _is_windowed(context: UserContext, collection: Collection) -> bool:
    return collection != Collection.CYCLE_DAYS and not context.has_feature(Feature.FULL_HISTORY)


async def _has_match(
    context: UserContext, collection: Collection, match_filter: ColumnElement[bool]
) -> bool:
    query = select_records(context, COLLECTIONS[collection].model).where(match_filter)
    return bool(await context.session.scalar(select(query.exists())))


async def _list_newest_matches(
    context: UserContext, collection: Collection, match_filter: ColumnElement[bool]
) -> list[Match]:
    """Return more than a page of matches if they exist, and every match of their oldest date."""
    model = COLLECTIONS[collection].model
    date_column = COLLECTIONS[collection].get_date_column()
    query = (
        select_records(context, model)
        .add_columns(date_column)
        .where(match_filter)
        .order_by(date_column.desc())
        .fetch(MIN_PAGE_SIZE + 1, with_ties=True)
    )
    matches = map(Match._make, await context.session.execute(query))
    return sorted(matches, key=_get_entry_time, reverse=True)


def _get_entry_time(match: Match) -> date:
    """Return an entry's instant, or the date of a record that has none."""
    if isinstance(match.record, MealEntry):
        return match.record.eaten_at
    return getattr(match.record, "at", match.date)
