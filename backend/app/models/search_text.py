"""The generated column that entry search scans. It has no index, so that writes stay fast."""

from sqlalchemy import Computed
from sqlalchemy.orm import MappedColumn, mapped_column


def build_search_text_column(text_sql: str) -> MappedColumn[str | None]:
    """Store `text_sql` folded by the database function `fold_search_text`."""
    return mapped_column(Computed(f"fold_search_text({text_sql})", persisted=True), deferred=True)


def build_names_sql(array_column_name: str) -> str:
    """Return SQL for the `name` of every object in a JSON array, as one text."""
    return f"coalesce(jsonb_path_query_array({array_column_name}, '$[*].name')::text, '')"
